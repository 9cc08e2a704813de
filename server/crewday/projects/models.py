from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CHAR, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class ProjectStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class Project(Model):
    __tablename__ = "projects"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"), index=True)
    name: Mapped[str]
    hourly_rate: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    currency: Mapped[str] = mapped_column(CHAR(3))
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.ACTIVE)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
