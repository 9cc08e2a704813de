"""Positions within a column. Cards sort by position, then by id."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.events import emit_board_changed
from crewday.boards.models import Board
from crewday.tasks.models import Task

POSITION_STEP = 1024
# Far above the precision of a float within the accepted range of positions.
MIN_POSITION_GAP = 0.001

SELECT_LAST_POSITION = select(func.max(Task.position)).where(
    Task.board_id == bindparam("board_id"), Task.status == bindparam("status")
)


async def get_end_position(session: AsyncSession, board_id: UUID, status: str) -> float:
    last_position = await session.scalar(SELECT_LAST_POSITION, {"board_id": board_id, "status": status})
    return (last_position or 0) + POSITION_STEP


async def list_other_positions(session: AsyncSession, task: Task) -> dict[UUID, float]:
    """Return the positions of the other tasks in the column of `task`, by id and in order.

    Deleted tasks count too, so that an undo returns a card to its index.
    """
    rows = await session.execute(
        select(Task.id, Task.position)
        .where(Task.board_id == task.board_id, Task.status == task.status, Task.id != task.id)
        .order_by(Task.position, Task.id)
    )
    return {row.id: row.position for row in rows}


def calculate_position(positions: list[float], index: int) -> float | None:
    """Return a position for an insertion at `index`, or None if the gap there is too small."""
    if index == len(positions):
        return max(positions, default=0) + POSITION_STEP
    if index == 0:
        return positions[0] - POSITION_STEP
    half_gap = (positions[index] - positions[index - 1]) / 2
    return positions[index - 1] + half_gap if half_gap >= MIN_POSITION_GAP else None


async def renumber_tasks(session: AsyncSession, board: Board, task_ids: list[UUID]) -> None:
    """Space `task_ids` evenly. `updated_at` stays, so that no colleague's edit conflicts."""
    rows = [{"id": task_id, "position": rank * POSITION_STEP} for rank, task_id in enumerate(task_ids, 1)]
    await session.execute(update(Task), rows)
    emit_board_changed(session, board)


async def insert_after(session: AsyncSession, board: Board, task: Task, previous_id: UUID | None) -> None:
    """Put `task` directly after `previous_id`, or first for None. Ignore an id in another column."""
    positions = await list_other_positions(session, task)
    if previous_id and previous_id not in positions:
        return
    task_ids = list(positions)
    index = task_ids.index(previous_id) + 1 if previous_id else 0
    position = calculate_position(list(positions.values()), index)
    if position is None:
        await renumber_tasks(session, board, [*task_ids[:index], task.id, *task_ids[index:]])
    else:
        task.position = position


async def restore_gaps(session: AsyncSession, board: Board, task: Task) -> None:
    """Renumber the column if the position that a client chose for `task` leaves too small a gap."""
    positions = await list_other_positions(session, task)
    if any(0 < abs(position - task.position) < MIN_POSITION_GAP for position in positions.values()):
        positions[task.id] = task.position
        task_ids = sorted(positions, key=lambda task_id: (positions[task_id], task_id))
        await renumber_tasks(session, board, task_ids)
