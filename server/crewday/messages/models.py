from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, build_trigram_index, declare_folded_column


class MessageKind(StrEnum):
    # Written by a member, with or without an attachment.
    TEXT = "text"
    # Records a rename or a change of members.
    SYSTEM = "system"
    CALL = "call"


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("chat_id", "sequence"),
        UniqueConstraint("chat_id", "revision"),
        Index(None, "reply_to_id", postgresql_where=text("reply_to_id IS NOT NULL")),
        Index(None, "file_key", postgresql_where=text("file_key IS NOT NULL")),
        Index(None, "created_at"),
        build_trigram_index("ix_messages_search", "folded_text"),
    )

    id: Mapped[PrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    # The chat's revision when the message was stored, and when it last changed.
    sequence: Mapped[int]
    revision: Mapped[int]
    kind: Mapped[MessageKind]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    text: Mapped[str] = mapped_column(default="")
    folded_text: Mapped[str] = declare_folded_column("text")
    mention_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="SET NULL"))
    file_key: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    # The data of a kind other than text, which the app renders in the reader's language.
    details: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    counts_as_unread: Mapped[bool] = mapped_column(default=True)
    edited_at: Mapped[datetime | None]
    # A deleted message keeps its row, without content, so that catch-up can report the deletion.
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
