from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.access import get_board
from crewday.boards.column_removal import empty_removed_columns
from crewday.boards.columns import build_default_columns
from crewday.boards.models import Board
from crewday.boards.queries import read_board
from crewday.boards.schemas import BoardCreate, BoardRead, BoardUpdate, ColumnInput
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.records import insert_once
from crewday.departments.access import get_department
from crewday.directory.events import emit_directory_changed


def number_columns(columns: list[ColumnInput]) -> list[dict[str, Any]]:
    return [dict(column, order=order) for order, column in enumerate(columns)]


async def create_board(session: AsyncSession, caller: Caller, body: BoardCreate) -> BoardRead:
    await get_department(session, caller, body.department_id, field="departmentId")
    columns = number_columns(body.columns) if body.columns else build_default_columns(caller.locale)
    if await insert_once(session, Board, dict(body, workspace_id=caller.workspace_id, columns=columns)):
        emit_directory_changed(session, caller.workspace_id)
    return await read_board(session, caller, body.id)


async def update_board(session: AsyncSession, caller: Caller, board_id: UUID, body: BoardUpdate) -> BoardRead:
    board = await get_board(session, caller, board_id, for_update=True)
    if body.updated_at != board.updated_at:
        raise build_conflict_error(BoardRead.model_validate(board))
    if body.name:
        board.name = body.name
    if body.department_id:
        await get_department(session, caller, body.department_id, field="departmentId")
        board.department_id = body.department_id
    if "is_archived" in body.model_fields_set:
        board.archived_at = (board.archived_at or get_now()) if body.is_archived else None
    if body.columns:
        remaining_keys = {column.key for column in body.columns}
        await empty_removed_columns(session, board, remaining_keys, body.task_destinations)
        board.columns = number_columns(body.columns)
    board.updated_at = get_now()
    emit_directory_changed(session, caller.workspace_id)
    return BoardRead.model_validate(board)


async def archive_board(session: AsyncSession, caller: Caller, board_id: UUID) -> None:
    board = await get_board(session, caller, board_id, for_update=True)
    await update_board(session, caller, board_id, BoardUpdate(updated_at=board.updated_at, is_archived=True))
