"""Moves the tasks of the columns that a board update removes."""

from sqlalchemy import and_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.columns import FIRST_COLUMN_KEY, LAST_COLUMN_KEY
from crewday.boards.errors import ColumnNotEmptyError
from crewday.boards.events import emit_board_changed
from crewday.boards.models import Board
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.tasks.models import Task
from crewday.tasks.ordering import POSITION_STEP, get_end_position


async def move_column_tasks(session: AsyncSession, board: Board, source_key: str, target_key: str) -> None:
    """Append the tasks of `source_key` to `target_key` in their order, deleted ones too, for undo.

    `updated_at` stays, so that edits which were queued for these tasks do not conflict.
    """
    end_position = await get_end_position(session, board.id, target_key)
    ranks = (
        select(Task.id, func.row_number().over(order_by=(Task.position, Task.id)).label("rank"))
        .where(Task.board_id == board.id, Task.status == source_key)
        .subquery()
    )
    await session.execute(
        update(Task)
        .where(Task.id == ranks.c.id)
        .values(
            status=target_key,
            position=end_position + ranks.c.rank * POSITION_STEP,
            done_at=get_now() if target_key == LAST_COLUMN_KEY else None,
        )
    )


async def validate_column_is_empty(session: AsyncSession, board: Board, key: str) -> None:
    is_visible_task = and_(Task.board_id == board.id, Task.status == key, Task.deleted_at.is_(None))
    if await session.scalar(select(exists().where(is_visible_task))):
        raise ColumnNotEmptyError(
            f"Column {key!r} has tasks and no entry in taskDestinations",
            fields={"taskDestinations": FieldCode.REQUIRED},
        )


async def empty_removed_columns(
    session: AsyncSession, board: Board, remaining_keys: set[str], destinations: dict[str, str]
) -> None:
    removed_keys = [column["key"] for column in board.columns if column["key"] not in remaining_keys]
    for key in removed_keys:
        if key not in destinations:
            await validate_column_is_empty(session, board, key)
        target_key = destinations.get(key, FIRST_COLUMN_KEY)
        if target_key not in remaining_keys:
            raise InvalidInputError(
                f"Destination {target_key!r} of column {key!r} is not in columns",
                fields={"taskDestinations": FieldCode.NOT_FOUND},
            )
        await move_column_tasks(session, board, key, target_key)
    if removed_keys:
        emit_board_changed(session, board)
