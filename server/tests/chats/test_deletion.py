from datetime import timedelta

import pytest
import time_machine

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.files.jobs import delete_unattached_files
from crewday.files.models import StoredFile
from tests.chats.factories import (
    build_client_chat_body,
    create_personal_chat,
    create_team_chat,
    delete_chat,
    read_chat,
)
from tests.files.factories import upload_file
from tests.messages.factories import list_messages, send_message
from tests.notifications.factories import list_notifications


@pytest.fixture
async def chat(workspace):
    return await create_team_chat(workspace.member, workspace.colleague, workspace.manager, workspace.admin)


@pytest.fixture
async def file_key(workspace, chat):
    file = await upload_file(workspace.member)
    await send_message(workspace.member, chat, "", fileKey=file["fileKey"])
    return file["fileKey"]


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("member", 204), ("admin", 204), ("manager", 403), ("colleague", 403)],
)
async def test_only_the_creator_or_an_admin_deletes(workspace, chat, client_name, expected_status):
    client = getattr(workspace, client_name)

    assert (await read_chat(client, chat))["canDelete"] is (expected_status == 204)
    assert (await delete_chat(client, chat)).status_code == expected_status


async def test_admin_outside_the_chat_cannot_delete_it(workspace):
    chat = await create_team_chat(workspace.member)

    assert (await delete_chat(workspace.admin, chat)).status_code == 404


async def test_personal_chat_cannot_be_deleted(workspace):
    chat = await create_personal_chat(workspace.admin, workspace.member)

    assert (await delete_chat(workspace.admin, chat)).status_code == 403


async def test_deleted_chat_is_gone_for_its_other_members(workspace, chat):
    original = await send_message(workspace.member, chat)
    await send_message(workspace.colleague, chat, replyToId=original["id"])

    await delete_chat(workspace.member, chat)

    assert (await workspace.colleague.fetch_json("GET", "/chats"))["items"] == []


async def test_members_are_told_to_refetch_the_chat(workspace, chat, connect_socket):
    socket = await connect_socket(workspace.colleague.access_token)

    await delete_chat(workspace.member, chat)

    assert await socket.receive_event("chat:changed") == {"chatId": chat["id"]}


async def test_only_the_deleted_chats_notifications_are_withdrawn(workspace, chat):
    await send_message(workspace.member, chat, "For the team")
    await send_message(workspace.member, chat, "@Tomasz Baran", mentionIds=[workspace.colleague.id])
    personal_chat = await create_personal_chat(workspace.member, workspace.colleague)
    await send_message(workspace.member, personal_chat, "For you")

    await delete_chat(workspace.member, chat)

    assert [item["body"] for item in await list_notifications(workspace.colleague)] == ["For you"]


async def test_deletion_ends_access_to_the_chats_files(workspace, chat, file_key):
    await delete_chat(workspace.member, chat)

    assert (await workspace.colleague.get(f"/files/{file_key}")).status_code == 404


async def test_files_of_a_deleted_chat_are_erased_by_the_next_day(workspace, chat, file_key):
    await delete_chat(workspace.member, chat)

    with time_machine.travel(get_now() + timedelta(hours=25)):
        await run_job(delete_unattached_files)

    async with begin_transaction() as session:
        assert await session.get(StoredFile, file_key) is None


async def test_client_gets_a_new_chat_after_its_chat_is_deleted(workspace):
    body = await build_client_chat_body(workspace)
    old_chat = await workspace.member.fetch_json("POST", "/chats", body)
    await send_message(workspace.member, old_chat)
    await delete_chat(workspace.member, old_chat)

    new_chat = await workspace.colleague.fetch_json("POST", "/chats", body)

    assert await list_messages(workspace.colleague, new_chat) == []
