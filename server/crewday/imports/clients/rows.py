"""Converts one data row into a client and a contact."""

import re
from dataclasses import dataclass

from pydantic import ValidationError

from crewday.clients.schemas import ClientCreate, ContactCreate
from crewday.imports.clients.headings import SEPARATORS_BY_FIELD
from crewday.imports.clients.readers import SourceRow
from crewday.imports.clients.schemas import ColumnField, RowProblem

# What spreadsheets leave of a long number, or of a value with a plus sign that they took for a formula.
SCIENTIFIC_NOTATION = re.compile(r"\d[.,]\d+E\+\d+", re.IGNORECASE)
ERROR_VALUE = re.compile(r"#(N/A|NAME\?|(ERROR|VALUE|REF|NUM|NULL|DIV/0)!)")
# The two ways to protect a number's leading plus or zero in a CSV: ="0501" and '0501.
PROTECTED_NUMBER = re.compile(r"""="(.*)"|'(.*)""")
PLACEHOLDER = re.compile(r"[-–—_=.?*`\s]*")
NUMBER_FIELDS = (ColumnField.PHONE, ColumnField.TAX_ID)
MULTILINE_FIELDS = (ColumnField.NOTES, ColumnField.ADDRESS)
# Line breaks, tabs and no-break spaces, which a search for the same words would not match.
IRREGULAR_WHITESPACE = re.compile(r"[^\S ]+")
TRUE_VALUES = {"yes", "так", "tak", "true", "1", "x"}
FALSE_VALUES = {"no", "ні", "nie", "false", "0", ""}


class InvalidRowError(Exception):
    def __init__(self, problem: RowProblem, value: str) -> None:
        super().__init__(f"{problem}: {value!r}")
        self.problem = problem
        self.value = value


@dataclass(frozen=True, slots=True)
class ParsedRow:
    client: ClientCreate
    contact: ContactCreate | None
    is_archived: bool


def parse_cell(field: ColumnField, cell: str) -> str:
    if field not in MULTILINE_FIELDS:
        cell = IRREGULAR_WHITESPACE.sub(" ", cell)
    is_number = field in NUMBER_FIELDS
    if ERROR_VALUE.fullmatch(cell) or (is_number and SCIENTIFIC_NOTATION.fullmatch(cell)):
        raise InvalidRowError(RowProblem.CORRUPTED_VALUE, cell)
    if is_number and (match := PROTECTED_NUMBER.fullmatch(cell)):
        return match[1] or match[2] or ""
    return cell


def has_value(field: ColumnField, cell: str) -> bool:
    """Outside the notes, a dash or a ruled line is a placeholder for no value."""
    return bool(cell) if field is ColumnField.NOTES else PLACEHOLDER.fullmatch(cell) is None


def collect_values(row: SourceRow, fields: list[ColumnField]) -> dict[ColumnField, str]:
    values = dict.fromkeys(ColumnField, "")
    for field, cell in zip(fields, row.cells, strict=False):
        if field is ColumnField.IGNORED or not has_value(field, cell):
            continue
        if not values[field]:
            values[field] = parse_cell(field, cell)
        elif field in SEPARATORS_BY_FIELD:
            values[field] += SEPARATORS_BY_FIELD[field] + parse_cell(field, cell)
    return values


def parse_boolean(text: str) -> bool:
    if text.casefold() not in TRUE_VALUES | FALSE_VALUES:
        raise InvalidRowError(RowProblem.INVALID_BOOLEAN, text)
    return text.casefold() in TRUE_VALUES


def build_client(values: dict[ColumnField, str]) -> ClientCreate:
    return ClientCreate(
        name=values[ColumnField.CLIENT],
        notes=values[ColumnField.NOTES],
        legal_name=values[ColumnField.LEGAL_NAME],
        tax_id=values[ColumnField.TAX_ID],
        address=values[ColumnField.ADDRESS],
    )


def build_contact(values: dict[ColumnField, str]) -> ContactCreate | None:
    """A phone, email or position without a contact name becomes a contact that is named after the client."""
    name, phone = values[ColumnField.CONTACT], values[ColumnField.PHONE]
    email, position = values[ColumnField.EMAIL], values[ColumnField.POSITION]
    if not (name or phone or email or position):
        return None
    return ContactCreate(
        name=name or values[ColumnField.CLIENT],
        phone=phone or None,
        email=email or None,
        position=position or None,
    )


def parse_row(row: SourceRow, fields: list[ColumnField]) -> ParsedRow:
    """`fields` has one item per column of the header. Raises InvalidRowError."""
    # An unquoted delimiter in a value has shifted the row's later cells.
    if len(row.cells) > len(fields):
        raise InvalidRowError(RowProblem.EXTRA_CELLS, row.cells[-1])
    values = collect_values(row, fields)
    if not values[ColumnField.CLIENT]:
        raise InvalidRowError(RowProblem.MISSING_CLIENT, next(filter(None, row.cells)))
    try:
        return ParsedRow(
            build_client(values), build_contact(values), parse_boolean(values[ColumnField.ARCHIVED])
        )
    except ValidationError as error:
        detail = error.errors()[0]
        problem = RowProblem.INVALID_EMAIL if detail["loc"] == ("email",) else RowProblem.TOO_LONG
        raise InvalidRowError(problem, detail["input"]) from error
