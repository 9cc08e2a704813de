"""Lays each report out as XLSX sheets. `labels` comes from `get_labels`."""

from collections.abc import Sequence
from decimal import Decimal
from zoneinfo import ZoneInfo

from crewday.core.spreadsheets import CellValue, Column, Sheet
from crewday.projects.money import MINUTES_PER_HOUR
from crewday.reports.schemas import (
    ActivityReport,
    DepartmentReport,
    ProjectReport,
    UnbilledReport,
    WeekReport,
)

Labels = dict[str, str]

WIDTHS_BY_COLUMN_KEY = {"task": 50, "project": 32, "client": 32, "member": 28}
DEFAULT_WIDTH = 18


def build_sheet(
    labels: Labels, title_key: str, column_keys: list[str], rows: Sequence[Sequence[CellValue]]
) -> Sheet:
    columns = [Column(labels[key], WIDTHS_BY_COLUMN_KEY.get(key, DEFAULT_WIDTH)) for key in column_keys]
    return Sheet(labels[title_key], columns, rows)


def convert_to_hours(minutes: int) -> Decimal:
    """Not rounded, so that a column of hours adds up. The cell's format shows two decimals."""
    return Decimal(minutes) / MINUTES_PER_HOUR


def build_time_sheet(
    labels: Labels, title_key: str, column_key: str, items: Sequence[tuple[CellValue, int]]
) -> Sheet:
    """Build one row for each pair of name and minutes in `items`, and a total row."""
    total = (labels["total"], sum(minutes for _, minutes in items))
    rows = [(name, minutes, convert_to_hours(minutes)) for name, minutes in [*items, total]]
    return build_sheet(labels, title_key, [column_key, "minutes", "hours"], rows)


def build_project_sheets(report: ProjectReport, labels: Labels) -> list[Sheet]:
    return [
        build_time_sheet(
            labels, "by_member", "member", [(row.name, row.minutes) for row in report.by_member]
        ),
        build_time_sheet(labels, "by_task", "task", [(row.title, row.minutes) for row in report.by_task]),
        build_time_sheet(labels, "by_day", "date", [(row.date, row.minutes) for row in report.by_day]),
    ]


def build_week_sheets(report: WeekReport, labels: Labels) -> list[Sheet]:
    total = (labels["total"], report.planned_minutes, report.logged_minutes)
    days = [(day.date, day.planned_minutes, day.logged_minutes) for day in report.days]
    tasks = [(task.title, task.planned_minutes, task.logged_minutes) for task in report.tasks]
    return [
        build_sheet(labels, "by_day", ["date", "planned_minutes", "logged_minutes"], [*days, total]),
        build_sheet(labels, "by_task", ["task", "planned_minutes", "logged_minutes"], [*tasks, total]),
    ]


def build_department_sheets(report: DepartmentReport, labels: Labels) -> list[Sheet]:
    members = [(member.name, member.minutes) for member in report.by_member]
    projects = [(project.name or labels["no_project"], project.minutes) for project in report.by_project]
    details = [
        (
            member.name,
            project.name or labels["no_project"],
            project.minutes,
            convert_to_hours(project.minutes),
        )
        for member in report.by_member
        for project in member.by_project
    ]
    return [
        build_time_sheet(labels, "by_member", "member", members),
        build_time_sheet(labels, "by_project", "project", projects),
        build_sheet(labels, "by_member_and_project", ["member", "project", "minutes", "hours"], details),
    ]


def build_activity_sheets(report: ActivityReport, labels: Labels, time_zone: str) -> list[Sheet]:
    rows = [
        (
            member.name,
            member.task_title,
            member.project_name,
            member.started_at.astimezone(ZoneInfo(time_zone)),
        )
        for member in report.members
        if member.started_at
    ]
    return [build_sheet(labels, "activity", ["member", "task", "project", "started_at"], rows)]


def build_unbilled_sheets(report: UnbilledReport, labels: Labels) -> list[Sheet]:
    projects = [
        (row.name, row.client_name, row.minutes, convert_to_hours(row.minutes), row.amount, row.currency)
        for row in report.projects
    ]
    tasks = [(task.title, task.minutes) for task in report.tasks_without_project]
    return [
        build_sheet(
            labels, "by_project", ["project", "client", "minutes", "hours", "amount", "currency"], projects
        ),
        build_time_sheet(labels, "no_project", "task", tasks),
    ]
