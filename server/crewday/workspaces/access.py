from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.workspaces.models import Workspace


async def lock_workspace(session: AsyncSession, workspace_id: UUID) -> Workspace:
    """Serialise the administrative writes of one workspace. Other writes are not blocked."""
    return await session.get_one(
        Workspace, workspace_id, with_for_update={"key_share": True}, populate_existing=True
    )
