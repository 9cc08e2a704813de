import pytest

from tests.clients.factories import create_client, create_contact
from tests.imports.factories import import_clients, list_clients_with_contacts, post_clients


async def preview_clients(admin, *arguments, **params):
    return (await post_clients(admin, *arguments, dryRun=True, **params)).json()


async def test_rows_become_clients_and_contacts(workspace):
    await import_clients(workspace.admin)

    clients = await list_clients_with_contacts(workspace.admin)
    assert [(client["name"], client["notes"], client["contacts"]) for client in clients] == [
        ("Northwind Books", "Met at the spring fair", []),
        (
            "Żuraw Logistics",
            "Pays by transfer, net 14",
            [
                ("Łucja Wójcik", "+48 601 234 567", "lucja@zuraw.example", "Owner"),
                ("Marek Zając", "+48602345678", "marek@zuraw.example", "Accountant"),
            ],
        ),
        (
            "Кав’ярня Зерно",
            "Дзвонити після 10:00",
            [("Ірина Бойко", "0501234567", "iryna@zerno.example", "Директорка")],
        ),
    ]


async def test_names_that_differ_in_case_and_spacing_are_one_client(workspace):
    await import_clients(workspace.admin, "Client,Notes\nКав’ярня Зерно,First\nКАВ'ЯРНЯ  зерно,Second")

    (client,) = await list_clients_with_contacts(workspace.admin)
    assert (client["name"], client["notes"]) == ("Кав’ярня Зерно", "First\nSecond")


async def test_first_and_last_name_columns_are_joined(workspace):
    await import_clients(workspace.admin, "Company,First name,Last name\nAcme,Lena,Maj")

    (client,) = await list_clients_with_contacts(workspace.admin)
    assert client["contacts"] == [("Lena Maj", None, None, None)]


async def test_name_is_the_client_column_if_there_is_no_other(workspace):
    preview = await preview_clients(workspace.admin, "Name,Phone\nAcme,1")

    assert [column["field"] for column in preview["columns"]] == ["client", "phone"]


async def test_repeating_an_import_creates_nothing(workspace):
    await import_clients(workspace.admin)
    expected_clients = await list_clients_with_contacts(workspace.admin)

    await import_clients(workspace.admin)

    assert await list_clients_with_contacts(workspace.admin) == expected_clients


async def test_existing_client_gains_contacts_and_keeps_its_notes(workspace):
    await create_client(workspace.admin, name="żuraw logistics", notes="Ours")

    await import_clients(workspace.admin)

    client = (await list_clients_with_contacts(workspace.admin))[1]
    assert (client["name"], client["notes"], len(client["contacts"])) == ("żuraw logistics", "Ours", 2)


async def test_preview_separates_new_from_existing_records(workspace):
    client = await create_client(workspace.admin, name="Żuraw Logistics")
    await create_contact(workspace.admin, client, name="Łucja Wójcik", phone="+48601234567")

    preview = await preview_clients(workspace.admin)

    assert (preview["newClientCount"], preview["existingClientCount"]) == (2, 1)
    assert (preview["newContactCount"], preview["existingContactCount"]) == (2, 1)


async def test_preview_writes_nothing(workspace):
    await preview_clients(workspace.admin)

    assert await list_clients_with_contacts(workspace.admin) == []


@pytest.mark.parametrize(
    ("line", "expected_problem"),
    [
        (",Lena,,", "missing_client"),
        ("---", "missing_client"),
        ("Acme,Lena,,lena.example", "invalid_email"),
        ("A" * 201, "too_long"),
        ("Acme,Lena,3.80501E+11,", "corrupted_value"),
        ("Acme,Lena,#NAME?,", "corrupted_value"),
        ("Acme, Inc,Lena,1,lena@acme.example", "extra_cells"),
    ],
)
async def test_preview_reports_a_bad_row_by_its_number(workspace, line, expected_problem):
    preview = await preview_clients(workspace.admin, f"Title\nClient,Contact,Phone,Email\nZerno\n\n{line}")

    assert [(row["rowNumber"], row["problem"]) for row in preview["badRows"]] == [(5, expected_problem)]


async def test_import_skips_bad_rows(workspace):
    await import_clients(workspace.admin, "Client,Email\nAcme,not an email\nZerno,")

    assert [client["name"] for client in await list_clients_with_contacts(workspace.admin)] == ["Zerno"]


async def test_missing_client_column_returns_the_columns_to_assign(workspace):
    response = await post_clients(workspace.admin, "Our partners\nWho;Phone\nAcme;0501")

    assert response.json()["serverRecord"]["columns"] == [
        {"heading": "Who", "example": "Acme", "field": "ignored"},
        {"heading": "Phone", "example": "0501", "field": "phone"},
    ]


async def test_columns_can_be_reassigned(workspace):
    await import_clients(workspace.admin, "Client,Who,Phone\nLena,Acme,1", columns=["contact", "client"])

    (client,) = await list_clients_with_contacts(workspace.admin)
    assert (client["name"], client["contacts"]) == ("Acme", [("Lena", None, None, None)])


async def test_list_without_a_header_keeps_its_first_rows(workspace):
    content = "Acme,\nZerno,+380 50 123 4567\nŻuraw,"

    preview = await preview_clients(workspace.admin, content, columns=["client", "phone"])

    assert [client["name"] for client in preview["clients"]] == ["Acme", "Zerno", "Żuraw"]


async def test_list_without_a_header_is_reported_with_its_columns(workspace):
    response = await post_clients(workspace.admin, "Acme,lena@acme.example")

    assert response.json()["serverRecord"]["hasHeader"] is False


async def test_header_can_be_declared_absent(workspace):
    await import_clients(workspace.admin, "Acme\nZerno", columns=["client"], hasHeader=False)

    assert [client["name"] for client in await list_clients_with_contacts(workspace.admin)] == [
        "Acme",
        "Zerno",
    ]


async def test_manager_cannot_import_clients(workspace):
    assert (await post_clients(workspace.manager)).status_code == 403
