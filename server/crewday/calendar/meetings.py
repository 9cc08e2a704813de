import math
from datetime import UTC, date, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar.access import lock_editable_meeting, lock_event
from crewday.calendar.events import emit_calendar_changed
from crewday.calendar.meeting_notifications import (
    notify_meeting_cancelled,
    notify_meeting_changed,
    notify_meeting_invited,
)
from crewday.calendar.models import Meeting, Repeat
from crewday.calendar.queries import build_meeting_read
from crewday.calendar.recurrence import DAYS_PER_WEEK, build_occurrence
from crewday.calendar.schemas import MeetingCreate, MeetingRead, MeetingUpdate
from crewday.calendar.validation import validate_schedule
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, NotFoundError, build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.members.models import Member

SCHEDULE_COLUMNS = {"start", "repeat", "repeat_until"}


def list_attendee_ids(organiser_id: UUID, member_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys([organiser_id, *member_ids]))


async def validate_attendees(session: AsyncSession, caller: Caller, member_ids: set[UUID]) -> None:
    active_count = await session.scalar(
        select(func.count()).where(
            Member.workspace_id == caller.workspace_id, Member.id.in_(member_ids), Member.active
        )
    )
    if active_count != len(member_ids):
        raise NotFoundError(
            "attendeeIds has an id that is not an active member of this workspace",
            fields={"attendeeIds": FieldCode.NOT_FOUND},
        )


async def create_meeting(session: AsyncSession, caller: Caller, body: MeetingCreate) -> MeetingRead:
    values = body.model_dump(by_alias=False) | {
        "workspace_id": caller.workspace_id,
        "creator_id": caller.member_id,
        "attendee_ids": list_attendee_ids(caller.member_id, body.attendee_ids),
        "time_zone": caller.time_zone,
        "repeat_until": None if body.repeat is Repeat.NEVER else body.repeat_until,
        "cancelled_dates": [],
        "remind_from": get_now(),
    }
    validate_schedule(Meeting(**values))
    await validate_attendees(session, caller, set(body.attendee_ids))

    meeting = await insert_once(session, Meeting, values)
    if meeting is None:
        return build_meeting_read(caller, await lock_event(session, caller, Meeting, body.id))
    await notify_meeting_invited(session, caller, meeting, meeting.attendee_ids)
    emit_calendar_changed(session, meeting)
    return build_meeting_read(caller, meeting)


def move_series(meeting: Meeting, occurrence_date: date, body: MeetingUpdate) -> dict[str, datetime]:
    """Return the series' `start` and `end` that give the occurrence on `occurrence_date` those of `body`."""
    occurrence = build_occurrence(meeting, occurrence_date)
    new_start, new_end = body.start or occurrence.start, body.end or occurrence.end
    time_zone = ZoneInfo(meeting.time_zone)
    days_since_start = occurrence_date - meeting.start.astimezone(time_zone).date()
    # Subtracting from a local datetime keeps its wall-clock time across daylight saving.
    moved_start = (new_start.astimezone(time_zone) - days_since_start).astimezone(UTC)
    start = meeting.start if new_start == occurrence.start else moved_start
    return {"start": start, "end": start + (new_end - new_start)}


async def list_detached_occurrences(session: AsyncSession, series: Meeting) -> list[Meeting]:
    """Lock and return the occurrences of `series` that were edited on their own."""
    statement = select(Meeting).where(Meeting.series_id == series.id).order_by(Meeting.series_date)
    return list(await session.scalars(statement.with_for_update(key_share=True)))


