from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import CALLER_CACHE_SIZE, Caller
from crewday.boards.access import get_board
from crewday.boards.models import Board
from crewday.boards.schemas import BoardRead, BoardSummary
from crewday.core.clock import get_day_start, get_today
from crewday.core.database import fetch_rows
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.core.responses import cast_ids_to_text, dump_rows
from crewday.core.text_search import collate_for_locale
from crewday.tasks.models import Task
from crewday.tasks.queries import select_tasks
from crewday.tasks.schemas import TaskRead

RECENTLY_DONE_PERIOD = timedelta(days=14)


def get_done_cutoff() -> datetime:
    """The cutoff moves once a day, so that it does not change the ETag of every response."""
    return get_day_start(get_today("UTC") - RECENTLY_DONE_PERIOD, "UTC")


def count_board_tasks(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Task.board_id == Board.id, Task.deleted_at.is_(None), *conditions)
        .scalar_subquery()
    )


async def list_boards(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[BoardSummary]:
    is_open = Task.done_at.is_(None)
    statement = select(
        Board.__table__,
        count_board_tasks(is_open).label("open_count"),
        count_board_tasks(is_open, Task.deadline < get_today(caller.time_zone)).label("overdue_count"),
    ).where(Board.workspace_id == caller.workspace_id, Board.deleted_at.is_(None))
    sort_keys = [collate_for_locale(Board.name, caller.locale), Board.id]
    return await fetch_page(session, statement, BoardSummary, page=page, sort_keys=sort_keys)


async def read_board(session: AsyncSession, caller: Caller, board_id: UUID) -> BoardRead:
    return BoardRead.model_validate(await get_board(session, caller, board_id))


SELECT_OLDER_DONE_COUNT = select(count_board_tasks(Task.done_at < bindparam("cutoff"))).where(
    Board.id == bindparam("board_id"),
    Board.workspace_id == bindparam("workspace_id"),
    Board.deleted_at.is_(None),
)


@lru_cache(CALLER_CACHE_SIZE)
def select_board_tasks(caller: Caller) -> Select[*tuple[Any, ...]]:
    is_shown = or_(Task.done_at.is_(None), Task.done_at >= bindparam("cutoff"))
    statement = select_tasks(caller).where(Task.board_id == bindparam("board_id"), is_shown)
    return cast_ids_to_text(statement.order_by(Task.position, Task.id))


async def read_board_tasks(session: AsyncSession, caller: Caller, board_id: UUID) -> dict[str, Any]:
    """Return the content of `BoardTasksRead`, unvalidated because a board may have thousands of rows."""
    cutoff = get_done_cutoff()
    parameters = {"board_id": board_id, "workspace_id": caller.workspace_id, "cutoff": cutoff}
    older_done_count = await session.scalar(SELECT_OLDER_DONE_COUNT, parameters)
    if older_done_count is None:
        raise build_not_found_error(Board, board_id)
    rows = await fetch_rows(session, select_board_tasks(caller), parameters)
    return {"items": dump_rows(rows), "doneSince": cutoff, "olderDoneCount": older_done_count}


async def list_older_done_tasks(
    session: AsyncSession, caller: Caller, board_id: UUID, page: PageRequest
) -> Page[TaskRead]:
    """List the done tasks that `read_board_tasks` omits, most recently done first."""
    await get_board(session, caller, board_id)
    statement = select_tasks(caller).where(Task.board_id == board_id, Task.done_at < get_done_cutoff())
    return await fetch_page(
        session, statement, TaskRead, page=page, sort_keys=[Task.done_at, Task.id], descending=True
    )
