from uuid import UUID

from fastapi import Request, Response

from crewday.auth.dependencies import ManagerCaller, MemberCaller
from crewday.boards import deletion, queries, service
from crewday.boards.schemas import BoardCreate, BoardRead, BoardSummary, BoardUpdate
from crewday.core.pagination import Page, PageParameters
from crewday.core.responses import build_cacheable_response
from crewday.core.routing import Session, create_router
from crewday.tasks.schemas import BoardTasksRead, TaskRead

router = create_router("boards")


@router.get("/boards")
async def list_boards(session: Session, caller: MemberCaller, page: PageParameters) -> Page[BoardSummary]:
    return await queries.list_boards(session, caller, page)


@router.post("/boards", status_code=201)
async def create_board(session: Session, caller: ManagerCaller, body: BoardCreate) -> BoardRead:
    return await service.create_board(session, caller, body)


@router.get("/boards/{board_id}")
async def get_board(session: Session, caller: MemberCaller, board_id: UUID) -> BoardRead:
    return await queries.read_board(session, caller, board_id)


@router.patch("/boards/{board_id}")
async def update_board(
    session: Session, caller: ManagerCaller, board_id: UUID, body: BoardUpdate
) -> BoardRead:
    return await service.update_board(session, caller, board_id, body)


@router.delete("/boards/{board_id}", status_code=204)
async def archive_board(session: Session, caller: ManagerCaller, board_id: UUID) -> None:
    """Archive the board. A PATCH with `isArchived: false` restores it."""
    await service.archive_board(session, caller, board_id)


@router.delete("/boards/{board_id}/permanent", status_code=204)
async def delete_board(session: Session, caller: ManagerCaller, board_id: UUID) -> None:
    """Delete the board with its tasks, comments and files. Its time stays in reports and invoices."""
    await deletion.delete_board(session, caller, board_id)


@router.get("/boards/{board_id}/tasks", response_model=BoardTasksRead)
async def get_board_tasks(
    request: Request, session: Session, caller: MemberCaller, board_id: UUID
) -> Response:
    return build_cacheable_response(request, await queries.read_board_tasks(session, caller, board_id))


@router.get("/boards/{board_id}/older-done-tasks")
async def list_older_done_tasks(
    session: Session, caller: MemberCaller, board_id: UUID, page: PageParameters
) -> Page[TaskRead]:
    return await queries.list_older_done_tasks(session, caller, board_id, page)
