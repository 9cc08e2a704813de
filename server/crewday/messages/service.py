from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.chats.access import get_chat, list_active_chat_member_ids, load_mute_states
from crewday.chats.errors import RecipientDeactivatedError
from crewday.chats.models import Chat, ChatKind
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError, build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import build_not_found_error, insert_once
from crewday.files.access import get_file
from crewday.messages.access import get_editable_message, get_message
from crewday.messages.events import emit_message
from crewday.messages.models import Message, MessageKind
from crewday.messages.notifications import notify_message, withdraw_message_notifications
from crewday.messages.queries import read_message
from crewday.messages.schemas import MessageCreate, MessageRead, MessageUpdate
from crewday.messages.unread import adjust_unread_counts

EMPTY_CONTENT: dict[str, Any] = {"text": "", "mention_ids": [], "reply_to_id": None, "file_key": None}


def build_duplicate_id_error(message_id: UUID) -> InvalidInputError:
    return InvalidInputError(
        f"id {message_id} belongs to another message", fields={"id": FieldCode.DUPLICATE}
    )


def validate_content(text: str, file_key: UUID | None) -> None:
    if not text.strip() and file_key is None:
        raise InvalidInputError("A message requires text or a file", fields={"text": FieldCode.REQUIRED})


async def store_message(
    session: AsyncSession, chat: Chat, member_ids: list[UUID], values: dict[str, Any]
) -> MessageRead:
    """Append a message to `chat`, whose lock makes the sequence follow commit order."""
    chat.revision += 1
    chat.last_sequence = chat.revision
    chat.last_activity_at = get_now()
    position = {"chat_id": chat.id, "sequence": chat.revision, "revision": chat.revision}
    message = await insert_once(session, Message, values | position)
    if message is None:
        raise build_duplicate_id_error(values["id"])
    stored_message = await read_message(session, message.sender_id, message.id)
    emit_message(session, "message:new", stored_message, member_ids)
    await adjust_unread_counts(session, chat, message, +1)
    return stored_message


async def append_message(
    session: AsyncSession,
    chat_id: UUID,
    *,
    sender_id: UUID,
    kind: MessageKind,
    details: dict[str, Any],
    counts_as_unread: bool = True,
) -> MessageRead:
    """Append a line that the server writes. It checks no access and notifies nobody."""
    chat = await session.get_one(Chat, chat_id, with_for_update={"key_share": True}, populate_existing=True)
    member_ids = await list_active_chat_member_ids(session, chat_id)
    return await store_message(
        session,
        chat,
        member_ids,
        {"sender_id": sender_id, "kind": kind, "details": details, "counts_as_unread": counts_as_unread},
    )


async def send_message(
    session: AsyncSession, caller: Caller, chat_id: UUID, body: MessageCreate
) -> MessageRead:
    """Store a member's message. Repeating `body.id` returns the stored message and has no other effect."""
    validate_content(body.text, body.file_key)
    chat = await get_chat(session, caller, chat_id, for_update=True)
    if existing_message := await session.get(Message, body.id):
        if (existing_message.chat_id, existing_message.sender_id) != (chat_id, caller.member_id):
            raise build_duplicate_id_error(body.id)
        return await read_message(session, caller.member_id, body.id)

    mute_states = await load_mute_states(session, chat_id)
    member_ids = list(mute_states)
    if caller.member_id not in member_ids:
        # The caller was removed while this request waited for the lock.
        raise build_not_found_error(Chat, chat_id)
    if chat.kind is ChatKind.PERSONAL and len(member_ids) < 2:
        raise RecipientDeactivatedError(f"The other member of chat {chat_id} is deactivated")
    if body.reply_to_id:
        await get_message(session, chat, body.reply_to_id, field="replyToId")
    if body.file_key:
        await get_file(session, caller, body.file_key, field="fileKey")
    values = {
        "id": body.id,
        "kind": MessageKind.TEXT,
        "sender_id": caller.member_id,
        "text": body.text,
        "mention_ids": sorted(set(body.mention_ids) & set(member_ids)),
        "reply_to_id": body.reply_to_id,
        "file_key": body.file_key,
    }
    message = await store_message(session, chat, member_ids, values)
    unmuted_ids = [member_id for member_id, is_muted in mute_states.items() if not is_muted]
    await notify_message(session, caller, chat, message, unmuted_ids)
    return message


async def revise_message(
    session: AsyncSession, chat: Chat, message: Message, changes: dict[str, Any]
) -> MessageRead:
    chat.revision += 1
    assign_attributes(message, changes | {"revision": chat.revision, "updated_at": get_now()})
    revised_message = await read_message(session, message.sender_id, message.id)
    emit_message(
        session, "message:changed", revised_message, await list_active_chat_member_ids(session, chat.id)
    )
    return revised_message


async def edit_message(
    session: AsyncSession, caller: Caller, chat_id: UUID, message_id: UUID, body: MessageUpdate
) -> MessageRead:
    chat = await get_chat(session, caller, chat_id, for_update=True)
    message = await get_editable_message(session, caller, chat, message_id)
    if body.updated_at != message.updated_at:
        raise build_conflict_error(await read_message(session, caller.member_id, message_id))
    validate_content(body.text, message.file_key)
    if body.text == message.text:
        return await read_message(session, caller.member_id, message_id)
    mention_ids = set(body.mention_ids) & set(await list_active_chat_member_ids(session, chat_id))
    changes = {"text": body.text, "mention_ids": sorted(mention_ids), "edited_at": get_now()}
    return await revise_message(session, chat, message, changes)


async def delete_message(
    session: AsyncSession, caller: Caller, chat_id: UUID, message_id: UUID
) -> MessageRead:
    chat = await get_chat(session, caller, chat_id, for_update=True)
    message = await get_editable_message(session, caller, chat, message_id)
    deleted_message = await revise_message(session, chat, message, EMPTY_CONTENT | {"deleted_at": get_now()})
    await withdraw_message_notifications(session, message_id)
    await adjust_unread_counts(session, chat, message, -1)
    return deleted_message
