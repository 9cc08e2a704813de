from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.directory.events import emit_directory_changed
from crewday.workspaces.access import lock_workspace
from crewday.workspaces.models import Workspace
from crewday.workspaces.schemas import WorkspaceRead, WorkspaceUpdate


async def read_workspace(session: AsyncSession, caller: Caller) -> WorkspaceRead:
    return WorkspaceRead.model_validate(await session.get_one(Workspace, caller.workspace_id))


async def update_workspace(session: AsyncSession, caller: Caller, body: WorkspaceUpdate) -> WorkspaceRead:
    workspace = await lock_workspace(session, caller.workspace_id)
    if body.updated_at != workspace.updated_at:
        raise build_conflict_error(WorkspaceRead.model_validate(workspace))
    assign_attributes(workspace, body.get_changes() | {"updated_at": get_now()})
    emit_directory_changed(session, workspace.id)
    return WorkspaceRead.model_validate(workspace)
