"""Timeouts, and the rules that end a call. Each function expects the lock of the call's chat."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.calls.models import Call, CallOutcome, ParticipantState
from crewday.calls.notification_kinds import RING_TIMEOUT
from crewday.calls.notifications import notify_missed_call
from crewday.calls.schemas import CallLineDetails, CallRead
from crewday.chats.access import list_active_chat_member_ids
from crewday.chats.models import Chat, ChatKind
from crewday.core.clock import get_now
from crewday.messages.models import MessageKind
from crewday.messages.service import append_message
from crewday.notifications.service import withdraw_notifications
from crewday.realtime.events import emit_to_members

HEARTBEAT_TIMEOUT = timedelta(seconds=30)


def is_ring_timeout_exceeded(call: Call) -> bool:
    return get_now() - call.started_at >= RING_TIMEOUT


def decide_outcome(chat: Chat, call: Call) -> CallOutcome | None:
    """Return how `call` ends in its present state, or None if it goes on."""
    joined_count = len(call.list_participants(ParticipantState.JOINED))
    if call.answered_at:
        # Others can still join the last participant of a group call.
        minimum_count = 2 if chat.kind is ChatKind.PERSONAL else 1
        return CallOutcome.COMPLETED if joined_count < minimum_count else None
    if joined_count == 0 or is_ring_timeout_exceeded(call):
        return CallOutcome.MISSED
    if call.list_participants(ParticipantState.RINGING):
        return None
    if call.list_participants(ParticipantState.DECLINED):
        return CallOutcome.DECLINED
    return CallOutcome.BUSY if call.list_participants(ParticipantState.BUSY) else None


async def stop_ringing(session: AsyncSession, call: Call) -> None:
    for participant in call.list_participants(ParticipantState.RINGING):
        participant.state = ParticipantState.MISSED
    await withdraw_notifications(session, call.room_name)


def measure_duration_seconds(call: Call) -> int:
    """Count up to the last heartbeat, because an abandoned call is ended some time after it."""
    if call.answered_at is None:
        return 0
    last_seen_at = max(participant.last_seen_at for participant in call.participants)
    return round((last_seen_at - call.answered_at).total_seconds())


async def close_call(session: AsyncSession, call: Call, outcome: CallOutcome) -> None:
    call.ended_at = get_now()
    call.outcome = outcome
    for participant in call.list_participants(ParticipantState.JOINED):
        participant.state = ParticipantState.LEFT
    await stop_ringing(session, call)


async def record_ended_call(session: AsyncSession, chat: Chat, call: Call, outcome: CallOutcome) -> None:
    """Leave the call's line in the conversation, and notify the members who missed it."""
    is_missed = outcome in (CallOutcome.MISSED, CallOutcome.BUSY)
    details = CallLineDetails(
        kind=call.kind, outcome=outcome, duration_seconds=measure_duration_seconds(call)
    )
    await append_message(
        session,
        chat.id,
        sender_id=call.started_by,
        kind=MessageKind.CALL,
        details=details.model_dump(mode="json"),
        counts_as_unread=is_missed,
    )
    if call.answered_at is None:
        await notify_missed_call(session, chat, call)


async def publish_change(session: AsyncSession, chat: Chat, call: Call, event: str) -> None:
    """Send the changed call to the chat as `event`, followed by `call:end` if the change ended it."""
    call.revision += 1
    if outcome := decide_outcome(chat, call):
        await close_call(session, call, outcome)
        await record_ended_call(session, chat, call, outcome)
    member_ids = await list_active_chat_member_ids(session, chat.id)
    payload = CallRead.model_validate(call)
    emit_to_members(session, member_ids, event, payload)
    if outcome:
        emit_to_members(session, member_ids, "call:end", payload)


async def apply_timeouts(session: AsyncSession, chat: Chat, call: Call) -> None:
    """Stop ringing after `RING_TIMEOUT`, and drop participants with no heartbeat or no access."""
    if call.ended_at:
        return
    member_ids = await list_active_chat_member_ids(session, chat.id)
    dropped_participants = [
        participant
        for participant in call.list_participants(ParticipantState.JOINED)
        if participant.member_id not in member_ids
        or get_now() - participant.last_seen_at >= HEARTBEAT_TIMEOUT
    ]
    for participant in dropped_participants:
        participant.state = ParticipantState.LEFT

    is_ringing = call.answered_at is None or bool(call.list_participants(ParticipantState.RINGING))
    is_ringing_overdue = is_ringing and is_ring_timeout_exceeded(call)
    if is_ringing_overdue:
        await stop_ringing(session, call)
    if dropped_participants or is_ringing_overdue:
        await publish_change(session, chat, call, "call:update")
