import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Assessment(Model):
    __tablename__ = "assessments"
    __table_args__ = (
        Index(None, "member_id", "date"),
        CheckConstraint("score BETWEEN 1 AND 5", name="score_in_range"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    reviewer_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    date: Mapped[datetime.date]
    score: Mapped[int]
    comment: Mapped[str]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
