from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.invitations.models import Invitation


async def get_invitation(
    session: AsyncSession, caller: Caller, invitation_id: UUID, *, for_update: bool = False
) -> Invitation:
    return await get_workspace_record(
        session, Invitation, caller.workspace_id, invitation_id, for_update=for_update
    )
