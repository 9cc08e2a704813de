from typing import Annotated, cast
from uuid import UUID

from fastapi import Query, Request
from fastapi.responses import StreamingResponse

from crewday.auth.dependencies import MemberCaller
from crewday.core.requests import MAX_BODY_BYTES, LimitedRequest
from crewday.core.routing import Session, create_router
from crewday.files import service
from crewday.files.access import get_file
from crewday.files.multipart import FILE_FIELD, UploadReader
from crewday.files.responses import build_download_response, build_thumbnail_response
from crewday.files.schemas import FileRead

router = create_router("files")

UPLOAD_SCHEMA = {
    "type": "object",
    "required": [FILE_FIELD],
    "properties": {FILE_FIELD: {"type": "string", "format": "binary"}},
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}


@router.post("/files", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_file(
    request: Request,
    session: Session,
    caller: MemberCaller,
    name: Annotated[str | None, Query(max_length=1000, description="Overrides the part's filename.")] = None,
) -> FileRead:
    # The margin is for multipart boundaries and headers.
    cast(LimitedRequest, request).max_body_bytes = service.MAX_FILE_BYTES + MAX_BODY_BYTES // 16
    reader = UploadReader(request, service.MAX_FILE_BYTES)
    return FileRead.model_validate(await service.store_upload(session, caller, reader, name))


@router.get("/files/{file_key}", response_class=StreamingResponse)
async def download_file(session: Session, caller: MemberCaller, file_key: UUID) -> StreamingResponse:
    return await build_download_response(await get_file(session, caller, file_key))


@router.get("/files/{file_key}/thumbnail", response_class=StreamingResponse)
async def download_thumbnail(session: Session, caller: MemberCaller, file_key: UUID) -> StreamingResponse:
    return await build_thumbnail_response(await get_file(session, caller, file_key))
