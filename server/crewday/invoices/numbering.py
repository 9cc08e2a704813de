from sqlalchemy import exists, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.invoices.models import BillingSettings, Invoice


def format_invoice_number(year: int, sequence_number: int) -> str:
    return f"INV-{year}-{sequence_number:04}"


async def has_numbered_invoice(session: AsyncSession, settings: BillingSettings) -> bool:
    is_numbered = exists().where(Invoice.workspace_id == settings.workspace_id, Invoice.number.is_not(None))
    return bool(await session.scalar(select(is_numbered)))


async def get_next_sequence_number(session: AsyncSession, settings: BillingSettings, year: int) -> int:
    """Numbered invoices are never deleted, so the highest one is the counter.

    The result stays free only while the transaction holds the lock on `settings`.
    """
    if not await has_numbered_invoice(session, settings):
        return settings.starting_number
    last_sequence_number = await session.scalar(
        select(func.max(Invoice.sequence_number)).where(
            Invoice.workspace_id == settings.workspace_id, extract("year", Invoice.issue_date) == year
        )
    )
    return (last_sequence_number or 0) + 1
