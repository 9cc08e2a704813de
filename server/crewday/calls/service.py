from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calls.access import get_call, lock_call
from crewday.calls.errors import CallEndedError, CallFullError
from crewday.calls.lifecycle import apply_timeouts, close_call, publish_change
from crewday.calls.models import Call, CallOutcome, CallParticipant, ParticipantState
from crewday.calls.notifications import notify_incoming_call
from crewday.calls.queries import find_busy_member_ids, find_ongoing_call
from crewday.calls.schemas import (
    CallDecline,
    CallInvite,
    CallLeave,
    CallPresence,
    CallRead,
    CallSignal,
    PeerState,
)
from crewday.chats.access import get_chat, list_active_chat_member_ids, load_mute_states
from crewday.chats.errors import RecipientDeactivatedError
from crewday.chats.models import Chat, ChatKind
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, ForbiddenError, InvalidInputError, NotFoundError
from crewday.notifications.service import mark_topic_read
from crewday.realtime.events import emit_to_members

MAX_PARTICIPANT_COUNT = 6


def find_peer(call: Call, peer_id: UUID) -> CallParticipant | None:
    peers = call.list_participants(ParticipantState.JOINED)
    return next((peer for peer in peers if peer.peer_id == peer_id), None)


def find_own_peer(call: Call, caller: Caller, peer_id: UUID) -> CallParticipant | None:
    peer = find_peer(call, peer_id)
    return peer if peer and peer.member_id == caller.member_id else None


def record_presence(participant: CallParticipant, peer_state: PeerState) -> None:
    participant.state = ParticipantState.JOINED
    participant.peer_id = peer_state.peer_id
    participant.is_muted = peer_state.is_muted
    participant.is_camera_on = peer_state.is_camera_on
    participant.last_seen_at = get_now()


async def build_invitees(session: AsyncSession, caller: Caller, chat: Chat) -> list[CallParticipant]:
    mute_states = await load_mute_states(session, chat.id)
    member_ids = set(mute_states) - {caller.member_id}
    if chat.kind is not ChatKind.PERSONAL:
        member_ids = {member_id for member_id in member_ids if not mute_states[member_id]}
    elif not member_ids:
        raise RecipientDeactivatedError(f"The other member of chat {chat.id} is deactivated")
    busy_ids = await find_busy_member_ids(session, member_ids)
    return [
        CallParticipant(
            member_id=member_id,
            state=ParticipantState.BUSY if member_id in busy_ids else ParticipantState.RINGING,
        )
        for member_id in member_ids
    ]


async def create_call(session: AsyncSession, caller: Caller, chat: Chat, payload: CallInvite) -> CallRead:
    initiator = CallParticipant(member_id=caller.member_id)
    record_presence(initiator, payload)
    call_id = uuid4()
    call = Call(
        id=call_id,
        workspace_id=chat.workspace_id,
        chat_id=chat.id,
        kind=payload.kind,
        room_name=f"call:{call_id}",
        started_by=caller.member_id,
        participants=[initiator, *await build_invitees(session, caller, chat)],
    )
    session.add(call)
    await session.flush()
    await publish_change(session, chat, call, "call:invite")
    await notify_incoming_call(session, chat, call)
    return CallRead.model_validate(call)


async def join_call(
    session: AsyncSession, caller: Caller, chat: Chat, call: Call, peer_state: PeerState
) -> CallRead:
    """Join `call`. If the member is in it already, the new peer replaces the old one."""
    joined_participants = call.list_participants(ParticipantState.JOINED)
    others = [other for other in joined_participants if other.member_id != caller.member_id]
    if len(others) >= MAX_PARTICIPANT_COUNT:
        raise CallFullError(f"Call {call.id} already has {MAX_PARTICIPANT_COUNT} participants")
    if any(other.peer_id == peer_state.peer_id for other in others):
        raise InvalidInputError(
            f"peerId {peer_state.peer_id} belongs to another participant",
            fields={"peerId": FieldCode.DUPLICATE},
        )

    if others and call.answered_at is None:
        call.answered_at = get_now()
    participant = call.find_participant(caller.member_id)
    if participant is None:
        participant = CallParticipant(member_id=caller.member_id)
        call.participants.append(participant)
    record_presence(participant, peer_state)
    await mark_topic_read(session, caller.member_id, call.room_name)
    await publish_change(session, chat, call, "call:accept")
    return CallRead.model_validate(call)


