from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.models import Board
from crewday.core.clock import get_now, get_today
from crewday.core.jobs import register_job
from crewday.members.models import Member
from crewday.notifications.models import Notification
from crewday.notifications.service import notify_members
from crewday.tasks.models import Task
from crewday.tasks.notification_kinds import DEADLINE_TODAY
from crewday.tasks.notifications import build_task_target

REMINDER_HOUR = 9


@register_job(every=timedelta(minutes=5))
async def send_deadline_reminders(session: AsyncSession) -> None:
    """Remind each performer of their open tasks that are due today, once, from 09:00 in their zone."""
    key = func.concat("deadline:", Task.id, ":", Task.deadline)
    utc_today = get_today("UTC")
    rows = await session.execute(
        select(Task.id, Task.title, Task.deadline, Task.performer_id, Member.time_zone, key.label("key"))
        .join(Member, Member.id == Task.performer_id)
        .join(Board, Board.id == Task.board_id)
        .where(Task.done_at.is_(None), Task.deleted_at.is_(None), Board.archived_at.is_(None), Member.active)
        .where(Task.deadline.between(utc_today - timedelta(days=1), utc_today + timedelta(days=1)))
        .where(~exists().where(Notification.key == key, Notification.member_id == Member.id))
    )
    for row in rows:
        local_now = get_now().astimezone(ZoneInfo(row.time_zone))
        if local_now.date() == row.deadline and local_now.hour >= REMINDER_HOUR:
            await notify_members(
                session,
                DEADLINE_TODAY,
                [row.performer_id],
                target=build_task_target(row.id),
                values={"task": row.title},
                key=row.key,
            )
