"""Parses the arguments of each proposal tool from the tokens that its intent left."""

from datetime import timedelta

from crewday.assistant.builtin.dates import take_date_range, take_day, take_day_count, take_day_shift
from crewday.assistant.builtin.mentions import (
    find_mention_at,
    find_mentions,
    is_possible_name,
    take_marked_person,
    take_people,
)
from crewday.assistant.builtin.parser_context import ParserContext, RawArguments, build_period_arguments
from crewday.assistant.builtin.times import take_delay, take_duration, take_time
from crewday.assistant.builtin.utterance import QUOTATION_TOKEN, Token, Utterance
from crewday.assistant.dialog import CURRENT_MEMBER, CURRENT_TASK

SUNDAY = 6


def capitalize_text(text: str) -> str:
    return text[:1].upper() + text[1:]


def take_task_reference(utterance: Utterance) -> str | None:
    if quotation := utterance.take_quotation():
        return quotation
    if utterance.list_content_tokens():
        return " ".join(token.original for token in utterance.list_content_tokens())
    has_pronoun = utterance.take_phrase("pronoun")
    utterance.strip_phrases("task_prefix")
    utterance.strip_phrases("task_suffix")
    # What is left may be a title that consists of keywords only, such as "Meeting schedule".
    return CURRENT_TASK if has_pronoun else utterance.join_original_text(utterance.tokens)


def parse_task_arguments(utterance: Utterance, _context: ParserContext) -> RawArguments:
    return {"task": take_task_reference(utterance)}


def parse_new_task_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    quotation = utterance.take_quotation()
    performer = take_marked_person(utterance, context.member_names, "performer_marker")
    estimate = take_duration(utterance, is_in_title=True)
    deadline = take_day(utterance, context.today, is_in_title=True)
    if not performer and utterance.tokens and utterance.lexicon.has_dative_case:
        # "Постав Олені завдання…": the name precedes the word for a task, which is still in `tokens`.
        mention = find_mention_at(utterance, 0, context.member_names)
        if mention:
            utterance.remove_tokens(mention.tokens)
            performer = mention.reference
    utterance.strip_phrases("task_prefix")
    utterance.strip_phrases("task_suffix")
    title = quotation or capitalize_text(utterance.join_original_text(utterance.tokens))
    return {"title": title, "performer": performer, "deadline": deadline, "estimate_minutes": estimate}


def take_new_performer(utterance: Utterance, context: ParserContext) -> str | None:
    if performer := take_marked_person(utterance, context.member_names, "assignee_marker"):
        return performer
    if mentions := find_mentions(utterance, context.member_names):
        utterance.remove_tokens(mentions[-1].tokens)
        return mentions[-1].reference
    if utterance.take_phrase("self"):
        return CURRENT_MEMBER
    if len(utterance.tokens) > 1 and is_possible_name(utterance, utterance.tokens[-1]):
        return utterance.tokens.pop().original
    return None


def parse_assignment_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    performer = take_new_performer(utterance, context)
    return {"performer": performer, "task": take_task_reference(utterance)}


def parse_deadline_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    return {"deadline": take_day(utterance, context.today), "delay_days": take_day_shift(utterance)}


def parse_rescheduling_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    deadline = parse_deadline_arguments(utterance, context)
    # "Next week" names no day. It is removed from the title, and the tool asks for the day.
    take_date_range(utterance, context.today)
    return deadline | {"task": take_task_reference(utterance)}


def parse_meeting_time_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    if delay := take_delay(utterance):
        start = (context.now + delay).replace(second=0, microsecond=0)
        return {"day": start.date(), "start_time": start.time(), "duration_minutes": take_duration(utterance)}
    start_time, range_minutes = take_time(utterance)
    duration = range_minutes or take_duration(utterance)
    return {"day": take_day(utterance, context.today), "start_time": start_time, "duration_minutes": duration}


def take_topic(utterance: Utterance) -> str | None:
    """Read the words from a marker such as "about" up to the attendees or the end."""
    marker = utterance.find_phrase("topic_marker")
    if marker is None:
        return None
    tokens = utterance.tokens[utterance.tokens.index(marker.tokens[-1]) + 1 :]
    for attendee_marker in utterance.find_all(utterance.lexicon.patterns["attendee_marker"]):
        if attendee_marker.tokens[0] in tokens[1:]:
            tokens = tokens[: tokens.index(attendee_marker.tokens[0])]
    pronoun = utterance.find_phrase("pronoun")
    utterance.remove_tokens(marker.tokens + tokens)
    if pronoun and pronoun.tokens == tokens:
        return CURRENT_TASK
    return capitalize_text(utterance.join_original_text(tokens))


def parse_meeting_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    arguments = parse_meeting_time_arguments(utterance, context)
    title = utterance.take_quotation() or take_topic(utterance)
    return arguments | {"title": title, "people": take_people(utterance, context.member_names)}


def parse_absence_date_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    day_count = take_day_count(utterance)
    date_range = take_date_range(utterance, context.today)
    if date_range is None:
        return {}
    first_day, last_day = date_range
    if day_count:
        return build_period_arguments((first_day, first_day + timedelta(days=day_count - 1)))
    if first_day.weekday() == 0 and last_day - first_day == timedelta(days=SUNDAY):
        last_day -= timedelta(days=2)
    return build_period_arguments((max(first_day, min(context.today, last_day)), last_day))


def parse_absence_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    absence_types = utterance.lexicon.absence_types
    absence_type = next(
        (name for name, pattern in absence_types.items() if utterance.find_all(pattern)), None
    )
    return {"absence_type": absence_type} | parse_absence_date_arguments(utterance, context)


def take_recipient(utterance: Utterance, context: ParserContext) -> tuple[str | None, list[Token]]:
    """Return the member at the start, or else the words before the separator, which may name a chat."""
    if not utterance.tokens or utterance.tokens[0].text in (":", QUOTATION_TOKEN):
        return None, []
    if mention := find_mention_at(utterance, 0, context.member_names):
        return mention.reference, mention.tokens
    separator = utterance.find_phrase("message_separator")
    tokens = utterance.tokens[: utterance.tokens.index(separator.tokens[0]) if separator else 1]
    return " ".join(token.original for token in tokens if not utterance.is_keyword(token)), tokens


def parse_message_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    utterance.strip_phrases("recipient_prefix")
    recipient, recipient_tokens = take_recipient(utterance, context)
    utterance.remove_tokens(recipient_tokens)
    utterance.take_phrase("message_prefix")
    if [token.text for token in utterance.tokens] == [QUOTATION_TOKEN]:
        return {"recipient": recipient, "text": utterance.take_quotation()}
    text = utterance.source[utterance.tokens[0].start :] if utterance.tokens else None
    return {"recipient": recipient, "text": text and capitalize_text(text)}
