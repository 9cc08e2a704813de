from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.trees.trash import match_restorable_nodes
from crewday.wiki.models import WikiPage


def match_visible_pages(caller: Caller) -> ColumnElement[bool]:
    return and_(WikiPage.workspace_id == caller.workspace_id, WikiPage.deleted_at.is_(None))


async def get_page(
    session: AsyncSession, caller: Caller, page_id: UUID, *, field: str | None = None
) -> WikiPage:
    return await get_workspace_record(
        session, WikiPage, caller.workspace_id, page_id, WikiPage.deleted_at.is_(None), field=field
    )


async def get_trashed_page(session: AsyncSession, caller: Caller, page_id: UUID) -> WikiPage:
    return await get_workspace_record(
        session, WikiPage, caller.workspace_id, page_id, match_restorable_nodes(WikiPage)
    )
