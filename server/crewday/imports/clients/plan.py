"""Groups the rows of a client list by client, and compares them with the workspace's records."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.clients.models import Client, ClientContact
from crewday.clients.schemas import ClientCreate, ContactCreate
from crewday.core.schemas import MAX_TEXT_LENGTH
from crewday.imports.clients.headings import recognize_fields
from crewday.imports.clients.rows import InvalidRowError, ParsedRow, parse_row
from crewday.imports.clients.schemas import BadRow, ColumnField, RowProblem, SourceColumn, SourceColumns
from crewday.imports.clients.table import Table, trim_row
from crewday.imports.errors import ClientColumnMissingError
from crewday.imports.text import build_name_key, shorten_text

MAX_EXAMPLE_LENGTH = 60

ContactKey = tuple[str, str]


@dataclass(frozen=True)
class ExistingRecords:
    """Both mappings are keyed by the name key of the client."""

    client_ids: dict[str, UUID]
    contact_keys: dict[str, set[ContactKey]]


@dataclass(slots=True)
class PlannedClient:
    values: ClientCreate
    is_archived: bool
    existing_id: UUID | None
    new_contacts: list[ContactCreate] = field(default_factory=list)


def build_contact_keys(contact: Any) -> set[ContactKey]:
    """Two contacts of a client are the same person if they share a name and an email or a phone."""
    name_key = build_name_key(contact.name)
    phone_digits = "".join(filter(str.isdigit, contact.phone or ""))
    return {(name_key, value) for value in (contact.email, phone_digits) if value} or {(name_key, "")}


async def load_existing_records(session: AsyncSession, workspace_id: UUID) -> ExistingRecords:
    # Among clients with one name, the last row wins: the oldest one that is not archived.
    clients = await session.execute(
        select(Client.id, Client.name)
        .where(Client.workspace_id == workspace_id)
        .order_by(Client.archived_at.is_(None), Client.created_at.desc())
    )
    name_keys = {client.id: build_name_key(client.name) for client in clients}
    contacts = await session.execute(
        select(ClientContact.client_id, ClientContact.name, ClientContact.phone, ClientContact.email).where(
            ClientContact.workspace_id == workspace_id
        )
    )
    contact_keys: dict[str, set[ContactKey]] = defaultdict(set)
    for contact in contacts:
        if name_key := name_keys.get(contact.client_id):
            contact_keys[name_key] |= build_contact_keys(contact) | {(build_name_key(contact.name), "")}
    return ExistingRecords({key: client_id for client_id, key in name_keys.items()}, dict(contact_keys))


def describe_columns(table: Table, fields: list[ColumnField]) -> list[SourceColumn]:
    examples: dict[int, str] = {}
    for row in reversed(table.rows):
        examples.update((index, cell) for index, cell in enumerate(row.cells) if cell)
    column_count = max(len(trim_row(table.header).cells), max(examples) + 1)
    return [
        SourceColumn(
            heading=shorten_text(heading, MAX_EXAMPLE_LENGTH),
            example=shorten_text(examples.get(index, ""), MAX_EXAMPLE_LENGTH),
            field=fields[index],
        )
        for index, heading in enumerate(table.header.cells[:column_count])
    ]


def merge_client_values(target: ClientCreate, source: ClientCreate) -> None:
    """Append the notes of a later row, and take its other values where `target` has none."""
    if source.notes and f"\n{source.notes}\n" not in f"\n{target.notes}\n":
        notes = f"{target.notes}\n{source.notes}".strip()
        if len(notes) > MAX_TEXT_LENGTH:
            raise InvalidRowError(RowProblem.TOO_LONG, source.notes)
        target.notes = notes
    target.legal_name = target.legal_name or source.legal_name
    target.tax_id = target.tax_id or source.tax_id
    target.address = target.address or source.address


class ClientPlan:
    """What importing a table would do. Building it blocks: do so in a thread."""

    def __init__(self, table: Table, assigned_fields: list[ColumnField], existing: ExistingRecords) -> None:
        column_count = len(table.header.cells)
        fields = assigned_fields or recognize_fields(table.header.cells)
        fields = (fields + [ColumnField.IGNORED] * column_count)[:column_count]
        self.columns = describe_columns(table, fields)
        if ColumnField.CLIENT not in fields:
            raise ClientColumnMissingError(
                "No column is assigned to the field 'client'",
                server_record=SourceColumns(columns=self.columns, has_header=table.has_header),
            )
        self.has_header = table.has_header
        self.existing = existing
        self.clients_by_name_key: dict[str, PlannedClient] = {}
        self.seen_contacts: set[tuple[str | None, ...]] = set()
        self.existing_contact_count = 0
        self.bad_rows: list[BadRow] = []
        for row in table.rows:
            try:
                self.add_row(parse_row(row, fields))
            except InvalidRowError as error:
                value = shorten_text(error.value, MAX_EXAMPLE_LENGTH)
                self.bad_rows.append(BadRow(row_number=row.number, problem=error.problem, value=value))

    @property
    def clients(self) -> list[PlannedClient]:
        return list(self.clients_by_name_key.values())

    def add_row(self, row: ParsedRow) -> None:
        name_key = build_name_key(row.client.name)
        if client := self.clients_by_name_key.get(name_key):
            merge_client_values(client.values, row.client)
        else:
            existing_id = self.existing.client_ids.get(name_key)
            self.clients_by_name_key[name_key] = PlannedClient(row.client, row.is_archived, existing_id)
        if row.contact:
            self.add_contact(name_key, row.contact)

    def add_contact(self, client_name_key: str, contact: ContactCreate) -> None:
        identity = (
            client_name_key,
            build_name_key(contact.name),
            contact.phone,
            contact.email,
            contact.position,
        )
        if identity in self.seen_contacts:
            return
        self.seen_contacts.add(identity)
        if build_contact_keys(contact) & self.existing.contact_keys.get(client_name_key, set()):
            self.existing_contact_count += 1
        else:
            self.clients_by_name_key[client_name_key].new_contacts.append(contact)
