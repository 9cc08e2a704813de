"""Deletes a board permanently. Its row and its tasks' rows stay, because time entries refer to them."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.access import get_board
from crewday.comments.models import Comment
from crewday.core.clock import get_now
from crewday.directory.events import emit_directory_changed
from crewday.task_attachments.models import TaskAttachment
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.timer import stop_running_entries


async def delete_board(session: AsyncSession, caller: Caller, board_id: UUID) -> None:
    board = await get_board(session, caller, board_id, for_update=True)
    board.deleted_at = board.archived_at = board.updated_at = get_now()
    board.department_id = None
    await session.execute(
        update(Task).filter_by(board_id=board_id, deleted_at=None).values(deleted_at=board.deleted_at)
    )
    task_ids = select(Task.id).filter_by(board_id=board_id)
    await stop_running_entries(session, TimeEntry.task_id.in_(task_ids))
    await session.execute(delete(Comment).where(Comment.task_id.in_(task_ids)))
    await session.execute(delete(TaskAttachment).where(TaskAttachment.task_id.in_(task_ids)))
    emit_directory_changed(session, caller.workspace_id)
