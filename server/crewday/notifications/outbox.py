"""Pushes that wait for the relay. Delivery is at least once; on the phone, a repeat replaces the first."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, insert, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.members.models import Member
from crewday.notifications.gorush import MAX_BATCH_SIZE, Push
from crewday.notifications.models import Device, Notification, PushDelivery
from crewday.notifications.queries import build_notification_read

# Longer than a request to the relay, so that no other worker takes a push that is being sent.
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_BACKOFF_EXPONENT = 5


async def add_deliveries(session: AsyncSession, notification_ids: list[UUID]) -> bool:
    """Add a row for each device of the notifications' recipients. Return whether there was any."""
    keys = (
        select(Notification.id, Device.id)
        .join(Member, Member.id == Notification.member_id)
        .join(Device, Device.account_id == Member.account_id)
        .where(Notification.id.in_(notification_ids))
        # Skips a device that is being removed, which would otherwise fail the sender's request.
        .with_for_update(of=Device, read=True, key_share=True)
    )
    statement = insert(PushDelivery).from_select(["notification_id", "device_id"], keys)
    return await session.scalar(statement.returning(PushDelivery.device_id)) is not None


async def delete_obsolete_deliveries(session: AsyncSession) -> None:
    """Drop the pushes of notifications that were read or expired, and of members deactivated since."""
    is_current = exists().where(
        Notification.id == PushDelivery.notification_id,
        Notification.read_at.is_(None),
        Notification.expires_at > get_now(),
        Member.id == Notification.member_id,
        Member.active,
    )
    await session.execute(delete(PushDelivery).where(~is_current))


async def claim_due_pushes(session: AsyncSession) -> list[Push]:
    """Return the oldest due pushes, and schedule their next attempt in case this one fails."""
    result = await session.execute(
        select(PushDelivery, Notification, Device, Member.locale)
        .select_from(PushDelivery)
        .join(Notification)
        .join(Device)
        .join(Member, Member.id == Notification.member_id)
        .where(PushDelivery.next_attempt_at <= get_now())
        .order_by(Notification.created_at)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(of=PushDelivery, skip_locked=True)
    )
    pushes = []
    for delivery, notification, device, locale in result:
        retry_delay = FIRST_RETRY_DELAY * 2 ** min(delivery.attempt_count, MAX_BACKOFF_EXPONENT)
        delivery.next_attempt_at = get_now() + retry_delay
        delivery.attempt_count += 1
        pushes.append(Push(device, build_notification_read(notification, locale), notification.expires_at))
    return pushes


async def delete_deliveries(session: AsyncSession, pushes: list[Push]) -> None:
    key_columns = tuple_(PushDelivery.notification_id, PushDelivery.device_id)
    keys = [(push.notification.id, push.device.id) for push in pushes]
    await session.execute(delete(PushDelivery).where(key_columns.in_(keys)))
