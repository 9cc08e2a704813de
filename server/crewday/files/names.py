"""Cleans the name and media type that a client reports for a file."""

import mimetypes
import re
import unicodedata
from pathlib import PurePosixPath

MAX_NAME_LENGTH = 200
MAX_SUFFIX_LENGTH = 16
DEFAULT_NAME = "file"
BINARY_MIME = "application/octet-stream"
MIME_PATTERN = re.compile(r"[a-z0-9.+-]{1,40}/[a-z0-9.+_-]{1,100}")
# Control characters, and the bidirectional overrides that can disguise an extension.
UNSAFE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")


def normalize_file_name(name: str) -> str:
    """Drop any directories from `name`, and shorten it without losing its extension."""
    base_name = re.split(r"[/\\]", UNSAFE_CHARACTERS.sub("", name))[-1]
    base_name = unicodedata.normalize("NFC", base_name).strip()
    if not base_name.strip("."):
        return DEFAULT_NAME
    if len(base_name) <= MAX_NAME_LENGTH:
        return base_name
    suffix = PurePosixPath(base_name).suffix[:MAX_SUFFIX_LENGTH]
    return base_name[: MAX_NAME_LENGTH - len(suffix)] + suffix


def resolve_mime(name: str, content_type: str) -> str:
    mime = content_type.partition(";")[0].strip().lower()
    if MIME_PATTERN.fullmatch(mime) and mime != BINARY_MIME:
        return mime
    return mimetypes.guess_type(name)[0] or BINARY_MIME
