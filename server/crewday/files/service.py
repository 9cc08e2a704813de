import asyncio
from collections.abc import AsyncIterator
from pathlib import Path
from tempfile import TemporaryFile
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.database import begin_transaction
from crewday.files.models import StoredFile
from crewday.files.multipart import UploadReader
from crewday.files.names import normalize_file_name, resolve_mime
from crewday.files.storage import get_content_path, get_thumbnail_path, open_object, write_object
from crewday.files.thumbnails import create_thumbnail

MAX_FILE_BYTES = 100 * 1024 * 1024
MAX_IMAGE_BYTES = 40 * 1024 * 1024


def build_file(workspace_id: UUID, uploader_id: UUID, name: str, content_type: str) -> StoredFile:
    name = normalize_file_name(name)
    mime = resolve_mime(name, content_type)
    return StoredFile(id=uuid4(), workspace_id=workspace_id, uploader_id=uploader_id, name=name, mime=mime)


async def open_file(file: StoredFile) -> AsyncIterator[bytes]:
    return await open_object(get_content_path(file))


async def read_file(file: StoredFile) -> bytes:
    """Load a small file into memory. Stream a large one with `open_file`."""
    return b"".join([chunk async for chunk in await open_file(file)])


async def store_thumbnail(file: StoredFile) -> None:
    if not file.mime.startswith("image/") or file.size > MAX_IMAGE_BYTES:
        return
    with TemporaryFile() as source:
        async for chunk in await open_file(file):
            await asyncio.to_thread(source.write, chunk)
        thumbnail = await create_thumbnail(source)
    if thumbnail:
        await write_object(get_thumbnail_path(file), thumbnail.content)
        file.width, file.height = thumbnail.source_width, thumbnail.source_height


async def store_file(
    session: AsyncSession, *, workspace_id: UUID, uploader_id: UUID, name: str, content: bytes | Path
) -> StoredFile:
    """Store a file that the server made. Like an upload, it is deleted unless a record holds its key."""
    file = build_file(workspace_id, uploader_id, name, content_type="")
    file.size = (
        len(content) if isinstance(content, bytes) else (await asyncio.to_thread(content.stat)).st_size
    )
    await write_object(get_content_path(file), content)
    await store_thumbnail(file)
    session.add(file)
    await session.flush()
    return file


async def store_upload(
    session: AsyncSession, caller: Caller, reader: UploadReader, name: str | None
) -> StoredFile:
    # An upload can take minutes, and must not occupy a pooled connection meanwhile.
    await session.close()
    part = await reader.read_part()
    file = build_file(caller.workspace_id, caller.member_id, name or part.name, part.content_type)
    # The row commits first, so that the clean-up job also finds the objects of a request that failed.
    async with begin_transaction() as file_session:
        file_session.add(file)
    await write_object(get_content_path(file), reader.read_chunks())
    file.size = reader.byte_count
    await store_thumbnail(file)
    session.add(file)
    return file
