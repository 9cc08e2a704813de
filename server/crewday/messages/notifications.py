from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calls.notification_kinds import MISSED_CALL
from crewday.chats.models import Chat, ChatKind
from crewday.clients.models import Client
from crewday.messages.notification_kinds import GROUP_MESSAGE, MENTION, PERSONAL_MESSAGE
from crewday.messages.schemas import MessageRead
from crewday.notifications.kinds import NotificationTemplate, Translations
from crewday.notifications.models import Notification
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import (
    clear_notifications,
    mark_notifications_read,
    notify_members,
    withdraw_notifications,
)

PHOTO_PREVIEW = Translations(en="Photo", uk="Фото", pl="Zdjęcie")


def get_notification_key(message_id: UUID) -> str:
    return f"message:{message_id}"


def get_topic(template: NotificationTemplate, chat_id: UUID) -> str:
    """Mentions have a topic of their own, so that a later message does not replace one in the list."""
    return f"{template.kind.name}:{chat_id}"


def get_preview(message: MessageRead) -> str | Translations:
    if message.file is None or message.text.strip():
        return message.text
    return PHOTO_PREVIEW if message.file.is_image else message.file.name


async def notify_message(
    session: AsyncSession, caller: Caller, chat: Chat, message: MessageRead, unmuted_ids: list[UUID]
) -> None:
    """Notify the members who have not muted `chat`, and those who are mentioned even if they have."""
    client = await session.get(Client, chat.client_id) if chat.client_id else None
    if chat.kind is ChatKind.PERSONAL:
        audiences = [(PERSONAL_MESSAGE, unmuted_ids)]
    else:
        # Both share one key, so a member who gets the mention does not also get the message.
        audiences = [(MENTION, message.mention_ids), (GROUP_MESSAGE, unmuted_ids)]
    for template, member_ids in audiences:
        await notify_members(
            session,
            template,
            member_ids,
            target=NotificationTarget(screen="Conversation", params={"chatId": chat.id}),
            values={
                "actor": caller.name,
                "chat": client.name if client else chat.title,
                "preview": get_preview(message),
            },
            actor_id=caller.member_id,
            key=get_notification_key(message.id),
            topic=get_topic(template, chat.id),
        )


async def withdraw_message_notifications(session: AsyncSession, message_id: UUID) -> None:
    await withdraw_notifications(session, get_notification_key(message_id))


async def withdraw_chat_notifications(session: AsyncSession, chat: Chat) -> None:
    """Delete every notification that opens `chat`, whatever its kind."""
    statement = delete(Notification).where(
        Notification.workspace_id == chat.workspace_id,
        Notification.target.contains({"params": {"chatId": str(chat.id)}}),
    )
    await clear_notifications(session, statement)


async def mark_chat_notifications_read(session: AsyncSession, chat_id: UUID, member_id: UUID) -> None:
    topics = [get_topic(template, chat_id) for template in (GROUP_MESSAGE, MENTION, MISSED_CALL)]
    await mark_notifications_read(session, member_id, Notification.topic.in_(topics))
