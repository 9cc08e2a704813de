"""Describes XLSX workbooks, and returns them as bytes or as a download."""

import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from fastapi import Response

from crewday.core.downloads import build_document_response

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

CellValue = str | int | float | Decimal | date | datetime | None


@dataclass(frozen=True)
class Column:
    header: str
    width: int = 14


@dataclass(frozen=True)
class Sheet:
    """`title` has at most 31 characters. An aware datetime is written as the time in its own zone."""

    title: str
    columns: Sequence[Column]
    rows: Iterable[Sequence[CellValue]]


def build_workbook(sheets: Iterable[Sheet]) -> bytes:
    """Blocks while it writes: call it from a worker or a thread."""
    # Imported here to keep openpyxl out of the memory of processes that write no workbook.
    from crewday.core.xlsx_writer import write_xlsx

    return write_xlsx(sheets)


async def build_workbook_response(file_stem: str, sheets: Iterable[Sheet]) -> Response:
    content = await asyncio.to_thread(build_workbook, sheets)
    return build_document_response(content, f"{file_stem}.xlsx", XLSX_MEDIA_TYPE)
