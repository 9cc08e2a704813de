from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.workspaces.models import Workspace


async def get_workspace_time_zone(session: AsyncSession, workspace_id: UUID) -> str:
    return (await session.scalars(select(Workspace.time_zone).where(Workspace.id == workspace_id))).one()
