from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.chats.access import (
    list_active_chat_member_ids,
)
from crewday.chats.errors import ClientChatExistsError
from crewday.chats.events import emit_chat_changed
from crewday.chats.models import Chat, ChatKind, ChatMember
from crewday.chats.queries import read_chat
from crewday.chats.schemas import ChatCreate, ChatMembers, ChatRead
from crewday.chats.service import insert_chat_members, validate_active_members
from crewday.clients.access import get_client
from crewday.core.errors import (
    FieldCode,
    InvalidInputError,
)
from crewday.members.models import Member


def build_external_id(kind: ChatKind, *record_ids: UUID) -> str:
    return ":".join([kind, *sorted(map(str, record_ids))])


async def release_abandoned_chat(session: AsyncSession, caller: Caller, external_id: str) -> None:
    """Free `external_id` if no active member is left in its chat, because nobody could ever be added."""
    has_active_member = select(ChatMember).join(Member).where(ChatMember.chat_id == Chat.id, Member.active)
    await session.execute(
        update(Chat)
        .filter_by(workspace_id=caller.workspace_id, external_id=external_id)
        .where(~has_active_member.exists())
        .values(external_id=func.concat("abandoned:", Chat.id))
    )


async def build_kind_columns(
    session: AsyncSession, caller: Caller, body: ChatCreate, member_ids: set[UUID]
) -> dict[str, Any]:
    """Check what `body.kind` requires, and return the columns that depend on it."""
    if body.kind is ChatKind.PERSONAL:
        if len(member_ids) != 2:
            raise InvalidInputError(
                "memberIds of a personal chat must name exactly one other member",
                fields={"memberIds": FieldCode.INVALID},
            )
        return {"external_id": build_external_id(body.kind, *member_ids)}
    if body.kind is ChatKind.TEAM:
        if body.title is None:
            raise InvalidInputError("A team chat requires title", fields={"title": FieldCode.REQUIRED})
        return {"external_id": build_external_id(body.kind, body.id), "title": body.title}
    if body.client_id is None:
        raise InvalidInputError("A client chat requires clientId", fields={"clientId": FieldCode.REQUIRED})
    client = await get_client(session, caller, body.client_id, field="clientId")
    return {
        "external_id": build_external_id(body.kind, client.id),
        "title": client.name,
        "client_id": client.id,
    }


async def read_existing_chat(session: AsyncSession, caller: Caller, external_id: str) -> ChatRead:
    chat = await session.scalar(
        select(Chat).filter_by(workspace_id=caller.workspace_id, external_id=external_id)
    )
    if chat is None:
        raise InvalidInputError("id belongs to another chat", fields={"id": FieldCode.DUPLICATE})
    member_ids = await list_active_chat_member_ids(session, chat.id)
    if chat.kind is ChatKind.CLIENT and caller.member_id not in member_ids:
        raise ClientChatExistsError(
            f"Client {chat.client_id} already has a chat", server_record=ChatMembers(member_ids=member_ids)
        )
    return await read_chat(session, caller, chat.id)


async def create_chat(session: AsyncSession, caller: Caller, body: ChatCreate) -> ChatRead:
    """Create a chat, or return the one that the two members or the client already have."""
    member_ids = {caller.member_id, *body.member_ids}
    await validate_active_members(session, caller, member_ids)
    columns = await build_kind_columns(session, caller, body, member_ids)
    if body.kind is ChatKind.CLIENT:
        await release_abandoned_chat(session, caller, columns["external_id"])
    chat = await session.scalar(
        insert(Chat)
        .values(
            id=body.id,
            workspace_id=caller.workspace_id,
            kind=body.kind,
            creator_id=caller.member_id,
            **columns,
        )
        .on_conflict_do_nothing()
        .returning(Chat)
    )
    if chat is None:
        return await read_existing_chat(session, caller, columns["external_id"])
    await insert_chat_members(session, chat, member_ids)
    emit_chat_changed(session, chat.id, member_ids)
    return await read_chat(session, caller, chat.id)
