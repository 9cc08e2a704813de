from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class AssistantRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class ActionStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DISMISSED = "dismissed"


class AssistantMessage(Model):
    """One message of a member's conversation. A proposed action has the id of its message."""

    __tablename__ = "assistant_messages"
    __table_args__ = (Index(None, "member_id", "sequence"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[AssistantRole]
    text: Mapped[str]
    links: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # A `DialogState`: what the next message may refer to.
    dialog_state: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    # An `ActionParameters`, and the `RecordLink` to what confirming it created or changed.
    proposed_action: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    action_result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    action_status: Mapped[ActionStatus | None]
    created_at: Mapped[Timestamp] = mapped_column(index=True)
