"""The client list as a sheet that the client import reads back."""

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.models import Client, ClientContact
from crewday.core.spreadsheets import Column, Sheet
from crewday.core.text_search import collate_for_locale
from crewday.imports.clients.headings import HEADINGS
from crewday.imports.clients.schemas import ColumnField
from crewday.notifications.kinds import Translations

SHEET_TITLE = Translations(en="Clients", uk="Клієнти", pl="Klienci")
YES = Translations(en="yes", uk="так", pl="tak")
COLUMN_WIDTH = 26


async def build_client_sheet(session: AsyncSession, caller: Caller) -> Sheet:
    """Build one row per contact, and one for each client that has none."""
    locale = caller.locale
    values_by_field = {
        ColumnField.CLIENT: Client.name,
        ColumnField.CONTACT: ClientContact.name,
        ColumnField.PHONE: ClientContact.phone,
        ColumnField.EMAIL: ClientContact.email,
        ColumnField.POSITION: ClientContact.position,
        ColumnField.NOTES: Client.notes,
        ColumnField.LEGAL_NAME: Client.legal_name,
        ColumnField.TAX_ID: Client.tax_id,
        ColumnField.ADDRESS: Client.address,
        ColumnField.ARCHIVED: case((Client.archived_at.is_not(None), YES.get_text(locale))),
    }
    result = await session.execute(
        select(*values_by_field.values())
        .outerjoin_from(Client, ClientContact)
        .where(Client.workspace_id == caller.workspace_id)
        .order_by(
            collate_for_locale(Client.name, locale), Client.id, collate_for_locale(ClientContact.name, locale)
        )
    )
    columns = [Column(HEADINGS[field].get_text(locale), COLUMN_WIDTH) for field in values_by_field]
    return Sheet(SHEET_TITLE.get_text(locale), columns, result.all())
