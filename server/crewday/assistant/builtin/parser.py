"""Maps a request to a tool call. It returns None rather than guess."""

import re
from collections.abc import Callable

from crewday.assistant.builtin import proposal_arguments as proposals
from crewday.assistant.builtin import read_arguments as reads
from crewday.assistant.builtin.lexicon import Lexicon, rank_lexicons
from crewday.assistant.builtin.mentions import take_people
from crewday.assistant.builtin.parser_context import ParserContext, RawArguments
from crewday.assistant.builtin.times import CLOCK, parse_clock
from crewday.assistant.builtin.utterance import Utterance
from crewday.assistant.dialog import CURRENT_MEMBER, Question, ToolCall
from crewday.assistant.tools.registry import PROPOSAL_TOOLS, READ_TOOLS
from crewday.core.schemas import Locale

ArgumentParser = Callable[[Utterance, ParserContext], RawArguments]

# The first tool whose intent matches wins. Those with free text come first: it may hold any other keyword.
ARGUMENT_PARSERS: dict[str, ArgumentParser] = {
    "send_message": proposals.parse_message_arguments,
    "create_task": proposals.parse_new_task_arguments,
    "plan_day": reads.parse_no_arguments,
    "start_timer": proposals.parse_task_arguments,
    "reschedule_task": proposals.parse_rescheduling_arguments,
    "assign_task": proposals.parse_assignment_arguments,
    "complete_task": proposals.parse_task_arguments,
    "request_absence": proposals.parse_absence_arguments,
    "schedule_meeting": proposals.parse_meeting_arguments,
    "find_free_slot": reads.parse_free_slot_arguments,
    "search_workspace": reads.parse_search_arguments,
    "get_digest": reads.parse_no_arguments,
    "list_unread_chats": reads.parse_no_arguments,
    "get_logged_time": reads.parse_logged_time_arguments,
    "list_absences": reads.parse_person_period_arguments,
    "list_meetings": reads.parse_meeting_list_arguments,
    "get_day_plan": reads.parse_day_arguments,
    "list_tasks": reads.parse_task_list_arguments,
}
# How to parse the answer to a question, by the name of the argument that it asked for.
ANSWER_PARSERS: dict[str, ArgumentParser] = {
    "start_time": proposals.parse_meeting_time_arguments,
    "deadline": proposals.parse_deadline_arguments,
    "first_day": proposals.parse_absence_date_arguments,
    "task": proposals.parse_task_arguments,
}
FREE_TEXT_ARGUMENTS = {"text", "title", "query"}
FREE_TEXT_TOOLS = {"send_message", "create_task"}
# Their intent phrase stays in the utterance, because it can hold an argument, such as "overdue" or "sick".
TOOLS_WITHOUT_TITLE = (READ_TOOLS.keys() - {"search_workspace"}) | {"request_absence"}
MAX_NAME_ANSWER_LENGTH = 4


def remove_empty_values(arguments: RawArguments) -> RawArguments:
    return {name: value for name, value in arguments.items() if value}


def build_utterance(text: str, lexicon: Lexicon) -> Utterance:
    utterance = Utterance(text, lexicon)
    utterance.strip_phrases("polite_prefix")
    return utterance


def has_phrase(text: str, locale: Locale, pattern_name: str) -> bool:
    return any(Utterance(text, lexicon).find_phrase(pattern_name) for lexicon in rank_lexicons(text, locale))


def parse_utterance(utterance: Utterance, context: ParserContext) -> ToolCall | None:
    if utterance.find_phrase("unsupported"):
        return None
    is_question = utterance.find_phrase("question") is not None
    is_negated = utterance.find_phrase("negation") is not None
    for tool_name, parse_arguments in ARGUMENT_PARSERS.items():
        is_doubtful = is_question or (is_negated and tool_name not in FREE_TEXT_TOOLS)
        if tool_name in PROPOSAL_TOOLS and is_doubtful:
            continue
        for pattern in utterance.lexicon.intents[tool_name]:
            if spans := utterance.find_all(pattern):
                if tool_name not in TOOLS_WITHOUT_TITLE:
                    utterance.remove_tokens(spans[0].tokens)
                if tool_name != "send_message":
                    utterance.take_phrase("polite_suffix")
                return ToolCall(
                    name=tool_name, arguments=remove_empty_values(parse_arguments(utterance, context))
                )
    return None


def parse_request(text: str, locale: Locale, context: ParserContext) -> ToolCall | None:
    """Raises InvalidDateError if `text` names a date or time that does not exist."""
    return parse_utterance(build_utterance(text, rank_lexicons(text, locale)[0]), context)


def parse_answer(text: str, locale: Locale, context: ParserContext, question: Question) -> ToolCall | None:
    """Read `text` as the argument that `question` asked for."""
    if question.argument_name in FREE_TEXT_ARGUMENTS:
        return question.answer_with(text)
    if question.argument_name == "start_time" and re.fullmatch(CLOCK, text):
        return question.complete_call({"start_time": parse_clock(text, None)})
    utterance = build_utterance(text, rank_lexicons(text, locale)[0])
    if parse_arguments := ANSWER_PARSERS.get(question.argument_name):
        arguments = remove_empty_values(parse_arguments(utterance, context))
        return question.complete_call(arguments) if arguments else None
    if question.argument_name == "people" and (people := take_people(utterance, context.member_names)):
        return question.complete_call({"people": question.call.arguments.get("people", []) + people})
    words = [token.original for token in utterance.list_content_tokens()]
    if words:
        return question.answer_with(" ".join(words)) if len(words) <= MAX_NAME_ANSWER_LENGTH else None
    return question.answer_with(CURRENT_MEMBER) if utterance.find_phrase("self") else None


def parse_message(
    text: str, locale: Locale, context: ParserContext, question: Question | None
) -> ToolCall | None:
    """A new request takes precedence over an open `question`, unless that asked for free text."""
    expects_free_text = question is not None and question.argument_name in FREE_TEXT_ARGUMENTS
    call = None if expects_free_text else parse_request(text, locale, context)
    return call or (parse_answer(text, locale, context, question) if question else None)
