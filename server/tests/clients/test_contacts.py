import asyncio

import pytest

from tests.clients.factories import create_client, create_contact, get_contact_path


@pytest.fixture
async def client(workspace):
    return await create_client(workspace.admin)


async def list_contacts(member, client):
    return (await member.fetch_json("GET", f"/clients/{client['id']}/contacts"))["items"]


async def test_member_adds_a_contact(workspace, client):
    contact = await create_contact(workspace.member, client, email=" Alicja@Example.com ")

    assert await list_contacts(workspace.colleague, client) == [contact | {"email": "alicja@example.com"}]


async def test_member_edits_a_colleagues_contact(workspace, client):
    contact = await create_contact(workspace.colleague, client, phone="+48 600 000 001")

    saved = await workspace.member.fetch_json(
        "PATCH", get_contact_path(contact), {"phone": None, "updatedAt": contact["updatedAt"]}
    )

    assert (saved["name"], saved["phone"]) == ("Alicja Sikora", None)


async def test_member_deletes_a_contact(workspace, client):
    contact = await create_contact(workspace.colleague, client)

    await workspace.member.fetch_json("DELETE", get_contact_path(contact))

    assert await list_contacts(workspace.member, client) == []


async def test_repeating_an_id_creates_one_contact(workspace, client):
    contact = await create_contact(workspace.member, client)

    await create_contact(workspace.member, client, id=contact["id"])

    assert await list_contacts(workspace.member, client) == [contact]


async def test_malformed_email_is_a_field_error(workspace, client):
    response = await workspace.member.post(
        f"/clients/{client['id']}/contacts", json={"name": "A", "email": "a@"}
    )

    assert response.json()["fields"] == {"email": "invalid"}


async def test_contact_is_not_reachable_through_another_client(workspace, client):
    contact = await create_contact(workspace.member, client)
    other_client = await create_client(workspace.admin, name="Karpaty Travel")

    response = await workspace.member.delete(get_contact_path(contact | {"clientId": other_client["id"]}))

    assert response.status_code == 404


async def test_contact_added_while_its_client_is_deleted_is_no_server_error(workspace, client):
    path = f"/clients/{client['id']}"

    _, response = await asyncio.gather(
        workspace.admin.delete(path), workspace.member.post(f"{path}/contacts", json={"name": "Alicja"})
    )

    assert response.status_code in (201, 404)
