from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from crewday.auth.dependencies import MemberCaller
from crewday.chats import creation, queries, service
from crewday.chats.models import ChatKind
from crewday.chats.schemas import (
    ChatCreate,
    ChatFilter,
    ChatHiddenUpdate,
    ChatMembers,
    ChatMuteUpdate,
    ChatRead,
    ChatUpdate,
)
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery

router = create_router("chats")


async def parse_chat_filter(
    kind: ChatKind | None = None,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
    is_unread: Annotated[bool, Query(alias="isUnread")] = False,
    query: SearchQuery = "",
) -> ChatFilter:
    return ChatFilter(kind=kind, client_id=client_id, is_unread=is_unread, query=query)


@router.get("/chats")
async def list_chats(
    session: Session,
    caller: MemberCaller,
    chat_filter: Annotated[ChatFilter, Depends(parse_chat_filter)],
    page: PageParameters,
) -> Page[ChatRead]:
    return await queries.list_chats(session, caller, chat_filter, page)


@router.post("/chats", status_code=201)
async def create_chat(session: Session, caller: MemberCaller, body: ChatCreate) -> ChatRead:
    """Create a chat, or return the one that the two members or the client already have."""
    return await creation.create_chat(session, caller, body)


@router.get("/chats/{chat_id}")
async def get_chat(session: Session, caller: MemberCaller, chat_id: UUID) -> ChatRead:
    return await queries.read_chat(session, caller, chat_id)


@router.patch("/chats/{chat_id}")
async def rename_chat(session: Session, caller: MemberCaller, chat_id: UUID, body: ChatUpdate) -> ChatRead:
    return await service.rename_chat(session, caller, chat_id, body)


@router.delete("/chats/{chat_id}", status_code=204)
async def delete_chat(session: Session, caller: MemberCaller, chat_id: UUID) -> None:
    """Delete a team or client chat for all of its members, with its messages, and end its call."""
    await service.delete_chat(session, caller, chat_id)


@router.post("/chats/{chat_id}/members")
async def add_chat_members(
    session: Session, caller: MemberCaller, chat_id: UUID, body: ChatMembers
) -> ChatRead:
    return await service.add_chat_members(session, caller, chat_id, body)


@router.delete("/chats/{chat_id}/members/{member_id}", status_code=204)
async def remove_chat_member(session: Session, caller: MemberCaller, chat_id: UUID, member_id: UUID) -> None:
    """Remove a member. With the caller's own id, leave the chat."""
    await service.remove_chat_member(session, caller, chat_id, member_id)


@router.put("/chats/{chat_id}/mute")
async def set_chat_muted(
    session: Session, caller: MemberCaller, chat_id: UUID, body: ChatMuteUpdate
) -> ChatRead:
    return await service.set_chat_muted(session, caller, chat_id, body.is_muted)


@router.put("/chats/{chat_id}/hidden")
async def set_chat_hidden(
    session: Session, caller: MemberCaller, chat_id: UUID, body: ChatHiddenUpdate
) -> ChatRead:
    """Remove a personal chat from the caller's list until its next message. No message is deleted."""
    return await service.set_chat_hidden(session, caller, chat_id, body.is_hidden)
