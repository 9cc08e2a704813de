from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.projects.models import Project


async def get_project(
    session: AsyncSession,
    caller: Caller,
    project_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Project:
    return await get_workspace_record(
        session, Project, caller.workspace_id, project_id, field=field, for_update=for_update
    )
