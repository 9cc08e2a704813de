from crewday.core.clock import get_now
from tests.members.factories import patch_member
from tests.tasks.factories import create_task


async def test_deactivation_closes_an_open_socket(workspace, connect_socket):
    socket = await connect_socket(workspace.member.access_token)

    await patch_member(workspace.admin, workspace.member, active=False)

    assert await socket.receive_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_next_request_and_refresh_are_refused(workspace):
    await patch_member(workspace.admin, workspace.member, active=False)

    request = await workspace.member.get("/me")
    refresh = await workspace.member.post(
        "/auth/refresh", json={"refreshToken": workspace.member.refresh_token}
    )

    assert (request.status_code, refresh.status_code) == (401, 401)


async def test_running_timer_stops(workspace):
    task = await create_task(workspace.member)
    body = {"taskId": task["id"], "startedAt": get_now().isoformat()}
    await workspace.member.fetch_json("POST", "/time-entries", body)

    await patch_member(workspace.admin, workspace.member, active=False)

    [entry] = (await workspace.admin.fetch_json("GET", "/time-entries", params={"taskId": task["id"]}))[
        "items"
    ]
    assert entry["stoppedAt"] is not None


async def test_response_counts_the_tasks_to_reassign(workspace):
    await create_task(workspace.admin, performerId=workspace.member.id)

    response = await patch_member(workspace.admin, workspace.member, active=False)

    assert response.json()["openTaskCount"] == 1


async def test_other_workspaces_stay(workspace, other_workspace):
    same_account = await other_workspace.add_member(account=workspace.member.account)

    await patch_member(workspace.admin, workspace.member, active=False)

    assert (await same_account.get("/me")).status_code == 200


async def test_reactivated_member_has_access_again(workspace):
    await patch_member(workspace.admin, workspace.member, active=False)

    await patch_member(workspace.admin, workspace.member, active=True)

    assert (await workspace.member.get("/me")).status_code == 200
