import pytest

from tests.clients.factories import create_client
from tests.projects.factories import (
    PROJECT_BODY,
    create_project,
    create_project_task,
    log_minutes,
    patch_project,
)
from tests.tasks.factories import create_task, patch_task


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("hourlyRate", "-0.01", "too_small"),
        ("hourlyRate", "1e30", "too_big"),
        ("hourlyRate", "40.005", "invalid"),
        ("hourlyRate", "NaN", "invalid"),
        ("currency", "XYZ", "invalid"),
        ("currency", "DEM", "invalid"),
    ],
)
async def test_bad_value_is_a_field_error(workspace, field, value, expected_code):
    response = await workspace.admin.post("/projects", json=PROJECT_BODY | {field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


async def test_rate_and_currency_are_normalised(workspace):
    project = await create_project(workspace.admin, hourlyRate=32.5, currency=" uah")

    assert (project["hourlyRate"], project["currency"]) == ("32.50", "UAH")


@pytest.mark.parametrize("role", ["member", "manager"])
async def test_only_an_admin_changes_a_project(workspace, role):
    member = getattr(workspace, role)
    project = await create_project(workspace.admin)

    responses = [
        await member.post("/projects", json=PROJECT_BODY),
        await patch_project(member, project, status="closed"),
        await member.delete(f"/projects/{project['id']}"),
    ]

    assert [response.status_code for response in responses] == [403] * 3


async def test_project_counts_its_tasks(workspace):
    task = await create_project_task(workspace.admin)
    await create_task(workspace.admin, projectId=task["projectId"], status="done")

    project = await workspace.member.fetch_json("GET", f"/projects/{task['projectId']}")

    assert (project["taskCount"], project["doneTaskCount"]) == (2, 1)


async def test_non_billable_time_is_logged_but_not_unbilled(workspace):
    task = await create_project_task(workspace.admin)
    await log_minutes(workspace.member, task, 30)
    await log_minutes(workspace.member, task, 15, billable=False)

    project = await workspace.admin.fetch_json("GET", f"/projects/{task['projectId']}")

    assert (project["loggedMinutes"], project["unbilledMinutes"]) == (45, 30)


async def test_choosing_a_project_sets_the_tasks_client(workspace):
    client = await create_client(workspace.admin)
    project = await create_project(workspace.admin, clientId=client["id"])

    response = await patch_task(
        workspace.member, await create_task(workspace.member), projectId=project["id"]
    )

    assert response.json()["clientId"] == client["id"]


async def test_task_keeps_its_projects_client(workspace):
    task = await create_project_task(workspace.admin, clientId=(await create_client(workspace.admin))["id"])

    response = await patch_task(workspace.admin, task, clientId=(await create_client(workspace.admin))["id"])

    assert response.json()["clientId"] == task["clientId"]


async def test_changing_the_client_changes_it_on_the_projects_tasks(workspace):
    project = await create_project(workspace.admin)
    task = await create_task(workspace.admin, projectId=project["id"])
    client = await create_client(workspace.admin)

    await patch_project(workspace.admin, project, clientId=client["id"])

    assert await workspace.admin.fetch_json("GET", f"/tasks/{task['id']}") == task | {
        "clientId": client["id"]
    }


async def test_pages_list_active_projects_before_closed_ones(workspace):
    await create_project(workspace.admin, name="Audit", status="closed")
    await create_project(workspace.admin, name="Website")

    first_page = await workspace.member.fetch_json("GET", "/projects", params={"limit": 1})
    second_page = await workspace.member.fetch_json(
        "GET", "/projects", params={"cursor": first_page["nextCursor"]}
    )

    assert [project["name"] for project in first_page["items"] + second_page["items"]] == ["Website", "Audit"]


async def test_project_with_a_task_cannot_be_deleted(workspace):
    task = await create_project_task(workspace.admin)

    response = await workspace.admin.delete(f"/projects/{task['projectId']}")

    assert (response.status_code, response.json()["code"]) == (409, "project_in_use")


async def test_project_whose_only_task_was_deleted_can_be_deleted(workspace):
    task = await create_project_task(workspace.admin)
    await workspace.admin.fetch_json("DELETE", f"/tasks/{task['id']}")

    response = await workspace.admin.delete(f"/projects/{task['projectId']}")

    assert response.status_code == 204


async def test_project_with_time_on_a_deleted_task_cannot_be_deleted(workspace):
    task = await create_project_task(workspace.admin)
    await log_minutes(workspace.member, task, 30)
    await workspace.admin.fetch_json("DELETE", f"/tasks/{task['id']}")

    response = await workspace.admin.delete(f"/projects/{task['projectId']}")

    assert (response.status_code, response.json()["code"]) == (409, "project_in_use")


async def test_stale_edit_gets_the_server_version(workspace):
    project = await create_project(workspace.admin)
    await patch_project(workspace.admin, project, hourlyRate="45")

    response = await patch_project(workspace.admin, project, hourlyRate="50")

    assert (response.status_code, response.json()["serverRecord"]["hourlyRate"]) == (409, "45.00")
