from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.directory.events import emit_directory_changed
from crewday.members.access import get_member
from crewday.members.schemas import MemberRead, ProfileUpdate

# The phone reports these by itself, so they must not make an open form's version stale.
PREFERENCE_COLUMNS = {"locale", "time_zone"}


async def read_profile(session: AsyncSession, caller: Caller) -> MemberRead:
    return MemberRead.model_validate(await get_member(session, caller, caller.member_id))


async def update_profile(session: AsyncSession, caller: Caller, body: ProfileUpdate) -> MemberRead:
    member = await get_member(session, caller, caller.member_id, for_update=True)
    if body.updated_at and body.updated_at != member.updated_at:
        raise build_conflict_error(MemberRead.model_validate(member))
    changes = body.get_changes()
    assign_attributes(member, changes)
    if changes.keys() - PREFERENCE_COLUMNS:
        member.updated_at = get_now()
        emit_directory_changed(session, caller.workspace_id)
    return MemberRead.model_validate(member)
