from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.models import Board
from crewday.core.schemas import Schema
from crewday.realtime.events import emit_to_workspace


class BoardChangedEvent(Schema):
    board_id: UUID


def emit_board_changed(session: AsyncSession, board: Board) -> None:
    """Tell the workspace's phones to refetch the board's tasks, after a change to many of them."""
    emit_to_workspace(session, board.workspace_id, "board:changed", BoardChangedEvent(board_id=board.id))
