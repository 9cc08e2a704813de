from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import NotFoundError
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.core.responses import dump_rows
from crewday.core.text_search import build_excerpt, collate_for_locale, match_folded_query
from crewday.members.models import Member
from crewday.trees.access import match_owned_nodes
from crewday.trees.hierarchy import list_ancestors
from crewday.trees.schemas import TrashEntry
from crewday.trees.trash import select_trash_entries
from crewday.wiki.access import get_page, match_visible_pages
from crewday.wiki.models import WikiPage, WikiVersion
from crewday.wiki.schemas import WikiPageRead, WikiPageSummary, WikiVersionRead, WikiVersionSummary


def select_tree_nodes(caller: Caller) -> Select[*tuple[Any, ...]]:
    return select(
        WikiPage.id,
        WikiPage.parent_id,
        WikiPage.title,
        WikiPage.updated_at,
        match_owned_nodes(WikiPage, caller).label("can_delete"),
    ).where(match_visible_pages(caller))


async def dump_tree(session: AsyncSession, caller: Caller) -> list[dict[str, Any]]:
    ordering = [collate_for_locale(WikiPage.title, caller.locale), WikiPage.id]
    return dump_rows(await session.execute(select_tree_nodes(caller).order_by(*ordering)))


async def list_pages(
    session: AsyncSession, caller: Caller, query: str, page: PageRequest
) -> Page[WikiPageSummary]:
    """List the pages whose title or text matches `query`, with title matches first."""
    statement = (
        select_tree_nodes(caller)
        .add_columns(build_excerpt(query, WikiPage.plain_text, WikiPage.folded_text).label("excerpt"))
        .where(match_folded_query(query, WikiPage.folded_title, WikiPage.folded_text))
    )
    rank = case((match_folded_query(query, WikiPage.folded_title), 0), else_=1)
    sort_keys = [rank, collate_for_locale(WikiPage.title, caller.locale), WikiPage.id]
    return await fetch_page(session, statement, WikiPageSummary, page=page, sort_keys=sort_keys)


async def read_page(session: AsyncSession, caller: Caller, page_id: UUID) -> WikiPageRead:
    result = await session.execute(
        select_tree_nodes(caller)
        .add_columns(
            WikiPage.content, WikiPage.version_number, WikiPage.updated_by, Member.name.label("updater_name")
        )
        .join(Member, Member.id == WikiPage.updated_by)
        .where(WikiPage.id == page_id)
    )
    row = result.mappings().first()
    if row is None:
        raise build_not_found_error(WikiPage, page_id)
    ancestors = await list_ancestors(session, WikiPage, WikiPage.title, page_id)
    return WikiPageRead.model_validate({**row, "ancestors": ancestors})


async def list_trash(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[TrashEntry]:
    statement = select_trash_entries(WikiPage, WikiPage.title, caller)
    sort_keys = [WikiPage.deleted_at, WikiPage.id]
    return await fetch_page(session, statement, TrashEntry, page=page, sort_keys=sort_keys, descending=True)


def select_versions(page_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(
            WikiVersion.number,
            WikiVersion.title,
            WikiVersion.author_id,
            Member.name.label("author_name"),
            WikiVersion.created_at,
        )
        .join(Member, Member.id == WikiVersion.author_id)
        .where(WikiVersion.page_id == page_id)
    )


async def list_versions(
    session: AsyncSession, caller: Caller, page_id: UUID, page: PageRequest
) -> Page[WikiVersionSummary]:
    await get_page(session, caller, page_id)
    return await fetch_page(
        session,
        select_versions(page_id),
        WikiVersionSummary,
        page=page,
        sort_keys=[WikiVersion.number],
        descending=True,
    )


async def read_version(session: AsyncSession, caller: Caller, page_id: UUID, number: int) -> WikiVersionRead:
    await get_page(session, caller, page_id)
    statement = select_versions(page_id).add_columns(WikiVersion.content).where(WikiVersion.number == number)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError(f"WikiPage {page_id} has no version {number}")
    return WikiVersionRead.model_validate(row)
