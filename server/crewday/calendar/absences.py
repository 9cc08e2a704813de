from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar.absence_notifications import (
    notify_absence_requested,
    notify_absence_reviewed,
    notify_absence_withdrawn,
)
from crewday.calendar.access import (
    can_withdraw_absence,
    is_absence_taken,
    lock_event,
    match_reviewable_events,
)
from crewday.calendar.agenda import match_approved_absences
from crewday.calendar.errors import AbsenceOverlapError, AbsenceReviewedError
from crewday.calendar.events import emit_calendar_changed
from crewday.calendar.models import Absence, AbsenceStatus
from crewday.calendar.queries import build_absence_read
from crewday.calendar.schemas import AbsenceCreate, AbsenceRead, AbsenceReview, AbsenceUpdate
from crewday.calendar.validation import validate_date_range
from crewday.core.clock import get_day_bounds, get_day_start, get_now
from crewday.core.errors import ForbiddenError, build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.directory.events import emit_directory_changed
from crewday.members.access import get_member


async def validate_no_overlap(
    session: AsyncSession, caller: Caller, absence_id: UUID, member_id: UUID, start_date: date, end_date: date
) -> None:
    # The member's row lock serialises their approvals, so the second one sees the first.
    await get_member(session, caller, member_id, for_update=True)
    approved_absence = await session.scalar(
        select(Absence)
        .where(Absence.creator_id == member_id, Absence.id != absence_id)
        .where(match_approved_absences(start_date, end_date))
        .order_by(Absence.start_date)
        .limit(1)
    )
    if approved_absence:
        raise AbsenceOverlapError(
            "The dates overlap the approved absence "
            f"from {approved_absence.start_date} to {approved_absence.end_date}",
            server_record=build_absence_read(caller, approved_absence, is_reviewer=False),
        )


async def is_absence_reviewer(session: AsyncSession, caller: Caller, absence: Absence) -> bool:
    statement = select(Absence.id).where(Absence.id == absence.id, match_reviewable_events(caller))
    return await session.scalar(statement) is not None


async def request_absence(session: AsyncSession, caller: Caller, body: AbsenceCreate) -> AbsenceRead:
    validate_date_range(body.start_date, body.end_date, "endDate")
    await validate_no_overlap(session, caller, body.id, caller.member_id, body.start_date, body.end_date)
    _, end = get_day_bounds(body.end_date, caller.time_zone)
    values = body.model_dump(by_alias=False) | {
        "workspace_id": caller.workspace_id,
        "creator_id": caller.member_id,
        "attendee_ids": [caller.member_id],
        "start": get_day_start(body.start_date, caller.time_zone),
        "end": end,
        "absence_status": AbsenceStatus.REQUESTED,
    }

    if absence := await insert_once(session, Absence, values):
        await notify_absence_requested(session, caller, absence)
        emit_calendar_changed(session, absence)
    else:
        absence = await lock_event(session, caller, Absence, body.id)
    return build_absence_read(
        caller, absence, is_reviewer=await is_absence_reviewer(session, caller, absence)
    )


def validate_decision_is_open(absence: Absence, updated_at: datetime | None) -> None:
    """Only a request that names the reviewed version may undo a decision, so none is undone unseen."""
    is_decided = absence.absence_status is not AbsenceStatus.REQUESTED
    if is_absence_taken(absence) or (is_decided and updated_at != absence.updated_at):
        raise AbsenceReviewedError(f"Absence {absence.id} is already {absence.absence_status}")


async def update_absence(
    session: AsyncSession, caller: Caller, event_id: UUID, body: AbsenceUpdate
) -> AbsenceRead:
    """A reviewed absence becomes a request again, unless only the notes of an approved one change."""
    absence = await lock_event(session, caller, Absence, event_id)
    if absence.creator_id != caller.member_id:
        raise ForbiddenError(f"Member {caller.member_id} may not change absence {event_id}")
    validate_decision_is_open(absence, body.updated_at)
    is_reviewer = await is_absence_reviewer(session, caller, absence)
    if body.updated_at != absence.updated_at:
        raise build_conflict_error(build_absence_read(caller, absence, is_reviewer=is_reviewer))

    changes = {name: value for name, value in body.get_changes().items() if value != getattr(absence, name)}
    start_date = changes.get("start_date", absence.start_date)
    end_date = changes.get("end_date", absence.end_date)
    validate_date_range(start_date, end_date, "endDate")
    await validate_no_overlap(session, caller, absence.id, caller.member_id, start_date, end_date)
    assign_attributes(absence, changes | {"updated_at": get_now()})
    absence.start = get_day_start(start_date, caller.time_zone)
    _, absence.end = get_day_bounds(end_date, caller.time_zone)

    if changes.keys() - {"notes"} or absence.absence_status is AbsenceStatus.REJECTED:
        if absence.absence_status is AbsenceStatus.APPROVED:
            emit_directory_changed(session, caller.workspace_id)
        absence.absence_status = AbsenceStatus.REQUESTED
        absence.reviewer_id = absence.review_comment = None
        await notify_absence_requested(session, caller, absence)
    emit_calendar_changed(session, absence)
    return build_absence_read(caller, absence, is_reviewer=is_reviewer)


async def review_absence(
    session: AsyncSession, caller: Caller, event_id: UUID, status: AbsenceStatus, review: AbsenceReview
) -> AbsenceRead:
    """Approve or reject a request, or reverse a decision. Repeating the stored decision changes nothing."""
    absence = await lock_event(session, caller, Absence, event_id)
    if not await is_absence_reviewer(session, caller, absence):
        raise ForbiddenError(f"Member {caller.member_id} may not review absence {event_id}")
    if absence.absence_status is status:
        return build_absence_read(caller, absence, is_reviewer=True)
    validate_decision_is_open(absence, review.updated_at)
    if review.updated_at not in (None, absence.updated_at):
        raise build_conflict_error(build_absence_read(caller, absence, is_reviewer=True))

    if status is AbsenceStatus.APPROVED:
        await validate_no_overlap(
            session, caller, absence.id, absence.creator_id, absence.start_date, absence.end_date
        )
    if AbsenceStatus.APPROVED in (status, absence.absence_status):
        emit_directory_changed(session, caller.workspace_id)
    absence.absence_status = status
    absence.reviewer_id = caller.member_id
    absence.review_comment = review.comment
    absence.updated_at = get_now()
    await notify_absence_reviewed(session, caller, absence)
    emit_calendar_changed(session, absence)
    return build_absence_read(caller, absence, is_reviewer=True)


async def withdraw_absence(session: AsyncSession, caller: Caller, event_id: UUID) -> None:
    absence = await lock_event(session, caller, Absence, event_id)
    if not can_withdraw_absence(caller, absence):
        raise ForbiddenError(f"Member {caller.member_id} may not withdraw absence {event_id}")
    if absence.absence_status is AbsenceStatus.APPROVED:
        emit_directory_changed(session, caller.workspace_id)
    if absence.absence_status is not AbsenceStatus.REJECTED:
        await notify_absence_withdrawn(session, caller, absence)
    emit_calendar_changed(session, absence)
    await session.delete(absence)


async def delete_member_absences(session: AsyncSession, member_id: UUID) -> None:
    """For a deleted account: an absence's type and notes can be health data."""
    await session.execute(delete(Absence).where(Absence.creator_id == member_id))
