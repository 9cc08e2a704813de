"""Parses the arguments of each read tool from the tokens that its intent left."""

from crewday.assistant.builtin.dates import take_date_range, take_day
from crewday.assistant.builtin.mentions import find_mentions, take_people, take_person, take_record_name
from crewday.assistant.builtin.parser_context import ParserContext, RawArguments, build_period_arguments
from crewday.assistant.builtin.times import take_duration
from crewday.assistant.builtin.utterance import Utterance
from crewday.assistant.matching import score_title


def parse_no_arguments(_utterance: Utterance, _context: ParserContext) -> RawArguments:
    return {}


def parse_day_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    return {"day": take_day(utterance, context.today)}


def parse_person_period_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    period = build_period_arguments(take_date_range(utterance, context.today))
    return period | {"person": take_person(utterance, context.member_names)}


def parse_meeting_list_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    arguments = parse_person_period_arguments(utterance, context)
    is_next_only = any(token.temporal_text == "next" for token in utterance.tokens)
    return arguments | {"is_next_only": is_next_only}


def parse_logged_time_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    period = build_period_arguments(take_date_range(utterance, context.today, prefers_past=True))
    return period | {"person": take_person(utterance, context.member_names)}


def parse_client_or_project_argument(utterance: Utterance, context: ParserContext) -> RawArguments:
    if utterance.find_phrase("project"):
        return {"project": take_record_name(utterance, context.project_names)}
    if utterance.find_phrase("client"):
        return {"client": take_record_name(utterance, context.client_names)}
    name = take_record_name(utterance, context.client_names + context.project_names)
    if name is None:
        return {}
    is_client = any(score_title(name, client_name) >= 1 for client_name in context.client_names)
    return {"client" if is_client else "project": name}


def parse_task_list_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    arguments = build_period_arguments(take_date_range(utterance, context.today))
    arguments["is_overdue"] = utterance.find_phrase("overdue") is not None
    mention = next(iter(find_mentions(utterance, context.member_names)), None)
    if mention:
        utterance.remove_tokens(mention.tokens)
    arguments |= parse_client_or_project_argument(utterance, context)
    return arguments | {"person": mention.reference if mention else take_person(utterance, [])}


def parse_free_slot_arguments(utterance: Utterance, context: ParserContext) -> RawArguments:
    duration = take_duration(utterance)
    period = build_period_arguments(take_date_range(utterance, context.today))
    return period | {"duration_minutes": duration, "people": take_people(utterance, context.member_names)}


def parse_search_arguments(utterance: Utterance, _context: ParserContext) -> RawArguments:
    utterance.strip_phrases("search_prefix")
    return {"query": utterance.take_quotation() or utterance.join_original_text(utterance.tokens)}
