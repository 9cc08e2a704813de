from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from crewday.core.schemas import Schema


class MemberMinutes(Schema):
    member_id: UUID
    name: str
    minutes: int


class TaskMinutes(Schema):
    task_id: UUID
    title: str
    is_deleted: bool
    minutes: int


class ProjectMinutes(Schema):
    project_id: UUID | None = Field(description="Null for time on tasks with no project.")
    name: str | None
    minutes: int


class DayMinutes(Schema):
    date: date
    minutes: int


class ProjectReport(Schema):
    total_minutes: int
    billable_minutes: int
    by_member: list[MemberMinutes]
    by_task: list[TaskMinutes]
    by_day: list[DayMinutes] = Field(description="Only the dates that have logged time.")


class PlanFact(Schema):
    planned_minutes: int
    logged_minutes: int
    is_over_plan: bool


class DayPlanFact(PlanFact):
    date: date


class TaskPlanFact(PlanFact):
    task_id: UUID
    title: str
    is_deleted: bool


class WeekReport(PlanFact):
    days: list[DayPlanFact] = Field(description="Monday to Sunday.")
    tasks: list[TaskPlanFact]


class MemberProjectMinutes(MemberMinutes):
    by_project: list[ProjectMinutes]


class DepartmentReport(Schema):
    total_minutes: int
    by_member: list[MemberProjectMinutes]
    by_project: list[ProjectMinutes]


class MemberActivity(Schema):
    """The task fields and `startedAt` are null if the member has no running timer."""

    member_id: UUID
    name: str
    task_id: UUID | None
    task_title: str | None
    project_name: str | None
    started_at: datetime | None


class ActivityReport(Schema):
    members: list[MemberActivity]


class UnbilledProject(Schema):
    project_id: UUID
    name: str
    client_name: str | None
    currency: str
    minutes: int
    amount: Decimal = Field(description="The total of an invoice for all of this time, before tax.")
    first_date: date
    last_date: date


class UnbilledReport(Schema):
    projects: list[UnbilledProject]
    tasks_without_project: list[TaskMinutes]
