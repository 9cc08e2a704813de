import asyncio
from uuid import uuid4

from tests.tasks.factories import create_task, patch_task

KEY_HEADERS = {"Idempotency-Key": "key-1"}


async def post_task(client):
    return await client.post(
        "/tasks", json={"boardId": client.workspace.board_id, "title": "A"}, headers=KEY_HEADERS
    )


async def count_tasks(client):
    return len((await client.fetch_json("GET", "/tasks"))["items"])


async def test_simultaneous_writes_with_one_key_create_one_record(workspace):
    responses = await asyncio.gather(*(post_task(workspace.member) for _ in range(5)))

    assert len({(response.status_code, response.text) for response in responses}) == 1
    assert await count_tasks(workspace.member) == 1


async def test_replay_returns_the_original_response_after_a_later_edit(workspace):
    task = await create_task(workspace.member)
    request = {"url": f"/tasks/{task['id']}", "json": {"title": "B", "updatedAt": task["updatedAt"]}}
    original = await workspace.member.patch(**request, headers=KEY_HEADERS)
    await patch_task(workspace.manager, original.json(), title="C")

    replay = await workspace.member.patch(**request, headers=KEY_HEADERS)

    assert replay.json() == original.json()
    assert (await workspace.member.fetch_json("GET", request["url"]))["title"] == "C"


async def test_replay_of_a_delete_succeeds(workspace):
    task = await create_task(workspace.member)
    await workspace.member.delete(f"/tasks/{task['id']}", headers=KEY_HEADERS)

    replay = await workspace.member.delete(f"/tasks/{task['id']}", headers=KEY_HEADERS)

    assert replay.status_code == 204


async def test_key_is_scoped_to_its_member(workspace):
    await post_task(workspace.member)
    await post_task(workspace.colleague)

    assert await count_tasks(workspace.member) == 2


async def test_key_reused_for_another_route_is_refused(workspace):
    await post_task(workspace.member)

    response = await workspace.member.patch("/me", json={"locale": "pl"}, headers=KEY_HEADERS)

    assert response.status_code == 422


async def test_repeated_client_id_creates_one_record(workspace):
    task_id = str(uuid4())

    await create_task(workspace.member, id=task_id)
    await create_task(workspace.member, id=task_id)

    assert await count_tasks(workspace.member) == 1


async def test_client_id_of_another_workspace_reveals_nothing(workspace, other_workspace):
    task = await create_task(workspace.member)

    response = await other_workspace.admin.post(
        "/tasks", json={"id": task["id"], "boardId": other_workspace.board_id, "title": "A"}
    )

    assert response.status_code == 404
