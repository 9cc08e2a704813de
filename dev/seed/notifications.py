from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.members.models import Member
from crewday.notifications.kinds import NotificationTemplate
from crewday.notifications.models import Notification
from crewday.notifications.rendering import render_texts
from crewday.tasks.models import Task
from crewday.tasks.notification_kinds import DEADLINE_TODAY, TASK_ASSIGNED, TASK_COMMENTED
from crewday.tasks.notifications import build_task_target
from dev.seed.comments import COMMENTS_BY_TASK
from dev.seed.demo import Demo

UNREAD_PERIOD = timedelta(days=2)

# task, who assigned it, hours ago
ASSIGNMENTS = [
    ("Order confirmation email", "piotr", 0.4),
    ("Delivery rules for the basket", "piotr", 75),
    ("Review the release plan", "olena", 2),
    ("Skanowanie listów przewozowych", "olena", 52),
    ("Send the spring estimate", "iryna", 1),
    ("Review the supply contract", "iryna", 27),
]


def build_notification(
    template: NotificationTemplate,
    task: Task,
    created_at: datetime,
    actor: Member | None = None,
    comment: str = "",
    recipient_id: UUID | None = None,
) -> Notification:
    values = {"actor": actor.name if actor else "", "task": task.title, "comment": comment}
    target = build_task_target(task.id, tab="comments") if comment else build_task_target(task.id)
    return Notification(
        workspace_id=task.workspace_id,
        member_id=recipient_id or task.performer_id,
        actor_id=actor.id if actor else None,
        kind=template.kind.name,
        group=template.kind.group,
        texts=render_texts(template, values, "UTC"),
        target=target.model_dump(mode="json"),
        is_listed=True,
        read_at=created_at if created_at < get_now() - UNREAD_PERIOD else None,
        expires_at=created_at + template.lifetime,
        created_at=created_at,
    )


async def seed_notifications(session: AsyncSession, demo: Demo) -> None:
    for title, actor, hour_count in ASSIGNMENTS:
        created_at = get_now() - timedelta(hours=hour_count)
        session.add(build_notification(TASK_ASSIGNED, demo.tasks[title], created_at, demo.members[actor]))

    for title, comments in COMMENTS_BY_TASK.items():
        task = demo.tasks[title]
        for author_key, day_offset, hour, text in comments:
            author = demo.members[author_key]
            created_at = demo.get_instant(day_offset, hour)
            session.add_all(
                build_notification(TASK_COMMENTED, task, created_at, author, text, recipient_id)
                for recipient_id in {task.performer_id, task.creator_id} - {author.id}
            )

    # Today's reminders come from the worker.
    for task in demo.tasks.values():
        day_offset = (task.deadline - demo.get_date(0)).days if task.deadline else 0
        if -7 <= day_offset < 0 and task.performer_id:
            session.add(build_notification(DEADLINE_TODAY, task, demo.get_instant(day_offset, 9)))
