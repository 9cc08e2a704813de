from uuid import UUID

from fastapi import Response

from crewday.auth.dependencies import AdminCaller
from crewday.core.downloads import describe_download
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.spreadsheets import XLSX_MEDIA_TYPE, build_workbook_response
from crewday.exports import service
from crewday.exports.clients import build_client_sheet
from crewday.exports.schemas import ExportRead

router = create_router("exports")


@router.get("/exports")
async def list_exports(session: Session, caller: AdminCaller, page: PageParameters) -> Page[ExportRead]:
    """List the caller's own workspace exports, newest first."""
    return await service.list_exports(session, caller, page)


@router.post("/exports", status_code=202)
async def start_export(session: Session, caller: AdminCaller) -> ExportRead:
    return await service.start_export(session, caller)


@router.delete("/exports/{export_id}", status_code=204)
async def delete_export(session: Session, caller: AdminCaller, export_id: UUID) -> None:
    await service.delete_export(session, caller, export_id)


@router.get("/exports/clients", **describe_download(XLSX_MEDIA_TYPE))
async def export_clients(session: Session, caller: AdminCaller) -> Response:
    sheet = await build_client_sheet(session, caller)
    return await build_workbook_response(sheet.title, [sheet])
