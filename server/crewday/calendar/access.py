from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar.models import Absence, AbsenceStatus, CalendarEvent, Meeting
from crewday.core.clock import get_now
from crewday.core.errors import ForbiddenError
from crewday.core.records import get_workspace_record
from crewday.members.access import match_managed_members
from crewday.members.models import Member

EventT = TypeVar("EventT", bound=CalendarEvent)

# The column is null for a meeting. A condition on `Absence.absence_status` would also filter by kind.
ABSENCE_STATUS = CalendarEvent.__table__.c.absence_status


def match_reviewable_events(caller: Caller) -> ColumnElement[bool]:
    """Match the absences of the members that `caller` manages. Only an Admin reviews their own."""
    member_ids = select(Member.id).where(
        Member.workspace_id == caller.workspace_id, match_managed_members(caller)
    )
    if not caller.is_admin:
        member_ids = member_ids.where(Member.id != caller.member_id)
    return and_(ABSENCE_STATUS.is_not(None), CalendarEvent.creator_id.in_(member_ids))


def match_visible_events(caller: Caller) -> ColumnElement[bool]:
    """Every member sees meetings and approved absences; a request is for its author and reviewers."""
    return or_(
        ABSENCE_STATUS.is_(None),
        ABSENCE_STATUS.in_([AbsenceStatus.APPROVED]),
        CalendarEvent.creator_id == caller.member_id,
        match_reviewable_events(caller),
    )


def can_edit_meeting(caller: Caller, meeting: Meeting) -> bool:
    return caller.is_manager or meeting.creator_id == caller.member_id


def is_absence_taken(absence: Absence) -> bool:
    """An approved absence that has ended is a record: nobody changes it, and only an Admin removes it."""
    return absence.absence_status is AbsenceStatus.APPROVED and absence.end <= get_now()


def can_edit_absence(caller: Caller, absence: Absence) -> bool:
    return absence.creator_id == caller.member_id and not is_absence_taken(absence)


def can_withdraw_absence(caller: Caller, absence: Absence) -> bool:
    return caller.is_admin or can_edit_absence(caller, absence)


async def lock_event(session: AsyncSession, caller: Caller, model: type[EventT], event_id: UUID) -> EventT:
    return await get_workspace_record(
        session, model, caller.workspace_id, event_id, match_visible_events(caller), for_update=True
    )


async def lock_editable_meeting(session: AsyncSession, caller: Caller, event_id: UUID) -> Meeting:
    meeting = await lock_event(session, caller, Meeting, event_id)
    if not can_edit_meeting(caller, meeting):
        raise ForbiddenError(f"Member {caller.member_id} may not change meeting {event_id}")
    return meeting
