"""The figures behind computed KPIs, per calendar month of the workspace's time zone."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Label, Select, SQLColumnExpression, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.models import Board
from crewday.core.clock import get_day_start, get_today
from crewday.core.periods import convert_to_local_date
from crewday.kpis.models import KpiSource
from crewday.kpis.schemas import KpiPoint
from crewday.members.models import Member
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry
from crewday.workspaces.models import Workspace

MONTH_COUNT = 6


@dataclass(frozen=True)
class MonthlyTotals:
    # First days, oldest first. The last one is the current month.
    months: list[date]
    # Keyed by department id, or None for the whole company, and month.
    totals: defaultdict[tuple[UUID | None, date], Counter[str]]

    def calculate_value(self, source: KpiSource, department_id: UUID | None, month: date) -> float | None:
        totals = self.totals[department_id, month]
        match source:
            case KpiSource.HOURS_LOGGED:
                return round(totals["logged_minutes"] / 60, 1)
            case KpiSource.HOURS_BILLED:
                return round(totals["billed_minutes"] / 60, 1)
            case KpiSource.TASKS_DONE:
                return totals["done_count"]
            case KpiSource.DONE_ON_TIME if totals["deadline_count"]:
                return round(100 * totals["on_time_count"] / totals["deadline_count"], 1)
        return None

    def build_history(self, source: KpiSource, department_id: UUID | None) -> list[KpiPoint]:
        """Return a point per month that has a value, from the first month with any recorded work."""
        active_months = [month for month in self.months if self.totals[department_id, month]]
        first_month = min(active_months, default=self.months[-1])
        return [
            KpiPoint(date=month, value=value)
            for month in self.months
            if month >= first_month
            and (value := self.calculate_value(source, department_id, month)) is not None
        ]


def list_recent_months(today: date) -> list[date]:
    months = [today.replace(day=1)]
    while len(months) < MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months


def label_month_number(instant: SQLColumnExpression[Any], month_starts: list[datetime]) -> Label[int]:
    """Number the month of `instant` from 1, or 0 before the first. Converting each row's zone is slower."""
    return func.width_bucket(instant, literal(month_starts, ARRAY(DateTime(timezone=True)))).label(
        "month_number"
    )


def select_time_totals(workspace: Workspace, month_starts: list[datetime]) -> Select[*tuple[Any, ...]]:
    month_number = label_month_number(TimeEntry.started_at, month_starts)
    return (
        select(
            Member.department_id,
            month_number,
            func.sum(TimeEntry.minutes).label("logged_minutes"),
            func.coalesce(func.sum(TimeEntry.minutes).filter(TimeEntry.billed), 0).label("billed_minutes"),
        )
        .join_from(TimeEntry, Member, Member.id == TimeEntry.member_id)
        # The condition on `stopped_at` leaves out running entries and lets the index bound the scan.
        .where(Member.workspace_id == workspace.id, TimeEntry.stopped_at >= month_starts[0])
        .group_by(Member.department_id, month_number)
    )


def select_task_totals(workspace: Workspace, month_starts: list[datetime]) -> Select[*tuple[Any, ...]]:
    month_number = label_month_number(Task.done_at, month_starts)
    done_date = convert_to_local_date(Task.done_at, workspace.time_zone)
    return (
        select(
            Board.department_id,
            month_number,
            func.count().label("done_count"),
            func.count(Task.deadline).label("deadline_count"),
            func.count().filter(done_date <= Task.deadline).label("on_time_count"),
        )
        .join_from(Task, Board, Board.id == Task.board_id)
        .where(Task.workspace_id == workspace.id, Task.done_at >= month_starts[0], Task.deleted_at.is_(None))
        .group_by(Board.department_id, month_number)
    )


async def load_monthly_totals(
    session: AsyncSession, workspace_id: UUID, department_ids: set[UUID | None]
) -> MonthlyTotals:
    """Load the totals of `department_ids`, in which None stands for the whole company."""
    workspace = await session.get_one(Workspace, workspace_id)
    months = list_recent_months(get_today(workspace.time_zone))
    next_month = (months[-1] + timedelta(days=31)).replace(day=1)
    month_starts = [get_day_start(month, workspace.time_zone) for month in [*months, next_month]]
    months_by_number = dict(enumerate(months, start=1))
    totals: defaultdict[tuple[UUID | None, date], Counter[str]] = defaultdict(Counter)
    for select_totals in [select_time_totals, select_task_totals]:
        statement = select_totals(workspace, month_starts)
        if None not in department_ids:
            statement = statement.where(statement.selected_columns.department_id.in_(department_ids))
        for row in await session.execute(statement):
            figures = row._asdict()
            department_id = figures.pop("department_id")
            if month := months_by_number.get(figures.pop("month_number")):
                # Each row counts for its department, if it has one, and once for the company.
                for owner_id in {department_id, None}:
                    totals[owner_id, month].update(figures)
    return MonthlyTotals(months, totals)
