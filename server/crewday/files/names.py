"""Cleans the name and media type that a client reports for a file."""

import mimetypes
import re
import unicodedata

MAX_NAME_LENGTH = 200
DEFAULT_NAME = "file"
BINARY_MIME = "application/octet-stream"
EXTENSION_PATTERN = re.compile(r"(?<=.)\.\w{1,15}$")
MIME_PATTERN = re.compile(r"[a-z0-9.+-]{1,40}/[a-z0-9.+_-]{1,100}")
# Control characters, and the bidirectional overrides that can disguise an extension.
UNSAFE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")


def get_extension(name: str) -> str:
    """Return ".pdf" for "Plan.pdf", and "" for "Offer v1.2 final"."""
    match = EXTENSION_PATTERN.search(name)
    return match.group() if match else ""


def normalize_file_name(name: str) -> str:
    """Drop any directories from `name`, and shorten it without losing its extension."""
    base_name = re.split(r"[/\\]", UNSAFE_CHARACTERS.sub("", name))[-1]
    base_name = unicodedata.normalize("NFC", base_name).strip()
    if not base_name.strip("."):
        return DEFAULT_NAME
    if len(base_name) <= MAX_NAME_LENGTH:
        return base_name
    extension = get_extension(base_name)
    return base_name[: MAX_NAME_LENGTH - len(extension)] + extension


def resolve_mime(name: str, content_type: str) -> str:
    mime = content_type.partition(";")[0].strip().lower()
    if MIME_PATTERN.fullmatch(mime) and mime != BINARY_MIME:
        return mime
    return mimetypes.guess_type(name)[0] or BINARY_MIME
