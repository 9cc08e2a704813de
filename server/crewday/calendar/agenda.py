"""What takes place in a period: the calendar views, and who is busy or away."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar.access import match_reviewable_events, match_visible_events
from crewday.calendar.models import Absence, AbsenceStatus, CalendarEvent, Meeting, Repeat
from crewday.calendar.queries import build_absence_read
from crewday.calendar.recurrence import list_occurrences
from crewday.calendar.schemas import (
    AbsenceRead,
    AvailabilityRead,
    AwayPeriod,
    BusyInterval,
    CalendarRead,
    CalendarScope,
    DeadlineRead,
    OccurrenceRead,
)
from crewday.calendar.validation import validate_date_range, validate_interval
from crewday.core.clock import get_day_bounds, get_day_start
from crewday.members.models import Member
from crewday.tasks.models import Task

# An occurrence on `repeat_until` can end up to 24 hours later, in a zone up to 12 hours behind UTC.
REPEAT_UNTIL_MARGIN = timedelta(days=3)


def match_scope(caller: Caller, scope: CalendarScope) -> ColumnElement[bool]:
    if scope is CalendarScope.WORKSPACE:
        return true()
    if scope is CalendarScope.DEPARTMENT and caller.department_id:
        member_ids = select(func.array_agg(Member.id)).where(
            Member.department_id == caller.department_id, Member.active
        )
        return CalendarEvent.attendee_ids.bool_op("&&")(member_ids.scalar_subquery())
    return CalendarEvent.attendee_ids.contains([caller.member_id])


def match_approved_absences(from_date: date, to_date: date) -> ColumnElement[bool]:
    return and_(
        Absence.absence_status == AbsenceStatus.APPROVED,
        Absence.start_date <= to_date,
        Absence.end_date >= from_date,
    )


def select_away_until(day: date) -> ScalarSelect[date]:
    """For a select of members: the last date of the approved absence that covers `day`, or null."""
    return (
        select(func.max(Absence.end_date))
        .where(Absence.creator_id == Member.id, match_approved_absences(day, day))
        .scalar_subquery()
    )


async def list_meeting_occurrences(
    session: AsyncSession, caller: Caller, start: datetime, end: datetime, scope: CalendarScope
) -> list[OccurrenceRead]:
    is_repeating_at_start = and_(
        Meeting.repeat != Repeat.NEVER,
        or_(Meeting.repeat_until.is_(None), Meeting.repeat_until >= (start - REPEAT_UNTIL_MARGIN).date()),
    )
    meetings = await session.scalars(
        select(Meeting)
        .where(
            Meeting.workspace_id == caller.workspace_id,
            match_scope(caller, scope),
            Meeting.start < end,
            or_(Meeting.end > start, is_repeating_at_start),
        )
        .order_by(Meeting.id)
    )
    occurrences = [
        OccurrenceRead(
            event_id=meeting.id,
            occurrence_date=occurrence.local_date,
            title=meeting.title,
            start=occurrence.start,
            end=occurrence.end,
            repeat=meeting.repeat,
            attendee_ids=meeting.attendee_ids,
        )
        for meeting in meetings
        for occurrence in list_occurrences(meeting, start, end)
    ]
    # The sort is stable, so equal starts stay in the order of their ids.
    return sorted(occurrences, key=lambda occurrence: occurrence.start)


async def list_absences(
    session: AsyncSession, caller: Caller, from_date: date, to_date: date, scope: CalendarScope
) -> list[AbsenceRead]:
    rows = await session.execute(
        select(Absence, match_reviewable_events(caller))
        .where(
            Absence.workspace_id == caller.workspace_id,
            match_visible_events(caller),
            match_scope(caller, scope),
            Absence.absence_status != AbsenceStatus.REJECTED,
            Absence.start_date <= to_date,
            Absence.end_date >= from_date,
        )
        .order_by(Absence.start_date, Absence.id)
    )
    return [build_absence_read(caller, absence, is_reviewer=is_reviewer) for absence, is_reviewer in rows]


async def list_deadlines(
    session: AsyncSession, caller: Caller, from_date: date, to_date: date
) -> list[DeadlineRead]:
    rows = await session.execute(
        select(Task.id.label("task_id"), Task.title, Task.deadline)
        .where(
            Task.performer_id == caller.member_id,
            Task.deadline.between(from_date, to_date),
            Task.done_at.is_(None),
            Task.deleted_at.is_(None),
        )
        .order_by(Task.deadline, Task.id)
    )
    return [DeadlineRead.model_validate(row) for row in rows]


async def read_calendar(
    session: AsyncSession,
    caller: Caller,
    from_date: date,
    to_date: date,
    scope: CalendarScope = CalendarScope.MINE,
) -> CalendarRead:
    """Read the inclusive date range, in the caller's time zone, with three queries."""
    validate_date_range(from_date, to_date, "to")
    start = get_day_start(from_date, caller.time_zone)
    _, end = get_day_bounds(to_date, caller.time_zone)
    return CalendarRead(
        meetings=await list_meeting_occurrences(session, caller, start, end, scope),
        absences=await list_absences(session, caller, from_date, to_date, scope),
        deadlines=await list_deadlines(session, caller, from_date, to_date),
    )


async def list_away_periods(
    session: AsyncSession, workspace_id: UUID, start: datetime, end: datetime
) -> list[AwayPeriod]:
    rows = await session.execute(
        select(Absence.creator_id.label("member_id"), Absence.start_date, Absence.end_date)
        .where(
            Absence.workspace_id == workspace_id,
            Absence.absence_status == AbsenceStatus.APPROVED,
            Absence.start < end,
            Absence.end > start,
        )
        .order_by(Absence.start_date, Absence.id)
    )
    return [AwayPeriod.model_validate(row) for row in rows]


async def read_availability(
    session: AsyncSession,
    caller: Caller,
    start: datetime,
    end: datetime,
    excluded_event_id: UUID | None = None,
) -> AvailabilityRead:
    """Return who in the workspace is in a meeting other than `excluded_event_id`, and who is away."""
    validate_interval(start, end)
    occurrences = await list_meeting_occurrences(session, caller, start, end, CalendarScope.WORKSPACE)
    busy_intervals = [
        BusyInterval(member_id=member_id, start=occurrence.start, end=occurrence.end)
        for occurrence in occurrences
        if occurrence.event_id != excluded_event_id
        for member_id in occurrence.attendee_ids
    ]
    away_periods = await list_away_periods(session, caller.workspace_id, start, end)
    return AvailabilityRead(busy=busy_intervals, away=away_periods)
