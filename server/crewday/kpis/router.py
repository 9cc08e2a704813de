from uuid import UUID

from crewday.auth.dependencies import ManagerCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.schemas import CalendarDate
from crewday.goals.schemas import GoalFilterParameters
from crewday.kpis import queries, service
from crewday.kpis.schemas import KpiCreate, KpiRead, KpiUpdate, KpiValueInput

router = create_router("kpis")


@router.get("/kpis")
async def list_kpis(
    session: Session, caller: MemberCaller, goal_filter: GoalFilterParameters, page: PageParameters
) -> Page[KpiRead]:
    return await queries.list_kpis(session, caller, goal_filter, page)


@router.post("/kpis", status_code=201)
async def create_kpi(session: Session, caller: ManagerCaller, body: KpiCreate) -> KpiRead:
    return await service.create_kpi(session, caller, body)


@router.get("/kpis/{kpi_id}")
async def get_kpi(session: Session, caller: MemberCaller, kpi_id: UUID) -> KpiRead:
    return await queries.read_kpi(session, caller, kpi_id)


@router.patch("/kpis/{kpi_id}")
async def update_kpi(session: Session, caller: ManagerCaller, kpi_id: UUID, body: KpiUpdate) -> KpiRead:
    return await service.update_kpi(session, caller, kpi_id, body)


@router.delete("/kpis/{kpi_id}", status_code=204)
async def delete_kpi(session: Session, caller: ManagerCaller, kpi_id: UUID) -> None:
    await service.delete_kpi(session, caller, kpi_id)


@router.put("/kpis/{kpi_id}/values/{date}")
async def set_kpi_value(
    session: Session, caller: ManagerCaller, kpi_id: UUID, date: CalendarDate, body: KpiValueInput
) -> KpiRead:
    return await service.set_kpi_value(session, caller, kpi_id, date, body)


@router.delete("/kpis/{kpi_id}/values/{date}", status_code=204)
async def delete_kpi_value(session: Session, caller: ManagerCaller, kpi_id: UUID, date: CalendarDate) -> None:
    await service.delete_kpi_value(session, caller, kpi_id, date)
