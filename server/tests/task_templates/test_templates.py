import pytest

from tests.task_templates.factories import create_template


async def test_member_reads_templates(workspace):
    template = await create_template(workspace.admin, estimateMin=90, checklist=["Build", "Deploy"])

    page = await workspace.member.fetch_json("GET", "/task-templates")

    assert page["items"] == [template]


async def test_manager_cannot_create_a_template(workspace):
    assert (await workspace.manager.post("/task-templates", json={"title": "Bug"})).status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_manager_cannot_change_a_template(workspace, method):
    template = await create_template(workspace.admin)

    response = await workspace.manager.request(
        method, f"/task-templates/{template['id']}", json={"updatedAt": template["updatedAt"]}
    )

    assert response.status_code == 403


async def test_stale_edit_gets_the_server_record(workspace):
    template = await create_template(workspace.admin)
    path = f"/task-templates/{template['id']}"
    await workspace.admin.fetch_json("PATCH", path, {"checklist": ["A"], "updatedAt": template["updatedAt"]})

    response = await workspace.admin.patch(path, json={"title": "B", "updatedAt": template["updatedAt"]})

    assert (response.status_code, response.json()["serverRecord"]["checklist"]) == (409, ["A"])


async def test_deleted_template_is_not_listed(workspace):
    template = await create_template(workspace.admin)

    await workspace.admin.fetch_json("DELETE", f"/task-templates/{template['id']}")

    assert (await workspace.member.fetch_json("GET", "/task-templates"))["items"] == []
