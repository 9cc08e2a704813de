"""Reads the non-empty rows of a CSV or XLSX file as text."""

import csv
import io
import re
import zipfile
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from datetime import datetime
from functools import partial
from typing import Any, NamedTuple

from crewday.core.errors import ApiError
from crewday.imports.clients.schemas import RowLocation
from crewday.imports.errors import (
    ImportFileTooLargeError,
    MalformedCsvError,
    NotSpreadsheetError,
    NotUtf8Error,
)
from crewday.imports.text import clean_text

DELIMITERS = ",;\t|"
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 10
MAX_UNPACKED_BYTES = 50 * 1024 * 1024
# Excel's own limits.
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_CELL_LENGTH = 32_767


class SourceRow(NamedTuple):
    number: int
    cells: list[str]


# One reading of a file: a CSV with one of the delimiters, or one worksheet. Each call starts at the top.
RowReader = Callable[[], Iterator[SourceRow]]


def decode_csv(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise NotUtf8Error(f"File is not UTF-8 at byte {error.start}; save it as CSV UTF-8") from error
    if "\x00" in text:
        raise NotUtf8Error("File contains NUL bytes, so it is not UTF-8 text; save it as CSV UTF-8")
    return text


def read_csv_rows(text: str, delimiter: str) -> Iterator[SourceRow]:
    # Without `strict`, an unclosed quote would silently absorb all the rows after it.
    records = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, record in enumerate(records, 1):
            cells = [clean_text(cell) if cell else "" for cell in record[:MAX_COLUMN_COUNT]]
            if any(cells):
                yield SourceRow(number, cells)
    except csv.Error as error:
        raise MalformedCsvError(
            f"Row {number + 1} is not valid CSV: {error}", server_record=RowLocation(row_number=number + 1)
        ) from error


@contextmanager
def open_csv(content: bytes) -> Iterator[list[RowReader]]:
    text = decode_csv(content)
    yield [partial(read_csv_rows, text, delimiter) for delimiter in DELIMITERS]


def format_integer(value: int, number_format: str) -> str:
    """Restore the plus sign and the leading zeros that the cell's format shows, as in phone numbers."""
    first_section = re.sub(r"\[.*?\]", "", number_format).partition(";")[0]
    if re.search(r"[.%E]", first_section):
        return str(value)
    # A plus sign, or one in quotes with a country code: \+0 or "+48 "000.
    prefix = re.search(r'(?<=")\+\d+|\+', first_section)
    placeholders = re.sub(r'".*?"', "", first_section)
    return (prefix[0] if prefix else "") + str(value).zfill(placeholders.count("0"))


def format_cell(cell: Any) -> str:
    value = cell.value
    if isinstance(value, str):
        # Excel escapes a carriage return, and openpyxl leaves the escape in the text.
        return clean_text(value[:MAX_CELL_LENGTH].replace("_x000D_", "\r"))
    if isinstance(value, datetime):
        return value.isoformat(" ", "minutes").removesuffix(" 00:00")
    if type(value) is int or (isinstance(value, float) and value.is_integer()):
        return format_integer(int(value), cell.number_format)
    return str(value)


def read_worksheet_rows(worksheet: Any) -> Iterator[SourceRow]:
    # Explicit bounds override the sheet's declared size, which some writers get wrong.
    rows = worksheet.iter_rows(max_row=MAX_SHEET_ROW_COUNT, max_col=MAX_COLUMN_COUNT)
    for number, row in enumerate(rows, 1):
        cells = ["" if cell.value is None else format_cell(cell) for cell in row]
        if any(cells):
            yield SourceRow(number, cells)


def validate_unpacked_size(content: bytes) -> None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        # zipfile never unpacks more than an entry's declared size.
        unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise ImportFileTooLargeError(f"File unpacks to {unpacked_bytes} bytes, above {MAX_UNPACKED_BYTES}")


@contextmanager
def open_workbook(content: bytes) -> Iterator[list[RowReader]]:
    # Imported here to keep openpyxl out of the memory of processes that read no workbook.
    from openpyxl import load_workbook

    try:
        validate_unpacked_size(content)
        with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            yield [partial(read_worksheet_rows, sheet) for sheet in sheets[:MAX_SHEET_COUNT]]
    except ApiError:
        raise
    except Exception as error:
        # openpyxl parses lazily, and has no exception type of its own for a damaged workbook.
        raise NotSpreadsheetError(f"File is not a readable XLSX workbook: {type(error).__name__}") from error
