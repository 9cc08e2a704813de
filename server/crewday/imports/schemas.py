from uuid import UUID

from pydantic import Field

from crewday.core.schemas import Schema
from crewday.data_jobs.schemas import DataJobRead


class ImportParameters(Schema):
    dry_run: bool = Field(default=False, description="Answer 200 with a preview, and write nothing.")
    name: str | None = Field(default=None, max_length=1000, description="Overrides the part's filename.")


class ImportResult(Schema):
    """Counts of the records that an import created."""

    client_count: int = 0
    contact_count: int = 0
    task_count: int = 0
    comment_count: int = 0
    board_id: UUID | None = None


class ImportRead(DataJobRead):
    result: ImportResult | None
