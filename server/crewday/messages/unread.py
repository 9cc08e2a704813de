"""Read positions, and the unread counts that derive from them. Each function needs the chat's lock."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.chats.access import get_chat, list_active_chat_member_ids
from crewday.chats.models import Chat, ChatMember
from crewday.core.records import build_not_found_error
from crewday.messages.access import get_message
from crewday.messages.models import Message
from crewday.messages.notifications import mark_chat_notifications_read
from crewday.messages.schemas import MessageReadEvent, UnreadState
from crewday.realtime.events import emit_to_members

UPDATE_UNREAD_COUNTS = (
    update(ChatMember)
    .where(
        ChatMember.chat_id == bindparam("target_chat_id"),
        ChatMember.member_id != bindparam("sender_id"),
        ChatMember.read_sequence < bindparam("sequence"),
    )
    .values(unread_count=ChatMember.unread_count + bindparam("delta"))
    .returning(ChatMember.member_id, ChatMember.unread_count, ChatMember.read_sequence)
    .execution_options(synchronize_session=False)
)


async def adjust_unread_counts(session: AsyncSession, chat: Chat, message: Message, delta: int) -> None:
    """Add `delta` to the count of each recipient who has not read `message`, and tell their phones."""
    if not message.counts_as_unread:
        return
    parameters = {
        "target_chat_id": chat.id,
        "sender_id": message.sender_id,
        "sequence": message.sequence,
        "delta": delta,
    }
    result = await session.execute(UPDATE_UNREAD_COUNTS, parameters)
    # Members with the same state share one event.
    member_ids_by_state = defaultdict(list)
    for member_id, unread_count, read_sequence in result:
        member_ids_by_state[unread_count, read_sequence].append(member_id)
    for (unread_count, read_sequence), member_ids in member_ids_by_state.items():
        state = UnreadState(
            chat_id=chat.id, unread_count=unread_count, read_sequence=read_sequence, revision=chat.revision
        )
        emit_to_members(session, member_ids, "chat:unread", state)


async def count_unread_messages(session: AsyncSession, membership: ChatMember) -> int:
    result = await session.execute(
        select(func.count()).where(
            Message.chat_id == membership.chat_id,
            Message.sequence > membership.read_sequence,
            Message.sender_id != membership.member_id,
            Message.counts_as_unread,
            Message.deleted_at.is_(None),
        )
    )
    return result.scalar_one()


async def mark_chat_read(
    session: AsyncSession, caller: Caller, chat_id: UUID, message_id: UUID
) -> UnreadState:
    """Move the caller's read position up to `message_id`. An earlier message changes nothing."""
    chat = await get_chat(session, caller, chat_id, for_update=True)
    message = await get_message(session, chat, message_id, field="messageId")
    membership = await session.get(ChatMember, (chat_id, caller.member_id))
    if membership is None:
        # The caller was removed while this request waited for the lock.
        raise build_not_found_error(Chat, chat_id)
    is_advancing = message.sequence > membership.read_sequence
    if is_advancing:
        membership.read_sequence = message.sequence
        membership.unread_count = await count_unread_messages(session, membership)
    state = UnreadState(
        chat_id=chat_id,
        unread_count=membership.unread_count,
        read_sequence=membership.read_sequence,
        revision=chat.revision,
    )
    if is_advancing:
        event = MessageReadEvent(chat_id=chat_id, member_id=caller.member_id, read_sequence=message.sequence)
        emit_to_members(session, await list_active_chat_member_ids(session, chat_id), "message:read", event)
        emit_to_members(session, [caller.member_id], "chat:unread", state)
    if is_advancing and state.unread_count == 0:
        await mark_chat_notifications_read(session, chat_id, caller.member_id)
    return state
