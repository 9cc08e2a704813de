from uuid import UUID

from crewday.auth.dependencies import MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.messages import queries, service, unread
from crewday.messages.schemas import (
    MessageCreate,
    MessageRead,
    MessageUpdate,
    ReadPositionUpdate,
    UnreadState,
)

router = create_router("messages")


@router.get("/chats/{chat_id}/messages")
async def list_messages(
    session: Session,
    caller: MemberCaller,
    chat_id: UUID,
    page: PageParameters,
    after: UUID | None = None,
    before: UUID | None = None,
) -> Page[MessageRead]:
    """Page back from the newest message or from `before`. `after` pages forward, with edits and deletions."""
    return await queries.list_messages(session, caller, chat_id, page, after_id=after, before_id=before)


@router.get("/chats/{chat_id}/messages/{message_id}/context")
async def list_context_messages(
    session: Session, caller: MemberCaller, chat_id: UUID, message_id: UUID
) -> Page[MessageRead]:
    """A message with the 20 before it and the 5 after it."""
    return await queries.list_context_messages(session, caller, chat_id, message_id)


@router.post("/chats/{chat_id}/messages", status_code=201)
async def send_message(
    session: Session, caller: MemberCaller, chat_id: UUID, body: MessageCreate
) -> MessageRead:
    """The same as the `message:send` socket event."""
    return await service.send_message(session, caller, chat_id, body)


@router.patch("/chats/{chat_id}/messages/{message_id}")
async def edit_message(
    session: Session, caller: MemberCaller, chat_id: UUID, message_id: UUID, body: MessageUpdate
) -> MessageRead:
    return await service.edit_message(session, caller, chat_id, message_id, body)


@router.delete("/chats/{chat_id}/messages/{message_id}")
async def delete_message(
    session: Session, caller: MemberCaller, chat_id: UUID, message_id: UUID
) -> MessageRead:
    """Erase the content, and return the emptied message that stays in the conversation."""
    return await service.delete_message(session, caller, chat_id, message_id)


@router.post("/chats/{chat_id}/read")
async def mark_chat_read(
    session: Session, caller: MemberCaller, chat_id: UUID, body: ReadPositionUpdate
) -> UnreadState:
    return await unread.mark_chat_read(session, caller, chat_id, body.message_id)
