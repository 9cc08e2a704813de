from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from crewday.calls.models import CallKind, CallOutcome, ParticipantState
from crewday.core.schemas import Schema

MAX_SDP_LENGTH = 100_000
MAX_CANDIDATE_LENGTH = 1_000

IceTransportPolicy = Literal["all", "relay"]


class CallParticipantRead(Schema):
    member_id: UUID
    state: ParticipantState
    peer_id: UUID | None
    is_muted: bool
    is_camera_on: bool


class CallRead(Schema):
    id: UUID
    chat_id: UUID
    kind: CallKind
    room_name: str
    started_by: UUID
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
    outcome: CallOutcome | None
    revision: int
    participants: list[CallParticipantRead]


class CallLineDetails(Schema):
    """The `details` of the message that an ended call leaves in its chat."""

    kind: CallKind
    outcome: CallOutcome
    duration_seconds: int


class IceServer(Schema):
    urls: list[str]
    username: str = ""
    credential: str = ""


class IceConfiguration(Schema):
    """The argument of the `RTCPeerConnection` constructor."""

    ice_servers: list[IceServer]
    ice_transport_policy: IceTransportPolicy


class PeerState(Schema):
    peer_id: UUID
    is_muted: bool = False
    is_camera_on: bool = False


class CallInvite(PeerState):
    chat_id: UUID
    kind: CallKind


class CallPresence(PeerState):
    call_id: UUID


class CallDecline(Schema):
    call_id: UUID


class CallLeave(Schema):
    call_id: UUID
    peer_id: UUID


class DescriptionMessage(Schema):
    type: Literal["offer", "answer"]
    sdp: Annotated[str, Field(max_length=MAX_SDP_LENGTH)]
    offer_number: int


class CandidateMessage(Schema):
    type: Literal["candidate"]
    candidate: Annotated[str, Field(max_length=MAX_CANDIDATE_LENGTH)]
    sdp_mid: Annotated[str, Field(max_length=MAX_CANDIDATE_LENGTH)]


class RestartMessage(Schema):
    type: Literal["restart"]


class CallSignal(Schema):
    call_id: UUID
    peer_id: UUID
    recipient_peer_id: UUID
    message: Annotated[DescriptionMessage | CandidateMessage | RestartMessage, Field(discriminator="type")]
