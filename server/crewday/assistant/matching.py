"""Compares the words of a request with names and titles, across case endings, alphabets and typos."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’ʼ][^\W\d_]+)*|\d+")
FOLDED_LETTERS = str.maketrans("ąćęłńóśźż", "acelnoszz", "'’ʼ")
LATIN_LETTERS = str.maketrans(
    dict(zip("абвгґдезиіїйклмнопрстуфцwjy", "abvhgdeziiiiklmnoprstufcvii", strict=True))
    | {"є": "ie", "ж": "zh", "х": "kh", "ч": "ch", "ш": "sh", "щ": "shch", "ю": "iu", "я": "ia", "ь": ""}
)
SPELLING_VARIANTS = {"ьо": "io", "sz": "sh", "cz": "ch", "ts": "c", "x": "ks"}
# Ukrainian and Polish case endings, and the English possessive, after `transliterate_word`.
NAME_ENDING = re.compile(r"i?(?:a|e|i|o|u|oiu|eiu|om|em|ovi|evi|ei|ego|emu|oho|omu|im|oi)|s")
# Stems that change before an ending: Marta → Marcie, Piotr → Piotrze, Ольга → Ользі, Marek → Markiem.
STEM_ALTERNATIONS = [("t$", "c"), ("k$", "c"), ("r$", "rz"), ("[dg]$", "dz"), ("h$", "z"), ("e(.)$", r"\1")]
MIN_TYPO_LENGTH = 5


def fold_word(word: str) -> str:
    return unicodedata.normalize("NFC", word).lower().translate(FOLDED_LETTERS)


def split_words(text: str) -> list[str]:
    return [fold_word(word) for word in WORD_PATTERN.findall(text)]


@lru_cache(maxsize=4096)
def transliterate_word(word: str) -> str:
    """Reduce a folded word to a spelling that "Томаш", "Tomasz" and "Tomash" share."""
    for variant, replacement in SPELLING_VARIANTS.items():
        word = word.replace(variant, replacement)
    return re.sub("i+", "i", word.translate(LATIN_LETTERS))


def is_typo(word: str, expected_word: str) -> bool:
    # Imported on first use: it adds about 6 MB to the process.
    from rapidfuzz.distance import DamerauLevenshtein

    return (
        len(expected_word) >= MIN_TYPO_LENGTH
        and word[:1] == expected_word[:1]
        and DamerauLevenshtein.distance(word, expected_word) <= 1
    )


@lru_cache(maxsize=4096)
def list_name_stems(name_word: str) -> set[str]:
    stem = re.sub("(?<=..)[aeio]$", "", name_word)
    return {name_word, stem, *(re.sub(pattern, ending, stem) for pattern, ending in STEM_ALTERNATIONS)}


def score_name_word(word: str, name_word: str) -> int:
    """Return 2 if `word` is a form of `name_word`, 1 if it is a misspelling of it, or else 0."""
    word, name_word = transliterate_word(word), transliterate_word(name_word)
    if word[:1] != name_word[:1]:
        return 0
    stems = list_name_stems(name_word)
    if word == name_word or any(
        word.startswith(stem) and NAME_ENDING.fullmatch(word, len(stem)) for stem in stems
    ):
        return 2
    return int(is_typo(word, name_word))


@lru_cache(maxsize=4096)
def list_name_initials(name: str) -> set[str]:
    return {transliterate_word(word)[:1] for word in split_words(name)}


def match_person_names(words: list[str], names: Iterable[str]) -> list[str]:
    """Return the names that best account for every one of `words`."""
    initials = {transliterate_word(word)[:1] for word in words}
    scores = {}
    # Comparing initials first spares most members the comparison of words.
    for name in (name for name in names if initials <= list_name_initials(name)):
        name_words = split_words(name)
        word_scores = [max((score_name_word(word, part) for part in name_words), default=0) for word in words]
        if word_scores and all(word_scores):
            scores[name] = sum(word_scores) + (name_words == words)
    best_score = max(scores.values(), default=0)
    return [name for name, score in scores.items() if score == best_score]


def is_same_word(word: str, title_word: str) -> bool:
    """True if the two differ by at most a short ending or a typo."""
    word, title_word = transliterate_word(word), transliterate_word(title_word)
    if word == title_word or word.isdigit():
        return word == title_word
    stem_length = max(3, min(len(word), len(title_word)) - 2, max(len(word), len(title_word)) - 3)
    has_same_stem = len(word) >= stem_length and word[:stem_length] == title_word[:stem_length]
    return has_same_stem or is_typo(word, title_word)


def score_title(reference: str, title: str) -> float:
    """Return the share of the words of `reference` that `title` has, or 2 if the two are equal."""
    words, title_words = split_words(reference), split_words(title)
    if not words:
        return 0
    if words == title_words:
        return 2
    return sum(any(is_same_word(word, part) for part in title_words) for word in words) / len(words)


def match_titles(reference: str, titles: Iterable[str], *, min_score: float = 1) -> list[str]:
    """Return the titles with the best score, provided that it reaches `min_score`."""
    scores = {title: score_title(reference, title) for title in titles}
    best_score = max([min_score, *scores.values()])
    return [title for title, score in scores.items() if score == best_score]
