"""State transitions of a running entry."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.day_plan.events import emit_day_changed
from crewday.tasks.events import emit_task_changed
from crewday.tasks.models import Task
from crewday.time_entries.minutes import calculate_minutes
from crewday.time_entries.models import TimeEntry


def validate_interval(started_at: datetime, stopped_at: datetime | None) -> None:
    if stopped_at and stopped_at < started_at:
        raise InvalidInputError(
            f"stoppedAt {stopped_at.isoformat()} is before startedAt {started_at.isoformat()}",
            fields={"stoppedAt": FieldCode.BEFORE_START},
        )


def set_interval(entry: TimeEntry, started_at: datetime, stopped_at: datetime | None) -> None:
    validate_interval(started_at, stopped_at)
    entry.started_at = started_at
    entry.stopped_at = stopped_at
    entry.minutes = calculate_minutes(started_at, stopped_at) if stopped_at else 0
    entry.updated_at = get_now()


async def emit_entry_changed(session: AsyncSession, entry: TimeEntry) -> None:
    emit_day_changed(session, entry.member_id)
    emit_task_changed(session, await session.get_one(Task, entry.task_id))


async def lock_running_entries(session: AsyncSession, condition: ColumnElement[bool]) -> list[TimeEntry]:
    statement = select(TimeEntry).where(TimeEntry.stopped_at.is_(None), condition).with_for_update()
    return list(await session.scalars(statement))


async def stop_running_entries(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Stop the matching timers by the server's clock, which may be behind the phone's that started them."""
    for entry in await lock_running_entries(session, condition):
        set_interval(entry, entry.started_at, max(get_now(), entry.started_at))
        await emit_entry_changed(session, entry)
