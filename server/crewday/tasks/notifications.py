from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members
from crewday.tasks.models import Task
from crewday.tasks.notification_kinds import TASK_ASSIGNED


def build_task_target(task: Task) -> NotificationTarget:
    return NotificationTarget(screen="TaskDetail", params={"taskId": task.id})


async def notify_task_assigned(session: AsyncSession, caller: Caller, task: Task) -> None:
    await notify_members(
        session,
        TASK_ASSIGNED,
        [task.performer_id],
        target=build_task_target(task),
        values={"actor": caller.name, "task": task.title},
        actor_id=caller.member_id,
    )
