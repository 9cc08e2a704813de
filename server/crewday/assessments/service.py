from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assessments.access import can_assess, lock_assessment, match_editable_assessments
from crewday.assessments.models import Assessment
from crewday.assessments.notification_kinds import ASSESSMENT_ADDED
from crewday.assessments.schemas import AssessmentCreate, AssessmentPage, AssessmentRead, AssessmentUpdate
from crewday.auth.caller import Caller
from crewday.core.clock import get_now, get_today
from crewday.core.errors import ForbiddenError, build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.pagination import PageRequest, fetch_page
from crewday.core.records import build_not_found_error, insert_once
from crewday.members.private_records import get_visible_owner, match_visible_owner
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members, withdraw_notifications


def get_notification_key(assessment_id: UUID) -> str:
    return f"assessment:{assessment_id}"


def select_assessments(caller: Caller) -> Select[*tuple[Any, ...]]:
    return select(Assessment.__table__, match_editable_assessments(caller).label("can_edit")).where(
        Assessment.workspace_id == caller.workspace_id, match_visible_owner(caller, Assessment.member_id)
    )


async def read_assessment(session: AsyncSession, caller: Caller, assessment_id: UUID) -> AssessmentRead:
    row = (await session.execute(select_assessments(caller).where(Assessment.id == assessment_id))).first()
    if row is None:
        raise build_not_found_error(Assessment, assessment_id)
    return AssessmentRead.model_validate(row)


async def list_assessments(
    session: AsyncSession, caller: Caller, member_id: UUID, page: PageRequest
) -> AssessmentPage:
    member = await get_visible_owner(session, caller, member_id)
    assessments = await fetch_page(
        session,
        select_assessments(caller).where(Assessment.member_id == member_id),
        AssessmentRead,
        page=page,
        sort_keys=[Assessment.date, Assessment.created_at, Assessment.id],
        descending=True,
    )
    return AssessmentPage(**dict(assessments), can_create=can_assess(caller, member))


async def create_assessment(
    session: AsyncSession, caller: Caller, member_id: UUID, body: AssessmentCreate
) -> AssessmentRead:
    if not can_assess(caller, await get_visible_owner(session, caller, member_id)):
        raise ForbiddenError(f"Member {caller.member_id} may not assess member {member_id}")
    values = body.model_dump(by_alias=False) | {
        "workspace_id": caller.workspace_id,
        "member_id": member_id,
        "reviewer_id": caller.member_id,
        "date": body.date or get_today(caller.time_zone),
    }
    if await insert_once(session, Assessment, values):
        await notify_members(
            session,
            ASSESSMENT_ADDED,
            [member_id],
            target=NotificationTarget(screen="Assessments", params={"memberId": member_id}),
            values={"actor": caller.name},
            actor_id=caller.member_id,
            key=get_notification_key(body.id),
        )
    return await read_assessment(session, caller, body.id)


async def update_assessment(
    session: AsyncSession, caller: Caller, assessment_id: UUID, body: AssessmentUpdate
) -> AssessmentRead:
    assessment = await lock_assessment(session, caller, assessment_id)
    if body.updated_at != assessment.updated_at:
        raise build_conflict_error(await read_assessment(session, caller, assessment_id))
    assign_attributes(assessment, body.get_changes() | {"updated_at": get_now()})
    await session.flush()
    return await read_assessment(session, caller, assessment_id)


async def delete_assessment(session: AsyncSession, caller: Caller, assessment_id: UUID) -> None:
    await session.delete(await lock_assessment(session, caller, assessment_id))
    await withdraw_notifications(session, get_notification_key(assessment_id))
