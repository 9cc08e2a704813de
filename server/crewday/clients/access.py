from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.models import Client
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
