from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewday.core.schemas import Schema
from crewday.data_jobs.models import DataJobKind, DataJobStatus


class DataJobRead(Schema):
    id: UUID
    kind: DataJobKind
    status: DataJobStatus
    progress: float = Field(description="From 0 to 1.")
    error_code: str | None = Field(description="An `ErrorCode`, if the status is `failed`.")
    created_at: datetime
