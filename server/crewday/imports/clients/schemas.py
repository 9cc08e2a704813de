from enum import StrEnum

from pydantic import Field

from crewday.core.schemas import Schema
from crewday.imports.schemas import ImportParameters


class ColumnField(StrEnum):
    CLIENT = "client"
    CONTACT = "contact"
    PHONE = "phone"
    EMAIL = "email"
    POSITION = "position"
    NOTES = "notes"
    LEGAL_NAME = "legal_name"
    TAX_ID = "tax_id"
    ADDRESS = "address"
    ARCHIVED = "archived"
    IGNORED = "ignored"


class ClientImportParameters(ImportParameters):
    columns: list[ColumnField] = Field(
        default=[], description="The field of each column, in order. Defaults to the recognised headings."
    )
    has_header: bool | None = Field(
        default=None, description="False reads every row as data. By default the content decides."
    )


class SourceColumn(Schema):
    heading: str
    example: str = Field(description="The column's first value.")
    field: ColumnField


class SourceColumns(Schema):
    columns: list[SourceColumn]
    has_header: bool


class RowProblem(StrEnum):
    MISSING_CLIENT = "missing_client"
    EXTRA_CELLS = "extra_cells"
    TOO_LONG = "too_long"
    INVALID_EMAIL = "invalid_email"
    CORRUPTED_VALUE = "corrupted_value"
    INVALID_BOOLEAN = "invalid_boolean"


class RowLocation(Schema):
    row_number: int = Field(
        description="As a spreadsheet shows it: the first row is 1, and empty rows count."
    )


class BadRow(RowLocation):
    problem: RowProblem
    value: str


class PreviewClient(Schema):
    name: str
    is_existing: bool
    new_contact_count: int


class ClientImportPreview(SourceColumns):
    new_client_count: int
    existing_client_count: int
    new_contact_count: int
    existing_contact_count: int
    clients: list[PreviewClient]
    bad_rows: list[BadRow] = Field(description="The import skips these rows.")
