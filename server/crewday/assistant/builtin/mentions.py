"""Finds the people, clients and projects that a request names."""

from dataclasses import dataclass

from crewday.assistant.builtin.utterance import Token, Utterance
from crewday.assistant.dialog import CURRENT_MEMBER
from crewday.assistant.matching import fold_word, is_same_word, match_person_names, split_words

MAX_NAME_TOKEN_COUNT = 3
MIN_NAME_WORD_LENGTH = 3


@dataclass(frozen=True)
class Mention:
    # The member's full name, or the words as typed if they fit several members.
    reference: str
    tokens: list[Token]


def find_mention_at(utterance: Utterance, index: int, member_names: list[str]) -> Mention | None:
    first_token = utterance.tokens[index]
    # "Will" or "Mark" may be a name, but "will" is a keyword.
    if utterance.is_keyword(first_token) and not (first_token.original.istitle() and first_token.start > 0):
        return None
    for token_count in range(MAX_NAME_TOKEN_COUNT, 0, -1):
        tokens = utterance.tokens[index : index + token_count]
        if names := match_person_names([fold_word(token.original) for token in tokens], member_names):
            return Mention(names[0] if len(names) == 1 else utterance.join_original_text(tokens), tokens)
    return None


def find_mentions(utterance: Utterance, member_names: list[str]) -> list[Mention]:
    mentions: list[Mention] = []
    for index, token in enumerate(utterance.tokens):
        is_inside_mention = bool(mentions) and token in mentions[-1].tokens
        if not is_inside_mention and (mention := find_mention_at(utterance, index, member_names)):
            mentions.append(mention)
    return mentions


def is_possible_name(utterance: Utterance, token: Token) -> bool:
    return token.original[0].isupper() and token.start > 0 and not utterance.is_keyword(token)


def take_people(utterance: Utterance, member_names: list[str]) -> list[str]:
    """Include capitalised words that match nobody, so that the tool asks instead of leaving someone out."""
    references = []
    for mention in find_mentions(utterance, member_names):
        utterance.remove_tokens(mention.tokens)
        references.append(mention.reference)
    unknown_tokens = [token for token in utterance.tokens if is_possible_name(utterance, token)]
    return references + [token.original for token in unknown_tokens[:1]]


def take_person(utterance: Utterance, member_names: list[str]) -> str | None:
    return next(iter(take_people(utterance, member_names)), None)


def take_marked_person(utterance: Utterance, member_names: list[str], marker_name: str) -> str | None:
    """Read the last person who follows a marker such as "for". Other names may belong to a title."""
    for marker in reversed(utterance.find_all(utterance.lexicon.patterns[marker_name])):
        index = utterance.tokens.index(marker.tokens[-1]) + 1
        if index < len(utterance.tokens) and (mention := find_mention_at(utterance, index, member_names)):
            utterance.remove_tokens(marker.tokens + mention.tokens)
            return mention.reference
    return CURRENT_MEMBER if utterance.take_phrase("for_self") else None


def take_record_name(utterance: Utterance, names: list[str]) -> str | None:
    """Return the name in `names` that has the most of the request's words, or those words on a tie."""
    words = [token for token in utterance.list_content_tokens() if len(token.text) >= MIN_NAME_WORD_LENGTH]
    tokens_by_name = {
        name: [
            token
            for token in words
            if any(is_same_word(fold_word(token.original), part) for part in split_words(name))
        ]
        for name in names
    }
    best_tokens = max(tokens_by_name.values(), key=len, default=[])
    if not best_tokens:
        return None
    utterance.remove_tokens(best_tokens)
    best_names = [name for name, tokens in tokens_by_name.items() if len(tokens) == len(best_tokens)]
    return best_names[0] if len(best_names) == 1 else utterance.join_original_text(best_tokens)
