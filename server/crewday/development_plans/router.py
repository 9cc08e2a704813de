from uuid import UUID

from crewday.auth.dependencies import ManagerCaller, MemberCaller
from crewday.core.routing import Session, create_router
from crewday.development_plans import service
from crewday.development_plans.schemas import (
    DevelopmentItemCreate,
    DevelopmentItemRead,
    DevelopmentItemUpdate,
    DevelopmentPlanRead,
)

router = create_router("development plans")


@router.get("/members/{member_id}/development-plan")
async def get_development_plan(
    session: Session, caller: MemberCaller, member_id: UUID
) -> DevelopmentPlanRead:
    return await service.read_plan(session, caller, member_id)


@router.post("/members/{member_id}/development-plan/items", status_code=201)
async def create_development_item(
    session: Session, caller: ManagerCaller, member_id: UUID, body: DevelopmentItemCreate
) -> DevelopmentItemRead:
    return await service.create_item(session, caller, member_id, body)


@router.patch("/development-items/{item_id}")
async def update_development_item(
    session: Session, caller: MemberCaller, item_id: UUID, body: DevelopmentItemUpdate
) -> DevelopmentItemRead:
    return await service.update_item(session, caller, item_id, body)


@router.delete("/development-items/{item_id}", status_code=204)
async def delete_development_item(session: Session, caller: ManagerCaller, item_id: UUID) -> None:
    await service.delete_item(session, caller, item_id)
