from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Board(Model):
    __tablename__ = "boards"
    __table_args__ = (
        CheckConstraint(
            "(department_id IS NULL) = (deleted_at IS NOT NULL)", name="department_unless_deleted"
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), index=True)
    name: Mapped[str]
    columns: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    archived_at: Mapped[datetime | None]
    # A deleted board is also archived, so a query for active boards needs only `archived_at`.
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
