from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class CallKind(StrEnum):
    AUDIO = "audio"
    VIDEO = "video"


class CallOutcome(StrEnum):
    COMPLETED = "completed"
    MISSED = "missed"
    DECLINED = "declined"
    BUSY = "busy"


class ParticipantState(StrEnum):
    RINGING = "ringing"
    JOINED = "joined"
    DECLINED = "declined"
    BUSY = "busy"
    MISSED = "missed"
    LEFT = "left"


class CallParticipant(Model):
    __tablename__ = "call_participants"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    state: Mapped[ParticipantState]
    # Chosen by the phone each time it joins. Unlike a socket id, it survives a reconnect.
    peer_id: Mapped[UUID | None]
    is_muted: Mapped[bool] = mapped_column(default=False)
    is_camera_on: Mapped[bool] = mapped_column(default=False)
    last_seen_at: Mapped[Timestamp]


class Call(Model):
    """Every write to a call or its participants first locks the row of its chat."""

    __tablename__ = "calls"
    __table_args__ = (
        Index("ix_calls_ongoing_chat_id", "chat_id", unique=True, postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"), index=True)
    kind: Mapped[CallKind]
    # Also the key and the topic of the call's notifications.
    room_name: Mapped[str]
    started_by: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    started_at: Mapped[Timestamp]
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    outcome: Mapped[CallOutcome | None]
    # Incremented by each change, so that a phone can discard an event that arrives late.
    revision: Mapped[int] = mapped_column(default=0)

    participants: Mapped[list[CallParticipant]] = relationship(
        lazy="selectin", order_by=CallParticipant.member_id, passive_deletes=True
    )

    def find_participant(self, member_id: UUID) -> CallParticipant | None:
        return next((item for item in self.participants if item.member_id == member_id), None)

    def list_participants(self, *states: ParticipantState) -> list[CallParticipant]:
        return [participant for participant in self.participants if participant.state in states]
