from datetime import date, datetime

from sqlalchemy import and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_day_bounds, get_now
from crewday.day_plan.models import DayPlanItem
from crewday.day_plan.rules import is_over_plan
from crewday.day_plan.schemas import DayPlanItemRead, DayPlanRead
from crewday.tasks.models import Task
from crewday.tasks.queries import select_tasks
from crewday.tasks.schemas import TaskRead
from crewday.time_entries.minutes import calculate_minutes_within
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.queries import select_entries
from crewday.time_entries.schemas import TimeEntryRead


async def list_items(session: AsyncSession, caller: Caller, plan_date: date) -> list[DayPlanItemRead]:
    rows = await session.execute(
        select_tasks(caller)
        .add_columns(DayPlanItem.id.label("item_id"), DayPlanItem.planned_min, DayPlanItem.carried_from)
        .join_from(Task, DayPlanItem)
        .where(DayPlanItem.member_id == caller.member_id, DayPlanItem.plan_date == plan_date)
        .where(~DayPlanItem.is_removed)
        .order_by(DayPlanItem.created_at, DayPlanItem.task_id)
    )
    return [
        DayPlanItemRead(
            id=row.item_id,
            task_id=row.id,
            plan_date=plan_date,
            planned_min=row.planned_min,
            carried_from=row.carried_from,
            task=TaskRead.model_validate(row),
        )
        for row in rows
    ]


async def list_day_entries(
    session: AsyncSession, caller: Caller, day_start: datetime, day_end: datetime
) -> list[TimeEntryRead]:
    overlaps_day = and_(TimeEntry.stopped_at >= day_start, TimeEntry.started_at < day_end)
    rows = await session.execute(
        select_entries(caller)
        .where(TimeEntry.member_id == caller.member_id, or_(overlaps_day, TimeEntry.stopped_at.is_(None)))
        .order_by(TimeEntry.started_at, TimeEntry.id)
    )
    return [TimeEntryRead.model_validate(row) for row in rows]


async def read_day_plan(session: AsyncSession, caller: Caller, plan_date: date) -> DayPlanRead:
    day_start, day_end = get_day_bounds(plan_date, caller.time_zone)
    items = await list_items(session, caller, plan_date)
    entries = await list_day_entries(session, caller, day_start, day_end)
    planned_minutes = sum(item.planned_min for item in items)
    logged_minutes = sum(
        calculate_minutes_within(entry.started_at, entry.stopped_at or get_now(), day_start, day_end)
        for entry in entries
    )
    return DayPlanRead(
        plan_date=plan_date,
        items=items,
        time_entries=entries,
        planned_minutes=planned_minutes,
        logged_minutes=logged_minutes,
        is_over_plan=is_over_plan(planned_minutes, logged_minutes),
    )
