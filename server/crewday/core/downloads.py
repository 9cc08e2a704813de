from typing import Any
from urllib.parse import quote

from fastapi import Response


def describe_download(media_type: str) -> dict[str, Any]:
    """Return the route options that document a binary response of `media_type` in OpenAPI."""
    content = {media_type: {"schema": {"type": "string", "format": "binary"}}}
    return {"response_class": Response, "responses": {200: {"content": content}}}


def build_document_response(content: bytes, file_name: str, media_type: str) -> Response:
    """Serve a generated document as an attachment. `file_name` may hold any characters."""
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "private, no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type=media_type, headers=headers)
