from typing import Annotated
from uuid import UUID

from fastapi import Query

from crewday.auth.dependencies import ManagerCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.schemas import WITHOUT_NUL
from crewday.goals.schemas import GoalFilterParameters
from crewday.objectives import queries, service
from crewday.objectives.schemas import (
    CheckInCreate,
    CheckInRead,
    CheckInUpdate,
    ObjectiveCreate,
    ObjectivePeriodsRead,
    ObjectiveRead,
    ObjectiveUpdate,
)

router = create_router("objectives")


@router.get("/objectives")
async def list_objectives(
    session: Session,
    caller: MemberCaller,
    goal_filter: GoalFilterParameters,
    page: PageParameters,
    period: Annotated[str | None, Query(max_length=40, pattern=WITHOUT_NUL)] = None,
) -> Page[ObjectiveRead]:
    return await queries.list_objectives(session, caller, goal_filter, period=period, page=page)


@router.get("/objective-periods")
async def list_objective_periods(session: Session, caller: MemberCaller) -> ObjectivePeriodsRead:
    return ObjectivePeriodsRead(periods=await queries.list_periods(session, caller))


@router.post("/objectives", status_code=201)
async def create_objective(session: Session, caller: ManagerCaller, body: ObjectiveCreate) -> ObjectiveRead:
    return await service.create_objective(session, caller, body)


@router.get("/objectives/{objective_id}")
async def get_objective(session: Session, caller: MemberCaller, objective_id: UUID) -> ObjectiveRead:
    return await queries.read_objective(session, caller, objective_id)


@router.patch("/objectives/{objective_id}")
async def update_objective(
    session: Session, caller: ManagerCaller, objective_id: UUID, body: ObjectiveUpdate
) -> ObjectiveRead:
    return await service.update_objective(session, caller, objective_id, body)


@router.delete("/objectives/{objective_id}", status_code=204)
async def delete_objective(session: Session, caller: ManagerCaller, objective_id: UUID) -> None:
    await service.delete_objective(session, caller, objective_id)


@router.get("/key-results/{key_result_id}/check-ins")
async def list_check_ins(
    session: Session, caller: MemberCaller, key_result_id: UUID, page: PageParameters
) -> Page[CheckInRead]:
    return await queries.list_check_ins(session, caller, key_result_id, page)


@router.post("/key-results/{key_result_id}/check-ins", status_code=201)
async def create_check_in(
    session: Session, caller: ManagerCaller, key_result_id: UUID, body: CheckInCreate
) -> CheckInRead:
    return await service.create_check_in(session, caller, key_result_id, body)


@router.patch("/check-ins/{check_in_id}")
async def update_check_in(
    session: Session, caller: ManagerCaller, check_in_id: UUID, body: CheckInUpdate
) -> CheckInRead:
    return await service.update_check_in(session, caller, check_in_id, body)


@router.delete("/check-ins/{check_in_id}", status_code=204)
async def delete_check_in(session: Session, caller: ManagerCaller, check_in_id: UUID) -> None:
    await service.delete_check_in(session, caller, check_in_id)
