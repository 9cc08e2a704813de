"""The forms in which people save a client list, and the files that are refused."""

import csv
import unicodedata
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from crewday.imports.clients.readers import MAX_UNPACKED_BYTES
from crewday.imports.clients.service import MAX_SPREADSHEET_BYTES
from tests.imports.factories import (
    CLIENTS_CSV,
    create_workbook,
    import_clients,
    list_clients_with_contacts,
    post_clients,
    save_workbook,
)

ROWS = list(csv.reader(CLIENTS_CSV.splitlines()))
HEADER_LINE, DATA_LINES = CLIENTS_CSV.split("\n", 1)


def join_rows(delimiter):
    return "\n".join(delimiter.join(row) for row in ROWS)


def build_workbook_with_cover_sheet():
    workbook = create_workbook(ROWS)
    workbook.create_sheet("About", 0).append(["Exported from the old CRM"])
    return save_workbook(workbook)


def build_zip(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", content)
    return output.getvalue()


EQUIVALENT_FILES = {
    "semicolons": join_rows(";"),
    "tabs": join_rows("\t"),
    "separator line": "sep=;\n" + join_rows(";"),
    "byte-order mark": "\ufeff" + CLIENTS_CSV,
    "CRLF": CLIENTS_CSV.replace("\n", "\r\n"),
    "CR": CLIENTS_CSV.replace("\n", "\r"),
    "upper-case headings": f"{HEADER_LINE.upper()}\n{DATA_LINES}",
    "Ukrainian headings": f"Клієнт,Контактна особа,Телефон,Ел. пошта,Посада,Примітки\n{DATA_LINES}",
    "Polish headings": f"Firma,Imię i nazwisko,Nr tel.,E-mail,Stanowisko,Uwagi\n{DATA_LINES}",
    "empty rows": CLIENTS_CSV.replace("\n", "\n\n,,,,,\n"),
    "title above the header": f"Clients\nSpring 2027, all regions\n\n{CLIENTS_CSV}",
    "value past the last column that is read": CLIENTS_CSV + "," * 100 + "x",
    "repeated header": f"{CLIENTS_CSV}{HEADER_LINE}\n",
    "spaces around values": "\n".join(" ; ".join(row) for row in ROWS),
    "no-break space in a name": CLIENTS_CSV.replace("Żuraw Logistics", "Żuraw\u00a0Logistics"),
    "line break in a name": CLIENTS_CSV.replace("Northwind Books", '"Northwind\nBooks"'),
    "dashes for empty cells": CLIENTS_CSV.replace("Books,,,,,", "Books,-,—,–,-,"),
    "decomposed letters": unicodedata.normalize("NFD", CLIENTS_CSV),
    "protected leading zero": CLIENTS_CSV.replace("0501234567", '="0501234567"'),
    "protected plus": CLIENTS_CSV.replace("+48", "'+48"),
    "XLSX": save_workbook(create_workbook(ROWS)),
    "XLSX with a title and margins": save_workbook(
        create_workbook([["Our clients"], [], *([None, *row] for row in ROWS)])
    ),
    "XLSX with a cover sheet": build_workbook_with_cover_sheet(),
}


@pytest.mark.parametrize("form", EQUIVALENT_FILES)
async def test_saved_form_gives_the_result_of_the_clean_file(workspace, other_workspace, form):
    await import_clients(other_workspace.admin)

    await import_clients(workspace.admin, EQUIVALENT_FILES[form])

    expected_clients = await list_clients_with_contacts(other_workspace.admin)
    assert await list_clients_with_contacts(workspace.admin) == expected_clients


@pytest.mark.parametrize(
    ("value", "number_format", "expected_phone"),
    [
        (380501234567, "General", "380501234567"),
        (501234567, "0000000000", "0501234567"),
        (48601234567, r"\+0", "+48601234567"),
        (601234567, '"+48 "000 000 000', "+48601234567"),
        (501234567, '"+380"000000000', "+380501234567"),
    ],
)
async def test_numeric_phone_cell_keeps_what_its_format_shows(
    workspace, value, number_format, expected_phone
):
    workbook = create_workbook([["Client", "Phone"], ["Zerno", value]])
    workbook.active["B2"].number_format = number_format

    await import_clients(workspace.admin, save_workbook(workbook), "clients.xlsx")

    (client,) = await list_clients_with_contacts(workspace.admin)
    assert client["contacts"] == [("Zerno", expected_phone, None, None)]


REFUSED_FILES = {
    "Windows-1251": ("a.csv", "Клієнт\nЗерно".encode("cp1251"), "import_not_utf8"),
    "Windows-1250": ("a.csv", "Klient\nŻuraw".encode("cp1250"), "import_not_utf8"),
    "UTF-16": ("a.csv", CLIENTS_CSV.encode("utf-16"), "import_not_utf8"),
    "UTF-16 without a mark": ("a.csv", "Client\nAcme".encode("utf-16-le"), "import_not_utf8"),
    "PDF": ("a.pdf", b"%PDF-1.7", "import_not_spreadsheet"),
    "XLS": ("a.xls", b"\xd0\xcf\x11\xe0", "import_not_spreadsheet"),
    "other ZIP": ("a.xlsx", build_zip(b"text"), "import_not_spreadsheet"),
    "truncated XLSX": ("a.xlsx", EQUIVALENT_FILES["XLSX"][:1000], "import_not_spreadsheet"),
    "empty": ("a.csv", b"", "import_no_rows"),
    "header only": ("a.csv", HEADER_LINE, "import_no_rows"),
    "no client column": ("a.csv", "Phone,Email\n1,a@b.example", "import_client_column_missing"),
    "unclosed quote": ("a.csv", 'Client,Notes\nAcme,"Call\nZerno,', "import_malformed_csv"),
    "20,001 rows": ("a.csv", "Client\n" + "Acme\n" * 20_001, "import_too_many_rows"),
}


@pytest.mark.parametrize("form", REFUSED_FILES)
async def test_bad_file_is_refused_with_its_cause(workspace, form):
    name, content, expected_code = REFUSED_FILES[form]

    response = await post_clients(workspace.admin, content, name)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_file_of_20000_rows_is_accepted(workspace):
    response = await post_clients(workspace.admin, "Client\n" + "Acme\n" * 20_000, dryRun=True)

    assert response.json()["newClientCount"] == 1


async def test_file_past_the_size_limit_is_refused(workspace):
    response = await post_clients(workspace.admin, b"a" * (MAX_SPREADSHEET_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "import_file_too_large")


async def test_workbook_past_the_unpacked_limit_is_refused(workspace):
    response = await post_clients(workspace.admin, build_zip(b" " * (MAX_UNPACKED_BYTES + 1)), "a.xlsx")

    assert (response.status_code, response.json()["code"]) == (413, "import_file_too_large")


async def test_malformed_csv_names_its_row(workspace):
    response = await post_clients(workspace.admin, 'Client,Notes\nAcme,\nZerno,"Call\nŻuraw,')

    assert response.json()["serverRecord"] == {"rowNumber": 3}
