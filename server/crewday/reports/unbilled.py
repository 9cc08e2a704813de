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
from crewday.projects.money import MINUTES_PER_HOUR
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
    # The SQL form of `calculate_amount`: rounded task by task, as the invoice's lines will be.
    line_amount = func.round(tasks.c.minutes * Project.hourly_rate / MINUTES_PER_HOUR, 2)
    project_rows = await session.execute(
        select(
            Project.id.label("project_id"),
            Project.name,
            Client.name.label("client_name"),
            Project.currency,
            func.sum(tasks.c.minutes).label("minutes"),
            func.sum(line_amount).label("amount"),
            convert_to_local_date(func.min(tasks.c.first_start), time_zone).label("first_date"),
            convert_to_local_date(func.max(tasks.c.last_start), time_zone).label("last_date"),
        )
        .join_from(tasks, Project, Project.id == tasks.c.project_id)
        .outerjoin(Client, Client.id == Project.client_id)
        .group_by(Project.id, Client.id)
        .order_by(collate_for_locale(Project.name, caller.locale), Project.id)
    )
    task_rows = await session.execute(
        select(tasks).where(tasks.c.project_id.is_(None)).order_by(tasks.c.minutes.desc(), tasks.c.task_id)
    )
    return UnbilledReport(
        projects=[UnbilledProject.model_validate(row) for row in project_rows],
        tasks_without_project=[TaskMinutes.model_validate(row) for row in task_rows],
    )
