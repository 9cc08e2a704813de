from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.calls.lifecycle import HEARTBEAT_TIMEOUT, apply_timeouts
from crewday.calls.models import Call, CallParticipant, ParticipantState
from crewday.calls.queries import find_ongoing_call
from crewday.chats.models import Chat
from crewday.core.clock import get_now
from crewday.core.jobs import register_job


@register_job(every=timedelta(seconds=10))
async def end_abandoned_calls(session: AsyncSession) -> None:
    """Each heartbeat applies its call's timeouts. This covers the calls that no longer get any."""
    overdue_chat_ids = (
        select(Call.chat_id)
        .join(Call.participants)
        .where(
            Call.ended_at.is_(None),
            CallParticipant.state == ParticipantState.JOINED,
            CallParticipant.last_seen_at <= get_now() - HEARTBEAT_TIMEOUT,
        )
    )
    statement = (
        select(Chat).where(Chat.id.in_(overdue_chat_ids)).with_for_update(key_share=True, skip_locked=True)
    )
    for chat in (await session.scalars(statement)).all():
        if call := await find_ongoing_call(session, chat.id):
            await apply_timeouts(session, chat, call)
