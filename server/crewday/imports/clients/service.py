import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.models import Client, ClientContact
from crewday.core.clock import get_now
from crewday.data_jobs.models import DataJob
from crewday.directory.events import emit_directory_changed
from crewday.imports.batches import insert_rows
from crewday.imports.clients.plan import ClientPlan, load_existing_records
from crewday.imports.clients.schemas import ClientImportParameters, ClientImportPreview, PreviewClient
from crewday.imports.clients.table import read_table
from crewday.imports.schemas import ImportResult
from crewday.imports.uploads import SourceFile

MAX_SPREADSHEET_BYTES = 20 * 1024 * 1024


async def build_plan(
    session: AsyncSession, caller: Caller, source: SourceFile, parameters: ClientImportParameters
) -> ClientPlan:
    table = await asyncio.to_thread(read_table, source, parameters.has_header)
    existing = await load_existing_records(session, caller.workspace_id)
    return await asyncio.to_thread(ClientPlan, table, parameters.columns, existing)


async def preview_clients(
    session: AsyncSession, caller: Caller, source: SourceFile, parameters: ClientImportParameters
) -> ClientImportPreview:
    plan = await build_plan(session, caller, source, parameters)
    clients = [
        PreviewClient(
            name=client.values.name,
            is_existing=client.existing_id is not None,
            new_contact_count=len(client.new_contacts),
        )
        for client in plan.clients
    ]
    existing_client_count = sum(client.is_existing for client in clients)
    return ClientImportPreview(
        columns=plan.columns,
        has_header=plan.has_header,
        new_client_count=len(clients) - existing_client_count,
        existing_client_count=existing_client_count,
        new_contact_count=sum(client.new_contact_count for client in clients),
        existing_contact_count=plan.existing_contact_count,
        clients=clients,
        bad_rows=plan.bad_rows,
    )


async def import_clients(
    session: AsyncSession, caller: Caller, job: DataJob, source: SourceFile
) -> ImportResult:
    """Create the new clients and contacts. An existing client only gains contacts."""
    plan = await build_plan(session, caller, source, ClientImportParameters.model_validate(job.options))
    client_rows = [
        dict(client.values, archived_at=get_now() if client.is_archived else None)
        for client in plan.clients
        if client.existing_id is None
    ]
    contact_rows = [
        dict(contact, client_id=client.existing_id or client.values.id)
        for client in plan.clients
        for contact in client.new_contacts
    ]
    await insert_rows(session, job, {Client: client_rows, ClientContact: contact_rows})
    emit_directory_changed(session, caller.workspace_id)
    return ImportResult(client_count=len(client_rows), contact_count=len(contact_rows))
