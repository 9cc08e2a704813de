"""Reads of stored events, with the fields that the caller may not see removed."""

from datetime import date
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar.access import (
    ABSENCE_STATUS,
    can_edit_absence,
    can_edit_meeting,
    can_withdraw_absence,
    is_absence_taken,
    match_reviewable_events,
    match_visible_events,
)
from crewday.calendar.models import Absence, AbsenceStatus, CalendarEvent, Meeting
from crewday.calendar.recurrence import find_occurrence, iterate_occurrences
from crewday.calendar.schemas import (
    AbsenceRead,
    EventFilter,
    EventKey,
    EventPage,
    MeetingRead,
    OccurrenceTime,
)
from crewday.core.clock import get_now
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error


def build_meeting_read(caller: Caller, meeting: Meeting, occurrence_date: date | None = None) -> MeetingRead:
    result = MeetingRead.model_validate(meeting)
    requested_occurrence = find_occurrence(meeting, occurrence_date) if occurrence_date else None
    if occurrence := requested_occurrence or next(iterate_occurrences(meeting, get_now()), None):
        result.occurrence = OccurrenceTime.model_validate(occurrence)
    result.can_edit = result.can_delete = can_edit_meeting(caller, meeting)
    if not result.can_edit and caller.member_id not in meeting.attendee_ids:
        result.notes = None
    return result


def build_absence_read(caller: Caller, absence: Absence, *, is_reviewer: bool) -> AbsenceRead:
    result = AbsenceRead.model_validate(absence)
    result.can_edit = can_edit_absence(caller, absence)
    result.can_delete = can_withdraw_absence(caller, absence)
    result.can_review = is_reviewer and absence.absence_status is AbsenceStatus.REQUESTED
    result.can_reverse_decision = is_reviewer and not result.can_review and not is_absence_taken(absence)
    if not is_reviewer and absence.creator_id != caller.member_id:
        result.absence_type = result.notes = result.reviewer_id = result.review_comment = None
    return result


def build_event_read(
    caller: Caller, event: CalendarEvent, *, is_reviewer: bool, occurrence_date: date | None = None
) -> MeetingRead | AbsenceRead:
    if isinstance(event, Absence):
        return build_absence_read(caller, event, is_reviewer=is_reviewer)
    assert isinstance(event, Meeting)
    return build_meeting_read(caller, event, occurrence_date)


def select_events(caller: Caller) -> Select[CalendarEvent, bool]:
    """Select each event that `caller` can see, and whether `caller` is one of its reviewers."""
    return select(CalendarEvent, match_reviewable_events(caller)).where(
        CalendarEvent.workspace_id == caller.workspace_id, match_visible_events(caller)
    )


async def read_event(
    session: AsyncSession, caller: Caller, event_id: UUID, occurrence_date: date | None = None
) -> MeetingRead | AbsenceRead:
    """If the occurrence on `occurrence_date` was edited on its own, return the meeting that replaced it."""
    row = (await session.execute(select_events(caller).where(CalendarEvent.id == event_id))).first()
    if row is None:
        raise build_not_found_error(CalendarEvent, event_id)
    event, is_reviewer = row
    if isinstance(event, Meeting) and occurrence_date in event.cancelled_dates:
        statement = select(Meeting).filter_by(series_id=event_id, series_date=occurrence_date)
        event = await session.scalar(statement) or event
    return build_event_read(caller, event, is_reviewer=is_reviewer, occurrence_date=occurrence_date)


async def list_events(
    session: AsyncSession, caller: Caller, event_filter: EventFilter, page: PageRequest, *, descending: bool
) -> EventPage:
    """List stored events, by their start. A repeating meeting is one item."""
    statement = select_events(caller)
    for column in (CalendarEvent.kind, CalendarEvent.creator_id, ABSENCE_STATUS):
        if value := getattr(event_filter, column.key):
            statement = statement.where(column == value)
    if event_filter.is_reviewable:
        statement = statement.where(match_reviewable_events(caller))

    # `fetch_page` builds one schema from columns, and an event's schema depends on its kind.
    keys: Page[EventKey] = await fetch_page(
        session,
        statement.with_only_columns(CalendarEvent.id),
        EventKey,
        page=page,
        sort_keys=[CalendarEvent.start, CalendarEvent.id],
        descending=descending,
    )
    rows = await session.execute(statement.where(CalendarEvent.id.in_([key.id for key in keys.items])))
    events_by_id = {
        event.id: build_event_read(caller, event, is_reviewer=is_reviewer) for event, is_reviewer in rows
    }
    # An event that changed between the two queries may be missing.
    items = [events_by_id[key.id] for key in keys.items if key.id in events_by_id]
    return EventPage(items=items, next_cursor=keys.next_cursor)
