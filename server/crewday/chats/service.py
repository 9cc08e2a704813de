from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calls.service import terminate_ongoing_call
from crewday.chats.access import (
    get_chat,
    list_active_chat_member_ids,
    validate_chat_deletable,
    validate_chat_editable,
)
from crewday.chats.events import emit_chat_changed
from crewday.chats.models import Chat, ChatKind, ChatMember
from crewday.chats.queries import read_chat
from crewday.chats.schemas import ChatMembers, ChatRead, ChatUpdate
from crewday.core.clock import get_now
from crewday.core.errors import (
    ForbiddenError,
    NotFoundError,
    build_conflict_error,
)
from crewday.core.records import build_not_found_error
from crewday.members.models import Member
from crewday.messages.models import MessageKind
from crewday.messages.notifications import mark_chat_notifications_read, withdraw_chat_notifications
from crewday.messages.service import append_message


async def validate_active_members(session: AsyncSession, caller: Caller, member_ids: set[UUID]) -> None:
    active_ids = await session.scalars(
        select(Member.id).where(
            Member.id.in_(member_ids), Member.workspace_id == caller.workspace_id, Member.active
        )
    )
    if unknown_ids := member_ids - set(active_ids):
        raise build_not_found_error(Member, unknown_ids.pop(), "memberIds")


async def insert_chat_members(session: AsyncSession, chat: Chat, member_ids: set[UUID]) -> list[UUID]:
    """Return the ids that were not in `chat` yet. They can read its history, but none of it is unread."""
    if not member_ids:
        return []
    rows = [
        {"chat_id": chat.id, "member_id": member_id, "read_sequence": chat.last_sequence}
        for member_id in member_ids
    ]
    statement = insert(ChatMember).values(rows).on_conflict_do_nothing().returning(ChatMember.member_id)
    return list(await session.scalars(statement))


async def record_chat_change(session: AsyncSession, caller: Caller, chat: Chat, **details: Any) -> None:
    """Leave a line about the change in the conversation, and tell the members' phones to refetch the chat."""
    await append_message(
        session,
        chat.id,
        sender_id=caller.member_id,
        kind=MessageKind.SYSTEM,
        details=details,
        counts_as_unread=False,
    )
    emit_chat_changed(session, chat.id, await list_active_chat_member_ids(session, chat.id))


async def rename_chat(session: AsyncSession, caller: Caller, chat_id: UUID, body: ChatUpdate) -> ChatRead:
    chat = await get_chat(session, caller, chat_id, for_update=True)
    await validate_chat_editable(session, caller, chat)
    if chat.kind is not ChatKind.TEAM:
        raise ForbiddenError(f"Chat {chat_id} takes its title from its client")
    if body.updated_at != chat.updated_at:
        raise build_conflict_error(await read_chat(session, caller, chat_id))
    if body.title != chat.title:
        chat.title = body.title
        chat.updated_at = get_now()
        await record_chat_change(session, caller, chat, action="renamed", title=body.title)
    return await read_chat(session, caller, chat_id)


async def lock_group_chat(session: AsyncSession, caller: Caller, chat_id: UUID) -> Chat:
    chat = await get_chat(session, caller, chat_id, for_update=True)
    if chat.kind is ChatKind.PERSONAL:
        raise ForbiddenError(f"The members of personal chat {chat_id} cannot change")
    return chat


async def delete_chat(session: AsyncSession, caller: Caller, chat_id: UUID) -> None:
    """Its members, messages and calls cascade, which leaves its files to `delete_unattached_files`."""
    chat = await get_chat(session, caller, chat_id, for_update=True)
    await validate_chat_deletable(session, caller, chat)
    await terminate_ongoing_call(session, chat)
    await withdraw_chat_notifications(session, chat)
    emit_chat_changed(session, chat_id, await list_active_chat_member_ids(session, chat_id))
    await session.execute(delete(Chat).filter_by(id=chat_id))


async def add_chat_members(
    session: AsyncSession, caller: Caller, chat_id: UUID, body: ChatMembers
) -> ChatRead:
    chat = await lock_group_chat(session, caller, chat_id)
    await validate_active_members(session, caller, set(body.member_ids))
    if added_ids := await insert_chat_members(session, chat, set(body.member_ids)):
        await record_chat_change(session, caller, chat, action="added", memberIds=list(map(str, added_ids)))
    return await read_chat(session, caller, chat_id)


async def remove_chat_member(session: AsyncSession, caller: Caller, chat_id: UUID, member_id: UUID) -> None:
    """Remove a member. With the caller's own id, leave the chat."""
    chat = await lock_group_chat(session, caller, chat_id)
    is_leaving = member_id == caller.member_id
    if not is_leaving:
        await validate_chat_editable(session, caller, chat)
    removed_id = await session.scalar(
        delete(ChatMember).filter_by(chat_id=chat_id, member_id=member_id).returning(ChatMember.member_id)
    )
    if removed_id is None:
        raise NotFoundError(f"Member {member_id} is not in chat {chat_id}")
    action = "left" if is_leaving else "removed"
    await record_chat_change(session, caller, chat, action=action, memberIds=[str(member_id)])
    emit_chat_changed(session, chat_id, [member_id])
    await mark_chat_notifications_read(session, chat_id, member_id)


async def set_chat_muted(session: AsyncSession, caller: Caller, chat_id: UUID, is_muted: bool) -> ChatRead:
    await get_chat(session, caller, chat_id, for_update=True)
    await session.execute(
        update(ChatMember).filter_by(chat_id=chat_id, member_id=caller.member_id).values(is_muted=is_muted)
    )
    emit_chat_changed(session, chat_id, [caller.member_id])
    return await read_chat(session, caller, chat_id)


async def set_chat_hidden(session: AsyncSession, caller: Caller, chat_id: UUID, is_hidden: bool) -> ChatRead:
    chat = await get_chat(session, caller, chat_id, for_update=True)
    if chat.kind is not ChatKind.PERSONAL:
        raise ForbiddenError(f"Chat {chat_id} is not personal: leave it or delete it instead")
    await session.execute(
        update(ChatMember)
        .filter_by(chat_id=chat_id, member_id=caller.member_id)
        .values(hidden_sequence=chat.last_sequence if is_hidden else None)
    )
    if is_hidden:
        await mark_chat_notifications_read(session, chat_id, caller.member_id)
    emit_chat_changed(session, chat_id, [caller.member_id])
    return await read_chat(session, caller, chat_id)
