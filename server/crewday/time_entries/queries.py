from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.tasks.models import Task
from crewday.time_entries.access import match_correctable_entries
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.schemas import TimeEntryRead

STORED_COLUMNS = [
    column for column in TimeEntry.__table__.columns if column.name in TimeEntryRead.model_fields
]


def select_entries(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the columns of `TimeEntryRead`, including entries of deleted tasks."""
    return (
        select(
            *STORED_COLUMNS,
            Task.title.label("task_title"),
            and_(~TimeEntry.billed, match_correctable_entries(caller)).label("can_edit"),
        )
        .join_from(TimeEntry, Task)
        .where(TimeEntry.workspace_id == caller.workspace_id)
    )


async def read_entry(session: AsyncSession, caller: Caller, entry_id: UUID) -> TimeEntryRead:
    row = (await session.execute(select_entries(caller).where(TimeEntry.id == entry_id))).first()
    if row is None:
        raise build_not_found_error(TimeEntry, entry_id)
    return TimeEntryRead.model_validate(row)


async def find_running_entry(session: AsyncSession, caller: Caller) -> TimeEntryRead | None:
    statement = select_entries(caller).where(
        TimeEntry.member_id == caller.member_id, TimeEntry.stopped_at.is_(None)
    )
    row = (await session.execute(statement)).first()
    return TimeEntryRead.model_validate(row) if row else None


async def list_entries(
    session: AsyncSession, caller: Caller, *, task_id: UUID | None, member_id: UUID | None, page: PageRequest
) -> Page[TimeEntryRead]:
    """List entries, latest start first. With neither `task_id` nor `member_id`, list the caller's own."""
    statement = select_entries(caller)
    if task_id:
        statement = statement.where(TimeEntry.task_id == task_id)
    if member_id or not task_id:
        statement = statement.where(TimeEntry.member_id == (member_id or caller.member_id))
    return await fetch_page(
        session,
        statement,
        TimeEntryRead,
        page=page,
        sort_keys=[TimeEntry.started_at, TimeEntry.id],
        descending=True,
    )
