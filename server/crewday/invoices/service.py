"""The transitions draft -> issued -> paid or void, and paid -> issued.

Locks are always taken in one order: the billing settings, the invoice, its time entries.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now, get_today
from crewday.day_plan.events import emit_day_changed
from crewday.invoices.access import lock_invoice
from crewday.invoices.billing_settings import lock_billing_settings
from crewday.invoices.errors import InvoiceStaleError
from crewday.invoices.models import BillingSettings, Invoice, InvoiceEntry, InvoiceStatus
from crewday.invoices.numbering import format_invoice_number, get_next_sequence_number
from crewday.invoices.queries import read_invoice
from crewday.invoices.schemas import InvoiceRead
from crewday.invoices.snapshots import is_draft_stale, load_parties
from crewday.time_entries.models import TimeEntry
from crewday.workspaces.time_zone import get_workspace_time_zone


async def emit_entries_changed(session: AsyncSession, invoice: Invoice) -> None:
    statement = select(InvoiceEntry.member_id).where(InvoiceEntry.invoice_id == invoice.id).distinct()
    for member_id in await session.scalars(statement):
        emit_day_changed(session, member_id)


async def bill_entries(session: AsyncSession, invoice: Invoice) -> None:
    """Mark the previewed entries billed, or raise 409 if the preview is out of date."""
    is_included = TimeEntry.id.in_(
        select(InvoiceEntry.time_entry_id).where(
            InvoiceEntry.invoice_id == invoice.id, ~InvoiceEntry.is_excluded
        )
    )
    # The comparison runs after the lock, so it sees every edit that committed first; later ones wait.
    locked_entries = select(TimeEntry.id).where(is_included).with_for_update(key_share=True).subquery()
    await session.execute(select(func.count()).select_from(locked_entries))
    if await is_draft_stale(session, invoice):
        raise InvoiceStaleError(f"The entries or terms of invoice {invoice.id} changed after its preview")
    await session.execute(
        update(TimeEntry)
        .where(is_included)
        .values(billed=True, invoice_id=invoice.id)
        .execution_options(synchronize_session=False)
    )
    await session.execute(
        delete(InvoiceEntry).where(InvoiceEntry.invoice_id == invoice.id, InvoiceEntry.is_excluded)
    )


async def mark_issued(session: AsyncSession, invoice: Invoice, settings: BillingSettings) -> None:
    today = get_today(await get_workspace_time_zone(session, invoice.workspace_id))
    sequence_number = await get_next_sequence_number(session, settings, today.year)
    parties = await load_parties(session, invoice)
    invoice.status = InvoiceStatus.ISSUED
    invoice.sequence_number = sequence_number
    invoice.number = format_invoice_number(today.year, sequence_number)
    invoice.issue_date = today
    invoice.due_date = today + timedelta(days=settings.payment_term_days)
    invoice.parties = parties.model_dump(mode="json")
    invoice.updated_at = get_now()


async def issue_invoice(
    session: AsyncSession, caller: Caller, invoice_id: UUID, previewed_version: datetime | None = None
) -> InvoiceRead:
    settings = await lock_billing_settings(session, caller.workspace_id)
    invoice = await lock_invoice(session, caller, invoice_id, expected_status=InvoiceStatus.DRAFT)
    if previewed_version and previewed_version != invoice.updated_at:
        raise InvoiceStaleError(f"Invoice {invoice_id} was edited after {previewed_version.isoformat()}")
    await bill_entries(session, invoice)
    await mark_issued(session, invoice, settings)
    await emit_entries_changed(session, invoice)
    return await read_invoice(session, caller, invoice_id)


async def pay_invoice(session: AsyncSession, caller: Caller, invoice_id: UUID) -> InvoiceRead:
    invoice = await lock_invoice(session, caller, invoice_id, expected_status=InvoiceStatus.ISSUED)
    invoice.status = InvoiceStatus.PAID
    invoice.paid_at = invoice.updated_at = get_now()
    return await read_invoice(session, caller, invoice_id)


async def reopen_invoice(session: AsyncSession, caller: Caller, invoice_id: UUID) -> InvoiceRead:
    """Revert `pay_invoice`. The number, the dates and the billed entries do not change."""
    invoice = await lock_invoice(session, caller, invoice_id, expected_status=InvoiceStatus.PAID)
    invoice.status = InvoiceStatus.ISSUED
    invoice.paid_at = None
    invoice.updated_at = get_now()
    return await read_invoice(session, caller, invoice_id)


async def void_invoice(session: AsyncSession, caller: Caller, invoice_id: UUID) -> InvoiceRead:
    """Release the entries. The invoice keeps its number and its copy of them."""
    await lock_billing_settings(session, caller.workspace_id)
    invoice = await lock_invoice(session, caller, invoice_id, expected_status=InvoiceStatus.ISSUED)
    await session.execute(
        update(TimeEntry).where(TimeEntry.invoice_id == invoice_id).values(billed=False, invoice_id=None)
    )
    invoice.status = InvoiceStatus.VOID
    invoice.voided_at = invoice.updated_at = get_now()
    await emit_entries_changed(session, invoice)
    return await read_invoice(session, caller, invoice_id)
