from uuid import uuid4

from tests.invitations.factories import create_invitation
from tests.objectives.factories import create_objective


async def test_list_counts_active_members_and_boards(workspace):
    await workspace.add_member(active=False)

    [department] = (await workspace.member.fetch_json("GET", "/departments"))["items"]

    assert (department["memberCount"], department["boardCount"]) == (3, 1)


async def test_name_is_unique_whatever_its_case(workspace):
    response = await workspace.admin.post("/departments", json={"name": " DESIGN "})

    assert response.json()["fields"] == {"name": "duplicate"}


async def test_repeated_id_returns_the_same_department(workspace):
    body = {"id": str(uuid4()), "name": "Support"}
    department = await workspace.admin.fetch_json("POST", "/departments", body)

    assert await workspace.admin.fetch_json("POST", "/departments", body) == department


async def test_department_with_a_member_cannot_be_deleted(workspace):
    department_id = await workspace.add_department()
    await workspace.add_member(department_id=department_id)

    response = await workspace.admin.delete(f"/departments/{department_id}")

    assert (response.status_code, response.json()["code"]) == (409, "department_in_use")


async def test_department_with_a_board_cannot_be_deleted(workspace):
    department_id = await workspace.add_department()
    await workspace.admin.fetch_json("POST", "/boards", {"departmentId": department_id, "name": "Leads"})

    response = await workspace.admin.delete(f"/departments/{department_id}")

    assert response.json()["message"].endswith("is referenced by boards")


async def test_invitations_and_deactivated_members_do_not_block_deletion(workspace):
    department_id = await workspace.add_department()
    await workspace.add_member(department_id=department_id, active=False)
    await create_invitation(workspace.admin, departmentId=department_id)

    assert (await workspace.admin.delete(f"/departments/{department_id}")).status_code == 204


async def test_department_with_a_goal_cannot_be_deleted(workspace):
    department_id = await workspace.add_department()
    await create_objective(workspace.admin, scope="team", departmentId=department_id)

    response = await workspace.admin.delete(f"/departments/{department_id}")

    assert response.json()["message"].endswith("is referenced by objectives")
