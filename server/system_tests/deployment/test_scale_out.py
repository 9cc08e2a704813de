import asyncio
from collections import Counter

from tests.files.factories import upload_file
from tests.tasks.factories import create_task
from tests.time_entries.factories import format_instant


async def test_event_reaches_a_socket_of_another_process(deployment, workspace, connect_socket):
    socket = await connect_socket(deployment.first_api, workspace.member)
    body = {"boardId": workspace.board_id, "title": "Brief"}

    response = await deployment.second_api.send_request(workspace.manager, "POST", "/tasks", body)

    assert response.json()["id"] in str(await socket.receive_event("task:changed"))


async def test_deactivation_closes_a_socket_of_another_process(deployment, workspace, connect_socket):
    socket = await connect_socket(deployment.first_api, workspace.member)
    path = f"/members/{workspace.member.id}"
    member = await workspace.admin.fetch_json("GET", path)

    body = {"active": False, "updatedAt": member["updatedAt"]}
    await deployment.second_api.send_request(workspace.admin, "PATCH", path, body)

    assert await socket.receive_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_timers_started_through_two_processes_leave_one_running(deployment, workspace):
    task = await create_task(workspace.member)
    apis = [deployment.first_api, deployment.second_api] * 5
    bodies = [{"taskId": task["id"], "startedAt": format_instant(f"09:0{minute}")} for minute in range(10)]

    await asyncio.gather(
        *(
            api.send_request(workspace.member, "POST", "/time-entries", body)
            for api, body in zip(apis, bodies, strict=True)
        )
    )

    entries = await workspace.member.fetch_json("GET", "/time-entries", params={"taskId": task["id"]})
    assert Counter(entry["stoppedAt"] for entry in entries["items"])[None] == 1


async def test_file_in_the_shared_directory_is_served_by_another_process(deployment, workspace):
    file = await upload_file(workspace.member, b"Minutes")

    response = await deployment.second_api.send_request(workspace.member, "GET", f"/files/{file['fileKey']}")

    assert response.content == b"Minutes"
