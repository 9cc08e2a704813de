from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.task_templates.models import TaskTemplate


async def get_template(
    session: AsyncSession, caller: Caller, template_id: UUID, *, for_update: bool = False
) -> TaskTemplate:
    return await get_workspace_record(
        session, TaskTemplate, caller.workspace_id, template_id, for_update=for_update
    )
