"""Copies a project's terms and unbilled time into a draft, and detects when that copy is out of date."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, delete, false, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.clients.models import Client
from crewday.core.clock import get_now
from crewday.core.periods import Period, convert_to_local_date
from crewday.invoices.billing_settings import get_billing_settings
from crewday.invoices.errors import NothingToBillError
from crewday.invoices.models import Invoice, InvoiceEntry
from crewday.invoices.schemas import InvoiceLine, InvoiceParties, InvoiceParty, InvoiceSeller
from crewday.members.models import Member
from crewday.projects.entries import AWAITS_INVOICE
from crewday.projects.models import Project
from crewday.projects.money import calculate_amount, calculate_tax
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry
from crewday.workspaces.models import Workspace
from crewday.workspaces.time_zone import get_workspace_time_zone

COPIED_COLUMN_NAMES = ("task_id", "task_title", "member_id", "member_name", "work_date", "minutes")


async def load_terms(session: AsyncSession, project_id: UUID) -> dict[str, Any]:
    """Return the current values of the invoice columns that come from the project and the settings."""
    project = await session.get_one(Project, project_id)
    client = await session.get_one(Client, project.client_id) if project.client_id else None
    settings = await get_billing_settings(session, project.workspace_id)
    return {
        "project_name": project.name,
        "client_id": project.client_id,
        "client_name": client.name if client else None,
        "currency": project.currency,
        "hourly_rate": project.hourly_rate,
        "tax_rate": settings.tax_rate,
    }


async def load_parties(session: AsyncSession, invoice: Invoice) -> InvoiceParties:
    """Return the details frozen at issue. A draft shows the current ones, so they can still be filled in."""
    if invoice.parties:
        return InvoiceParties.model_validate(invoice.parties)
    workspace = await session.get_one(Workspace, invoice.workspace_id)
    seller = InvoiceSeller.model_validate(await get_billing_settings(session, workspace.id))
    seller.legal_name = seller.legal_name or workspace.name
    if invoice.client_id is None:
        return InvoiceParties(seller=seller, buyer=None)
    client = await session.get_one(Client, invoice.client_id)
    buyer = InvoiceParty.model_validate(client)
    buyer.legal_name = buyer.legal_name or client.name
    return InvoiceParties(seller=seller, buyer=buyer)


def select_unbilled_entries(invoice: Invoice, time_zone: str) -> Select[*tuple[Any, ...]]:
    """Select what a fresh preview would copy. An entry counts once, on its start date."""
    period = Period(invoice.period_from, invoice.period_to)
    return (
        select(
            TimeEntry.id.label("time_entry_id"),
            TimeEntry.task_id,
            Task.title.label("task_title"),
            TimeEntry.member_id,
            Member.name.label("member_name"),
            convert_to_local_date(TimeEntry.started_at, time_zone).label("work_date"),
            TimeEntry.minutes,
        )
        .join_from(TimeEntry, Task)
        .join(Member, Member.id == TimeEntry.member_id)
        .where(Task.project_id == invoice.project_id, AWAITS_INVOICE)
        .where(period.match_instants(TimeEntry.started_at, time_zone))
    )


async def copy_entries(session: AsyncSession, invoice: Invoice) -> None:
    """Replace the draft's entries with the current ones. An entry that was excluded stays excluded."""
    time_zone = await get_workspace_time_zone(session, invoice.workspace_id)
    unbilled_entries = select_unbilled_entries(invoice, time_zone)
    is_still_unbilled = unbilled_entries.where(TimeEntry.id == InvoiceEntry.time_entry_id).exists()
    await session.execute(
        delete(InvoiceEntry).where(InvoiceEntry.invoice_id == invoice.id, ~is_still_unbilled)
    )
    statement = insert(InvoiceEntry).from_select(
        ["time_entry_id", *COPIED_COLUMN_NAMES, "invoice_id", "is_excluded"],
        unbilled_entries.add_columns(literal(invoice.id), false()),
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[InvoiceEntry.invoice_id, InvoiceEntry.time_entry_id],
            set_={name: statement.excluded[name] for name in COPIED_COLUMN_NAMES},
        )
    )


async def calculate_lines(session: AsyncSession, invoice: Invoice) -> None:
    """Set the draft's lines and totals from its entries. Raise 422 if none is included."""
    rows = await session.execute(
        select(
            InvoiceEntry.task_id,
            InvoiceEntry.task_title,
            func.count().label("entry_count"),
            func.sum(InvoiceEntry.minutes).label("minutes"),
        )
        .where(InvoiceEntry.invoice_id == invoice.id, ~InvoiceEntry.is_excluded)
        .group_by(InvoiceEntry.task_id, InvoiceEntry.task_title)
        .order_by(func.min(InvoiceEntry.work_date), InvoiceEntry.task_title, InvoiceEntry.task_id)
    )
    rate = invoice.hourly_rate
    lines = [
        InvoiceLine(**row._mapping, rate=rate, amount=calculate_amount(row.minutes, rate)) for row in rows
    ]
    if not lines:
        raise NothingToBillError(
            f"Project {invoice.project_id} has no time to bill"
            f" from {invoice.period_from} to {invoice.period_to}"
        )
    invoice.lines = [line.model_dump(mode="json") for line in lines]
    invoice.minutes = sum(line.minutes for line in lines)
    invoice.total = sum((line.amount for line in lines), Decimal(0))
    invoice.tax_amount = calculate_tax(invoice.total, invoice.tax_rate or Decimal(0))
    invoice.gross_total = invoice.total + invoice.tax_amount
    invoice.updated_at = get_now()


async def has_changed_entries(session: AsyncSession, invoice: Invoice) -> bool:
    """Report whether an entry was added, edited, deleted or billed. Excluded entries do not matter."""
    time_zone = await get_workspace_time_zone(session, invoice.workspace_id)
    current = select_unbilled_entries(invoice, time_zone).subquery()
    copied = select(InvoiceEntry).where(InvoiceEntry.invoice_id == invoice.id).subquery()
    is_unchanged = and_(*(current.c[name] == copied.c[name] for name in COPIED_COLUMN_NAMES))
    changed_count = await session.scalar(
        select(func.count())
        .join_from(current, copied, current.c.time_entry_id == copied.c.time_entry_id, full=True)
        .where(copied.c.is_excluded.is_not(True), is_unchanged.self_group().is_not(True))
    )
    return bool(changed_count)


async def is_draft_stale(session: AsyncSession, invoice: Invoice) -> bool:
    terms = await load_terms(session, invoice.project_id)
    has_changed_terms = any(getattr(invoice, name) != value for name, value in terms.items())
    return has_changed_terms or await has_changed_entries(session, invoice)
