from datetime import UTC, date, datetime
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
    notify_occurrence_cancelled,
)
from crewday.calendar.models import Meeting, Repeat
from crewday.calendar.queries import build_meeting_read
from crewday.calendar.recurrence import build_occurrence, find_occurrence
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


async def update_meeting(
    session: AsyncSession, caller: Caller, event_id: UUID, body: MeetingUpdate
) -> MeetingRead:
    """Change a meeting, or every occurrence of a repeating one."""
    meeting = await lock_editable_meeting(session, caller, event_id)
    if body.updated_at != meeting.updated_at:
        raise build_conflict_error(build_meeting_read(caller, meeting))

    values = body.get_changes()
    occurrence_date = values.pop("occurrence_date", None)
    repeat = values.get("repeat", meeting.repeat)
    if occurrence_date and repeat is meeting.repeat and repeat is not Repeat.NEVER:
        values |= move_series(meeting, occurrence_date, body)
    previous_ids = set(meeting.attendee_ids)
    if "attendee_ids" in values:
        values["attendee_ids"] = list_attendee_ids(meeting.creator_id, body.attendee_ids)
        await validate_attendees(session, caller, set(body.attendee_ids) - previous_ids)
    if repeat is Repeat.NEVER:
        values |= {"repeat_until": None, "cancelled_dates": []}
    changes = {name: value for name, value in values.items() if value != getattr(meeting, name)}
    if not changes:
        return build_meeting_read(caller, meeting)

    assign_attributes(meeting, changes | {"updated_at": get_now()})
    validate_schedule(meeting)
    if changes.keys() & SCHEDULE_COLUMNS:
        meeting.remind_from = get_now()

    current_ids = set(meeting.attendee_ids)
    await notify_meeting_invited(session, caller, meeting, current_ids - previous_ids)
    await notify_meeting_cancelled(session, caller, meeting, previous_ids - current_ids)
    if changes.keys() != {"attendee_ids"}:
        await notify_meeting_changed(session, caller, meeting, current_ids & previous_ids)
    emit_calendar_changed(session, meeting)
    return build_meeting_read(caller, meeting)


async def cancel_meeting(session: AsyncSession, caller: Caller, event_id: UUID) -> None:
    meeting = await lock_editable_meeting(session, caller, event_id)
    await notify_meeting_cancelled(session, caller, meeting, meeting.attendee_ids)
    emit_calendar_changed(session, meeting)
    await session.delete(meeting)


async def cancel_occurrence(
    session: AsyncSession, caller: Caller, event_id: UUID, occurrence_date: date
) -> None:
    meeting = await lock_editable_meeting(session, caller, event_id)
    if occurrence_date in meeting.cancelled_dates:
        return
    occurrence = find_occurrence(meeting, occurrence_date)
    if occurrence is None:
        raise NotFoundError(f"Meeting {event_id} has no occurrence on {occurrence_date}")
    if meeting.repeat is Repeat.NEVER:
        await cancel_meeting(session, caller, event_id)
        return

    meeting.cancelled_dates = sorted([*meeting.cancelled_dates, occurrence_date])
    await notify_occurrence_cancelled(session, caller, meeting, occurrence)
    emit_calendar_changed(session, meeting)
