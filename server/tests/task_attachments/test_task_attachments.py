import pytest

from tests.files.factories import upload_image
from tests.task_attachments.factories import attach_new_file
from tests.tasks.factories import create_task, patch_task


async def list_attachments(client, task):
    return (await client.fetch_json("GET", f"/tasks/{task['id']}/attachments"))["items"]


async def test_file_attached_twice_is_listed_once(workspace):
    task = await create_task(workspace.member)
    file = await upload_image(workspace.member)

    for _ in range(2):
        await workspace.member.fetch_json(
            "POST", f"/tasks/{task['id']}/attachments", {"fileKey": file["fileKey"]}
        )

    assert [attachment["file"] for attachment in await list_attachments(workspace.colleague, task)] == [file]


async def test_attachment_does_not_conflict_with_an_edit_of_the_task(workspace):
    task = await create_task(workspace.member)
    await attach_new_file(workspace.colleague, task)

    response = await patch_task(workspace.member, task, title="Renamed")

    assert response.status_code == 200


@pytest.mark.parametrize("role", ["colleague", "member", "manager"])
async def test_uploader_and_editors_of_the_task_delete_an_attachment(workspace, role):
    attachment = await attach_new_file(workspace.colleague, await create_task(workspace.member))

    response = await getattr(workspace, role).delete(f"/task-attachments/{attachment['id']}")

    assert response.status_code == 204


async def test_other_member_cannot_delete_an_attachment(workspace):
    attachment = await attach_new_file(workspace.member, await create_task(workspace.member))

    response = await workspace.colleague.delete(f"/task-attachments/{attachment['id']}")

    assert response.status_code == 403
