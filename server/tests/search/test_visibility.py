from tests.chats.factories import create_personal_chat
from tests.drives.factories import create_file_item, get_department_drive
from tests.files.factories import upload_file
from tests.messages.factories import delete_message, send_message
from tests.search.factories import attach_task_file, create_record_of_each_kind, list_groups, send_file
from tests.tasks.factories import create_task
from tests.wiki.factories import create_page


async def test_another_workspace_finds_nothing(workspace, other_workspace):
    await create_record_of_each_kind(workspace, "Harbor")

    assert await list_groups(other_workspace.admin, "harbor") == []


async def test_admin_finds_no_message_or_file_of_another_members_chat(workspace):
    chat = await create_personal_chat(workspace.member, workspace.colleague)
    await send_message(workspace.member, chat, "My salary")
    await send_file(workspace.member, chat, "salary.txt")

    assert len(await list_groups(workspace.colleague, "salary")) == 2
    assert await list_groups(workspace.admin, "salary") == []


async def test_department_drive_is_hidden_from_other_departments(workspace):
    drive = await get_department_drive(workspace)
    await create_file_item(workspace.member, name="Budget.txt", driveId=drive["id"])
    other_member = await workspace.add_member(department_id=await workspace.add_department())

    assert len(await list_groups(workspace.colleague, "budget")) == 1
    assert await list_groups(other_member, "budget") == []


async def test_unattached_upload_is_not_found(workspace):
    await upload_file(workspace.member, name="draft.txt")

    assert await list_groups(workspace.colleague, "draft") == []


async def test_deleted_task_and_its_attachment_are_not_found(workspace):
    task = await create_task(workspace.member, title="Budget")
    await attach_task_file(workspace.member, task, "budget.txt")
    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert await list_groups(workspace.member, "budget") == []


async def test_deleted_messages_are_not_found(workspace):
    chat = await create_personal_chat(workspace.member, workspace.colleague)
    await delete_message(workspace.member, await send_message(workspace.member, chat, "Budget"))
    await delete_message(workspace.member, await send_file(workspace.member, chat, "budget.txt"))

    assert await list_groups(workspace.member, "budget") == []


async def test_records_in_the_trash_are_not_found(workspace):
    page = await create_page(workspace.member, title="Budget")
    item = await create_file_item(workspace.member, name="Budget.txt")
    await workspace.member.fetch_json("DELETE", f"/wiki-pages/{page['id']}")
    await workspace.member.fetch_json("DELETE", f"/drive-items/{item['id']}")

    assert await list_groups(workspace.member, "budget") == []


async def test_deactivated_member_is_not_found(workspace):
    await workspace.add_member(name="Marek Lis", active=False)

    assert await list_groups(workspace.member, "marek") == []
