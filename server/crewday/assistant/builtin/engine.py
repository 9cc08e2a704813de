"""The default engine: rules and word lists, with no model and no network."""

import asyncio
from zoneinfo import ZoneInfo

from pydantic import ValidationError

from crewday.assistant.builtin.date_evaluation import InvalidDateError
from crewday.assistant.builtin.parser import has_phrase, parse_message
from crewday.assistant.builtin.parser_context import ParserContext
from crewday.assistant.dialog import Question, Reply, ToolCall
from crewday.assistant.tools.context import ToolContext
from crewday.assistant.tools.lookup import list_members, list_named_records
from crewday.assistant.tools.registry import run_tool
from crewday.clients.models import Client
from crewday.core.clock import get_now
from crewday.core.schemas import Locale
from crewday.projects.models import Project

# The reply to a message that consists of one such phrase.
REPLY_KEYS_BY_PHRASE = {
    "cancellation": "general.cancelled",
    "agreement": "general.confirm_hint",
    "thanks": "general.welcome",
    "help": "general.help",
}


async def load_parser_context(context: ToolContext) -> ParserContext:
    return ParserContext(
        now=get_now().astimezone(ZoneInfo(context.caller.time_zone)),
        member_names=[member.name for member in await list_members(context)],
        client_names=[client.name for client in await list_named_records(context, Client)],
        project_names=[project.name for project in await list_named_records(context, Project)],
    )


def interpret_message(
    text: str, locale: Locale, context: ParserContext, question: Question | None
) -> ToolCall | str:
    """Return a tool call, or else the catalog key of the reply."""
    # "Hello" and "Thanks" are ordinary messages to a colleague.
    is_message_text = question is not None and question.argument_name == "text"
    for pattern_name in ["cancellation"] if is_message_text else REPLY_KEYS_BY_PHRASE:
        if has_phrase(text, locale, pattern_name):
            return REPLY_KEYS_BY_PHRASE[pattern_name]
    return parse_message(text, locale, context, question) or "general.not_understood"


async def answer_with_rules(context: ToolContext, text: str, question: Question | None) -> Reply:
    parser_context = await load_parser_context(context)
    try:
        # In a thread, because the first call imports dateparser and compiles the patterns.
        result = await asyncio.to_thread(
            interpret_message, text, context.caller.locale, parser_context, question
        )
        return (
            await run_tool(context, result) if isinstance(result, ToolCall) else context.build_reply(result)
        )
    except (InvalidDateError, OverflowError):
        return Reply(context.formatter.translate("general.invalid_date"), question=question)
    except ValidationError:
        return Reply(context.formatter.translate("general.invalid_value"), question=question)
