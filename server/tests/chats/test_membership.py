import asyncio

import pytest
from sqlalchemy import delete, text

from crewday.chats.models import Chat, ChatMember
from crewday.core.database import begin_transaction
from tests.chats.factories import create_personal_chat, create_team_chat, read_chat
from tests.messages.factories import list_messages, send_message


@pytest.fixture
async def chat(workspace):
    return await create_team_chat(workspace.member, workspace.colleague)


async def add_member(client, chat, member):
    return await client.post(f"/chats/{chat['id']}/members", json={"memberIds": [member.id]})


async def remove_member(client, chat, member):
    return await client.delete(f"/chats/{chat['id']}/members/{member.id}")


async def test_added_member_reads_the_history_with_nothing_unread(workspace, chat):
    await send_message(workspace.member, chat, "Before you joined")

    await add_member(workspace.colleague, chat, workspace.manager)

    assert (await list_messages(workspace.manager, chat))[0]["text"] == "Before you joined"
    assert (await read_chat(workspace.manager, chat))["unreadCount"] == 0


async def test_adding_a_present_member_leaves_no_line(workspace, chat):
    await add_member(workspace.member, chat, workspace.colleague)

    assert await list_messages(workspace.member, chat) == []


async def test_deactivated_member_cannot_be_added(workspace, chat):
    response = await add_member(workspace.member, chat, await workspace.add_member(active=False))

    assert (response.status_code, response.json()["fields"]) == (404, {"memberIds": "not_found"})


async def test_member_cannot_remove_another(workspace, chat):
    assert (await remove_member(workspace.colleague, chat, workspace.member)).status_code == 403


async def test_member_who_left_loses_access(workspace, chat):
    await remove_member(workspace.colleague, chat, workspace.colleague)

    assert (await workspace.colleague.get(f"/chats/{chat['id']}/messages")).status_code == 404


async def test_removed_member_is_told_to_refetch_the_chat(workspace, chat, connect_socket):
    socket = await connect_socket(workspace.colleague.access_token)

    await remove_member(workspace.member, chat, workspace.colleague)

    assert await socket.receive_event("chat:changed") == {"chatId": chat["id"]}


async def test_removed_member_receives_no_more_messages(workspace, chat, connect_socket):
    socket = await connect_socket(workspace.colleague.access_token)
    personal_chat = await create_personal_chat(workspace.member, workspace.colleague)
    await remove_member(workspace.member, chat, workspace.colleague)

    await send_message(workspace.member, chat, "For the team")
    await send_message(workspace.member, personal_chat, "For you")

    assert (await socket.receive_event("message:new"))["text"] == "For you"


async def wait_until_blocking(session):
    """Wait until another connection waits for a lock of the transaction of `session`."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(30):
        while not await session.scalar(statement):
            await session.execute(text("SELECT pg_sleep(0.01)"))


async def test_message_that_waited_for_the_senders_removal_is_refused(workspace, chat):
    async with begin_transaction() as session:
        await session.get(Chat, chat["id"], with_for_update=True)
        await session.execute(
            delete(ChatMember).filter_by(chat_id=chat["id"], member_id=workspace.colleague.id)
        )
        request = asyncio.create_task(
            workspace.colleague.post(f"/chats/{chat['id']}/messages", json={"text": "Hi"})
        )
        await wait_until_blocking(session)

    assert (await request).status_code == 404


async def test_members_of_a_personal_chat_cannot_change(workspace):
    chat = await create_personal_chat(workspace.member, workspace.colleague)

    assert (await add_member(workspace.member, chat, workspace.admin)).status_code == 403
    assert (await remove_member(workspace.member, chat, workspace.member)).status_code == 403
