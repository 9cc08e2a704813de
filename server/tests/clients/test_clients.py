import asyncio

import pytest

from crewday.core.schemas import Locale
from tests.clients.factories import create_client, create_contact, patch_client
from tests.projects.factories import PROJECT_BODY, create_project
from tests.support.queries import capture_queries
from tests.tasks.factories import create_task

RACE_COUNT = 8


async def list_names(member, **params):
    return [client["name"] for client in (await member.fetch_json("GET", "/clients", params=params))["items"]]


@pytest.mark.parametrize("role", ["member", "manager"])
async def test_only_an_admin_changes_a_client(workspace, role):
    member = getattr(workspace, role)
    client = await create_client(workspace.admin)

    responses = [
        await member.post("/clients", json={"name": "Karpaty Travel"}),
        await patch_client(member, client, notes="Calls only"),
        await member.delete(f"/clients/{client['id']}"),
    ]

    assert [response.status_code for response in responses] == [403] * 3


async def test_stale_edit_gets_the_server_version(workspace):
    client = await create_client(workspace.admin)
    await patch_client(workspace.admin, client, notes="First")

    response = await patch_client(workspace.admin, client, notes="Second")

    assert (response.status_code, response.json()["serverRecord"]["notes"]) == (409, "First")


@pytest.mark.parametrize("query", ["zuraw", "ŻURAW log", "ірина", "600 000"])
async def test_search_matches_the_name_or_a_contact(workspace, query):
    await create_client(workspace.admin)
    client = await create_client(workspace.admin, name="Żuraw Logistyka")
    await create_contact(workspace.admin, client, name="Ірина Мельник", phone="+48 600 000 001")

    assert await list_names(workspace.member, query=query) == ["Żuraw Logistyka"]


async def test_clients_sort_in_the_readers_alphabet(workspace):
    reader = await workspace.add_member(locale=Locale.PL)
    for name in ["Żaneta", "Marek", "Łucja", "Lena"]:
        await create_client(workspace.admin, name=name)

    assert await list_names(reader) == ["Lena", "Łucja", "Marek", "Żaneta"]


async def test_archiving_moves_a_client_to_the_archived_list(workspace):
    await patch_client(workspace.admin, await create_client(workspace.admin), isArchived=True)

    assert await list_names(workspace.member) == []
    assert await list_names(workspace.member, isArchived=True) == ["Baltic Foods"]


async def test_archived_client_keeps_its_history(workspace):
    client = await create_client(workspace.admin)
    project = await create_project(workspace.admin, clientId=client["id"])
    await create_task(workspace.member, projectId=project["id"])
    await create_contact(workspace.member, client)

    archived = (await patch_client(workspace.admin, client, isArchived=True)).json()

    assert (archived["projectCount"], archived["openTaskCount"], archived["contactCount"]) == (1, 1, 1)


async def test_client_with_a_project_cannot_be_deleted(workspace):
    client = await create_client(workspace.admin)
    await create_project(workspace.admin, clientId=client["id"])

    response = await workspace.admin.delete(f"/clients/{client['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "client_in_use")


async def test_client_whose_only_task_was_deleted_can_be_deleted(workspace):
    client = await create_client(workspace.admin)
    task = await create_task(workspace.admin, clientId=client["id"])
    await workspace.admin.fetch_json("DELETE", f"/tasks/{task['id']}")

    response = await workspace.admin.delete(f"/clients/{client['id']}")

    assert response.status_code == 204


async def test_either_a_deletion_or_a_simultaneous_new_project_succeeds(workspace):
    for _ in range(RACE_COUNT):
        client = await create_client(workspace.admin)

        responses = await asyncio.gather(
            workspace.admin.delete(f"/clients/{client['id']}"),
            workspace.admin.post("/projects", json=PROJECT_BODY | {"clientId": client["id"]}),
        )

        assert [response.status_code for response in responses] in ([204, 404], [409, 201])


async def test_list_needs_no_query_per_client(workspace):
    for name in ["Baltic Foods", "Karpaty Travel", "Żuraw Logistyka"]:
        await create_client(workspace.admin, name=name)

    with capture_queries() as statements:
        await list_names(workspace.member)

    assert len(statements) == 2