async def start_call(session: AsyncSession, caller: Caller, payload: CallInvite) -> CallRead:
    """Start a call, or join the one that the chat has: two simultaneous invites make one call."""
    chat = await get_chat(session, caller, payload.chat_id, field="chatId", for_update=True)
    if call := await find_ongoing_call(session, chat.id):
        await apply_timeouts(session, chat, call)
        if call.ended_at is None:
            return await join_call(session, caller, chat, call, payload)
    return await create_call(session, caller, chat, payload)


async def accept_call(session: AsyncSession, caller: Caller, payload: CallPresence) -> CallRead:
    chat, call = await lock_call(session, caller, payload.call_id)
    await apply_timeouts(session, chat, call)
    if call.ended_at:
        raise CallEndedError(f"Call {call.id} has ended")
    return await join_call(session, caller, chat, call, payload)


async def decline_call(session: AsyncSession, caller: Caller, payload: CallDecline) -> CallRead:
    """Has no effect unless the call is still ringing for the member."""
    chat, call = await lock_call(session, caller, payload.call_id)
    participant = call.find_participant(caller.member_id)
    if participant and participant.state is ParticipantState.RINGING:
        participant.state = ParticipantState.DECLINED
        await mark_topic_read(session, caller.member_id, call.room_name)
        await publish_change(session, chat, call, "call:decline")
    return CallRead.model_validate(call)


async def leave_call(session: AsyncSession, caller: Caller, payload: CallLeave) -> CallRead:
    """Has no effect for a peer that was dropped or replaced."""
    chat, call = await lock_call(session, caller, payload.call_id)
    if participant := find_own_peer(call, caller, payload.peer_id):
        participant.state = ParticipantState.LEFT
        participant.last_seen_at = get_now()
        await publish_change(session, chat, call, "call:update")
    return CallRead.model_validate(call)


async def terminate_ongoing_call(session: AsyncSession, chat: Chat) -> None:
    """End the call of a locked chat that is about to be deleted. It leaves no line and no missed call."""
    if call := await find_ongoing_call(session, chat.id):
        call.revision += 1
        await close_call(session, call, CallOutcome.COMPLETED)
        member_ids = await list_active_chat_member_ids(session, chat.id)
        emit_to_members(session, member_ids, "call:end", CallRead.model_validate(call))


async def record_heartbeat(session: AsyncSession, caller: Caller, payload: CallPresence) -> CallRead:
    """Keep the peer in the call. The returned call replaces any event that its socket missed."""
    chat, call = await lock_call(session, caller, payload.call_id)
    if participant := find_own_peer(call, caller, payload.peer_id):
        previous_media_state = (participant.is_muted, participant.is_camera_on)
        record_presence(participant, payload)
        if previous_media_state != (payload.is_muted, payload.is_camera_on):
            await publish_change(session, chat, call, "call:update")
    await apply_timeouts(session, chat, call)
    return CallRead.model_validate(call)


async def relay_signal(session: AsyncSession, caller: Caller, payload: CallSignal) -> None:
    call = await get_call(session, caller, payload.call_id)
    if find_own_peer(call, caller, payload.peer_id) is None:
        raise ForbiddenError(f"Member {caller.member_id} is not peer {payload.peer_id} of call {call.id}")
    recipient = find_peer(call, payload.recipient_peer_id)
    if recipient is None:
        raise NotFoundError(f"Peer {payload.recipient_peer_id} is not in call {call.id}")
    emit_to_members(session, [recipient.member_id], "call:signal", payload)
