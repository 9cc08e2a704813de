"""Assessments and development plans are visible only to the person, their Manager and Admins."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.members.access import get_member, match_managed_members
from crewday.members.models import Member


def match_visible_owner(caller: Caller, member_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the rows whose `member_id` column names someone whose private records `caller` may read."""
    visible_ids = select(Member.id).where(or_(Member.id == caller.member_id, match_managed_members(caller)))
    return member_id.in_(visible_ids.correlate(None))


async def get_visible_owner(session: AsyncSession, caller: Caller, member_id: UUID) -> Member:
    """Load a member, and raise 403 unless `caller` may read their private records."""
    member = await get_member(session, caller, member_id)
    statement = select(match_visible_owner(caller, Member.id)).where(Member.id == member_id)
    if not await session.scalar(statement):
        raise ForbiddenError(f"Member {caller.member_id} may not read the private records of {member_id}")
    return member
