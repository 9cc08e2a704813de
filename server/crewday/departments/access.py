from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.departments.models import Department


async def get_department(
    session: AsyncSession,
    caller: Caller,
    department_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Department:
    return await get_workspace_record(
        session, Department, caller.workspace_id, department_id, field=field, for_update=for_update
    )
