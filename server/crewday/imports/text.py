import re
import unicodedata

# PostgreSQL stores neither NUL nor an unpaired surrogate, and a JSON escape can hold both.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
LINE_ENDING = re.compile("\r\n?")
APOSTROPHES = re.compile("[’ʼ`]")


def clean_text(text: str) -> str:
    text = LINE_ENDING.sub("\n", UNSTORABLE_CHARACTERS.sub("", text))
    return unicodedata.normalize("NFC", text).strip()


def build_name_key(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spacing or type of apostrophe."""
    return " ".join(APOSTROPHES.sub("'", unicodedata.normalize("NFC", name)).casefold().split())


def build_loose_key(text: str) -> str:
    """Like `build_name_key`, but without diacritics, punctuation and spaces."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().replace("ł", "l")
    return "".join(filter(str.isalnum, decomposed_text))


def shorten_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
