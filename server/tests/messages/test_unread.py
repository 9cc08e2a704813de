from tests.chats.factories import read_chat
from tests.messages.factories import delete_message, mark_read, send_message


async def get_unread_count(client, chat):
    return (await read_chat(client, chat))["unreadCount"]


async def test_message_is_unread_for_the_recipient_only(workspace, chat):
    await send_message(workspace.member, chat)

    assert await get_unread_count(workspace.colleague, chat) == 1
    assert await get_unread_count(workspace.member, chat) == 0


async def test_later_messages_of_others_stay_unread(workspace, chat):
    first = await send_message(workspace.member, chat)
    await send_message(workspace.colleague, chat)
    await send_message(workspace.member, chat)

    await mark_read(workspace.colleague, first)

    assert await get_unread_count(workspace.colleague, chat) == 1


async def test_read_position_never_moves_back(workspace, chat):
    first = await send_message(workspace.member, chat)
    second = await send_message(workspace.member, chat)
    await mark_read(workspace.colleague, second)

    state = await mark_read(workspace.colleague, first)

    assert (state["readSequence"], state["unreadCount"]) == (second["sequence"], 0)


async def test_deleting_an_unread_message_lowers_the_count(workspace, chat):
    await delete_message(workspace.member, await send_message(workspace.member, chat))

    assert await get_unread_count(workspace.colleague, chat) == 0


async def test_deleting_a_read_message_keeps_the_count(workspace, chat):
    first = await send_message(workspace.member, chat)
    await send_message(workspace.member, chat)
    await mark_read(workspace.colleague, first)

    await delete_message(workspace.member, first)

    assert await get_unread_count(workspace.colleague, chat) == 1


async def test_reading_updates_the_members_other_devices(workspace, chat, connect_socket):
    message = await send_message(workspace.member, chat)
    socket = await connect_socket(workspace.colleague.access_token)

    await mark_read(workspace.colleague, message)

    assert (await socket.receive_event("chat:unread"))["unreadCount"] == 0


async def test_sender_learns_that_the_message_was_read(workspace, chat, connect_socket):
    message = await send_message(workspace.member, chat)
    socket = await connect_socket(workspace.member.access_token)

    await mark_read(workspace.colleague, message)

    assert (await socket.receive_event("message:read"))["readSequence"] == message["sequence"]
    assert (await read_chat(workspace.member, chat))["othersReadSequence"] == message["sequence"]
