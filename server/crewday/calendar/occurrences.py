"""Changes to a part of a series: one occurrence, or an occurrence and all later ones.

The changed part becomes a meeting of its own, and the series loses those dates.
"""

from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar.access import lock_editable_meeting
from crewday.calendar.events import emit_calendar_changed
from crewday.calendar.meeting_notifications import notify_occurrence_cancelled, notify_series_ended
from crewday.calendar.meetings import (
    apply_changes,
    cancel_meeting,
    delete_meeting,
    find_changes,
    list_detached_occurrences,
    lock_meeting_version,
    update_meeting,
)
from crewday.calendar.models import Meeting, Repeat
from crewday.calendar.queries import build_meeting_read
from crewday.calendar.recurrence import ONE_DAY, Occurrence, find_occurrence, get_first_date
from crewday.calendar.schemas import MeetingRead, MeetingUpdate, OccurrenceUpdate, SeriesUpdate
from crewday.core.clock import get_now
from crewday.core.errors import NotFoundError


def get_occurrence(meeting: Meeting, local_date: date) -> Occurrence:
    occurrence = find_occurrence(meeting, local_date)
    if occurrence is None:
        raise NotFoundError(f"Meeting {meeting.id} has no occurrence on {local_date}")
    return occurrence


def copy_series(series: Meeting, first_occurrence: Occurrence, **columns: Any) -> Meeting:
    """Return an unsaved meeting with the details of `series` that starts with `first_occurrence`."""
    return Meeting(
        id=uuid4(),
        workspace_id=series.workspace_id,
        creator_id=series.creator_id,
        title=series.title,
        notes=series.notes,
        attendee_ids=series.attendee_ids,
        time_zone=series.time_zone,
        start=first_occurrence.start,
        end=first_occurrence.end,
        remind_from=get_now(),
        **columns,
    )


async def end_series(session: AsyncSession, series: Meeting, before_date: date) -> list[Meeting]:
    """Remove the dates from `before_date` on. Return the detached occurrences of those dates."""
    series.repeat_until = before_date - ONE_DAY
    series.cancelled_dates = [day for day in series.cancelled_dates if day < before_date]
    # A form that is still open must not restore the previous last date.
    series.updated_at = get_now()
    return [
        occurrence
        for occurrence in await list_detached_occurrences(session, series)
        if occurrence.series_date and occurrence.series_date >= before_date
    ]


async def update_occurrence(
    session: AsyncSession, caller: Caller, event_id: UUID, occurrence_date: date, body: OccurrenceUpdate
) -> MeetingRead:
    series = await lock_meeting_version(session, caller, event_id, body.updated_at)
    occurrence = get_occurrence(series, occurrence_date)
    if series.repeat is Repeat.NEVER:
        raise NotFoundError(f"Meeting {event_id} does not repeat, so it has no occurrence to detach")
    meeting = copy_series(
        series,
        occurrence,
        repeat=Repeat.NEVER,
        cancelled_dates=[],
        series_id=series.id,
        series_date=occurrence_date,
    )
    changes = find_changes(meeting, body.get_changes())
    if not changes:
        return build_meeting_read(caller, series, occurrence_date)

    series.cancelled_dates = sorted([*series.cancelled_dates, occurrence_date])
    session.add(meeting)
    await apply_changes(session, caller, meeting, changes)
    return build_meeting_read(caller, meeting)


async def update_following_occurrences(
    session: AsyncSession, caller: Caller, event_id: UUID, occurrence_date: date, body: SeriesUpdate
) -> MeetingRead:
    series = await lock_meeting_version(session, caller, event_id, body.updated_at)
    if occurrence_date == get_first_date(series):
        update = MeetingUpdate(
            updated_at=body.updated_at, occurrence_date=occurrence_date, **body.get_changes()
        )
        return await update_meeting(session, caller, event_id, update)

    new_series = copy_series(
        series,
        get_occurrence(series, occurrence_date),
        repeat=series.repeat,
        repeat_until=series.repeat_until,
        cancelled_dates=[day for day in series.cancelled_dates if day > occurrence_date],
    )
    changes = find_changes(new_series, body.get_changes())
    if not changes:
        return build_meeting_read(caller, series, occurrence_date)

    session.add(new_series)
    for detached_occurrence in await end_series(session, series, occurrence_date):
        detached_occurrence.series_id = new_series.id
    await apply_changes(session, caller, new_series, changes)
    return build_meeting_read(caller, new_series)


async def cancel_occurrence(
    session: AsyncSession, caller: Caller, event_id: UUID, occurrence_date: date
) -> None:
    meeting = await lock_editable_meeting(session, caller, event_id)
    if occurrence_date in meeting.cancelled_dates:
        return
    occurrence = get_occurrence(meeting, occurrence_date)
    if meeting.repeat is Repeat.NEVER:
        await cancel_meeting(session, caller, event_id)
        return

    meeting.cancelled_dates = sorted([*meeting.cancelled_dates, occurrence_date])
    await notify_occurrence_cancelled(session, caller, meeting, occurrence)
    emit_calendar_changed(session, meeting)


async def cancel_following_occurrences(
    session: AsyncSession, caller: Caller, event_id: UUID, occurrence_date: date
) -> None:
    series = await lock_editable_meeting(session, caller, event_id)
    occurrence = get_occurrence(series, occurrence_date)
    if occurrence_date == get_first_date(series):
        await cancel_meeting(session, caller, event_id)
        return

    await notify_series_ended(session, caller, series, occurrence)
    for detached_occurrence in await end_series(session, series, occurrence_date):
        await delete_meeting(session, caller, detached_occurrence)
    emit_calendar_changed(session, series)
