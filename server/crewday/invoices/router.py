from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Response

from crewday.auth.dependencies import AdminCaller
from crewday.core.downloads import build_document_response, describe_download
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.schemas import Locale
from crewday.invoices import billing_settings, drafts, queries, service
from crewday.invoices.documents.service import PDF_MEDIA_TYPE, render_document
from crewday.invoices.models import InvoiceStatus
from crewday.invoices.schemas import (
    BillingSettingsRead,
    BillingSettingsUpdate,
    DocumentKind,
    InvoiceCreate,
    InvoiceEntriesUpdate,
    InvoiceEntryRead,
    InvoiceFilter,
    InvoiceIssue,
    InvoiceRead,
    InvoiceSummary,
    InvoiceUpdate,
)

router = create_router("invoices")


async def parse_invoice_filter(
    status: InvoiceStatus | None = None,
    is_overdue: Annotated[bool, Query(alias="isOverdue")] = False,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
) -> InvoiceFilter:
    return InvoiceFilter(status=status, is_overdue=is_overdue, project_id=project_id, client_id=client_id)


@router.get("/invoices")
async def list_invoices(
    session: Session,
    caller: AdminCaller,
    invoice_filter: Annotated[InvoiceFilter, Depends(parse_invoice_filter)],
    page: PageParameters,
) -> Page[InvoiceSummary]:
    return await queries.list_invoices(session, caller, invoice_filter, page)


@router.post("/invoices", status_code=201)
async def create_invoice(session: Session, caller: AdminCaller, body: InvoiceCreate) -> InvoiceRead:
    return await drafts.create_draft(session, caller, body)


@router.get("/invoices/{invoice_id}")
async def get_invoice(session: Session, caller: AdminCaller, invoice_id: UUID) -> InvoiceRead:
    return await queries.read_invoice(session, caller, invoice_id)


@router.patch("/invoices/{invoice_id}")
async def update_invoice(
    session: Session, caller: AdminCaller, invoice_id: UUID, body: InvoiceUpdate
) -> InvoiceRead:
    return await drafts.change_period(session, caller, invoice_id, body)


@router.delete("/invoices/{invoice_id}", status_code=204)
async def delete_invoice(session: Session, caller: AdminCaller, invoice_id: UUID) -> None:
    await drafts.delete_draft(session, caller, invoice_id)


@router.post("/invoices/{invoice_id}/refresh")
async def refresh_invoice(session: Session, caller: AdminCaller, invoice_id: UUID) -> InvoiceRead:
    return await drafts.refresh_draft(session, caller, invoice_id)


@router.get("/invoices/{invoice_id}/entries")
async def list_invoice_entries(
    session: Session, caller: AdminCaller, invoice_id: UUID, page: PageParameters
) -> Page[InvoiceEntryRead]:
    return await queries.list_entries(session, caller, invoice_id, page)


@router.patch("/invoices/{invoice_id}/entries")
async def update_invoice_entries(
    session: Session, caller: AdminCaller, invoice_id: UUID, body: InvoiceEntriesUpdate
) -> InvoiceRead:
    return await drafts.set_entries_excluded(session, caller, invoice_id, body)


@router.post("/invoices/{invoice_id}/issue")
async def issue_invoice(
    session: Session, caller: AdminCaller, invoice_id: UUID, body: InvoiceIssue | None = None
) -> InvoiceRead:
    return await service.issue_invoice(session, caller, invoice_id, body.updated_at if body else None)


@router.post("/invoices/{invoice_id}/pay")
async def pay_invoice(session: Session, caller: AdminCaller, invoice_id: UUID) -> InvoiceRead:
    return await service.pay_invoice(session, caller, invoice_id)


@router.post("/invoices/{invoice_id}/reopen")
async def reopen_invoice(session: Session, caller: AdminCaller, invoice_id: UUID) -> InvoiceRead:
    return await service.reopen_invoice(session, caller, invoice_id)


@router.post("/invoices/{invoice_id}/void")
async def void_invoice(session: Session, caller: AdminCaller, invoice_id: UUID) -> InvoiceRead:
    return await service.void_invoice(session, caller, invoice_id)


@router.get("/invoices/{invoice_id}/pdf", **describe_download(PDF_MEDIA_TYPE))
async def download_invoice_pdf(
    session: Session,
    caller: AdminCaller,
    invoice_id: UUID,
    kind: DocumentKind = DocumentKind.INVOICE,
    locale: Annotated[Locale | None, Query(description="Defaults to the caller's language.")] = None,
) -> Response:
    document = await render_document(session, caller, invoice_id, kind, locale or caller.locale)
    return build_document_response(document.content, document.file_name, PDF_MEDIA_TYPE)


@router.get("/billing-settings")
async def get_billing_settings(session: Session, caller: AdminCaller) -> BillingSettingsRead:
    return await billing_settings.read_billing_settings(session, caller)


@router.patch("/billing-settings")
async def update_billing_settings(
    session: Session, caller: AdminCaller, body: BillingSettingsUpdate
) -> BillingSettingsRead:
    return await billing_settings.update_billing_settings(session, caller, body)
