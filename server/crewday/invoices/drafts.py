"""A draft is a preview: it has no number and marks no entry as billed."""

from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.periods import Period
from crewday.core.records import insert_once
from crewday.invoices.access import lock_invoice
from crewday.invoices.models import Invoice, InvoiceEntry, InvoiceStatus
from crewday.invoices.queries import read_invoice
from crewday.invoices.schemas import InvoiceCreate, InvoiceEntriesUpdate, InvoiceRead, InvoiceUpdate
from crewday.invoices.snapshots import calculate_lines, copy_entries, load_terms
from crewday.projects.access import get_project


async def lock_draft(session: AsyncSession, caller: Caller, invoice_id: UUID) -> Invoice:
    return await lock_invoice(session, caller, invoice_id, expected_status=InvoiceStatus.DRAFT)


async def fill_draft(session: AsyncSession, invoice: Invoice) -> None:
    assign_attributes(invoice, await load_terms(session, invoice.project_id))
    await copy_entries(session, invoice)
    await calculate_lines(session, invoice)


async def create_draft(session: AsyncSession, caller: Caller, body: InvoiceCreate) -> InvoiceRead:
    period = Period(body.period_from, body.period_to)
    project = await get_project(session, caller, body.project_id, field="projectId")
    values = await load_terms(session, project.id) | {
        "id": body.id,
        "workspace_id": caller.workspace_id,
        "project_id": project.id,
        "period_from": period.first_day,
        "period_to": period.last_day,
    }
    if invoice := await insert_once(session, Invoice, values):
        await copy_entries(session, invoice)
        await calculate_lines(session, invoice)
    return await read_invoice(session, caller, body.id)


async def refresh_draft(session: AsyncSession, caller: Caller, invoice_id: UUID) -> InvoiceRead:
    await fill_draft(session, await lock_draft(session, caller, invoice_id))
    return await read_invoice(session, caller, invoice_id)


async def change_period(
    session: AsyncSession, caller: Caller, invoice_id: UUID, body: InvoiceUpdate
) -> InvoiceRead:
    invoice = await lock_draft(session, caller, invoice_id)
    if body.updated_at != invoice.updated_at:
        raise build_conflict_error(await read_invoice(session, caller, invoice_id))
    period = Period(body.period_from or invoice.period_from, body.period_to or invoice.period_to)
    invoice.period_from = period.first_day
    invoice.period_to = period.last_day
    await fill_draft(session, invoice)
    return await read_invoice(session, caller, invoice_id)


async def set_entries_excluded(
    session: AsyncSession, caller: Caller, invoice_id: UUID, body: InvoiceEntriesUpdate
) -> InvoiceRead:
    invoice = await lock_draft(session, caller, invoice_id)
    await session.execute(
        update(InvoiceEntry)
        .where(InvoiceEntry.invoice_id == invoice_id)
        .where(
            or_(InvoiceEntry.time_entry_id.in_(body.time_entry_ids), InvoiceEntry.task_id.in_(body.task_ids))
        )
        .values(is_excluded=body.is_excluded)
    )
    await calculate_lines(session, invoice)
    return await read_invoice(session, caller, invoice_id)


async def delete_draft(session: AsyncSession, caller: Caller, invoice_id: UUID) -> None:
    await session.delete(await lock_draft(session, caller, invoice_id))
