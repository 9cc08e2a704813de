from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class ChatKind(StrEnum):
    PERSONAL = "personal"
    TEAM = "team"
    CLIENT = "client"


class Chat(Model):
    """Every write to a chat, its members or its messages first locks this row."""

    __tablename__ = "chats"
    __table_args__ = (UniqueConstraint("workspace_id", "external_id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    kind: Mapped[ChatKind]
    # Empty for a personal chat, which each side sees under the other's name.
    title: Mapped[str] = mapped_column(default="")
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id", ondelete="SET NULL"), index=True)
    # The natural key, which allows one chat per pair of members and one per client.
    external_id: Mapped[str]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    # Incremented by each new, edited or deleted message.
    revision: Mapped[int] = mapped_column(default=0)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[Timestamp]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class ChatMember(Model):
    __tablename__ = "chat_members"

    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    read_sequence: Mapped[int] = mapped_column(default=0)
    # Derived from `read_sequence`, and stored so that neither a send nor the chat list scans messages.
    unread_count: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)
    # The chat's `last_sequence` when the member removed it from their list. A later message brings it back.
    hidden_sequence: Mapped[int | None]
