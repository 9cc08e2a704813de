from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calls.access import match_visible_calls
from crewday.calls.lifecycle import HEARTBEAT_TIMEOUT
from crewday.calls.models import Call, CallParticipant, ParticipantState
from crewday.calls.schemas import CallRead
from crewday.core.clock import get_now

SELECT_ONGOING_CALLS = select(Call).where(Call.ended_at.is_(None))


async def list_ongoing_calls(session: AsyncSession, caller: Caller) -> list[CallRead]:
    statement = SELECT_ONGOING_CALLS.where(match_visible_calls(caller)).order_by(Call.started_at)
    return [CallRead.model_validate(call) for call in await session.scalars(statement)]


async def find_ongoing_call(session: AsyncSession, chat_id: UUID) -> Call | None:
    return (await session.scalars(SELECT_ONGOING_CALLS.where(Call.chat_id == chat_id))).one_or_none()


async def find_busy_member_ids(session: AsyncSession, member_ids: set[UUID]) -> set[UUID]:
    statement = select(CallParticipant.member_id).where(
        CallParticipant.member_id.in_(member_ids),
        CallParticipant.state == ParticipantState.JOINED,
        CallParticipant.last_seen_at > get_now() - HEARTBEAT_TIMEOUT,
    )
    return set(await session.scalars(statement))
