from typing import Annotated, Any
from uuid import UUID

from fastapi import Query, Request, Response

from crewday.auth.dependencies import AdminCaller, ManagerCaller
from crewday.core.routing import Session, create_router
from crewday.data_jobs.models import DataJobKind
from crewday.files.router import UPLOAD_BODY
from crewday.imports import service
from crewday.imports.clients.schemas import ClientImportParameters, ClientImportPreview
from crewday.imports.clients.service import MAX_SPREADSHEET_BYTES, preview_clients
from crewday.imports.schemas import ImportRead
from crewday.imports.trello.schemas import TrelloImportParameters, TrelloImportPreview
from crewday.imports.trello.service import MAX_TRELLO_BYTES, preview_board
from crewday.imports.uploads import receive_source_file

router = create_router("imports")

IMPORT_ROUTE_OPTIONS: dict[str, Any] = {
    "openapi_extra": {"requestBody": UPLOAD_BODY},
    "response_description": "The preview of a dry run.",
    "responses": {202: {"model": ImportRead, "description": "The job to follow at GET /imports/{id}."}},
}


@router.post("/imports/clients", **IMPORT_ROUTE_OPTIONS)
async def import_clients(
    request: Request,
    response: Response,
    session: Session,
    caller: AdminCaller,
    parameters: Annotated[ClientImportParameters, Query()],
) -> ClientImportPreview | ImportRead:
    source = await receive_source_file(request, session, parameters.name, MAX_SPREADSHEET_BYTES)
    # The preview also refuses a bad file before any job is stored.
    preview = await preview_clients(session, caller, source, parameters)
    if parameters.dry_run:
        return preview
    response.status_code = 202
    return await service.start_import(session, caller, DataJobKind.CLIENT_IMPORT, source, parameters)


@router.post("/imports/trello", **IMPORT_ROUTE_OPTIONS)
async def import_trello_board(
    request: Request,
    response: Response,
    session: Session,
    caller: ManagerCaller,
    parameters: Annotated[TrelloImportParameters, Query()],
) -> TrelloImportPreview | ImportRead:
    source = await receive_source_file(request, session, parameters.name, MAX_TRELLO_BYTES)
    preview = await preview_board(session, caller, source, parameters)
    if parameters.dry_run:
        return preview
    response.status_code = 202
    return await service.start_import(session, caller, DataJobKind.TRELLO_IMPORT, source, parameters)


@router.get("/imports/{import_id}")
async def get_import(session: Session, caller: ManagerCaller, import_id: UUID) -> ImportRead:
    return await service.read_import(session, caller, import_id)
