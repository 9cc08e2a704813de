"""Writes a workspace into a ZIP file, one batch of rows or one chunk of a file at a time."""

from pathlib import Path
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.errors import NotFoundError
from crewday.data_jobs.service import report_progress
from crewday.exports.tables import EXPORTED_TABLES, select_exported_rows
from crewday.files.models import StoredFile
from crewday.files.service import open_file

FORMAT_VERSION = 1
ROW_BATCH_SIZE = 500
TABLES_PROGRESS_SHARE = 0.4
FILES_PROGRESS_SHARE = 0.5


def open_entry(archive: ZipFile, path: str, compression: int = ZIP_DEFLATED) -> IO[bytes]:
    entry = ZipInfo(path, get_now().timetuple()[:6])
    entry.compress_type = compression
    return archive.open(entry, "w", force_zip64=True)


async def write_table(session: AsyncSession, caller: Caller, archive: ZipFile, table_name: str) -> int:
    """Write a JSON array with one row on each line, and return the row count."""
    statement = select_exported_rows(table_name, caller)
    keys = [to_camel(column.name) for column in statement.selected_columns]
    result = await session.stream(statement)
    row_count = 0
    with open_entry(archive, f"data/{table_name}.json") as entry:
        entry.write(b"[")
        async for rows in result.partitions(ROW_BATCH_SIZE):
            lines = [to_json(dict(zip(keys, row, strict=True))) for row in rows]
            entry.write((b",\n" if row_count else b"\n") + b",\n".join(lines))
            row_count += len(rows)
        entry.write(b"\n]\n")
    return row_count


async def write_files(archive: ZipFile, files: list[StoredFile], job_id: UUID) -> list[UUID]:
    """Copy `files` from storage, and return the keys of those that storage has lost."""
    missing_keys = []
    for index, file in enumerate(files):
        await report_progress(job_id, TABLES_PROGRESS_SHARE + FILES_PROGRESS_SHARE * index / len(files))
        try:
            chunks = await open_file(file)
        except NotFoundError:
            missing_keys.append(file.id)
            continue
        # Most uploads are pictures and documents that are compressed already.
        with open_entry(archive, f"files/{file.id}/{file.name}", ZIP_STORED) as entry:
            async for chunk in chunks:
                entry.write(chunk)
    return missing_keys


async def write_archive(path: Path, caller: Caller, job_id: UUID) -> None:
    """Blocks the event loop while it writes, so only a worker calls it."""
    row_counts = {}
    with ZipFile(path, "w") as archive:
        async with begin_transaction() as session:
            # One snapshot of all tables, so that no row refers to one that is missing.
            await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            for index, table_name in enumerate(EXPORTED_TABLES):
                await report_progress(job_id, TABLES_PROGRESS_SHARE * index / len(EXPORTED_TABLES))
                row_counts[table_name] = await write_table(session, caller, archive, table_name)
            file_rows = await session.execute(select_exported_rows("files", caller))
            files = [StoredFile(**row) for row in file_rows.mappings()]
        manifest = {
            "formatVersion": FORMAT_VERSION,
            "exportedAt": get_now(),
            "exportedBy": caller.member_id,
            "rowCounts": row_counts,
            "missingFileKeys": await write_files(archive, files, job_id),
        }
        with open_entry(archive, "manifest.json") as entry:
            entry.write(to_json(manifest, indent=2))
