from uuid import uuid4

import pytest

from crewday.core.schemas import Locale
from tests.chats.factories import create_personal_chat, create_team_chat
from tests.files.factories import upload_image
from tests.messages.factories import delete_message, mark_read, send_message
from tests.notifications.factories import list_notifications


@pytest.fixture
async def team_chat(workspace):
    return await create_team_chat(workspace.member, workspace.colleague)


async def mute_chat(client, chat):
    await client.fetch_json("PUT", f"/chats/{chat['id']}/mute", {"isMuted": True})


async def list_texts(client):
    return [
        (notification["title"], notification["body"]) for notification in await list_notifications(client)
    ]


async def test_personal_message_notifies_the_recipient_only(workspace, chat):
    await send_message(workspace.member, chat, "Lunch?")

    assert await list_texts(workspace.colleague) == [("Anna Shevchuk", "Lunch?")]
    assert await list_texts(workspace.member) == []


async def test_notification_opens_the_conversation(workspace, chat):
    await send_message(workspace.member, chat)

    [notification] = await list_notifications(workspace.colleague)

    assert notification["target"] == {"screen": "Conversation", "params": {"chatId": chat["id"]}}


async def test_message_sent_again_notifies_once(workspace, chat, connect_socket):
    socket = await connect_socket(workspace.colleague.access_token)
    message_id = str(uuid4())

    await send_message(workspace.member, chat, "First", id=message_id)
    await send_message(workspace.member, chat, "First", id=message_id)
    await send_message(workspace.member, chat, "Second")

    assert [(await socket.receive_event("notification:new"))["body"] for _ in range(2)] == ["First", "Second"]


async def test_photo_is_announced_in_the_recipients_language(workspace):
    recipient = await workspace.add_member(locale=Locale.PL)
    chat = await create_personal_chat(workspace.member, recipient)

    await send_message(workspace.member, chat, "", fileKey=(await upload_image(workspace.member))["fileKey"])

    assert await list_texts(recipient) == [("Anna Shevchuk", "Zdjęcie")]


async def test_muted_chat_does_not_notify(workspace, team_chat):
    await mute_chat(workspace.colleague, team_chat)

    await send_message(workspace.member, team_chat)

    assert await list_texts(workspace.colleague) == []


@pytest.mark.parametrize("is_muted", [False, True])
async def test_mention_notifies_once(workspace, team_chat, is_muted):
    if is_muted:
        await mute_chat(workspace.colleague, team_chat)

    await send_message(
        workspace.member, team_chat, "@Tomasz Baran ready?", mentionIds=[workspace.colleague.id]
    )

    assert await list_texts(workspace.colleague) == [
        ("Anna Shevchuk mentioned you in Design", "@Tomasz Baran ready?")
    ]


async def test_reading_the_chat_reads_its_notification(workspace, chat):
    await mark_read(workspace.colleague, await send_message(workspace.member, chat))

    [notification] = await list_notifications(workspace.colleague)

    assert notification["readAt"] is not None


async def test_deleting_a_message_withdraws_its_notification(workspace, chat):
    await delete_message(workspace.member, await send_message(workspace.member, chat))

    assert await list_texts(workspace.colleague) == []
