from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assessments.models import Assessment
from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.core.records import get_workspace_record
from crewday.members.models import Member
from crewday.members.private_records import match_visible_owner


def can_assess(caller: Caller, visible_member: Member) -> bool:
    """Everyone else who may read a member's assessments is their Manager or an Admin."""
    return visible_member.active and visible_member.id != caller.member_id


def match_editable_assessments(caller: Caller) -> ColumnElement[bool]:
    """Among visible assessments: the reviewer's own, and for an Admin all but those about them."""
    is_about_another = Assessment.member_id != caller.member_id
    if caller.is_admin:
        return is_about_another
    return and_(is_about_another, Assessment.reviewer_id == caller.member_id)


async def lock_assessment(session: AsyncSession, caller: Caller, assessment_id: UUID) -> Assessment:
    """Load an assessment for a write. A hidden one gets 404, which does not confirm that it exists."""
    assessment = await get_workspace_record(
        session,
        Assessment,
        caller.workspace_id,
        assessment_id,
        match_visible_owner(caller, Assessment.member_id),
        for_update=True,
    )
    statement = select(match_editable_assessments(caller)).where(Assessment.id == assessment_id)
    if not await session.scalar(statement):
        raise ForbiddenError(f"Member {caller.member_id} may not change assessment {assessment_id}")
    return assessment
