from uuid import UUID

from sqlalchemy import exists, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.access import get_client
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.directory.events import emit_directory_changed
from crewday.projects.access import get_project
from crewday.projects.entries import HAS_MINUTES
from crewday.projects.errors import ProjectInUseError
from crewday.projects.models import Project
from crewday.projects.queries import read_project
from crewday.projects.schemas import ProjectCreate, ProjectRead, ProjectUpdate
from crewday.tasks.events import emit_task_changed
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry


async def create_project(session: AsyncSession, caller: Caller, body: ProjectCreate) -> ProjectRead:
    if body.client_id:
        await get_client(session, caller, body.client_id, field="clientId", for_update=True)
    if await insert_once(session, Project, dict(body, workspace_id=caller.workspace_id)):
        emit_directory_changed(session, caller.workspace_id)
    return await read_project(session, caller, body.id)


async def assign_client_to_tasks(session: AsyncSession, project_id: UUID, client_id: UUID | None) -> None:
    """Keep each task's `updated_at`, so that edits queued on phones do not conflict."""
    statement = update(Task).where(Task.project_id == project_id).values(client_id=client_id).returning(Task)
    for task in await session.scalars(statement):
        emit_task_changed(session, task)


async def update_project(
    session: AsyncSession, caller: Caller, project_id: UUID, body: ProjectUpdate
) -> ProjectRead:
    project = await get_project(session, caller, project_id, for_update=True)
    if body.updated_at != project.updated_at:
        raise build_conflict_error(await read_project(session, caller, project_id))
    changes = body.get_changes()
    client_id = changes.get("client_id", project.client_id)
    if client_id != project.client_id:
        if client_id:
            await get_client(session, caller, client_id, field="clientId", for_update=True)
        await assign_client_to_tasks(session, project_id, client_id)
    assign_attributes(project, changes | {"updated_at": get_now()})
    emit_directory_changed(session, caller.workspace_id)
    return await read_project(session, caller, project_id)


async def unlink_deleted_tasks(session: AsyncSession, project_id: UUID) -> None:
    """A deleted task stays linked only if its time still counts for the project."""
    has_unbilled_time = exists().where(TimeEntry.task_id == Task.id, HAS_MINUTES, ~TimeEntry.billed)
    await session.execute(
        update(Task)
        .where(Task.project_id == project_id, Task.deleted_at.is_not(None), ~has_unbilled_time)
        .values(project_id=None)
    )


async def delete_project(session: AsyncSession, caller: Caller, project_id: UUID) -> None:
    """Foreign keys protect a project that has tasks, logged time or invoices."""
    project = await get_project(session, caller, project_id, for_update=True)
    await unlink_deleted_tasks(session, project_id)
    await session.delete(project)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ProjectInUseError(f"Project {project_id} has tasks or invoices; close it instead") from error
    emit_directory_changed(session, caller.workspace_id)
