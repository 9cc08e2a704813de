from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import CHAR, BigInteger, CheckConstraint, ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId

Money = Annotated[Decimal, mapped_column(Numeric(20, 2))]
Percentage = Annotated[Decimal, mapped_column(Numeric(5, 2))]


class InvoiceStatus(StrEnum):
    DRAFT = "draft"
    ISSUED = "issued"
    PAID = "paid"
    VOID = "void"


class BillingSettings(Model):
    """One row per workspace, created on first use. Its row lock serialises issuing and voiding."""

    __tablename__ = "billing_settings"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    # An empty `legal_name` falls back to the workspace's name.
    legal_name: Mapped[str] = mapped_column(default="")
    tax_id: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    bank_name: Mapped[str] = mapped_column(default="")
    bank_account: Mapped[str] = mapped_column(default="")
    tax_rate: Mapped[Percentage | None]
    payment_term_days: Mapped[int] = mapped_column(default=14)
    starting_number: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[Timestamp]


class Invoice(Model):
    """Holds a copy of everything that it prints, so later edits elsewhere never change it."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("workspace_id", "number"),
        CheckConstraint("(status = 'draft') = (number IS NULL)", name="numbered_unless_draft"),
        CheckConstraint("period_to >= period_from", name="period_not_reversed"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"), index=True)
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.DRAFT)
    period_from: Mapped[date]
    period_to: Mapped[date]
    project_name: Mapped[str]
    client_name: Mapped[str | None]
    currency: Mapped[str] = mapped_column(CHAR(3))
    hourly_rate: Mapped[Money]
    tax_rate: Mapped[Percentage | None]

    # Derived from the entries that are not excluded.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    minutes: Mapped[int] = mapped_column(BigInteger, default=0)
    total: Mapped[Money] = mapped_column(default=0)
    tax_amount: Mapped[Money] = mapped_column(default=0)
    gross_total: Mapped[Money] = mapped_column(default=0)

    # Null until the invoice is issued.
    number: Mapped[str | None]
    sequence_number: Mapped[int | None]
    issue_date: Mapped[date | None]
    due_date: Mapped[date | None]
    parties: Mapped[dict[str, Any] | None] = mapped_column(JSONB)

    paid_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class InvoiceEntry(Model):
    """A time entry as it was previewed. It has no foreign key to the original, which may be deleted."""

    __tablename__ = "invoice_entries"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id", ondelete="CASCADE"), primary_key=True)
    time_entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    task_id: Mapped[UUID]
    task_title: Mapped[str]
    member_id: Mapped[UUID]
    member_name: Mapped[str]
    work_date: Mapped[date]
    minutes: Mapped[int]
    is_excluded: Mapped[bool]
