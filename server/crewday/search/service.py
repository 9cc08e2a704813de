from collections.abc import Callable

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.search import file_queries, queries
from crewday.search.hits import HitStatement
from crewday.search.schemas import SearchGroup, SearchHit, SearchKind, SearchResults

GROUP_SIZE = 5

STATEMENT_BUILDERS: dict[SearchKind, Callable[[Caller, str], HitStatement]] = {
    SearchKind.PEOPLE: queries.select_people,
    SearchKind.TASKS: queries.select_tasks,
    SearchKind.CLIENTS: queries.select_clients,
    SearchKind.CONTACTS: queries.select_contacts,
    SearchKind.PROJECTS: queries.select_projects,
    SearchKind.MESSAGES: queries.select_messages,
    SearchKind.WIKI_PAGES: queries.select_wiki_pages,
    SearchKind.FILES: file_queries.select_files,
}


async def list_hits(
    session: AsyncSession, caller: Caller, kind: SearchKind, query: str, page: PageRequest
) -> Page[SearchHit]:
    """Page through the hits of one kind. A blank query has none."""
    if not query.strip():
        return Page(items=[], next_cursor=None)
    hits = STATEMENT_BUILDERS[kind](caller, query)
    return await fetch_page(
        session, hits.statement, SearchHit, page=page, sort_keys=hits.sort_keys, descending=hits.descending
    )


async def search_workspace(session: AsyncSession, caller: Caller, query: str) -> SearchResults:
    """Return the first `GROUP_SIZE` hits of each kind."""
    groups = []
    for kind in SearchKind:
        hits = await list_hits(session, caller, kind, query, PageRequest(limit=GROUP_SIZE))
        if hits.items:
            groups.append(SearchGroup(kind=kind, items=hits.items, has_more=hits.next_cursor is not None))
    return SearchResults(groups=groups)
