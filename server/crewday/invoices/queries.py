from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_today
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.text_search import collate_for_locale
from crewday.invoices.access import get_invoice
from crewday.invoices.models import Invoice, InvoiceEntry, InvoiceStatus
from crewday.invoices.schemas import InvoiceEntryRead, InvoiceFilter, InvoiceRead, InvoiceSummary
from crewday.invoices.snapshots import is_draft_stale, load_parties
from crewday.workspaces.time_zone import get_workspace_time_zone

STORED_COLUMNS = [
    column for column in Invoice.__table__.columns if column.name in InvoiceSummary.model_fields
]
SELECT_EXCLUDED_ENTRY_COUNT = select(func.count()).where(
    InvoiceEntry.invoice_id == Invoice.id, InvoiceEntry.is_excluded
)


def match_overdue_invoices(today: date) -> ColumnElement[bool]:
    return and_(Invoice.status == InvoiceStatus.ISSUED, Invoice.due_date < today)


def select_summaries(caller: Caller, today: date) -> Select[*tuple[Any, ...]]:
    return select(*STORED_COLUMNS, match_overdue_invoices(today).label("is_overdue")).where(
        Invoice.workspace_id == caller.workspace_id
    )


async def read_invoice(session: AsyncSession, caller: Caller, invoice_id: UUID) -> InvoiceRead:
    invoice = await get_invoice(session, caller, invoice_id)
    today = get_today(await get_workspace_time_zone(session, caller.workspace_id))
    result = await session.execute(
        select_summaries(caller, today)
        .add_columns(Invoice.lines, SELECT_EXCLUDED_ENTRY_COUNT.label("excluded_entry_count"))
        .where(Invoice.id == invoice_id)
    )
    return InvoiceRead(
        **result.one()._mapping,
        **dict(await load_parties(session, invoice)),
        is_stale=invoice.status is InvoiceStatus.DRAFT and await is_draft_stale(session, invoice),
    )


async def list_invoices(
    session: AsyncSession, caller: Caller, invoice_filter: InvoiceFilter, page: PageRequest
) -> Page[InvoiceSummary]:
    """List drafts first, then the rest from the highest number down."""
    today = get_today(await get_workspace_time_zone(session, caller.workspace_id))
    statement = select_summaries(caller, today)
    for column in (Invoice.status, Invoice.project_id, Invoice.client_id):
        if value := getattr(invoice_filter, column.key):
            statement = statement.where(column == value)
    if invoice_filter.is_overdue:
        statement = statement.where(match_overdue_invoices(today))
    sort_keys: list[SQLColumnExpression[Any]] = [
        func.coalesce(Invoice.issue_date, date.max),
        func.coalesce(Invoice.sequence_number, 0),
        Invoice.created_at,
        Invoice.id,
    ]
    return await fetch_page(
        session, statement, InvoiceSummary, page=page, sort_keys=sort_keys, descending=True
    )


async def list_entries(
    session: AsyncSession, caller: Caller, invoice_id: UUID, page: PageRequest
) -> Page[InvoiceEntryRead]:
    """List the invoice's entries by task, then by date."""
    await get_invoice(session, caller, invoice_id)
    statement = select(*InvoiceEntry.__table__.columns).where(InvoiceEntry.invoice_id == invoice_id)
    sort_keys = [
        collate_for_locale(InvoiceEntry.task_title, caller.locale),
        InvoiceEntry.task_id,
        InvoiceEntry.work_date,
        InvoiceEntry.time_entry_id,
    ]
    return await fetch_page(session, statement, InvoiceEntryRead, page=page, sort_keys=sort_keys)
