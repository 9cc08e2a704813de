"""Puts a task on a board, into a column and at an index."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.access import get_board
from crewday.boards.columns import FIRST_COLUMN_KEY, LAST_COLUMN_KEY
from crewday.boards.errors import BoardArchivedError
from crewday.boards.models import Board
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.tasks.access import get_task
from crewday.tasks.models import Task
from crewday.tasks.ordering import get_end_position, insert_after, restore_gaps
from crewday.tasks.schemas import TaskUpdate

MOVE_FIELDS = frozenset({"board_id", "status", "position", "previous_task_id"})


def has_column(board: Board, key: str) -> bool:
    return any(column["key"] == key for column in board.columns)


def validate_column(board: Board, status: str) -> None:
    if not has_column(board, status):
        raise InvalidInputError(
            f"status {status!r} is not a column of board {board.id}", fields={"status": FieldCode.NOT_FOUND}
        )


def validate_not_archived(board: Board) -> None:
    if board.archived_at:
        raise BoardArchivedError(f"Board {board.id} is archived", fields={"boardId": BoardArchivedError.code})


async def lock_target_board(
    session: AsyncSession, caller: Caller, task_id: UUID, body: TaskUpdate
) -> Board | None:
    """Lock the board on which `body` moves the task, or return None if it is no move.

    A column edit locks its board and then the tasks, so a move must take its locks in that order too.
    """
    if MOVE_FIELDS.isdisjoint(body.model_fields_set):
        return None
    task = await get_task(session, caller, task_id)
    return await get_board(session, caller, body.board_id or task.board_id, field="boardId", for_update=True)


async def change_column(session: AsyncSession, task: Task, board: Board, status: str) -> None:
    if board.id != task.board_id:
        validate_not_archived(board)
    validate_column(board, status)
    task.position = await get_end_position(session, board.id, status)
    task.board_id = board.id
    task.status = status
    task.done_at = (task.done_at or get_now()) if status == LAST_COLUMN_KEY else None
    task.updated_at = get_now()


async def move_task(session: AsyncSession, task: Task, board: Board, body: TaskUpdate) -> None:
    """Apply the `MOVE_FIELDS` of `body`. A move within a column leaves `updated_at` unchanged."""
    status = body.status or (task.status if has_column(board, task.status) else FIRST_COLUMN_KEY)
    if (board.id, status) != (task.board_id, task.status):
        await change_column(session, task, board, status)
    if "position" in body.model_fields_set:
        task.position = body.position
    if "previous_task_id" in body.model_fields_set:
        await insert_after(session, board, task, body.previous_task_id)
    elif "position" in body.model_fields_set:
        await restore_gaps(session, board, task)
