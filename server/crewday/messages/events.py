from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.messages.schemas import MessageRead
from crewday.realtime.events import emit_to_members


def emit_message(session: AsyncSession, event: str, message: MessageRead, member_ids: list[UUID]) -> None:
    """Emit `message`, as read by its sender, to each of `member_ids` with that member's permissions."""
    recipient_ids = set(member_ids) - {message.sender_id}
    recipient_copy = message.model_copy(update={"can_edit": False, "can_delete": False})
    emit_to_members(session, recipient_ids, event, recipient_copy)
    emit_to_members(session, set(member_ids) - recipient_ids, event, message)
