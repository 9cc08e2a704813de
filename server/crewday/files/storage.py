"""The bytes of files, in a directory or an S3-compatible store."""

import os
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from functools import cache
from pathlib import Path

from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, S3Store

from crewday.core.errors import NotFoundError, UnavailableError
from crewday.files.models import StoredFile
from crewday.files.settings import get_file_settings

Content = bytes | Path | AsyncIterator[bytes]

READ_CHUNK_BYTES = 256 * 1024


@cache
def get_store() -> LocalStore | S3Store:
    settings = get_file_settings()
    if not settings.s3_bucket:
        return LocalStore(settings.files_directory, mkdir=True, automatic_cleanup=True)
    endpoint = settings.s3_endpoint or f"https://s3.{settings.s3_region}.amazonaws.com"
    return S3Store(
        settings.s3_bucket,
        endpoint=endpoint,
        region=settings.s3_region,
        access_key_id=settings.s3_access_key_id,
        secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        # The timeout spans a whole download, which proceeds at the speed of the phone's connection.
        client_options={"allow_http": endpoint.startswith("http://"), "timeout": "2h"},
    )


def get_content_path(file: StoredFile) -> str:
    return f"{file.workspace_id}/{file.id}"


def get_thumbnail_path(file: StoredFile) -> str:
    return f"{get_content_path(file)}.thumbnail"


@contextmanager
def translate_storage_errors(path: str) -> Iterator[None]:
    try:
        yield
    except FileNotFoundError as error:
        raise NotFoundError(f"Object {path} is missing from file storage") from error
    except ObjectStoreError as error:
        raise UnavailableError(f"File storage did not complete the request for {path}") from error


async def write_object(path: str, content: Content) -> None:
    with translate_storage_errors(path):
        # One part at a time bounds the memory of an upload.
        await get_store().put_async(path, content, max_concurrency=1)


async def open_object(path: str) -> AsyncIterator[bytes]:
    """Return the object's chunks. A missing object raises here, before a response has started."""
    with translate_storage_errors(path):
        result = await get_store().get_async(path)
    return (bytes(chunk) async for chunk in result.stream(READ_CHUNK_BYTES))


async def delete_objects(file: StoredFile) -> None:
    for path in (get_content_path(file), get_thumbnail_path(file)):
        with suppress(FileNotFoundError):
            await get_store().delete_async(path)


async def probe_storage() -> None:
    """Raise unless the bucket can be listed, or the directory can be written."""
    store = get_store()
    directory = get_file_settings().files_directory
    if isinstance(store, S3Store):
        await store.list_with_delimiter_async("health")
    elif not os.access(directory, os.W_OK):
        raise PermissionError(f"FILES_DIRECTORY {directory} is missing or not writable")
