from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query

from crewday.comments.schemas import CommentCreate, CommentRead
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.tasks.ordering import POSITION_STEP, calculate_position
from crewday.tasks.schemas import BoardTasksRead, TaskCreate, TaskRead, TaskUpdate
from fake_server.instance import Instance
from fake_server.routes import CurrentInstance, Membership, get_record

router = APIRouter()

FULL_ACCESS = {"can_edit": True, "can_delete": True}


def sort_tasks(instance: Instance) -> list[TaskRead]:
    return sorted(instance.tasks.values(), key=lambda task: (task.position, task.id))


def save_task(instance: Instance, values: dict[str, Any]) -> TaskRead:
    done_at = (values.get("done_at") or get_now()) if values["status"] == "done" else None
    task = instance.tasks[values["id"]] = TaskRead(**values | {"done_at": done_at, "updated_at": get_now()})
    return task


def insert_after(instance: Instance, task: TaskRead, previous_id: UUID | None) -> None:
    """Unlike the server, this never renumbers a column."""
    others = [other for other in sort_tasks(instance) if other.status == task.status and other is not task]
    other_ids = [None, *(other.id for other in others)]
    index = other_ids.index(previous_id) if previous_id in other_ids else len(others)
    task.position = calculate_position([other.position for other in others], index) or 0


@router.get("/boards")
async def list_boards(instance: CurrentInstance, _: Membership) -> dict[str, Any]:
    counts = {"openCount": sum(not task.done_at for task in instance.tasks.values()), "overdueCount": 0}
    return {"items": [board | counts for board in instance.directory["boards"]], "nextCursor": None}


@router.get("/boards/{board_id}/tasks")
async def get_board_tasks(instance: CurrentInstance, _: Membership, board_id: UUID) -> BoardTasksRead:
    tasks = [task for task in sort_tasks(instance) if task.board_id == board_id]
    today = get_now().replace(hour=0, minute=0, second=0, microsecond=0)
    return BoardTasksRead(items=tasks, done_since=today - timedelta(days=14), older_done_count=0)


@router.get("/tasks")
async def list_tasks(
    instance: CurrentInstance,
    _: Membership,
    performer_id: Annotated[UUID | None, Query(alias="performerId")] = None,
) -> dict[str, Any]:
    tasks = [task for task in instance.tasks.values() if performer_id in (None, task.performer_id)]
    return {"items": tasks, "nextCursor": None}


@router.post("/tasks")
async def create_task(instance: CurrentInstance, membership: Membership, body: TaskCreate) -> TaskRead:
    position = body.position or (len(instance.tasks) + 1) * POSITION_STEP
    derived = {"position": position, "logged_minutes": 0, "comment_count": 0, "created_at": get_now()}
    values = dict(body, creator_id=membership.member_id) | derived | FULL_ACCESS
    return instance.tasks.get(body.id) or save_task(instance, values)


@router.get("/tasks/{task_id}")
async def get_task(instance: CurrentInstance, _: Membership, task_id: UUID) -> TaskRead:
    return get_record(instance.tasks, task_id)


@router.patch("/tasks/{task_id}")
async def update_task(instance: CurrentInstance, _: Membership, task_id: UUID, body: TaskUpdate) -> TaskRead:
    task = get_record(instance.tasks, task_id)
    if body.updated_at != task.updated_at:
        raise build_conflict_error(task)
    task = save_task(instance, dict(task) | body.get_changes())
    if "previous_task_id" in body.model_fields_set:
        insert_after(instance, task, body.previous_task_id)
    return task


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_task(instance: CurrentInstance, _: Membership, task_id: UUID) -> None:
    instance.deleted_tasks[task_id] = get_record(instance.tasks, task_id)
    del instance.tasks[task_id]


@router.post("/tasks/{task_id}/restore")
async def restore_task(instance: CurrentInstance, _: Membership, task_id: UUID) -> TaskRead:
    return instance.tasks.setdefault(task_id, get_record(instance.deleted_tasks | instance.tasks, task_id))


@router.get("/tasks/{task_id}/comments")
async def list_comments(instance: CurrentInstance, _: Membership, task_id: UUID) -> dict[str, Any]:
    comments = [comment for comment in instance.comments.values() if comment.task_id == task_id]
    return {"items": comments, "nextCursor": None}


@router.post("/tasks/{task_id}/comments")
async def create_comment(
    instance: CurrentInstance, membership: Membership, task_id: UUID, body: CommentCreate
) -> CommentRead:
    get_record(instance.tasks, task_id).comment_count += 1
    times = {"created_at": get_now(), "updated_at": get_now(), "edited_at": None}
    comment = CommentRead(
        **dict(body), **times, **FULL_ACCESS, task_id=task_id, author_id=membership.member_id
    )
    return instance.comments.setdefault(comment.id, comment)
