from sqlalchemy.ext.asyncio import AsyncSession

from crewday.accounts.service import validate_current_password
from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.members.access import get_member
from crewday.members.lifecycle import deactivate_member, has_active_colleague
from crewday.workspaces.access import lock_workspace
from crewday.workspaces.errors import WorkspaceHasMembersError
from crewday.workspaces.schemas import WorkspaceDeletion


async def delete_workspace(session: AsyncSession, caller: Caller, body: WorkspaceDeletion) -> None:
    """Deactivate the last member, and leave the workspace for `purge_deleted_workspaces`."""
    await validate_current_password(session, caller.account_id, body.current_password)
    workspace = await lock_workspace(session, caller.workspace_id)
    member = await get_member(session, caller, caller.member_id)
    # First, because revoking the invitations waits for one that is being accepted.
    await deactivate_member(session, member)
    if await has_active_colleague(session, member):
        raise WorkspaceHasMembersError(f"Workspace {workspace.id} has other active members")
    workspace.deleted_at = get_now()
