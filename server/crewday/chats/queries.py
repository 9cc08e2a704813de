from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewday.auth.caller import CALLER_CACHE_SIZE, Caller
from crewday.chats.access import match_deletable_chats, match_editable_chats
from crewday.chats.models import Chat, ChatKind, ChatMember
from crewday.chats.schemas import ChatFilter, ChatRead
from crewday.clients.models import Client
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.core.text_search import match_query
from crewday.members.models import Member
from crewday.messages.queries import read_last_messages

Participant = aliased(ChatMember)
IN_SAME_CHAT = Participant.chat_id == Chat.id
IS_OTHER_MEMBER = Participant.member_id != ChatMember.member_id

MEMBER_IDS = select(func.array_agg(Participant.member_id)).where(IN_SAME_CHAT).scalar_subquery()
OTHERS_READ_SEQUENCE = (
    select(func.coalesce(func.max(Participant.read_sequence), 0))
    .where(IN_SAME_CHAT, IS_OTHER_MEMBER)
    .scalar_subquery()
)
OTHER_MEMBER_NAME = (
    select(Member.name)
    .where(Member.id == Participant.member_id, IN_SAME_CHAT, IS_OTHER_MEMBER)
    .scalar_subquery()
)
CLIENT_NAME = select(Client.name).where(Client.id == Chat.client_id).scalar_subquery()
# The title as one member sees it. The statement must join that member's `ChatMember` row.
CHAT_TITLE = case(
    (Chat.kind == ChatKind.PERSONAL, OTHER_MEMBER_NAME), else_=func.coalesce(CLIENT_NAME, Chat.title)
)


@lru_cache(CALLER_CACHE_SIZE)
def select_chats(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the columns of `ChatRead`, except the last message, for the chats that `caller` is in."""
    return (
        select(
            Chat.id,
            Chat.kind,
            CHAT_TITLE.label("title"),
            Chat.client_id,
            Chat.external_id,
            Chat.creator_id,
            MEMBER_IDS.label("member_ids"),
            Chat.revision,
            Chat.last_activity_at,
            Chat.updated_at,
            ChatMember.read_sequence,
            OTHERS_READ_SEQUENCE.label("others_read_sequence"),
            ChatMember.unread_count,
            ChatMember.is_muted,
            ChatMember.hidden_sequence,
            match_editable_chats(caller).label("can_edit"),
            match_deletable_chats(caller).label("can_delete"),
        )
        .join_from(Chat, ChatMember)
        .where(ChatMember.member_id == caller.member_id)
    )


async def attach_last_messages(session: AsyncSession, caller: Caller, chats: list[ChatRead]) -> None:
    messages_by_chat_id = await read_last_messages(session, caller, [chat.id for chat in chats])
    for chat in chats:
        chat.last_message = messages_by_chat_id.get(chat.id)


async def read_chat(session: AsyncSession, caller: Caller, chat_id: UUID) -> ChatRead:
    row = (await session.execute(select_chats(caller).where(Chat.id == chat_id))).first()
    if row is None:
        raise build_not_found_error(Chat, chat_id)
    chat = ChatRead.model_validate(row)
    await attach_last_messages(session, caller, [chat])
    return chat


async def list_chats(
    session: AsyncSession, caller: Caller, chat_filter: ChatFilter, page: PageRequest
) -> Page[ChatRead]:
    """List the caller's matching chats, the most recently active first."""
    statement = select_chats(caller).where(match_query(chat_filter.query, CHAT_TITLE))
    if chat_filter.kind:
        statement = statement.where(Chat.kind == chat_filter.kind)
    if chat_filter.client_id:
        statement = statement.where(Chat.client_id == chat_filter.client_id)
    if chat_filter.is_unread:
        statement = statement.where(ChatMember.unread_count > 0)
    chats = await fetch_page(
        session, statement, ChatRead, page=page, sort_keys=[Chat.last_activity_at, Chat.id], descending=True
    )
    await attach_last_messages(session, caller, chats.items)
    return chats
