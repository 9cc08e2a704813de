from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId
from crewday.core.schemas import Locale


class Role(StrEnum):
    MEMBER = "member"
    MANAGER = "manager"
    ADMIN = "admin"


class Member(Model):
    """An account's identity in one workspace."""

    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("account_id", "workspace_id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    # Null once the account is deleted; the member's history stays.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"))
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), index=True)
    name: Mapped[str]
    email: Mapped[str]
    phone: Mapped[str | None]
    position: Mapped[str | None]
    role: Mapped[Role]
    locale: Mapped[Locale]
    time_zone: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
