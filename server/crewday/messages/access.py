from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.chats.models import Chat
from crewday.core.errors import ForbiddenError
from crewday.core.records import build_not_found_error
from crewday.messages.models import Message, MessageKind


def match_editable_messages(member_id: UUID) -> ColumnElement[bool]:
    return and_(
        Message.sender_id == member_id, Message.kind == MessageKind.TEXT, Message.deleted_at.is_(None)
    )


async def get_message(
    session: AsyncSession, chat: Chat, message_id: UUID, *, field: str | None = None
) -> Message:
    """Load a message of `chat`, which must come from `get_chat`. Deleted messages are included."""
    message = await session.scalar(select(Message).filter_by(id=message_id, chat_id=chat.id))
    if message is None:
        raise build_not_found_error(Message, message_id, field)
    return message


async def get_editable_message(
    session: AsyncSession, caller: Caller, chat: Chat, message_id: UUID
) -> Message:
    message = await get_message(session, chat, message_id)
    if message.deleted_at:
        raise build_not_found_error(Message, message_id)
    if not await session.scalar(
        select(match_editable_messages(caller.member_id)).where(Message.id == message_id)
    ):
        raise ForbiddenError(f"Member {caller.member_id} may not change message {message_id}")
    return message
