from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import build_conflict_error
from crewday.core.records import insert_once
from crewday.members.access import get_member
from crewday.tasks.access import get_task
from crewday.time_entries.access import lock_entry
from crewday.time_entries.errors import EntryBilledError
from crewday.time_entries.minutes import calculate_minutes
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.queries import read_entry
from crewday.time_entries.schemas import TimeEntryCreate, TimeEntryCreated, TimeEntryRead, TimeEntryUpdate
from crewday.time_entries.timer import (
    emit_entry_changed,
    lock_running_entries,
    set_interval,
    validate_interval,
)


def validate_unbilled(entry: TimeEntry) -> None:
    if entry.billed:
        raise EntryBilledError(f"Time entry {entry.id} is billed and read-only")


async def record_change(session: AsyncSession, caller: Caller, entry: TimeEntry) -> None:
    if entry.member_id != caller.member_id:
        entry.corrected_by_id = caller.member_id
    await emit_entry_changed(session, entry)


async def insert_entry(
    session: AsyncSession, caller: Caller, body: TimeEntryCreate, stopped_at: datetime | None
) -> None:
    values = dict(body, workspace_id=caller.workspace_id, member_id=caller.member_id, stopped_at=stopped_at)
    values["minutes"] = calculate_minutes(body.started_at, stopped_at) if stopped_at else 0
    if entry := await insert_once(session, TimeEntry, values):
        await emit_entry_changed(session, entry)


async def start_timer(session: AsyncSession, caller: Caller, body: TimeEntryCreate) -> TimeEntry | None:
    """Insert a running entry, and return the entry that it stopped."""
    # The member's row serialises simultaneous starts: there may be no running entry to lock.
    await get_member(session, caller, caller.member_id, for_update=True)
    if await session.get(TimeEntry, body.id):
        return None
    running_entry = next(
        iter(await lock_running_entries(session, TimeEntry.member_id == caller.member_id)), None
    )
    if running_entry and body.started_at < running_entry.started_at:
        await insert_entry(session, caller, body, stopped_at=running_entry.started_at)
        return None
    if running_entry:
        set_interval(running_entry, running_entry.started_at, body.started_at)
        await emit_entry_changed(session, running_entry)
    await insert_entry(session, caller, body, stopped_at=None)
    return running_entry


async def create_entry(session: AsyncSession, caller: Caller, body: TimeEntryCreate) -> TimeEntryCreated:
    validate_interval(body.started_at, body.stopped_at)
    # Time logged offline is accepted even if its task was deleted meanwhile.
    await get_task(session, caller, body.task_id, field="taskId", include_deleted=True)
    stopped_entry = None
    if body.stopped_at:
        await insert_entry(session, caller, body, body.stopped_at)
    else:
        stopped_entry = await start_timer(session, caller, body)
    return TimeEntryCreated(
        **dict(await read_entry(session, caller, body.id)),
        stopped_entry=await read_entry(session, caller, stopped_entry.id) if stopped_entry else None,
    )


async def stop_entry(
    session: AsyncSession, caller: Caller, entry_id: UUID, stopped_at: datetime
) -> TimeEntryRead:
    """The earliest stop wins, so a stop that syncs late shortens the entry and never conflicts."""
    entry = await lock_entry(session, caller, entry_id)
    if entry.stopped_at is None or stopped_at < entry.stopped_at:
        validate_unbilled(entry)
        set_interval(entry, entry.started_at, stopped_at)
        await record_change(session, caller, entry)
    return await read_entry(session, caller, entry_id)


async def update_entry(
    session: AsyncSession, caller: Caller, entry_id: UUID, body: TimeEntryUpdate
) -> TimeEntryRead:
    entry = await lock_entry(session, caller, entry_id)
    validate_unbilled(entry)
    if body.updated_at != entry.updated_at:
        raise build_conflict_error(await read_entry(session, caller, entry_id))
    changes = body.get_changes()
    set_interval(
        entry, changes.get("started_at", entry.started_at), changes.get("stopped_at", entry.stopped_at)
    )
    entry.billable = changes.get("billable", entry.billable)
    await record_change(session, caller, entry)
    return await read_entry(session, caller, entry_id)


async def delete_entry(session: AsyncSession, caller: Caller, entry_id: UUID) -> None:
    entry = await lock_entry(session, caller, entry_id)
    validate_unbilled(entry)
    await emit_entry_changed(session, entry)
    await session.delete(entry)
