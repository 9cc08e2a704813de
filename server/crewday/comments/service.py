"""A comment never changes its task's `updated_at`, so it conflicts with no edit of the task."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.comments.access import lock_comment
from crewday.comments.models import Comment
from crewday.comments.queries import read_comment
from crewday.comments.schemas import CommentCreate, CommentRead, CommentUpdate
from crewday.core.clock import get_now
from crewday.core.errors import ForbiddenError, build_conflict_error
from crewday.core.records import insert_once
from crewday.tasks.access import get_task
from crewday.tasks.events import emit_task_changed
from crewday.tasks.notifications import notify_task_commented, withdraw_comment_notifications


async def create_comment(
    session: AsyncSession, caller: Caller, task_id: UUID, body: CommentCreate
) -> CommentRead:
    task = await get_task(session, caller, task_id)
    values = dict(body, workspace_id=caller.workspace_id, task_id=task_id, author_id=caller.member_id)
    if comment := await insert_once(session, Comment, values):
        emit_task_changed(session, task)
        await notify_task_commented(session, caller, task, comment)
    return await read_comment(session, caller, body.id)


async def update_comment(
    session: AsyncSession, caller: Caller, comment_id: UUID, body: CommentUpdate
) -> CommentRead:
    comment = await lock_comment(session, caller, comment_id)
    stored_comment = await read_comment(session, caller, comment_id)
    if not stored_comment.can_edit:
        raise ForbiddenError(f"Member {caller.member_id} is not the author of comment {comment_id}")
    if body.updated_at != comment.updated_at:
        raise build_conflict_error(stored_comment)
    emit_task_changed(session, await get_task(session, caller, comment.task_id))
    comment.text = body.text
    comment.edited_at = comment.updated_at = get_now()
    return await read_comment(session, caller, comment_id)


async def delete_comment(session: AsyncSession, caller: Caller, comment_id: UUID) -> None:
    comment = await lock_comment(session, caller, comment_id)
    if not (await read_comment(session, caller, comment_id)).can_delete:
        raise ForbiddenError(f"Member {caller.member_id} may not delete comment {comment_id}")
    emit_task_changed(session, await get_task(session, caller, comment.task_id, include_deleted=True))
    await withdraw_comment_notifications(session, comment)
    await session.delete(comment)
