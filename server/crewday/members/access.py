from uuid import UUID

from sqlalchemy import ColumnElement, false, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.members.models import Member


async def get_member(
    session: AsyncSession,
    caller: Caller,
    member_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Member:
    return await get_workspace_record(
        session, Member, caller.workspace_id, member_id, field=field, for_update=for_update
    )


async def get_active_member(session: AsyncSession, caller: Caller, member_id: UUID, *, field: str) -> Member:
    return await get_workspace_record(
        session, Member, caller.workspace_id, member_id, Member.active.is_(True), field=field
    )


def match_managed_members(caller: Caller) -> ColumnElement[bool]:
    """Match the members that `caller` manages: all for an Admin, their department's for a Manager."""
    if caller.is_admin:
        return true()
    if caller.is_manager and caller.department_id:
        return Member.department_id.is_not_distinct_from(caller.department_id)
    return false()
