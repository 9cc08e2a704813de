from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.core.records import get_workspace_record
from crewday.members.access import match_managed_members
from crewday.members.models import Member
from crewday.time_entries.models import TimeEntry


def match_correctable_entries(caller: Caller) -> ColumnElement[bool]:
    """Match the caller's own entries and those of the members that the caller manages."""
    managed_member_ids = select(Member.id).where(
        Member.workspace_id == caller.workspace_id, match_managed_members(caller)
    )
    return or_(TimeEntry.member_id == caller.member_id, TimeEntry.member_id.in_(managed_member_ids))


async def lock_entry(session: AsyncSession, caller: Caller, entry_id: UUID) -> TimeEntry:
    """Load an entry for a write. Raise 403 unless the caller may correct it."""
    entry = await get_workspace_record(session, TimeEntry, caller.workspace_id, entry_id, for_update=True)
    is_permitted = entry.member_id == caller.member_id or await session.scalar(
        select(match_correctable_entries(caller)).where(TimeEntry.id == entry_id)
    )
    if not is_permitted:
        raise ForbiddenError(f"Member {caller.member_id} may not change time entry {entry_id}")
    return entry
