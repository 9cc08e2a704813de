from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp


class Account(Model):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    email_confirmed_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]


class AuthSession(Model):
    """One chain of rotating refresh tokens. Deleting the row also revokes its access tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    # Shared by all sessions that descend from one sign-in, which are revoked together.
    sign_in_id: Mapped[UUID] = mapped_column(index=True)
    workspace_id: Mapped[UUID | None] = mapped_column(ForeignKey("workspaces.id", ondelete="SET NULL"))
    token_hash: Mapped[str]
    previous_token_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
