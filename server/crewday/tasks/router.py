from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from crewday.auth.dependencies import MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery
from crewday.tasks import queries, service
from crewday.tasks.schemas import TaskCreate, TaskFilter, TaskRead, TaskUpdate

router = create_router("tasks")


async def parse_task_filter(
    board_id: Annotated[UUID | None, Query(alias="boardId")] = None,
    performer_id: Annotated[UUID | None, Query(alias="performerId")] = None,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
    is_done: Annotated[bool | None, Query(alias="isDone")] = None,
    query: SearchQuery = "",
) -> TaskFilter:
    return TaskFilter(
        board_id=board_id,
        performer_id=performer_id,
        client_id=client_id,
        project_id=project_id,
        is_done=is_done,
        query=query,
    )


@router.get("/tasks")
async def list_tasks(
    session: Session,
    caller: MemberCaller,
    task_filter: Annotated[TaskFilter, Depends(parse_task_filter)],
    page: PageParameters,
) -> Page[TaskRead]:
    return await queries.list_tasks(session, caller, task_filter, page)


@router.post("/tasks", status_code=201)
async def create_task(session: Session, caller: MemberCaller, body: TaskCreate) -> TaskRead:
    return await service.create_task(session, caller, body)


@router.get("/tasks/{task_id}")
async def get_task(session: Session, caller: MemberCaller, task_id: UUID) -> TaskRead:
    return await queries.read_task(session, caller, task_id)


@router.patch("/tasks/{task_id}")
async def update_task(session: Session, caller: MemberCaller, task_id: UUID, body: TaskUpdate) -> TaskRead:
    return await service.update_task(session, caller, task_id, body)


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_task(session: Session, caller: MemberCaller, task_id: UUID) -> None:
    await service.delete_task(session, caller, task_id)


@router.post("/tasks/{task_id}/restore")
async def restore_task(session: Session, caller: MemberCaller, task_id: UUID) -> TaskRead:
    return await service.restore_task(session, caller, task_id)
