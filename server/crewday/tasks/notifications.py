from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.comments.models import Comment
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members, withdraw_notifications
from crewday.tasks.models import Task
from crewday.tasks.notification_kinds import TASK_ASSIGNED, TASK_COMMENTED


def build_task_target(task_id: UUID, **other_params: str) -> NotificationTarget:
    return NotificationTarget(screen="Task", params={"taskId": task_id, **other_params})


def get_comment_key(comment_id: UUID) -> str:
    return f"comment:{comment_id}"


async def notify_task_assigned(session: AsyncSession, caller: Caller, task: Task) -> None:
    await notify_members(
        session,
        TASK_ASSIGNED,
        [task.performer_id],
        target=build_task_target(task.id),
        values={"actor": caller.name, "task": task.title},
        actor_id=caller.member_id,
    )


async def notify_task_commented(session: AsyncSession, caller: Caller, task: Task, comment: Comment) -> None:
    """Notify the task's performer and creator, and everyone who commented on it before."""
    author_ids = await session.scalars(select(Comment.author_id).where(Comment.task_id == task.id).distinct())
    await notify_members(
        session,
        TASK_COMMENTED,
        [task.performer_id, task.creator_id, *author_ids],
        target=build_task_target(task.id, tab="comments"),
        values={"actor": caller.name, "task": task.title, "comment": comment.text},
        actor_id=caller.member_id,
        key=get_comment_key(comment.id),
    )


async def withdraw_comment_notifications(session: AsyncSession, comment: Comment) -> None:
    await withdraw_notifications(session, get_comment_key(comment.id))
