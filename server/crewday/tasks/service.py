from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.access import get_board
from crewday.boards.columns import LAST_COLUMN_KEY
from crewday.clients.access import get_client
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError, build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.members.access import get_active_member
from crewday.projects.access import get_project
from crewday.tasks.access import lock_task, match_deletable_tasks, match_editable_tasks
from crewday.tasks.events import emit_task_changed
from crewday.tasks.models import Task
from crewday.tasks.queries import read_task
from crewday.tasks.schemas import TaskCreate, TaskRead, TaskUpdate
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.timer import stop_running_entries

POSITION_STEP = 1024


async def validate_column(session: AsyncSession, caller: Caller, board_id: UUID, status: str) -> None:
    board = await get_board(session, caller, board_id, field="boardId")
    if all(column["key"] != status for column in board.columns):
        raise InvalidInputError(
            f"status {status!r} is not a column of board {board_id}", fields={"status": FieldCode.NOT_FOUND}
        )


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


async def get_end_position(session: AsyncSession, board_id: UUID, status: str) -> float:
    last_position = await session.scalar(
        select(func.max(Task.position)).where(Task.board_id == board_id, Task.status == status)
    )
    return (last_position or 0) + POSITION_STEP


async def create_task(session: AsyncSession, caller: Caller, body: TaskCreate) -> TaskRead:
    await validate_column(session, caller, body.board_id, body.status)
    values = await resolve_links(session, caller, body.model_dump(by_alias=False))
    if body.position is None:
        values["position"] = await get_end_position(session, body.board_id, body.status)
    values |= {
        "workspace_id": caller.workspace_id,
        "creator_id": caller.member_id,
        "done_at": get_now() if body.status == LAST_COLUMN_KEY else None,
    }
    if task := await insert_once(session, Task, values):
        emit_task_changed(session, task)
    return await read_task(session, caller, body.id)


async def update_task(session: AsyncSession, caller: Caller, task_id: UUID, body: TaskUpdate) -> TaskRead:
    task = await lock_task(session, caller, task_id, permission=match_editable_tasks(caller))
    if body.updated_at != task.updated_at:
        raise build_conflict_error(await read_task(session, caller, task_id))
    changes = {name: value for name, value in body.get_changes().items() if value != getattr(task, name)}
    changes = await resolve_links(session, caller, changes)

    if "board_id" in changes or "status" in changes:
        board_id = changes.get("board_id", task.board_id)
        status = changes.get("status", task.status)
        await validate_column(session, caller, board_id, status)
        changes["done_at"] = (task.done_at or get_now()) if status == LAST_COLUMN_KEY else None
        if "position" not in body.model_fields_set:
            changes["position"] = await get_end_position(session, board_id, status)

    if changes:
        assign_attributes(task, changes | {"updated_at": get_now()})
        emit_task_changed(session, task)
    return await read_task(session, caller, task_id)


async def delete_task(session: AsyncSession, caller: Caller, task_id: UUID) -> None:
    task = await lock_task(session, caller, task_id, permission=match_deletable_tasks(caller))
    task.deleted_at = get_now()
    await stop_running_entries(session, TimeEntry.task_id == task_id)
    emit_task_changed(session, task)
