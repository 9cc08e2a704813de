from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.access import get_board
from crewday.boards.columns import build_default_columns
from crewday.boards.models import Board
from crewday.boards.schemas import BoardCreate, BoardRead
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import insert_once
from crewday.core.text_search import collate_for_locale
from crewday.departments.access import get_department
from crewday.directory.events import emit_directory_changed


async def list_boards(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[BoardRead]:
    statement = select(Board.__table__).where(Board.workspace_id == caller.workspace_id)
    sort_keys = [collate_for_locale(Board.name, caller.locale), Board.id]
    return await fetch_page(session, statement, BoardRead, page=page, sort_keys=sort_keys)


async def read_board(session: AsyncSession, caller: Caller, board_id: UUID) -> BoardRead:
    return BoardRead.model_validate(await get_board(session, caller, board_id))


async def create_board(session: AsyncSession, caller: Caller, body: BoardCreate) -> BoardRead:
    await get_department(session, caller, body.department_id, field="departmentId")
    values = dict(body, workspace_id=caller.workspace_id, columns=build_default_columns(caller.locale))
    if await insert_once(session, Board, values):
        emit_directory_changed(session, caller.workspace_id)
    return await read_board(session, caller, body.id)
