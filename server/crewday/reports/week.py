"""The caller's plan against fact for one week, by the same rules as My Day."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Row,
    Select,
    and_,
    cast,
    column,
    extract,
    func,
    literal,
    or_,
    select,
    union_all,
    values,
)
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_day_bounds, get_now
from crewday.day_plan.models import DayPlanItem
from crewday.day_plan.rules import is_over_plan
from crewday.reports.schemas import DayPlanFact, TaskPlanFact, WeekReport
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry

DAYS_PER_WEEK = 7


def count_minutes_until(instant: ColumnElement[datetime]) -> ColumnElement[int]:
    """The SQL form of `calculate_minutes`, for the part of an entry before `instant`."""
    end = func.least(func.coalesce(TimeEntry.stopped_at, get_now()), instant)
    seconds = extract("epoch", end - TimeEntry.started_at)
    return cast(func.greatest(0, func.floor((seconds + 30) / 60)), Integer)


def select_logged_minutes(caller: Caller, days: list[date]) -> Select[*tuple[Any, ...]]:
    """Split each entry at the caller's midnights."""
    day_bounds = values(
        column("day", Date),
        column("start", DateTime(timezone=True)),
        column("end", DateTime(timezone=True)),
        name="day_bounds",
    ).data([(day, *get_day_bounds(day, caller.time_zone)) for day in days])
    week_start, _ = get_day_bounds(days[0], caller.time_zone)
    logged_minutes = count_minutes_until(day_bounds.c.end) - count_minutes_until(day_bounds.c.start)
    is_in_week = or_(TimeEntry.stopped_at >= week_start, TimeEntry.stopped_at.is_(None))
    return (
        select(
            day_bounds.c.day, TimeEntry.task_id, literal(0).label("planned"), logged_minutes.label("logged")
        )
        .join_from(TimeEntry, day_bounds, and_(TimeEntry.started_at < day_bounds.c.end, logged_minutes > 0))
        .where(TimeEntry.member_id == caller.member_id, is_in_week)
    )


def select_planned_minutes(caller: Caller, days: list[date]) -> Select[*tuple[Any, ...]]:
    return (
        select(DayPlanItem.plan_date, DayPlanItem.task_id, DayPlanItem.planned_min, literal(0))
        .join_from(DayPlanItem, Task)
        .where(DayPlanItem.member_id == caller.member_id, DayPlanItem.plan_date.in_(days))
        .where(~DayPlanItem.is_removed, Task.deleted_at.is_(None))
    )


def summarize_rows(rows: Sequence[Row[*tuple[Any, ...]]]) -> dict[str, Any]:
    planned_minutes = sum(row.planned for row in rows)
    logged_minutes = sum(row.logged for row in rows)
    return {
        "planned_minutes": planned_minutes,
        "logged_minutes": logged_minutes,
        "is_over_plan": is_over_plan(planned_minutes, logged_minutes),
    }


async def read_week_report(session: AsyncSession, caller: Caller, day_in_week: date) -> WeekReport:
    monday = day_in_week - timedelta(days=day_in_week.weekday())
    days = [monday + timedelta(days=offset) for offset in range(DAYS_PER_WEEK)]
    minutes = union_all(select_logged_minutes(caller, days), select_planned_minutes(caller, days)).subquery()
    sums = select(func.sum(minutes.c.planned).label("planned"), func.sum(minutes.c.logged).label("logged"))

    day_rows = (await session.execute(sums.add_columns(minutes.c.day).group_by(minutes.c.day))).all()
    task_rows = await session.execute(
        sums.add_columns(Task.id, Task.title, Task.deleted_at.is_not(None).label("is_deleted"))
        .join_from(minutes, Task, Task.id == minutes.c.task_id)
        .group_by(Task.id)
        .order_by(func.sum(minutes.c.logged).desc(), func.sum(minutes.c.planned).desc(), Task.id)
    )
    return WeekReport(
        **summarize_rows(day_rows),
        days=[
            DayPlanFact(date=day, **summarize_rows([row for row in day_rows if row.day == day]))
            for day in days
        ],
        tasks=[
            TaskPlanFact(task_id=row.id, title=row.title, is_deleted=row.is_deleted, **summarize_rows([row]))
            for row in task_rows
        ],
    )
