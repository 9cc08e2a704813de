from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class DataJobKind(StrEnum):
    CLIENT_IMPORT = "client_import"
    TRELLO_IMPORT = "trello_import"
    WORKSPACE_EXPORT = "workspace_export"


class DataJobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


UNFINISHED_STATUSES = (DataJobStatus.QUEUED, DataJobStatus.RUNNING)


class DataJob(Model):
    """An import or export that a worker runs. Only its creator sees it."""

    __tablename__ = "data_jobs"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    kind: Mapped[DataJobKind]
    status: Mapped[DataJobStatus] = mapped_column(default=DataJobStatus.QUEUED)
    progress: Mapped[float] = mapped_column(default=0)
    # An import's source until it finishes, or an export's archive once it is done.
    file_key: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)
    options: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    error_code: Mapped[str | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
