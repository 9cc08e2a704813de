"""What other domains call to notify members."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, Delete, Update, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.jobs import enqueue_job
from crewday.members.models import Member
from crewday.notifications.jobs import deliver_pushes
from crewday.notifications.kinds import NotificationTemplate
from crewday.notifications.models import DisabledNotificationKind, Notification
from crewday.notifications.outbox import add_deliveries
from crewday.notifications.queries import build_notification_read
from crewday.notifications.rendering import TemplateValue, render_texts
from crewday.notifications.schemas import NotificationsClearedEvent, NotificationTarget
from crewday.notifications.settings import get_push_settings
from crewday.realtime.events import emit_to_account


async def load_recipients(session: AsyncSession, member_ids: set[UUID], kind_name: str) -> list[Member]:
    is_disabled = exists().where(
        DisabledNotificationKind.member_id == Member.id, DisabledNotificationKind.kind == kind_name
    )
    statement = select(Member).where(Member.id.in_(member_ids), Member.active, ~is_disabled)
    return list(await session.scalars(statement.order_by(Member.id)))


async def unlist_superseded_notifications(
    session: AsyncSession, topic: str, notifications: list[Notification]
) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.member_id.in_([notification.member_id for notification in notifications]),
            Notification.id.not_in([notification.id for notification in notifications]),
            Notification.topic == topic,
            Notification.is_listed,
        )
        .values(is_listed=False)
    )


async def notify_members(
    session: AsyncSession,
    template: NotificationTemplate,
    member_ids: Iterable[UUID | None],
    *,
    target: NotificationTarget,
    values: Mapping[str, TemplateValue] | None = None,
    actor_id: UUID | None = None,
    key: str | None = None,
    topic: str | None = None,
) -> None:
    """Notify members in the list, over the socket and by push, once the transaction commits.

    The actor, deactivated members and members who turned the kind off are left out. A member is
    notified once per `key`, however often this is called. The list shows only the newest
    notification of a `topic`.
    """
    recipient_ids = {member_id for member_id in member_ids if member_id and member_id != actor_id}
    recipients = await load_recipients(session, recipient_ids, template.kind.name) if recipient_ids else []
    if not recipients:
        return

    time_zones = {recipient.time_zone for recipient in recipients}
    texts_by_time_zone = {zone: render_texts(template, values or {}, zone) for zone in time_zones}
    shared_values = {
        "actor_id": actor_id,
        "kind": template.kind.name,
        "group": template.kind.group,
        "category": template.category,
        "target": target.model_dump(mode="json"),
        "key": key,
        "topic": topic,
        "is_listed": template.is_listed,
        "expires_at": get_now() + template.lifetime,
    }
    rows = [
        shared_values
        | {
            "workspace_id": recipient.workspace_id,
            "member_id": recipient.id,
            "texts": texts_by_time_zone[recipient.time_zone],
        }
        for recipient in recipients
    ]
    statement = insert(Notification).on_conflict_do_nothing().returning(Notification)
    notifications = list(await session.scalars(statement, rows))
    if not notifications:
        return

    if topic and template.is_listed:
        await unlist_superseded_notifications(session, topic, notifications)
    recipients_by_id = {recipient.id: recipient for recipient in recipients}
    for notification in notifications:
        recipient = recipients_by_id[notification.member_id]
        payload = build_notification_read(notification, recipient.locale)
        emit_to_account(session, recipient.account_id, "notification:new", payload)
    notification_ids = [notification.id for notification in notifications]
    if get_push_settings().gorush_url and await add_deliveries(session, notification_ids):
        enqueue_job(session, deliver_pushes)


async def clear_notifications(session: AsyncSession, statement: Update | Delete) -> None:
    """Run `statement`, and tell the phones of the affected members to remove those notifications."""
    account_id = select(Member.account_id).where(Member.id == Notification.member_id).scalar_subquery()
    ids_by_account = defaultdict(list)
    for row in await session.execute(statement.returning(Notification.id, account_id.label("account_id"))):
        ids_by_account[row.account_id].append(row.id)
    for cleared_account_id, notification_ids in ids_by_account.items():
        event = NotificationsClearedEvent(notification_ids=notification_ids)
        emit_to_account(session, cleared_account_id, "notification:cleared", event)


async def mark_notifications_read(
    session: AsyncSession, member_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    statement = (
        update(Notification)
        .where(Notification.member_id == member_id, Notification.read_at.is_(None), *conditions)
        .values(read_at=get_now())
    )
    await clear_notifications(session, statement)


async def mark_topic_read(session: AsyncSession, member_id: UUID, topic: str) -> None:
    await mark_notifications_read(session, member_id, Notification.topic == topic)


async def withdraw_notifications(session: AsyncSession, key: str) -> None:
    """Delete every member's notification with `key`, and its unsent pushes."""
    await clear_notifications(session, delete(Notification).where(Notification.key == key))
