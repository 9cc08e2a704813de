from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Objective(Model):
    __tablename__ = "objectives"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    # Null for a company objective.
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), index=True)
    title: Mapped[str]
    period: Mapped[str]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class KeyResult(Model):
    """Its current value is not stored: it is the latest check-in, or `start` before the first."""

    __tablename__ = "key_results"
    __table_args__ = (CheckConstraint("target <> start", name="target_differs_from_start"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    objective_id: Mapped[UUID] = mapped_column(ForeignKey("objectives.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    unit: Mapped[str] = mapped_column(default="")
    start: Mapped[float]
    target: Mapped[float]
    position: Mapped[int]
    created_at: Mapped[Timestamp]


class CheckIn(Model):
    __tablename__ = "check_ins"
    __table_args__ = (Index(None, "key_result_id", "created_at"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    key_result_id: Mapped[UUID] = mapped_column(ForeignKey("key_results.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    value: Mapped[float]
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
