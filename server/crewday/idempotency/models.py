from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, Timestamp


class StoredResponse(Model):
    """The response to a write, kept so that a retry with the same Idempotency-Key gets it again."""

    __tablename__ = "stored_responses"
    __table_args__ = (Index(None, "created_at"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[Timestamp]
