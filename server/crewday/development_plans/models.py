from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class DevelopmentItem(Model):
    """A member's plan is their items. Separate rows let the person and their Manager write at once."""

    __tablename__ = "development_items"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    title: Mapped[str]
    due_date: Mapped[date]
    done: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
