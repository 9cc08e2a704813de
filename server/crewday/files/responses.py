from urllib.parse import quote

from fastapi.responses import StreamingResponse

from crewday.files.models import StoredFile
from crewday.files.names import BINARY_MIME
from crewday.files.service import open_file
from crewday.files.storage import get_thumbnail_path, open_object

# A browser neither sniffs nor runs anything that is sent with these headers.
INERT_CONTENT_HEADERS = {
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "Cache-Control": "private, no-cache",
}
PASSIVE_MIMES = {"image/jpeg", "image/png", "image/webp", "image/gif", "application/pdf"}


async def build_download_response(file: StoredFile) -> StreamingResponse:
    headers = INERT_CONTENT_HEADERS | {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file.name, safe='')}",
        "Content-Length": str(file.size),
    }
    media_type = file.mime if file.mime in PASSIVE_MIMES else BINARY_MIME
    return StreamingResponse(await open_file(file), headers=headers, media_type=media_type)


async def build_thumbnail_response(file: StoredFile) -> StreamingResponse:
    chunks = await open_object(get_thumbnail_path(file))
    return StreamingResponse(chunks, headers=INERT_CONTENT_HEADERS, media_type="image/webp")
