"""Writes XLSX workbooks in which every string is a text cell, never a formula or an error value."""

import re
from collections.abc import Iterable
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from crewday.core.spreadsheets import CellValue, Sheet

INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
FORMULA_PREFIXES = ("=", "+", "-", "@")
NUMBER_FORMATS_BY_TYPE = {Decimal: "#,##0.00", date: "yyyy-mm-dd", datetime: "yyyy-mm-dd hh:mm"}
HEADER_FONT = Font(bold=True)


def build_cell(worksheet: Any, value: CellValue) -> Cell:
    if isinstance(value, str):
        text = INVALID_XML_CHARACTERS.sub("", value)
        cell = WriteOnlyCell(worksheet, text)
        cell.data_type = "s"
        if text.startswith(FORMULA_PREFIXES):
            # Keeps the cell as text after a user edits it.
            cell.quotePrefix = True
        return cell
    cell = WriteOnlyCell(worksheet)
    cell.value = value.replace(tzinfo=None) if isinstance(value, datetime) else value
    if number_format := NUMBER_FORMATS_BY_TYPE.get(type(value)):
        cell.number_format = number_format
    return cell


def write_xlsx(sheets: Iterable[Sheet]) -> bytes:
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.title)
        worksheet.freeze_panes = "A2"
        header_cells = []
        for number, column in enumerate(sheet.columns, 1):
            worksheet.column_dimensions[get_column_letter(number)].width = column.width
            header_cell = build_cell(worksheet, column.header)
            header_cell.font = HEADER_FONT
            header_cells.append(header_cell)
        worksheet.append(header_cells)
        for row in sheet.rows:
            worksheet.append([build_cell(worksheet, value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
