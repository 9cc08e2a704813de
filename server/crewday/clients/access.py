from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.models import Client, ClientContact
from crewday.core.records import get_workspace_record


async def get_client(
    session: AsyncSession,
    caller: Caller,
    client_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Client:
    return await get_workspace_record(
        session, Client, caller.workspace_id, client_id, field=field, for_update=for_update
    )


async def get_contact(
    session: AsyncSession, caller: Caller, client_id: UUID, contact_id: UUID, *, for_update: bool = False
) -> ClientContact:
    is_of_client = ClientContact.client_id == client_id
    return await get_workspace_record(
        session, ClientContact, caller.workspace_id, contact_id, is_of_client, for_update=for_update
    )
