from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class TaskAttachment(Model):
    __tablename__ = "task_attachments"
    __table_args__ = (UniqueConstraint("task_id", "file_key"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    file_key: Mapped[UUID] = mapped_column(ForeignKey("files.id"), index=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[Timestamp]
