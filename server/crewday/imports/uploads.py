from dataclasses import dataclass
from typing import cast

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.errors import PayloadTooLargeError
from crewday.core.requests import MAX_BODY_BYTES, LimitedRequest
from crewday.files.multipart import UploadReader
from crewday.files.names import normalize_file_name
from crewday.imports.errors import ImportFileTooLargeError


@dataclass(frozen=True)
class SourceFile:
    name: str
    content: bytes


async def receive_source_file(
    request: Request, session: AsyncSession, name: str | None, max_bytes: int
) -> SourceFile:
    # An upload can take minutes, and must not occupy a pooled connection meanwhile.
    await session.close()
    # The margin is for multipart boundaries and headers.
    cast(LimitedRequest, request).max_body_bytes = max_bytes + MAX_BODY_BYTES
    reader = UploadReader(request, max_bytes)
    try:
        part = await reader.read_part()
        content = b"".join([chunk async for chunk in reader.read_chunks()])
    except PayloadTooLargeError as error:
        raise ImportFileTooLargeError(f"File exceeds {max_bytes} bytes") from error
    return SourceFile(normalize_file_name(name or part.name), content)
