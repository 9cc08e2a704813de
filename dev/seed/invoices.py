"""Invoices in every status, made by the real services and then dated back."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller, find_caller
from crewday.invoices.drafts import create_draft
from crewday.invoices.models import BillingSettings, Invoice
from crewday.invoices.numbering import format_invoice_number, get_next_sequence_number
from crewday.invoices.schemas import InvoiceCreate
from crewday.invoices.service import issue_invoice, pay_invoice, void_invoice
from dev.seed.demo import Demo

PERIOD_LENGTH_DAYS = 29

# project, last day of the period in days from today, what happens after issuing; oldest first
INVOICES = [
    ("Online shop", -22, pay_invoice),
    ("Online shop", -16, None),
    ("Booking site", -10, void_invoice),
    ("Spring campaign", -9, pay_invoice),
    ("Booking site", -8, None),
    ("Panel kierowcy", -5, None),
]


async def seed_draft(
    session: AsyncSession, demo: Demo, caller: Caller, project_name: str, day_offset: int
) -> Invoice:
    body = InvoiceCreate(
        project_id=demo.projects[project_name].id,
        period_from=demo.get_date(day_offset - PERIOD_LENGTH_DAYS),
        period_to=demo.get_date(day_offset),
    )
    return await session.get_one(Invoice, (await create_draft(session, caller, body)).id)


async def seed_invoices(session: AsyncSession, demo: Demo) -> None:
    settings = BillingSettings(
        workspace_id=demo.workspace.id,
        legal_name="Northlight Studio sp. z o.o.",
        tax_id="PL0000000001",
        address="ul. Świętojańska 48/3\n81-391 Gdynia, Polska",
        bank_name="Bank Przykładowy",
        bank_account="PL00 0000 0000 1234 5678 9012 3456",
        payment_term_days=10,
    )
    session.add(settings)
    caller = await find_caller(session, demo.members["olena"].id)
    for project_name, day_offset, close_invoice in INVOICES:
        invoice = await seed_draft(session, demo, caller, project_name, day_offset)
        issue_date = demo.get_date(day_offset + 1)
        sequence_number = await get_next_sequence_number(session, settings, issue_date.year)
        await issue_invoice(session, caller, invoice.id)
        invoice.sequence_number = sequence_number
        invoice.number = format_invoice_number(issue_date.year, sequence_number)
        invoice.issue_date = issue_date
        invoice.due_date = issue_date + timedelta(days=settings.payment_term_days)
        if close_invoice:
            await close_invoice(session, caller, invoice.id)
    await seed_draft(session, demo, caller, "Фірмовий стиль", -1)
