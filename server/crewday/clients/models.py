from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Client(Model):
    __tablename__ = "clients"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    name: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    archived_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
