from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.access import get_client
from crewday.clients.errors import ClientInUseError
from crewday.clients.models import Client
from crewday.clients.queries import read_client
from crewday.clients.schemas import ClientCreate, ClientRead, ClientUpdate
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.directory.events import emit_directory_changed
from crewday.tasks.models import Task


async def create_client(session: AsyncSession, caller: Caller, body: ClientCreate) -> ClientRead:
    if await insert_once(session, Client, dict(body, workspace_id=caller.workspace_id)):
        emit_directory_changed(session, caller.workspace_id)
    return await read_client(session, caller, body.id)


async def update_client(
    session: AsyncSession, caller: Caller, client_id: UUID, body: ClientUpdate
) -> ClientRead:
    client = await get_client(session, caller, client_id, for_update=True)
    if body.updated_at != client.updated_at:
        raise build_conflict_error(await read_client(session, caller, client_id))
    changes = body.get_changes()
    if "is_archived" in changes:
        changes["archived_at"] = (client.archived_at or get_now()) if changes.pop("is_archived") else None
    assign_attributes(client, changes | {"updated_at": get_now()})
    emit_directory_changed(session, caller.workspace_id)
    return await read_client(session, caller, client_id)


async def delete_client(session: AsyncSession, caller: Caller, client_id: UUID) -> None:
    """Delete a client with its contacts. Foreign keys protect one that has projects, tasks or invoices."""
    client = await get_client(session, caller, client_id, for_update=True)
    await session.execute(
        update(Task).where(Task.client_id == client_id, Task.deleted_at.is_not(None)).values(client_id=None)
    )
    await session.delete(client)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ClientInUseError(f"Client {client_id} has linked records; archive it instead") from error
    emit_directory_changed(session, caller.workspace_id)
