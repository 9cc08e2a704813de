from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.invoices.errors import InvoiceStatusError
from crewday.invoices.models import Invoice, InvoiceStatus


async def get_invoice(session: AsyncSession, caller: Caller, invoice_id: UUID) -> Invoice:
    return await get_workspace_record(session, Invoice, caller.workspace_id, invoice_id)


async def lock_invoice(
    session: AsyncSession, caller: Caller, invoice_id: UUID, *, expected_status: InvoiceStatus
) -> Invoice:
    """Load an invoice for a write. Raise 409 unless it has `expected_status`."""
    invoice = await get_workspace_record(session, Invoice, caller.workspace_id, invoice_id, for_update=True)
    if invoice.status is not expected_status:
        raise InvoiceStatusError(f"Invoice {invoice_id} has status {invoice.status}, not {expected_status}")
    return invoice
