import asyncio
from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.schemas import Locale
from crewday.core.text_search import collate_for_locale
from crewday.invoices.documents.context import DocumentContext, WorkRow
from crewday.invoices.models import InvoiceEntry
from crewday.invoices.queries import read_invoice
from crewday.invoices.schemas import DocumentKind

PDF_MEDIA_TYPE = "application/pdf"
# One thread: ReportLab's registered fonts are process-wide state.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


@dataclass(frozen=True)
class Document:
    file_name: str
    content: bytes


async def load_work_rows(
    session: AsyncSession, invoice_id: UUID, locale: Locale
) -> dict[UUID, list[WorkRow]]:
    rows = await session.execute(
        select(
            InvoiceEntry.task_id,
            InvoiceEntry.work_date,
            InvoiceEntry.member_name,
            func.sum(InvoiceEntry.minutes),
        )
        .where(InvoiceEntry.invoice_id == invoice_id, ~InvoiceEntry.is_excluded)
        .group_by(
            InvoiceEntry.task_id, InvoiceEntry.work_date, InvoiceEntry.member_id, InvoiceEntry.member_name
        )
        .order_by(
            InvoiceEntry.work_date,
            collate_for_locale(InvoiceEntry.member_name, locale),
            InvoiceEntry.member_id,
        )
    )
    work_by_task_id = defaultdict(list)
    for task_id, work_date, member_name, minutes in rows:
        work_by_task_id[task_id].append(WorkRow(work_date, member_name, minutes))
    return work_by_task_id


async def render_document(
    session: AsyncSession, caller: Caller, invoice_id: UUID, kind: DocumentKind, locale: Locale
) -> Document:
    # Imported here to keep ReportLab and its fonts out of the memory of processes that render no PDF.
    from crewday.invoices.documents.invoice import render_invoice
    from crewday.invoices.documents.specification import render_specification

    context = DocumentContext(await read_invoice(session, caller, invoice_id), locale)
    if kind is DocumentKind.INVOICE:
        title = context.labels.invoice
        render = partial(render_invoice, context)
    else:
        title = context.labels.specification
        render = partial(render_specification, context, await load_work_rows(session, invoice_id, locale))
    content = await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, render)
    return Document(f"{title} {context.number}.pdf", content)
