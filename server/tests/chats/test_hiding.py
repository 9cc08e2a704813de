import pytest

from tests.chats.factories import create_personal_chat, create_team_chat, read_chat
from tests.messages.factories import list_messages, send_message
from tests.notifications.factories import list_notifications


@pytest.fixture
async def chat(workspace):
    chat = await create_personal_chat(workspace.member, workspace.colleague)
    await send_message(workspace.colleague, chat, "Lunch?")
    return chat


async def set_hidden(client, chat, is_hidden=True):
    return await client.put(f"/chats/{chat['id']}/hidden", json={"isHidden": is_hidden})


async def test_chat_is_hidden_up_to_its_last_message_for_the_caller_only(workspace, chat):
    hidden_chat = (await set_hidden(workspace.member, chat)).json()

    assert hidden_chat["hiddenSequence"] == hidden_chat["lastMessage"]["sequence"]
    assert (await read_chat(workspace.colleague, chat))["hiddenSequence"] is None


async def test_both_members_keep_the_history(workspace, chat):
    await set_hidden(workspace.member, chat)

    for client in (workspace.member, workspace.colleague):
        assert [message["text"] for message in await list_messages(client, chat)] == ["Lunch?"]


async def test_hiding_can_be_undone(workspace, chat):
    await set_hidden(workspace.member, chat)

    response = await set_hidden(workspace.member, chat, is_hidden=False)

    assert response.json()["hiddenSequence"] is None


async def test_hiding_reads_the_notification_but_sends_no_read_receipt(workspace, chat):
    await set_hidden(workspace.member, chat)

    [notification] = await list_notifications(workspace.member)
    assert notification["readAt"] is not None
    assert (await read_chat(workspace.colleague, chat))["othersReadSequence"] == 0


async def test_team_chat_cannot_be_hidden(workspace):
    assert (await set_hidden(workspace.member, await create_team_chat(workspace.member))).status_code == 403
