import re
from dataclasses import dataclass
from itertools import accumulate, groupby

from crewday.assistant.builtin.lexicon import Lexicon
from crewday.assistant.matching import WORD_PATTERN, fold_word, is_typo

QUOTATION = r'["«„“][^"«»„“”]+["»”“]'
NUMBER = r"\d{4}-\d\d-\d\d|\d+(?:[:.,/]\d+)*"
TOKEN_PATTERN = re.compile(f"(?P<quotation>{QUOTATION})|{NUMBER}|{WORD_PATTERN.pattern}|(?P<dash>[-–—])|:")
# The text of a token that holds a whole quotation, whose words are never read as a command or a date.
QUOTATION_TOKEN = '"'
# Not tokens, but part of a title that starts or ends with them: "#42", "C++", "50 €".
LEADING_SYMBOLS = re.compile(r"[#@$€£(\[]*$")
TRAILING_SYMBOLS = re.compile(r"(?: ?[%$€£₴](?!\d))?[+#)\]]*")


@dataclass(frozen=True)
class Token:
    start: int
    end: int
    original: str
    # Folded, and with a misspelt keyword corrected.
    text: str
    # `text` in the words of the date grammar.
    temporal_text: str


@dataclass(frozen=True)
class Span:
    match: re.Match[str]
    tokens: list[Token]


def correct_spelling(word: str, lexicon: Lexicon) -> str:
    if word in lexicon.keywords:
        return word
    # A difference in the last letter alone is more often an ending ("completed") than a typo.
    corrections = [
        keyword
        for keyword in lexicon.keywords
        if is_typo(word, keyword) and word[:-1] not in (keyword, keyword[:-1])
    ]
    return min(corrections, default=word)


def translate_temporal_word(word: str, lexicon: Lexicon) -> str | None:
    return next(
        (meaning for meaning, pattern in lexicon.temporal_words.items() if re.fullmatch(pattern, word)), None
    )


def build_token(match: re.Match[str], lexicon: Lexicon) -> Token:
    original = match.group()
    text = {"quotation": QUOTATION_TOKEN, "dash": "-"}.get(match.lastgroup or "") or fold_word(
        original
    ).replace(",", ".")
    if not translate_temporal_word(text, lexicon):
        text = correct_spelling(text, lexicon)
    return Token(match.start(), match.end(), original, text, translate_temporal_word(text, lexicon) or text)


class Utterance:
    """A request as tokens. Each parser removes those that it understood; the rest is a title or a name."""

    def __init__(self, source: str, lexicon: Lexicon) -> None:
        self.source = source
        self.lexicon = lexicon
        self.all_tokens = [build_token(match, lexicon) for match in TOKEN_PATTERN.finditer(source)]
        self.tokens = list(self.all_tokens)

    def find_all(self, pattern: str, *, is_temporal: bool = False) -> list[Span]:
        words = [token.temporal_text if is_temporal else token.text for token in self.tokens]
        offsets = list(accumulate((len(word) + 1 for word in words), initial=0))
        return [
            Span(
                match,
                [
                    token
                    for token, offset in zip(self.tokens, offsets, strict=False)
                    if match.start() <= offset < match.end()
                ],
            )
            for match in re.finditer(rf"(?<!\S)(?:{pattern})(?!\S)", " ".join(words))
        ]

    def find_phrase(self, pattern_name: str) -> Span | None:
        return next(iter(self.find_all(self.lexicon.patterns[pattern_name])), None)

    def remove_tokens(self, tokens: list[Token]) -> None:
        self.tokens = [token for token in self.tokens if token not in tokens]

    def take_match(self, pattern: str, *, is_temporal: bool = False) -> re.Match[str] | None:
        """Remove the tokens of the last match of `pattern`: in a request, details follow the title."""
        spans = self.find_all(pattern, is_temporal=is_temporal)
        spans = [span for span in spans if span.tokens]
        if not spans:
            return None
        self.remove_tokens(spans[-1].tokens)
        return spans[-1].match

    def take_phrase(self, pattern_name: str) -> bool:
        return self.take_match(self.lexicon.patterns[pattern_name]) is not None

    def strip_phrases(self, pattern_name: str) -> None:
        """Remove a phrase that is anchored to the start or the end, as often as it occurs there."""
        while self.take_phrase(pattern_name):
            pass

    def take_quotation(self) -> str | None:
        token = next((token for token in self.tokens if token.text == QUOTATION_TOKEN), None)
        if token is None:
            return None
        self.remove_tokens([token])
        return token.original[1:-1].strip()

    def is_keyword(self, token: Token) -> bool:
        return token.text in ("-", ":") or fold_word(token.original) in self.lexicon.keywords

    def list_content_tokens(self) -> list[Token]:
        return [token for token in self.tokens if not self.is_keyword(token)]

    def get_source_text(self, first_token: Token, last_token: Token) -> str:
        prefix: str = LEADING_SYMBOLS.findall(self.source, 0, first_token.start)[0]
        suffix: str = TRAILING_SYMBOLS.findall(self.source, last_token.end)[0]
        return prefix + self.source[first_token.start : last_token.end] + suffix

    def join_original_text(self, tokens: list[Token]) -> str:
        """Return `tokens` as they were typed, with the punctuation between adjacent ones."""
        runs = [
            list(run) for is_included, run in groupby(self.all_tokens, key=tokens.__contains__) if is_included
        ]
        return " ".join(self.get_source_text(run[0], run[-1]) for run in runs).strip(" :-–—")
