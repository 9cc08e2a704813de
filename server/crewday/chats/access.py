"""Only a chat's members reach it. To anyone else, Admins included, it does not exist."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.chats.models import Chat, ChatKind, ChatMember
from crewday.core.errors import ForbiddenError
from crewday.core.records import get_workspace_record
from crewday.members.models import Member


def match_joined_chats(caller: Caller) -> ColumnElement[bool]:
    return Chat.id.in_(select(ChatMember.chat_id).where(ChatMember.member_id == caller.member_id))


def match_editable_chats(caller: Caller) -> ColumnElement[bool]:
    is_permitted = true() if caller.is_manager else Chat.creator_id == caller.member_id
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


async def list_active_chat_member_ids(session: AsyncSession, chat_id: UUID) -> list[UUID]:
    statement = select(Member.id).join(ChatMember).where(ChatMember.chat_id == chat_id, Member.active)
    return list(await session.scalars(statement))
