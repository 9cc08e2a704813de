from uuid import UUID

from crewday.auth.dependencies import MemberCaller
from crewday.core.routing import Session, create_router
from crewday.core.schemas import CalendarDate
from crewday.day_plan import queries, service
from crewday.day_plan.schemas import DayPlanItemRead, DayPlanItemUpdate, DayPlanRead

router = create_router("day plan")


@router.get("/day-plan/{plan_date}")
async def get_day_plan(session: Session, caller: MemberCaller, plan_date: CalendarDate) -> DayPlanRead:
    return await queries.read_day_plan(session, caller, plan_date)


@router.post("/day-plan/{plan_date}/carry-over")
async def carry_over_day_plan(session: Session, caller: MemberCaller, plan_date: CalendarDate) -> DayPlanRead:
    await service.carry_over_items(session, caller, plan_date)
    return await queries.read_day_plan(session, caller, plan_date)


@router.put("/day-plan/{plan_date}/tasks/{task_id}")
async def plan_task(
    session: Session,
    caller: MemberCaller,
    plan_date: CalendarDate,
    task_id: UUID,
    body: DayPlanItemUpdate | None = None,
) -> DayPlanItemRead:
    return await service.plan_task(session, caller, plan_date, task_id, body.planned_min if body else None)


@router.delete("/day-plan/{plan_date}/tasks/{task_id}", status_code=204)
async def remove_planned_task(
    session: Session, caller: MemberCaller, plan_date: CalendarDate, task_id: UUID
) -> None:
    await service.remove_task(session, caller, plan_date, task_id)
