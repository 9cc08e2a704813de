from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewday.auth.caller import CALLER_CACHE_SIZE, Caller
from crewday.chats.access import get_chat
from crewday.chats.models import Chat
from crewday.core.database import fetch_rows
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.files.queries import select_file_json
from crewday.messages.access import get_message, match_editable_messages
from crewday.messages.models import Message
from crewday.messages.schemas import MessageRead

QUOTE_LENGTH = 200
CONTEXT_EARLIER_COUNT = 20
CONTEXT_LATER_COUNT = 5

Quoted = aliased(Message)
QUOTED_MESSAGE = (
    select(
        func.json_build_object(
            *("id", Quoted.id),
            *("sender_id", Quoted.sender_id),
            *("text", func.left(Quoted.text, QUOTE_LENGTH)),
            *("file", select_file_json(Quoted.file_key)),
            *("deleted_at", Quoted.deleted_at),
            type_=JSON,
        )
    )
    .where(Quoted.id == Message.reply_to_id)
    .scalar_subquery()
)
STORED_COLUMNS = [column for column in Message.__table__.columns if column.name in MessageRead.model_fields]


@lru_cache(CALLER_CACHE_SIZE)
def select_messages(reader_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the columns of `MessageRead`. The caller must restrict them to the reader's chats."""
    return select(
        *STORED_COLUMNS,
        select_file_json(Message.file_key).label("file"),
        QUOTED_MESSAGE.label("reply_to"),
        match_editable_messages(reader_id).label("can_edit"),
        match_editable_messages(reader_id).label("can_delete"),
    )


@lru_cache(CALLER_CACHE_SIZE)
def select_message_by_id(reader_id: UUID) -> Select[*tuple[Any, ...]]:
    return select_messages(reader_id).where(Message.id == bindparam("message_id"))


@lru_cache(CALLER_CACHE_SIZE)
def select_last_messages(reader_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select_messages(reader_id)
        .join(Chat, and_(Chat.id == Message.chat_id, Chat.last_sequence == Message.sequence))
        .where(Chat.id.in_(bindparam("chat_ids")))
    )


async def read_message(session: AsyncSession, reader_id: UUID, message_id: UUID) -> MessageRead:
    await session.flush()
    result = await fetch_rows(session, select_message_by_id(reader_id), {"message_id": message_id})
    return MessageRead.model_validate(result.one()._asdict())


async def read_last_messages(
    session: AsyncSession, caller: Caller, chat_ids: list[UUID]
) -> dict[UUID, MessageRead]:
    result = await fetch_rows(session, select_last_messages(caller.member_id), {"chat_ids": chat_ids})
    return {row.chat_id: MessageRead.model_validate(row._asdict()) for row in result}


async def list_messages(
    session: AsyncSession,
    caller: Caller,
    chat_id: UUID,
    page: PageRequest,
    *,
    after_id: UUID | None = None,
    before_id: UUID | None = None,
) -> Page[MessageRead]:
    """Page through a chat. Within a page, messages are oldest first.

    By default, pages run back in time from the newest message, or from `before_id`. With `after_id`, they
    run forward through everything stored, edited or deleted since that message was stored.
    """
    if after_id and before_id:
        raise InvalidInputError("after and before exclude each other", fields={"after": FieldCode.INVALID})
    chat = await get_chat(session, caller, chat_id)
    statement = select_messages(caller.member_id).where(Message.chat_id == chat_id)
    if after_id:
        anchor = await get_message(session, chat, after_id, field="after")
        statement = statement.where(Message.revision > anchor.sequence)
    if before_id:
        anchor = await get_message(session, chat, before_id, field="before")
        statement = statement.where(Message.sequence < anchor.sequence)
    # Catch-up pages by revision, so that a message that changes between two pages is in a later one.
    sort_key = Message.revision if after_id else Message.sequence
    messages = await fetch_page(
        session, statement, MessageRead, page=page, sort_keys=[sort_key], descending=after_id is None
    )
    messages.items.sort(key=lambda message: message.sequence)
    return messages


async def list_context_messages(
    session: AsyncSession, caller: Caller, chat_id: UUID, message_id: UUID
) -> Page[MessageRead]:
    """List a message between its neighbours, oldest first."""
    anchor = await get_message(session, await get_chat(session, caller, chat_id), message_id)
    statement = select_messages(caller.member_id).where(Message.chat_id == chat_id)
    earlier = statement.where(Message.sequence < anchor.sequence).order_by(Message.sequence.desc())
    later = statement.where(Message.sequence >= anchor.sequence).order_by(Message.sequence)
    earlier_rows = (await session.execute(earlier.limit(CONTEXT_EARLIER_COUNT))).all()
    later_rows = (await session.execute(later.limit(1 + CONTEXT_LATER_COUNT))).all()
    messages = [MessageRead.model_validate(row) for row in [*reversed(earlier_rows), *later_rows]]
    return Page(items=messages, next_cursor=None)
