import pytest

from tests.development_plans import route_examples
from tests.development_plans.factories import build_item, create_item, get_items_path, patch_item
from tests.support.viewers import get_viewer, list_viewer_cases

METHODS = {"get": "GET", "create": "POST", "update": "PATCH", "delete": "DELETE"}
# person, their Manager, another department's Manager, colleague, Admin
EXPECTED_STATUSES = {
    "get_development_plan": [200, 200, 403, 403, 200],
    "create_development_item": [403, 201, 403, 403, 201],
    "update_development_item": [403, 200, 404, 404, 200],
    "delete_development_item": [403, 204, 404, 403, 204],
}


@pytest.mark.parametrize(("operation_id", "viewer", "expected_status"), list_viewer_cases(EXPECTED_STATUSES))
async def test_access_to_a_plan(workspace, operation_id, viewer, expected_status):
    example = await getattr(route_examples, operation_id)(workspace)
    client = await get_viewer(workspace, viewer)

    response = await example.send_request(client, METHODS[operation_id.split("_")[0]])

    assert response.status_code == expected_status


async def test_person_marks_their_item_done(workspace):
    item = await create_item(workspace.manager, workspace.member)

    response = await patch_item(workspace.member, item, done=True)

    assert response.json()["done"] is True


async def test_colleague_cannot_mark_an_item_done(workspace):
    item = await create_item(workspace.manager, workspace.member)

    response = await patch_item(workspace.colleague, item, done=True)

    assert response.status_code == 404


@pytest.mark.parametrize(("role", "expected_status"), [("manager", 403), ("admin", 201)])
async def test_only_an_admin_edits_their_own_plan(workspace, role, expected_status):
    client = getattr(workspace, role)

    response = await client.post(get_items_path(client), json=build_item())

    assert response.status_code == expected_status


async def test_repeating_the_id_of_a_hidden_item_does_not_return_it(workspace):
    hidden_item = await create_item(workspace.admin, await get_viewer(workspace, "other_manager"))

    response = await workspace.manager.post(
        get_items_path(workspace.member), json=build_item(id=hidden_item["id"])
    )

    assert response.status_code == 404


async def test_items_are_ordered_by_due_date(workspace):
    for due_date in ["2027-06-01", "2027-02-01"]:
        await create_item(workspace.manager, workspace.member, dueDate=due_date)

    plan = await workspace.member.fetch_json("GET", f"/members/{workspace.member.id}/development-plan")

    assert [item["dueDate"] for item in plan["items"]] == ["2027-02-01", "2027-06-01"]


async def test_stale_version_gets_the_server_record(workspace):
    item = await create_item(workspace.manager, workspace.member)
    await patch_item(workspace.manager, item, title="Mentor an intern")

    response = await patch_item(workspace.member, item, done=True)

    assert (response.status_code, response.json()["serverRecord"]["title"]) == (409, "Mentor an intern")
