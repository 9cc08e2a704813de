from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class TimeEntry(Model):
    __tablename__ = "time_entries"
    __table_args__ = (
        Index(
            "uq_time_entries_running", "member_id", unique=True, postgresql_where=text("stopped_at IS NULL")
        ),
        Index(None, "member_id", "stopped_at"),
        Index(None, "member_id", "started_at", "id"),
        Index(None, "task_id", postgresql_include=["minutes"]),
        Index(
            "ix_time_entries_unbilled",
            "task_id",
            postgresql_include=["minutes", "billable", "started_at"],
            postgresql_where=text("NOT billed"),
        ),
        CheckConstraint("stopped_at >= started_at", name="stop_not_before_start"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    started_at: Mapped[datetime]
    stopped_at: Mapped[datetime | None]
    # Zero while the entry runs.
    minutes: Mapped[int] = mapped_column(default=0)
    billable: Mapped[bool] = mapped_column(default=True)
    billed: Mapped[bool] = mapped_column(default=False)
    # One column, so an entry cannot be on two live invoices. Voiding clears it.
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), index=True)
    # The Manager or Admin who last changed another member's entry.
    corrected_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    updated_at: Mapped[Timestamp]
