from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.goals.access import require_goal_editor
from crewday.kpis.models import Kpi


async def get_kpi(session: AsyncSession, caller: Caller, kpi_id: UUID) -> Kpi:
    return await get_workspace_record(session, Kpi, caller.workspace_id, kpi_id)


async def lock_kpi(session: AsyncSession, caller: Caller, kpi_id: UUID) -> Kpi:
    kpi = await get_workspace_record(session, Kpi, caller.workspace_id, kpi_id, for_update=True)
    require_goal_editor(caller, kpi.department_id)
    return kpi
