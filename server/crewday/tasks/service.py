from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.access import get_board_for_insert
from crewday.boards.columns import LAST_COLUMN_KEY
from crewday.clients.access import get_client
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.day_plan.events import emit_plans_changed
from crewday.members.access import get_active_member
from crewday.projects.access import get_project
from crewday.tasks.access import get_task, lock_task, match_deletable_tasks, match_editable_tasks
from crewday.tasks.events import emit_task_changed
from crewday.tasks.models import Task
from crewday.tasks.movement import (
    MOVE_FIELDS,
    lock_target_board,
    move_task,
    validate_column,
    validate_not_archived,
)
from crewday.tasks.notifications import notify_task_assigned
from crewday.tasks.ordering import get_end_position
from crewday.tasks.queries import STORED_COLUMNS, read_task
from crewday.tasks.schemas import TaskCreate, TaskRead, TaskUpdate
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.timer import stop_running_entries


async def resolve_links(session: AsyncSession, caller: Caller, values: dict[str, Any]) -> dict[str, Any]:
    """Check the ids in `values`, and return `values` with the client that a chosen project implies."""
    if performer_id := values.get("performer_id"):
        await get_active_member(session, caller, performer_id, field="performerId")
    if client_id := values.get("client_id"):
        await get_client(session, caller, client_id, field="clientId")
    if project_id := values.get("project_id"):
        project = await get_project(session, caller, project_id, field="projectId")
        if project.client_id:
            return values | {"client_id": project.client_id}
    return values


async def create_task(session: AsyncSession, caller: Caller, body: TaskCreate) -> TaskRead:
    board = await get_board_for_insert(session, caller, body.board_id)
    validate_not_archived(board)
    validate_column(board, body.status)
    values = await resolve_links(session, caller, body.model_dump(by_alias=False))
    if body.position is None:
        values["position"] = await get_end_position(session, body.board_id, body.status)
    values |= {
        "workspace_id": caller.workspace_id,
        "creator_id": caller.member_id,
        "done_at": get_now() if body.status == LAST_COLUMN_KEY else None,
    }
    task = await insert_once(session, Task, values)
    if task is None:
        return await read_task(session, caller, body.id)
    emit_task_changed(session, task)
    await notify_task_assigned(session, caller, task)
    return TaskRead(
        **{column.name: getattr(task, column.name) for column in STORED_COLUMNS},
        logged_minutes=0,
        comment_count=0,
        can_edit=True,
        can_delete=True,
    )


async def update_task(session: AsyncSession, caller: Caller, task_id: UUID, body: TaskUpdate) -> TaskRead:
    target_board = await lock_target_board(session, caller, task_id, body)
    task = await lock_task(session, caller, task_id, permission=match_editable_tasks)
    if body.updated_at != task.updated_at:
        raise build_conflict_error(await read_task(session, caller, task_id))
    changes = {
        name: value
        for name, value in body.get_changes().items()
        if name not in MOVE_FIELDS and value != getattr(task, name)
    }
    if "client_id" in changes:
        # The project that the task keeps still decides its client.
        changes.setdefault("project_id", task.project_id)
    changes = await resolve_links(session, caller, changes)

    if target_board:
        await move_task(session, task, target_board, body)
    if changes:
        assign_attributes(task, changes | {"updated_at": get_now()})
    if target_board or changes:
        emit_task_changed(session, task)
    if "performer_id" in changes:
        await notify_task_assigned(session, caller, task)
    return await read_task(session, caller, task_id)


async def delete_task(session: AsyncSession, caller: Caller, task_id: UUID) -> None:
    task = await lock_task(session, caller, task_id, permission=match_deletable_tasks)
    task.deleted_at = get_now()
    await stop_running_entries(session, TimeEntry.task_id == task_id)
    emit_task_changed(session, task)


async def restore_task(session: AsyncSession, caller: Caller, task_id: UUID) -> TaskRead:
    """Undo a deletion. Raise 404 if the task's board is deleted."""
    board_id = (await get_task(session, caller, task_id, include_deleted=True)).board_id
    await get_board_for_insert(session, caller, board_id)
    task = await lock_task(session, caller, task_id, permission=match_deletable_tasks, include_deleted=True)
    task.deleted_at = None
    emit_task_changed(session, task)
    await emit_plans_changed(session, task)
    return await read_task(session, caller, task_id)
