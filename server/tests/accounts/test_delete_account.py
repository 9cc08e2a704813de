from tests.accounts.factories import sign_in
from tests.members.factories import deactivate_colleagues, fetch_member, patch_member
from tests.support.workspace import PASSWORD
from tests.tasks.factories import create_task


async def delete_account(client, password=PASSWORD):
    return await client.post("/account/delete", json={"currentPassword": password})


async def test_deleted_account_has_no_access(workspace, anonymous_client):
    await delete_account(workspace.member)

    assert (await workspace.member.get("/me")).status_code == 401
    assert (await sign_in(anonymous_client, workspace.member.email)).status_code == 401


async def test_personal_data_is_erased_in_every_workspace(workspace, other_workspace):
    member = await other_workspace.add_member(account=workspace.member.account, phone="+48 600 100 200")

    await delete_account(workspace.member)

    erased = await fetch_member(other_workspace.admin, member)
    assert (erased["name"], erased["email"], erased["phone"]) == ("Deleted account", "", None)


async def test_tasks_of_a_deleted_account_stay(workspace):
    task = await create_task(workspace.member)

    await delete_account(workspace.member)

    assert (await workspace.admin.get(f"/tasks/{task['id']}")).json()["creatorId"] == workspace.member.id


async def test_wrong_password_deletes_nothing(workspace):
    response = await delete_account(workspace.member, "a guess")

    assert response.json()["code"] == "wrong_password"
    assert (await workspace.member.get("/me")).status_code == 200


async def test_last_admin_of_a_team_is_refused(workspace):
    response = await delete_account(workspace.admin)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_last_admin_without_colleagues_may_leave(workspace):
    await deactivate_colleagues(workspace)

    assert (await delete_account(workspace.admin)).status_code == 204


async def test_member_of_a_deleted_account_cannot_be_reactivated(workspace):
    await delete_account(workspace.member)

    response = await patch_member(workspace.admin, workspace.member, active=True)

    assert response.json()["code"] == "account_deleted"
