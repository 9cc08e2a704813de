from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.chats.schemas import ChatChangedEvent
from crewday.realtime.events import emit_to_members


def emit_chat_changed(session: AsyncSession, chat_id: UUID, member_ids: Iterable[UUID]) -> None:
    """The payload has only the id: the title and permissions differ by reader."""
    emit_to_members(session, member_ids, "chat:changed", ChatChangedEvent(chat_id=chat_id))
