"""The words of one language. Patterns match whole tokens in lower case, without Polish diacritics,
apostrophes or punctuation other than ":" and "-"."""

import re
import tomllib
from functools import cache
from importlib.resources import files

from pydantic import BaseModel

from crewday.assistant.matching import split_words
from crewday.calendar.models import AbsenceType
from crewday.core.schemas import Locale

CYRILLIC_LETTER = re.compile("[а-яґєії]", re.IGNORECASE)


class Lexicon(BaseModel):
    # True if a name can mark its role by its ending alone, without a preposition.
    has_dative_case: bool
    # Words that name no record. They identify the language, and misspellings are corrected to them.
    keywords: set[str]
    patterns: dict[str, str]
    # The phrases that ask for each tool.
    intents: dict[str, list[str]]
    absence_types: dict[AbsenceType, str]
    # For each word of the date grammar in `dates.py` and `times.py`, the tokens that mean it.
    temporal_words: dict[str, str]


@cache
def load_lexicon(locale: Locale) -> Lexicon:
    path = files("crewday.assistant.builtin") / "lexicons" / f"{locale}.toml"
    values = tomllib.loads(path.read_text(encoding="utf-8"))
    return Lexicon.model_validate(values | {"keywords": values["keywords"].split()})


def rank_lexicons(text: str, member_locale: Locale) -> list[Lexicon]:
    """Order the lexicons by how many words before a colon they know, then by script and `member_locale`."""
    words = split_words(text.split(": ")[0])

    is_cyrillic = CYRILLIC_LETTER.match(text) is not None

    def calculate_rank(locale: Locale) -> tuple[int, bool, bool]:
        keyword_count = sum(word in load_lexicon(locale).keywords for word in words)
        return keyword_count, is_cyrillic == (locale is Locale.UK), locale is member_locale

    return [load_lexicon(locale) for locale in sorted(Locale, key=calculate_rank, reverse=True)]
