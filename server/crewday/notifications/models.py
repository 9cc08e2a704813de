from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId
from crewday.notifications.kinds import NotificationCategory, NotificationGroup


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("key", "member_id"),
        Index(None, "member_id", "created_at", "id", postgresql_where=text("is_listed")),
        Index(None, "member_id", "topic", postgresql_where=text("is_listed")),
        Index(None, "topic", "member_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    kind: Mapped[str]
    group: Mapped[NotificationGroup]
    category: Mapped[NotificationCategory | None]
    # The title and body by locale.
    texts: Mapped[dict[str, dict[str, str]]] = mapped_column(JSONB)
    target: Mapped[dict[str, Any]] = mapped_column(JSONB)
    key: Mapped[str | None]
    topic: Mapped[str | None]
    is_listed: Mapped[bool]
    read_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    created_at: Mapped[Timestamp]


class DisabledNotificationKind(Model):
    __tablename__ = "disabled_notification_kinds"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Model):
    """A phone's push token. It receives the notifications of all of its account's workspaces."""

    __tablename__ = "devices"

    id: Mapped[PrimaryKey]
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    # Whatever ends the session (sign-out, a password reset, expiry) thereby removes the device.
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[Timestamp]


class PushDelivery(Model):
    """An outbox row: one notification that the relay has not yet accepted for one device."""

    __tablename__ = "push_deliveries"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[Timestamp]
