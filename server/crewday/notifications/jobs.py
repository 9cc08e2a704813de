from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.members.models import Member
from crewday.notifications.models import Device, Notification, PushDelivery
from crewday.notifications.settings import get_push_settings


async def enqueue_pushes(session: AsyncSession, notification_ids: list[UUID]) -> None:
    """Write an outbox row for each device of the notifications' recipients."""
    if not get_push_settings().gorush_url:
        return
    deliveries = (
        select(Notification.id, Device.id)
        .join(Member, Member.id == Notification.member_id)
        .join(Device, Device.account_id == Member.account_id)
        .where(Notification.id.in_(notification_ids))
    )
    await session.execute(insert(PushDelivery).from_select(["notification_id", "device_id"], deliveries))
