from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.comments.access import match_deletable_comments, match_editable_comments
from crewday.comments.models import Comment
from crewday.comments.schemas import CommentRead
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.tasks.access import get_task


def select_comments(caller: Caller) -> Select[*tuple[Any, ...]]:
    return select(
        Comment.__table__,
        match_editable_comments(caller).label("can_edit"),
        match_deletable_comments(caller).label("can_delete"),
    ).where(Comment.workspace_id == caller.workspace_id)


async def read_comment(session: AsyncSession, caller: Caller, comment_id: UUID) -> CommentRead:
    row = (await session.execute(select_comments(caller).where(Comment.id == comment_id))).first()
    if row is None:
        raise build_not_found_error(Comment, comment_id)
    return CommentRead.model_validate(row)


async def list_comments(
    session: AsyncSession, caller: Caller, task_id: UUID, page: PageRequest
) -> Page[CommentRead]:
    """List the task's comments, oldest first."""
    await get_task(session, caller, task_id)
    statement = select_comments(caller).where(Comment.task_id == task_id)
    return await fetch_page(
        session, statement, CommentRead, page=page, sort_keys=[Comment.created_at, Comment.id]
    )
