from datetime import timedelta

from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.files.jobs import delete_unattached_files
from crewday.files.models import StoredFile
from crewday.members.models import Member
from tests.files.factories import list_stored_objects, upload_file, upload_image
from tests.task_attachments.factories import attach_new_file
from tests.tasks.factories import create_task


async def get_download_status(client, file):
    return (await client.get(f"/files/{file['fileKey']}")).status_code


async def run_clean_up_after(workspace, *, hours):
    async with begin_transaction() as session:
        await session.execute(
            update(StoredFile)
            .filter_by(workspace_id=workspace.id)
            .values(created_at=StoredFile.created_at - timedelta(hours=hours))
        )
    await run_job(delete_unattached_files)


async def test_key_of_an_unattached_upload_grants_nothing_even_to_an_admin(workspace):
    file = await upload_file(workspace.member)

    assert await get_download_status(workspace.admin, file) == 404


async def test_colleagues_upload_cannot_be_attached_to_gain_access(workspace):
    file = await upload_file(workspace.member)
    task = await create_task(workspace.colleague)

    response = await workspace.colleague.post(
        f"/tasks/{task['id']}/attachments", json={"fileKey": file["fileKey"]}
    )

    assert (response.status_code, response.json()["fields"]) == (404, {"fileKey": "not_found"})


async def test_member_who_sees_the_record_downloads_its_file(workspace):
    attachment = await attach_new_file(workspace.member, await create_task(workspace.member))

    assert await get_download_status(workspace.colleague, attachment["file"]) == 200


async def test_file_is_hidden_with_its_record_from_the_uploader_too(workspace):
    task = await create_task(workspace.member)
    attachment = await attach_new_file(workspace.member, task)
    await attach_new_file(workspace.member, await create_task(workspace.member))

    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert await get_download_status(workspace.member, attachment["file"]) == 404


async def test_deactivated_member_loses_file_access(workspace):
    file = await upload_file(workspace.member)

    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=workspace.member.id).values(active=False))

    assert await get_download_status(workspace.member, file) == 401


async def test_job_removes_an_upload_that_was_never_attached_with_its_thumbnail(workspace):
    file = await upload_image(workspace.member)

    await run_clean_up_after(workspace, hours=25)

    assert (await get_download_status(workspace.member, file), list_stored_objects(workspace)) == (404, [])


async def test_job_keeps_a_recent_upload(workspace):
    file = await upload_file(workspace.member)

    await run_clean_up_after(workspace, hours=23)

    assert await get_download_status(workspace.member, file) == 200


async def test_job_keeps_the_file_of_a_deleted_task_for_undo(workspace):
    task = await create_task(workspace.member)
    attachment = await attach_new_file(workspace.member, task)
    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")

    await run_clean_up_after(workspace, hours=25)
    await workspace.member.fetch_json("POST", f"/tasks/{task['id']}/restore")

    assert await get_download_status(workspace.member, attachment["file"]) == 200


async def test_job_frees_the_file_of_a_deleted_attachment(workspace):
    attachment = await attach_new_file(workspace.member, await create_task(workspace.member))
    await workspace.member.fetch_json("DELETE", f"/task-attachments/{attachment['id']}")

    await run_clean_up_after(workspace, hours=25)

    assert list_stored_objects(workspace) == []
