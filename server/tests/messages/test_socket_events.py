import asyncio
from uuid import uuid4

import pytest

from tests.chats.factories import read_chat
from tests.messages.factories import edit_message, list_messages, send_message


@pytest.fixture
async def sender_socket(workspace, connect_socket):
    return await connect_socket(workspace.member.access_token)


@pytest.fixture
async def recipient_socket(workspace, connect_socket):
    return await connect_socket(workspace.colleague.access_token)


async def test_send_is_acknowledged_and_delivered(chat, sender_socket, recipient_socket):
    acknowledgement = await sender_socket.call("message:send", {"chatId": chat["id"], "text": "Hello"})

    assert acknowledgement["ok"] is True
    assert await recipient_socket.receive_event("message:new") == acknowledgement["data"] | {
        "canEdit": False,
        "canDelete": False,
    }


async def test_recipient_gets_the_new_unread_count(workspace, chat, recipient_socket):
    await send_message(workspace.member, chat)

    state = await recipient_socket.receive_event("chat:unread")

    assert state == {"chatId": chat["id"], "unreadCount": 1, "readSequence": 0, "revision": 1}


async def test_edit_is_delivered(workspace, chat, recipient_socket):
    await edit_message(workspace.member, await send_message(workspace.member, chat), "Good evening")

    assert (await recipient_socket.receive_event("message:changed"))["text"] == "Good evening"


async def test_message_sent_again_is_stored_and_counted_once(workspace, chat, sender_socket, connect_socket):
    payload = {"id": str(uuid4()), "chatId": chat["id"], "text": "Hello"}
    second_socket = await connect_socket(workspace.member.access_token)

    first, second = await asyncio.gather(
        sender_socket.call("message:send", payload), second_socket.call("message:send", payload)
    )

    assert first == second
    assert len(await list_messages(workspace.colleague, chat)) == 1
    assert (await read_chat(workspace.colleague, chat))["unreadCount"] == 1


async def test_messages_sent_without_waiting_keep_their_order(workspace, chat, sender_socket):
    texts = [str(number) for number in range(20)]

    for text in texts:
        await sender_socket.emit("message:send", {"chatId": chat["id"], "text": text})
    for _ in texts:
        await sender_socket.receive_event("message:new")

    assert [message["text"] for message in await list_messages(workspace.member, chat)] == texts


async def test_outsider_cannot_send(workspace, chat, connect_socket):
    socket = await connect_socket(workspace.admin.access_token)

    acknowledgement = await socket.call("message:send", {"chatId": chat["id"], "text": "Hello"})

    assert acknowledgement["error"]["code"] == "not_found"


@pytest.mark.parametrize("payload", [None, "text", 7, [], {}, {"chatId": "x", "text": 1}, ({}, {}), b"\xff"])
async def test_malformed_payload_gets_an_error_acknowledgement(sender_socket, payload):
    acknowledgement = await sender_socket.call("message:send", payload)

    assert (acknowledgement["ok"], acknowledgement["error"]["code"]) == (False, "invalid_input")


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("x" * 20_001, "too_long"), ("\ud800", "invalid")],
    ids=["too long", "surrogate"],
)
async def test_invalid_text_gets_a_field_error(chat, sender_socket, text, expected_code):
    acknowledgement = await sender_socket.call("message:send", {"chatId": chat["id"], "text": text})

    assert acknowledgement["error"]["fields"] == {"text": expected_code}
