from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.models import Board
from crewday.core.records import get_workspace_record


async def get_board(
    session: AsyncSession,
    caller: Caller,
    board_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Board:
    return await get_workspace_record(
        session, Board, caller.workspace_id, board_id, field=field, for_update=for_update
    )
