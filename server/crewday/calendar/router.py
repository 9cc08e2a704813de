from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from crewday.auth.dependencies import ManagerCaller, MemberCaller
from crewday.calendar import absences, agenda, meetings, occurrences, queries
from crewday.calendar.access import lock_event
from crewday.calendar.models import Absence, AbsenceStatus, CalendarEvent, EventKind
from crewday.calendar.schemas import (
    AbsenceCreate,
    AbsenceRead,
    AbsenceReview,
    AbsenceUpdate,
    AvailabilityRead,
    CalendarRead,
    CalendarScope,
    EventCreate,
    EventFilter,
    EventPage,
    MeetingRead,
    MeetingUpdate,
    OccurrenceUpdate,
    SeriesUpdate,
)
from crewday.core.pagination import PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.schemas import CalendarDate, Instant

router = create_router("calendar")


async def parse_event_filter(
    kind: EventKind | None = None,
    creator_id: Annotated[UUID | None, Query(alias="creatorId")] = None,
    absence_status: Annotated[AbsenceStatus | None, Query(alias="absenceStatus")] = None,
    is_reviewable: Annotated[
        bool, Query(alias="isReviewable", description="Only the absences that the caller reviews.")
    ] = False,
) -> EventFilter:
    return EventFilter(
        kind=kind, creator_id=creator_id, absence_status=absence_status, is_reviewable=is_reviewable
    )


@router.get("/calendar")
async def get_calendar(
    session: Session,
    caller: MemberCaller,
    from_date: Annotated[CalendarDate, Query(alias="from")],
    to_date: Annotated[CalendarDate, Query(alias="to")],
    scope: CalendarScope = CalendarScope.MINE,
) -> CalendarRead:
    return await agenda.read_calendar(session, caller, from_date, to_date, scope)


@router.get("/calendar/availability")
async def get_availability(
    session: Session,
    caller: MemberCaller,
    start: Instant,
    end: Instant,
    excluded_event_id: Annotated[UUID | None, Query(alias="excludedEventId")] = None,
) -> AvailabilityRead:
    return await agenda.read_availability(session, caller, start, end, excluded_event_id)


@router.get("/calendar-events")
async def list_calendar_events(
    session: Session,
    caller: MemberCaller,
    event_filter: Annotated[EventFilter, Depends(parse_event_filter)],
    page: PageParameters,
    is_earliest_first: Annotated[bool, Query(alias="isEarliestFirst")] = False,
) -> EventPage:
    return await queries.list_events(session, caller, event_filter, page, descending=not is_earliest_first)


@router.post("/calendar-events", status_code=201)
async def create_calendar_event(
    session: Session, caller: MemberCaller, body: EventCreate
) -> MeetingRead | AbsenceRead:
    if isinstance(body, AbsenceCreate):
        return await absences.request_absence(session, caller, body)
    return await meetings.create_meeting(session, caller, body)


@router.get("/calendar-events/{event_id}")
async def get_calendar_event(
    session: Session,
    caller: MemberCaller,
    event_id: UUID,
    occurrence_date: Annotated[CalendarDate | None, Query(alias="occurrenceDate")] = None,
) -> MeetingRead | AbsenceRead:
    return await queries.read_event(session, caller, event_id, occurrence_date)


@router.patch("/calendar-events/{event_id}")
async def update_meeting(
    session: Session, caller: MemberCaller, event_id: UUID, body: MeetingUpdate
) -> MeetingRead:
    return await meetings.update_meeting(session, caller, event_id, body)


@router.delete("/calendar-events/{event_id}", status_code=204)
async def delete_calendar_event(session: Session, caller: MemberCaller, event_id: UUID) -> None:
    """Cancel a meeting with all of its occurrences, or withdraw an absence."""
    event = await lock_event(session, caller, CalendarEvent, event_id)
    if isinstance(event, Absence):
        await absences.withdraw_absence(session, caller, event_id)
    else:
        await meetings.cancel_meeting(session, caller, event_id)


@router.patch("/calendar-events/{event_id}/occurrences/{occurrence_date}")
async def update_occurrence(
    session: Session,
    caller: MemberCaller,
    event_id: UUID,
    occurrence_date: CalendarDate,
    body: OccurrenceUpdate,
) -> MeetingRead:
    """Change one date of a series. The response is the new meeting that replaces that date."""
    return await occurrences.update_occurrence(session, caller, event_id, occurrence_date, body)


@router.delete("/calendar-events/{event_id}/occurrences/{occurrence_date}", status_code=204)
async def cancel_occurrence(
    session: Session, caller: MemberCaller, event_id: UUID, occurrence_date: CalendarDate
) -> None:
    await occurrences.cancel_occurrence(session, caller, event_id, occurrence_date)


@router.patch("/calendar-events/{event_id}/occurrences/{occurrence_date}/following")
async def update_following_occurrences(
    session: Session, caller: MemberCaller, event_id: UUID, occurrence_date: CalendarDate, body: SeriesUpdate
) -> MeetingRead:
    """Change a date of a series and all later ones. The response is the series that now has them."""
    return await occurrences.update_following_occurrences(session, caller, event_id, occurrence_date, body)


@router.delete("/calendar-events/{event_id}/occurrences/{occurrence_date}/following", status_code=204)
async def cancel_following_occurrences(
    session: Session, caller: MemberCaller, event_id: UUID, occurrence_date: CalendarDate
) -> None:
    await occurrences.cancel_following_occurrences(session, caller, event_id, occurrence_date)


@router.patch("/calendar-events/{event_id}/request")
async def update_absence(
    session: Session, caller: MemberCaller, event_id: UUID, body: AbsenceUpdate
) -> AbsenceRead:
    """Change the caller's own absence. New dates or a new type need a new review."""
    return await absences.update_absence(session, caller, event_id, body)


@router.post("/calendar-events/{event_id}/approve")
async def approve_absence(
    session: Session, caller: ManagerCaller, event_id: UUID, body: AbsenceReview | None = None
) -> AbsenceRead:
    return await absences.review_absence(
        session, caller, event_id, AbsenceStatus.APPROVED, body or AbsenceReview()
    )


@router.post("/calendar-events/{event_id}/reject")
async def reject_absence(
    session: Session, caller: ManagerCaller, event_id: UUID, body: AbsenceReview | None = None
) -> AbsenceRead:
    return await absences.review_absence(
        session, caller, event_id, AbsenceStatus.REJECTED, body or AbsenceReview()
    )
