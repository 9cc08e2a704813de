"""Only a chat's members reach it. To anyone else, Admins included, it does not exist."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.chats.models import Chat, ChatKind, ChatMember
from crewday.core.database import fetch_rows
from crewday.core.errors import ForbiddenError
from crewday.core.records import get_workspace_record
from crewday.members.models import Member

SELECT_ACTIVE_MEMBERSHIPS = (
    select(ChatMember.member_id, ChatMember.is_muted)
    .join(Member)
    .where(ChatMember.chat_id == bindparam("chat_id"), Member.active)
)


def match_joined_chats(caller: Caller) -> ColumnElement[bool]:
    return Chat.id.in_(select(ChatMember.chat_id).where(ChatMember.member_id == caller.member_id))


def match_editable_chats(caller: Caller) -> ColumnElement[bool]:
    is_permitted = true() if caller.is_manager else Chat.creator_id == caller.member_id
    return and_(Chat.kind != ChatKind.PERSONAL, is_permitted)


def match_deletable_chats(caller: Caller) -> ColumnElement[bool]:
    is_permitted = true() if caller.is_admin else Chat.creator_id == caller.member_id
    return and_(Chat.kind != ChatKind.PERSONAL, is_permitted)


async def get_chat(
    session: AsyncSession,
    caller: Caller,
    chat_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Chat:
    return await get_workspace_record(
        session,
        Chat,
        caller.workspace_id,
        chat_id,
        match_joined_chats(caller),
        field=field,
        for_update=for_update,
    )


async def validate_chat_editable(session: AsyncSession, caller: Caller, chat: Chat) -> None:
    if not await session.scalar(select(match_editable_chats(caller)).where(Chat.id == chat.id)):
        raise ForbiddenError(f"Member {caller.member_id} may not change chat {chat.id}")


async def validate_chat_deletable(session: AsyncSession, caller: Caller, chat: Chat) -> None:
    if not await session.scalar(select(match_deletable_chats(caller)).where(Chat.id == chat.id)):
        raise ForbiddenError(f"Member {caller.member_id} may not delete chat {chat.id}")


async def load_mute_states(session: AsyncSession, chat_id: UUID) -> dict[UUID, bool]:
    """Return `is_muted` by member id, for each active member of the chat."""
    rows = await fetch_rows(session, SELECT_ACTIVE_MEMBERSHIPS, {"chat_id": chat_id})
    return {row.member_id: row.is_muted for row in rows}


async def list_active_chat_member_ids(session: AsyncSession, chat_id: UUID) -> list[UUID]:
    return list(await load_mute_states(session, chat_id))
