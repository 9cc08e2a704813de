from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.development_plans.access import can_edit_plan, get_development_item, require_plan_editor
from crewday.development_plans.models import DevelopmentItem
from crewday.development_plans.notification_kinds import DEVELOPMENT_ITEM_ADDED
from crewday.development_plans.schemas import (
    DevelopmentItemCreate,
    DevelopmentItemRead,
    DevelopmentItemUpdate,
    DevelopmentPlanRead,
)
from crewday.members.private_records import get_visible_owner
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members, withdraw_notifications


def get_notification_key(item_id: UUID) -> str:
    return f"development-item:{item_id}"


async def read_plan(session: AsyncSession, caller: Caller, member_id: UUID) -> DevelopmentPlanRead:
    await get_visible_owner(session, caller, member_id)
    items = await session.scalars(
        select(DevelopmentItem)
        .where(DevelopmentItem.member_id == member_id)
        .order_by(DevelopmentItem.due_date, DevelopmentItem.created_at)
    )
    return DevelopmentPlanRead(
        member_id=member_id,
        items=[DevelopmentItemRead.model_validate(item) for item in items],
        can_edit=can_edit_plan(caller, member_id),
    )


async def create_item(
    session: AsyncSession, caller: Caller, member_id: UUID, body: DevelopmentItemCreate
) -> DevelopmentItemRead:
    await get_visible_owner(session, caller, member_id)
    require_plan_editor(caller, member_id)
    values = body.model_dump(by_alias=False) | {"workspace_id": caller.workspace_id, "member_id": member_id}
    if await insert_once(session, DevelopmentItem, values):
        await notify_members(
            session,
            DEVELOPMENT_ITEM_ADDED,
            [member_id],
            target=NotificationTarget(screen="DevelopmentPlan", params={"memberId": member_id}),
            values={"actor": caller.name, "title": body.title, "due_date": body.due_date},
            actor_id=caller.member_id,
            key=get_notification_key(body.id),
        )
    return DevelopmentItemRead.model_validate(await get_development_item(session, caller, body.id))


async def update_item(
    session: AsyncSession, caller: Caller, item_id: UUID, body: DevelopmentItemUpdate
) -> DevelopmentItemRead:
    item = await get_development_item(session, caller, item_id, for_update=True)
    changes = body.get_changes()
    if changes.keys() - {"done"}:
        require_plan_editor(caller, item.member_id)
    if body.updated_at != item.updated_at:
        raise build_conflict_error(DevelopmentItemRead.model_validate(item))
    assign_attributes(item, changes | {"updated_at": get_now()})
    return DevelopmentItemRead.model_validate(item)


async def delete_item(session: AsyncSession, caller: Caller, item_id: UUID) -> None:
    item = await get_development_item(session, caller, item_id, for_update=True)
    require_plan_editor(caller, item.member_id)
    await session.delete(item)
    await withdraw_notifications(session, get_notification_key(item_id))
