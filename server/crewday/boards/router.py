from uuid import UUID

from crewday.auth.dependencies import ManagerCaller, MemberCaller
from crewday.boards import service
from crewday.boards.schemas import BoardCreate, BoardRead
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router

router = create_router("boards")


@router.get("/boards")
async def list_boards(session: Session, caller: MemberCaller, page: PageParameters) -> Page[BoardRead]:
    return await service.list_boards(session, caller, page)


@router.post("/boards", status_code=201)
async def create_board(session: Session, caller: ManagerCaller, body: BoardCreate) -> BoardRead:
    return await service.create_board(session, caller, body)


@router.get("/boards/{board_id}")
async def get_board(session: Session, caller: MemberCaller, board_id: UUID) -> BoardRead:
    return await service.read_board(session, caller, board_id)
