from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.models import Client
from crewday.core.periods import convert_to_local_date
from crewday.core.text_search import collate_for_locale
from crewday.projects.access import get_project
from crewday.projects.entries import AWAITS_INVOICE
from crewday.projects.models import Project
from crewday.projects.money import calculate_amount
from crewday.reports.schemas import TaskMinutes, UnbilledProject, UnbilledReport
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry
from crewday.workspaces.time_zone import get_workspace_time_zone


async def read_unbilled_report(
    session: AsyncSession, caller: Caller, project_id: UUID | None = None
) -> UnbilledReport:
    is_reported = Task.workspace_id == caller.workspace_id
    if project_id:
        await get_project(session, caller, project_id, field="projectId")
        is_reported &= Task.project_id == project_id
    time_zone = await get_workspace_time_zone(session, caller.workspace_id)
    tasks = (
        select(
            Task.id.label("task_id"),
            Task.project_id,
            Task.title,
            Task.deleted_at.is_not(None).label("is_deleted"),
            func.sum(TimeEntry.minutes).label("minutes"),
            func.min(TimeEntry.started_at).label("first_start"),
            func.max(TimeEntry.started_at).label("last_start"),
        )
        .join_from(TimeEntry, Task)
        .where(is_reported, AWAITS_INVOICE)
        .group_by(Task.id)
        .subquery()
    )
    project_rows = await session.execute(
        select(
            Project.id.label("project_id"),
            Project.name,
            Client.name.label("client_name"),
            Project.currency,
            Project.hourly_rate,
            func.array_agg(tasks.c.minutes).label("task_minutes"),
            convert_to_local_date(func.min(tasks.c.first_start), time_zone).label("first_date"),
            convert_to_local_date(func.max(tasks.c.last_start), time_zone).label("last_date"),
        )
        .join_from(tasks, Project, Project.id == tasks.c.project_id)
        .outerjoin(Client, Client.id == Project.client_id)
        .group_by(Project.id, Client.id)
        .order_by(collate_for_locale(Project.name, caller.locale), Project.id)
    )
    projects = [
        UnbilledProject(
            **row._mapping,
            minutes=sum(row.task_minutes),
            # Rounded task by task, as the invoice's lines will be.
            amount=sum(
                (calculate_amount(minutes, row.hourly_rate) for minutes in row.task_minutes), Decimal(0)
            ),
        )
        for row in project_rows
    ]
    task_rows = await session.execute(
        select(tasks).where(tasks.c.project_id.is_(None)).order_by(tasks.c.minutes.desc(), tasks.c.task_id)
    )
    return UnbilledReport(
        projects=projects, tasks_without_project=[TaskMinutes.model_validate(row) for row in task_rows]
    )
