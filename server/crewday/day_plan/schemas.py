from datetime import date
from uuid import UUID

from pydantic import Field

from crewday.core.schemas import Schema
from crewday.day_plan.rules import MAX_PLANNED_MINUTES
from crewday.tasks.schemas import TaskRead
from crewday.time_entries.schemas import TimeEntryRead


class DayPlanItemRead(Schema):
    id: UUID
    task_id: UUID
    plan_date: date
    planned_min: int
    carried_from: date | None
    task: TaskRead


class DayPlanRead(Schema):
    plan_date: date
    items: list[DayPlanItemRead]
    time_entries: list[TimeEntryRead] = Field(
        description="The caller's entries on this date, and any running one."
    )
    planned_minutes: int
    logged_minutes: int
    is_over_plan: bool


class DayPlanItemUpdate(Schema):
    planned_min: int | None = Field(default=None, ge=0, le=MAX_PLANNED_MINUTES)
