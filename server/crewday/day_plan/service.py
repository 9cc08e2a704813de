from dataclasses import asdict
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.day_plan.events import emit_day_changed
from crewday.day_plan.models import DayPlanItem
from crewday.day_plan.rules import PlanItem, build_carried_items, calculate_default_planned_minutes
from crewday.day_plan.schemas import DayPlanItemRead
from crewday.tasks.access import get_task
from crewday.tasks.models import Task
from crewday.tasks.queries import read_task


async def carry_over_items(session: AsyncSession, caller: Caller, plan_date: date) -> None:
    """Copy unfinished items to `plan_date`. Running it again changes nothing."""
    result = await session.execute(
        select(
            DayPlanItem.task_id,
            DayPlanItem.plan_date,
            DayPlanItem.planned_min,
            DayPlanItem.carried_from,
            DayPlanItem.is_removed,
            DayPlanItem.created_at,
        )
        .join_from(DayPlanItem, Task)
        .where(DayPlanItem.member_id == caller.member_id, DayPlanItem.plan_date <= plan_date)
        .where(Task.done_at.is_(None), Task.deleted_at.is_(None))
        .ext(distinct_on(DayPlanItem.task_id))
        .order_by(DayPlanItem.task_id, DayPlanItem.plan_date.desc())
    )
    rows = result.all()
    items = [
        PlanItem(row.task_id, row.plan_date, row.planned_min, row.carried_from, row.is_removed)
        for row in rows
    ]
    # A copy keeps `created_at`, by which the plan is ordered.
    created_at_by_task_id = {row.task_id: row.created_at for row in rows}
    values = [
        asdict(item) | {"member_id": caller.member_id, "created_at": created_at_by_task_id[item.task_id]}
        for item in build_carried_items(items, plan_date)
    ]
    if values:
        await session.execute(insert(DayPlanItem).values(values).on_conflict_do_nothing())


async def get_or_create_item(
    session: AsyncSession, caller: Caller, plan_date: date, task_id: UUID
) -> DayPlanItem:
    """Return the task's item on `plan_date`. One that did not exist is created as removed."""
    key = {"member_id": caller.member_id, "task_id": task_id, "plan_date": plan_date}
    await session.execute(
        insert(DayPlanItem).values(**key, planned_min=0, is_removed=True).on_conflict_do_nothing()
    )
    return (await session.scalars(select(DayPlanItem).filter_by(**key).with_for_update())).one()


async def plan_task(
    session: AsyncSession, caller: Caller, plan_date: date, task_id: UUID, planned_min: int | None
) -> DayPlanItemRead:
    """Add the task to `plan_date`, or change its planned minutes if it is already there."""
    task = await read_task(session, caller, task_id)
    item = await get_or_create_item(session, caller, plan_date, task_id)
    if item.is_removed:
        item.is_removed = False
        item.created_at = get_now()
        item.planned_min = calculate_default_planned_minutes(task.estimate_min, task.logged_minutes)
    if planned_min is not None:
        item.planned_min = planned_min
    emit_day_changed(session, caller.member_id)
    return DayPlanItemRead(
        id=item.id,
        task_id=task_id,
        plan_date=plan_date,
        planned_min=item.planned_min,
        carried_from=item.carried_from,
        task=task,
    )


async def remove_task(session: AsyncSession, caller: Caller, plan_date: date, task_id: UUID) -> None:
    await get_task(session, caller, task_id, include_deleted=True)
    item = await get_or_create_item(session, caller, plan_date, task_id)
    item.is_removed = True
    # A removal that syncs late also deletes the copies that another device has carried over since.
    await session.execute(
        delete(DayPlanItem)
        .filter_by(member_id=caller.member_id, task_id=task_id, is_removed=False)
        .where(DayPlanItem.plan_date > plan_date, DayPlanItem.carried_from <= plan_date)
    )
    emit_day_changed(session, caller.member_id)
