from itertools import chain, zip_longest

from crewday.assistant.dialog import Reply
from crewday.assistant.links import RecordLink
from crewday.assistant.tools.context import Arguments, ToolContext
from crewday.core.schemas import Name
from crewday.search.schemas import SearchHit
from crewday.search.service import search_workspace

MIN_STEM_LENGTH = 4
MAX_ENDING_LENGTH = 2


class SearchArguments(Arguments):
    query: Name | None = None


def strip_endings(query: str) -> str:
    """Search matches substrings, so "umowę" finds "umowa" only without its ending."""
    return " ".join(word[: max(MIN_STEM_LENGTH, len(word) - MAX_ENDING_LENGTH)] for word in query.split())


def build_hit_link(hit: SearchHit) -> RecordLink:
    return RecordLink(
        label=hit.title,
        detail=" · ".join(filter(None, [hit.context, hit.excerpt])),
        screen=hit.target.screen,
        params={name: str(value) for name, value in hit.target.params.items()},
    )


async def search_records(context: ToolContext, arguments: SearchArguments) -> Reply:
    if not arguments.query:
        raise context.build_question("query", "questions.query")
    for query in dict.fromkeys([arguments.query, strip_endings(arguments.query)]):
        if groups := (await search_workspace(context.session, context.caller, query)).groups:
            # One hit of each kind in turn, so that a common kind does not hide the others.
            hits = chain.from_iterable(zip_longest(*(group.items for group in groups)))
            text = context.formatter.translate("search.found", query=arguments.query)
            return context.build_list_reply(text, [build_hit_link(hit) for hit in hits if hit])
    return context.build_reply("search.none", query=arguments.query)
