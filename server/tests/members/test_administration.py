import asyncio

import pytest

from crewday.members.models import Role
from tests.members.factories import fetch_member, patch_member
from tests.notifications.factories import list_notifications
from tests.tasks.factories import create_task


async def test_new_role_applies_to_the_next_request(workspace):
    await patch_member(workspace.admin, workspace.member, role="admin")

    assert (await workspace.member.get("/invitations")).status_code == 200


async def test_department_of_another_workspace_is_refused(workspace, other_workspace):
    response = await patch_member(
        workspace.admin, workspace.member, departmentId=other_workspace.department_id
    )

    assert response.json()["fields"] == {"departmentId": "not_found"}


async def test_stale_version_gets_the_server_record(workspace):
    stale = await fetch_member(workspace.admin, workspace.member)
    await patch_member(workspace.admin, workspace.member, role="manager")

    response = await workspace.admin.patch(
        f"/members/{stale['id']}", json={"role": "admin", "updatedAt": stale["updatedAt"]}
    )

    assert (response.status_code, response.json()["serverRecord"]["role"]) == (409, "manager")


@pytest.mark.parametrize("change", [{"role": "manager"}, {"active": False}])
async def test_last_active_admin_stays(workspace, change):
    await workspace.add_member(Role.ADMIN, active=False)

    response = await patch_member(workspace.admin, workspace.admin, **change)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_two_admins_cannot_both_step_down_at_once(workspace):
    admins = [workspace.admin, await workspace.add_member(Role.ADMIN)]

    responses = await asyncio.gather(*(patch_member(admin, admin, role="member") for admin in admins))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_only_open_tasks_are_reassigned(workspace):
    tasks = [
        await create_task(workspace.admin, performerId=workspace.member.id, status=status)
        for status in ("new", "done")
    ]

    await workspace.admin.fetch_json(
        "POST", f"/members/{workspace.member.id}/reassign-tasks", {"performerId": workspace.colleague.id}
    )

    stored_tasks = [await workspace.admin.fetch_json("GET", f"/tasks/{task['id']}") for task in tasks]
    assert [task["performerId"] for task in stored_tasks] == [workspace.colleague.id, workspace.member.id]


async def test_new_performer_gets_one_notification(workspace):
    for _ in range(2):
        await create_task(workspace.admin, performerId=workspace.member.id)

    await workspace.admin.fetch_json(
        "POST", f"/members/{workspace.member.id}/reassign-tasks", {"performerId": workspace.colleague.id}
    )

    [notification] = await list_notifications(workspace.colleague)
    assert notification["body"] == "Anna Shevchuk · open tasks: 2"


async def test_tasks_cannot_go_to_a_deactivated_member(workspace):
    former = await workspace.add_member(active=False)

    response = await workspace.admin.post(
        f"/members/{workspace.member.id}/reassign-tasks", json={"performerId": former.id}
    )

    assert response.json()["fields"] == {"performerId": "not_found"}
