from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import CALLER_CACHE_SIZE, Caller
from crewday.comments.models import Comment
from crewday.core.database import fetch_rows
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.core.text_search import match_folded_query
from crewday.tasks.access import match_deletable_tasks, match_editable_tasks
from crewday.tasks.models import Task
from crewday.tasks.schemas import TaskFilter, TaskRead
from crewday.time_entries.models import TimeEntry

LOGGED_MINUTES = (
    select(func.coalesce(func.sum(TimeEntry.minutes), 0))
    .where(TimeEntry.task_id == Task.id)
    .scalar_subquery()
)
COMMENT_COUNT = select(func.count()).where(Comment.task_id == Task.id).scalar_subquery()
STORED_COLUMNS = [column for column in Task.__table__.columns if column.name in TaskRead.model_fields]


@lru_cache(CALLER_CACHE_SIZE)
def select_tasks(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the columns of `TaskRead` for the tasks that `caller` can see."""
    return select(
        *STORED_COLUMNS,
        LOGGED_MINUTES.label("logged_minutes"),
        COMMENT_COUNT.label("comment_count"),
        match_editable_tasks(caller).label("can_edit"),
        match_deletable_tasks(caller).label("can_delete"),
    ).where(Task.workspace_id == caller.workspace_id, Task.deleted_at.is_(None))


@lru_cache(CALLER_CACHE_SIZE)
def select_task_by_id(caller: Caller) -> Select[*tuple[Any, ...]]:
    return select_tasks(caller).where(Task.id == bindparam("task_id"))


async def read_task(session: AsyncSession, caller: Caller, task_id: UUID) -> TaskRead:
    await session.flush()
    row = (await fetch_rows(session, select_task_by_id(caller), {"task_id": task_id})).first()
    if row is None:
        raise build_not_found_error(Task, task_id)
    return TaskRead.model_validate(row._asdict())


async def list_tasks(
    session: AsyncSession, caller: Caller, task_filter: TaskFilter, page: PageRequest
) -> Page[TaskRead]:
    """List the matching tasks, newest first."""
    statement = select_tasks(caller).where(match_folded_query(task_filter.query, Task.folded_title))
    for column in (Task.board_id, Task.performer_id, Task.client_id, Task.project_id):
        if record_id := getattr(task_filter, column.key):
            statement = statement.where(column == record_id)
    if task_filter.is_done is not None:
        statement = statement.where(
            Task.done_at.is_not(None) if task_filter.is_done else Task.done_at.is_(None)
        )
    return await fetch_page(
        session, statement, TaskRead, page=page, sort_keys=[Task.created_at, Task.id], descending=True
    )
