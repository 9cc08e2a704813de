from uuid import uuid4

import pytest

from tests.comments.factories import create_comment
from tests.tasks.factories import create_task, patch_task


async def list_texts(client, task_id):
    page = await client.fetch_json("GET", f"/tasks/{task_id}/comments")
    return [comment["text"] for comment in page["items"]]


async def patch_comment(client, comment, text):
    body = {"text": text, "updatedAt": comment["updatedAt"]}
    return await client.patch(f"/comments/{comment['id']}", json=body)


async def test_comments_are_listed_oldest_first(workspace):
    task = await create_task(workspace.manager)
    await create_comment(workspace.member, task, text="First")
    await create_comment(workspace.colleague, task, text="Second")

    assert await list_texts(workspace.manager, task["id"]) == ["First", "Second"]


async def test_comment_does_not_change_the_tasks_version(workspace):
    task = await create_task(workspace.member)
    await create_comment(workspace.colleague, task)

    response = await patch_task(workspace.member, task, title="New title")

    assert (response.status_code, response.json()["commentCount"]) == (200, 1)


async def test_repeated_id_stores_one_comment(workspace):
    task = await create_task(workspace.member)
    comment_id = str(uuid4())

    for _ in range(2):
        await create_comment(workspace.member, task, id=comment_id, text="Once")

    assert await list_texts(workspace.member, task["id"]) == ["Once"]


@pytest.mark.parametrize(("text", "expected_code"), [(" \n", "required"), ("a" * 20_001, "too_long")])
async def test_invalid_text_gets_a_field_error(workspace, text, expected_code):
    task = await create_task(workspace.member)

    response = await workspace.member.post(f"/tasks/{task['id']}/comments", json={"text": text})

    assert (response.status_code, response.json()["fields"]) == (422, {"text": expected_code})


async def test_deleted_task_takes_no_comment(workspace):
    task = await create_task(workspace.member)
    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")

    response = await workspace.member.post(f"/tasks/{task['id']}/comments", json={"text": "Late"})

    assert response.status_code == 404


async def test_edit_is_marked(workspace):
    comment = await create_comment(workspace.member)

    edited_comment = (await patch_comment(workspace.member, comment, "Corrected")).json()

    assert edited_comment["text"] == "Corrected"
    assert edited_comment["editedAt"] is not None


async def test_stale_edit_conflicts(workspace):
    comment = await create_comment(workspace.member)
    await patch_comment(workspace.member, comment, "First edit")

    assert (await patch_comment(workspace.member, comment, "Second edit")).status_code == 409


async def test_admin_cannot_edit_a_members_comment(workspace):
    comment = await create_comment(workspace.member)

    assert (await patch_comment(workspace.admin, comment, "Other words")).status_code == 403


@pytest.mark.parametrize(("role", "expected_status"), [("member", 204), ("manager", 204), ("colleague", 403)])
async def test_only_the_author_or_a_manager_deletes(workspace, role, expected_status):
    comment = await create_comment(workspace.member)

    response = await getattr(workspace, role).delete(f"/comments/{comment['id']}")

    assert response.status_code == expected_status


async def test_comment_reaches_open_screens(connect_socket, workspace):
    task = await create_task(workspace.member)
    socket = await connect_socket(workspace.member.access_token)

    await create_comment(workspace.colleague, task)

    assert (await socket.receive_event("task:changed"))["taskId"] == task["id"]
