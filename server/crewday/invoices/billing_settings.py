from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now, get_today
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.invoices.errors import NumberingStartedError
from crewday.invoices.models import BillingSettings
from crewday.invoices.numbering import format_invoice_number, get_next_sequence_number, has_numbered_invoice
from crewday.invoices.schemas import BillingSettingsRead, BillingSettingsUpdate, InvoiceSeller
from crewday.workspaces.time_zone import get_workspace_time_zone


async def get_billing_settings(session: AsyncSession, workspace_id: UUID) -> BillingSettings:
    if settings := await session.get(BillingSettings, workspace_id):
        return settings
    await session.execute(insert(BillingSettings).values(workspace_id=workspace_id).on_conflict_do_nothing())
    return await session.get_one(BillingSettings, workspace_id)


async def lock_billing_settings(session: AsyncSession, workspace_id: UUID) -> BillingSettings:
    settings = await get_billing_settings(session, workspace_id)
    await session.refresh(settings, with_for_update=True)
    return settings


async def read_billing_settings(session: AsyncSession, caller: Caller) -> BillingSettingsRead:
    settings = await get_billing_settings(session, caller.workspace_id)
    year = get_today(await get_workspace_time_zone(session, caller.workspace_id)).year
    return BillingSettingsRead(
        **dict(InvoiceSeller.model_validate(settings)),
        tax_rate=settings.tax_rate,
        payment_term_days=settings.payment_term_days,
        starting_number=settings.starting_number,
        can_edit_starting_number=not await has_numbered_invoice(session, settings),
        next_number=format_invoice_number(year, await get_next_sequence_number(session, settings, year)),
        updated_at=settings.updated_at,
    )


async def update_billing_settings(
    session: AsyncSession, caller: Caller, body: BillingSettingsUpdate
) -> BillingSettingsRead:
    settings = await lock_billing_settings(session, caller.workspace_id)
    if body.updated_at != settings.updated_at:
        raise build_conflict_error(await read_billing_settings(session, caller))
    changes = body.get_changes()
    starting_number = changes.get("starting_number", settings.starting_number)
    if starting_number != settings.starting_number and await has_numbered_invoice(session, settings):
        raise NumberingStartedError(
            "startingNumber cannot change after the first invoice is issued",
            fields={"startingNumber": NumberingStartedError.code},
        )
    assign_attributes(settings, changes | {"updated_at": get_now()})
    return await read_billing_settings(session, caller)
