from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Comment(Model):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "task_id", "created_at"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    text: Mapped[str]
    edited_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
