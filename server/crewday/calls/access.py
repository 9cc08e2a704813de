"""A call exists only for the members of its chat."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calls.models import Call
from crewday.chats.access import get_chat
from crewday.chats.models import Chat, ChatMember
from crewday.core.records import build_not_found_error, get_workspace_record


def match_visible_calls(caller: Caller) -> ColumnElement[bool]:
    return Call.chat_id.in_(select(ChatMember.chat_id).where(ChatMember.member_id == caller.member_id))


async def get_call(session: AsyncSession, caller: Caller, call_id: UUID) -> Call:
    return await get_workspace_record(
        session, Call, caller.workspace_id, call_id, match_visible_calls(caller)
    )


async def lock_call(session: AsyncSession, caller: Caller, call_id: UUID) -> tuple[Chat, Call]:
    """Lock the call's chat, and only then read the call."""
    chat_id = await session.scalar(
        select(Call.chat_id).where(Call.id == call_id, match_visible_calls(caller))
    )
    if chat_id is None:
        raise build_not_found_error(Call, call_id)
    chat = await get_chat(session, caller, chat_id, for_update=True)
    return chat, await session.get_one(Call, call_id)
