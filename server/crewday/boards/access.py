from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.models import Board
from crewday.core.records import build_not_found_error, get_workspace_record

SELECT_BOARD_FOR_SHARE = (
    select(Board)
    .filter_by(id=bindparam("board_id"), workspace_id=bindparam("workspace_id"), deleted_at=None)
    .with_for_update(read=True)
    .execution_options(populate_existing=True)
)


async def get_board(
    session: AsyncSession,
    caller: Caller,
    board_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Board:
    return await get_workspace_record(
        session,
        Board,
        caller.workspace_id,
        board_id,
        Board.deleted_at.is_(None),
        field=field,
        for_update=for_update,
    )


async def get_board_for_insert(session: AsyncSession, caller: Caller, board_id: UUID) -> Board:
    """Load a board under a shared lock, which blocks its edits and deletion but not other inserts."""
    parameters = {"board_id": board_id, "workspace_id": caller.workspace_id}
    board = await session.scalar(SELECT_BOARD_FOR_SHARE, parameters)
    if board is None:
        raise build_not_found_error(Board, board_id, "boardId")
    return board