async def follow_weekday_change(session: AsyncSession, series: Meeting, new_start: datetime) -> None:
    """Move the cancelled dates and the last date of a weekly series to the weekday of its new start."""
    time_zone = ZoneInfo(series.time_zone)
    start_offset = new_start.astimezone(time_zone).date() - series.start.astimezone(time_zone).date()
    # `fmod` drops whole weeks and keeps the sign.
    weekday_offset = timedelta(days=math.fmod(start_offset.days, DAYS_PER_WEEK))
    series.cancelled_dates = [day + weekday_offset for day in series.cancelled_dates]
    if series.repeat_until:
        series.repeat_until += weekday_offset
    for occurrence in await list_detached_occurrences(session, series):
        assert occurrence.series_date
        occurrence.series_date += weekday_offset


def find_changes(meeting: Meeting, values: dict[str, Any]) -> dict[str, Any]:
    """Return the entries of the request's `values` that differ from `meeting`."""
    if "attendee_ids" in values:
        values = values | {"attendee_ids": list_attendee_ids(meeting.creator_id, values["attendee_ids"])}
    if values.get("repeat", meeting.repeat) is Repeat.NEVER:
        values = values | {"repeat_until": None, "cancelled_dates": []}
    return {name: value for name, value in values.items() if value != getattr(meeting, name)}


async def apply_changes(
    session: AsyncSession, caller: Caller, meeting: Meeting, changes: dict[str, Any]
) -> None:
    """Store the result of `find_changes`, and notify the attendees that it affects."""
    previous_ids = set(meeting.attendee_ids)
    current_ids = set(changes.get("attendee_ids", previous_ids))
    await validate_attendees(session, caller, current_ids - previous_ids)
    if "repeat" in changes:
        # The dates of the old rule no longer identify occurrences.
        for occurrence in [meeting, *await list_detached_occurrences(session, meeting)]:
            occurrence.series_id = occurrence.series_date = None
    elif "start" in changes and meeting.repeat is Repeat.WEEKLY:
        await follow_weekday_change(session, meeting, changes["start"])

    assign_attributes(meeting, changes | {"updated_at": get_now()})
    validate_schedule(meeting)
    if changes.keys() & SCHEDULE_COLUMNS:
        meeting.remind_from = get_now()

    await notify_meeting_invited(session, caller, meeting, current_ids - previous_ids)
    await notify_meeting_cancelled(session, caller, meeting, previous_ids - current_ids)
    if changes.keys() != {"attendee_ids"}:
        await notify_meeting_changed(session, caller, meeting, current_ids & previous_ids)
    emit_calendar_changed(session, meeting)


async def lock_meeting_version(
    session: AsyncSession, caller: Caller, event_id: UUID, updated_at: datetime
) -> Meeting:
    meeting = await lock_editable_meeting(session, caller, event_id)
    if updated_at != meeting.updated_at:
        raise build_conflict_error(build_meeting_read(caller, meeting))
    return meeting


async def update_meeting(
    session: AsyncSession, caller: Caller, event_id: UUID, body: MeetingUpdate
) -> MeetingRead:
    """Change a meeting, or every occurrence of a repeating one."""
    meeting = await lock_meeting_version(session, caller, event_id, body.updated_at)
    values = body.get_changes()
    occurrence_date = values.pop("occurrence_date", None)
    repeat = values.get("repeat", meeting.repeat)
    if occurrence_date and repeat is meeting.repeat and repeat is not Repeat.NEVER:
        values |= move_series(meeting, occurrence_date, body)
    if changes := find_changes(meeting, values):
        await apply_changes(session, caller, meeting, changes)
    return build_meeting_read(caller, meeting)


async def delete_meeting(session: AsyncSession, caller: Caller, meeting: Meeting) -> None:
    await notify_meeting_cancelled(session, caller, meeting, meeting.attendee_ids)
    emit_calendar_changed(session, meeting)
    await session.delete(meeting)


async def cancel_meeting(session: AsyncSession, caller: Caller, event_id: UUID) -> None:
    meeting = await lock_editable_meeting(session, caller, event_id)
    for occurrence in await list_detached_occurrences(session, meeting):
        await delete_meeting(session, caller, occurrence)
    await delete_meeting(session, caller, meeting)
