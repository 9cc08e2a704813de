"""Finds the header and the data rows of a client list."""

import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from pathlib import PurePosixPath

from crewday.imports.clients.headings import recognize_fields
from crewday.imports.clients.readers import MAX_UNPACKED_BYTES, RowReader, SourceRow, open_csv, open_workbook
from crewday.imports.clients.schemas import ColumnField
from crewday.imports.errors import (
    ImportFileTooLargeError,
    MalformedCsvError,
    NoRowsError,
    NotSpreadsheetError,
    TooManyRowsError,
)
from crewday.imports.uploads import SourceFile

MAX_ROW_COUNT = 20_000
HEADER_SEARCH_ROW_COUNT = 30
ZIP_SIGNATURE = b"PK\x03\x04"
CSV_SUFFIXES = ("", ".csv", ".tsv", ".txt")
EMAIL_OR_PHONE = re.compile(r"[^@\s]+@[^@\s]+|\+?(?:[ ()-]*\d){7,}")


@dataclass(frozen=True)
class Table:
    # Row 0, with empty cells, if the file has no header.
    header: SourceRow
    rows: list[SourceRow]

    @property
    def has_header(self) -> bool:
        return self.header.number > 0


def count_filled_cells(row: SourceRow) -> int:
    return len(row.cells) - row.cells.count("")


def score_header(row: SourceRow) -> tuple[int, int]:
    """Rank by recognised headings, and then by width, which tells an unknown header from a title."""
    fields = set(recognize_fields(row.cells)) - {ColumnField.IGNORED}
    return len(fields), count_filled_cells(row)


def find_header(read_rows: RowReader) -> SourceRow:
    """Return the likeliest header among the first rows, or an empty row 0 if there are none."""
    first_rows: list[SourceRow] = []
    # A wrong delimiter also breaks quoting. A real fault is raised again when the data rows are read.
    with suppress(MalformedCsvError):
        first_rows.extend(islice(read_rows(), HEADER_SEARCH_ROW_COUNT))
    return max(first_rows, key=score_header, default=SourceRow(0, []))


def is_data_row(row: SourceRow) -> bool:
    """Tell whether the likeliest header is a client's row, as it is in a file without headings."""
    has_client_heading = ColumnField.CLIENT in recognize_fields(row.cells)
    return not has_client_heading and any(map(EMAIL_OR_PHONE.fullmatch, row.cells))


def trim_row(row: SourceRow) -> SourceRow:
    cells = list(row.cells)
    while cells and not cells[-1]:
        cells.pop()
    return SourceRow(row.number, cells)


def collect_data_rows(rows: Iterator[SourceRow], header: SourceRow) -> list[SourceRow]:
    data_rows: list[SourceRow] = []
    character_count = 0
    for row in rows:
        # Lists that were pasted together repeat the header.
        if row.number > header.number and row.cells != header.cells:
            data_rows.append(trim_row(row))
            character_count += sum(map(len, data_rows[-1].cells))
        if len(data_rows) > MAX_ROW_COUNT:
            raise TooManyRowsError(f"File has more than {MAX_ROW_COUNT} data rows")
        # Any number of XLSX cells can refer to one long shared string.
        if character_count > MAX_UNPACKED_BYTES:
            raise ImportFileTooLargeError(f"Cells hold more than {MAX_UNPACKED_BYTES} characters")
    return data_rows


def read_table(source: SourceFile, has_header: bool | None) -> Table:
    """With `has_header` None, the content decides. Blocks while it parses: call it from a thread."""
    is_workbook = source.content.startswith(ZIP_SIGNATURE)
    if not is_workbook and PurePosixPath(source.name).suffix.lower() not in CSV_SUFFIXES:
        raise NotSpreadsheetError(f"File {source.name!r} is neither CSV nor XLSX")
    with (open_workbook if is_workbook else open_csv)(source.content) as readers:
        candidates = [(find_header(read_rows), read_rows) for read_rows in readers]
        header, read_rows = max(candidates, key=lambda candidate: score_header(candidate[0]))
        if has_header is False or (has_header is None and is_data_row(header)):
            header = SourceRow(0, [""] * len(header.cells))
        rows = collect_data_rows(read_rows(), header)
    if not rows:
        raise NoRowsError("File has no data rows below a header")
    return Table(header, rows)
