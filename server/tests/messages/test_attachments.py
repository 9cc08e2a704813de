from tests.chats.factories import create_team_chat
from tests.files.factories import upload_file
from tests.messages.factories import delete_message, list_messages, send_message


async def send_file(client, chat):
    file = await upload_file(client, name="Delivery rules.txt")
    return await send_message(client, chat, "", fileKey=file["fileKey"])


async def download_file(client, message):
    return await client.get(f"/files/{message['file']['fileKey']}")


async def test_file_needs_no_text(workspace, chat):
    await send_file(workspace.member, chat)

    [message] = await list_messages(workspace.colleague, chat)

    assert message["file"]["name"] == "Delivery rules.txt"


async def test_only_the_chats_members_download_its_file(workspace, chat):
    message = await send_file(workspace.member, chat)

    assert (await download_file(workspace.colleague, message)).status_code == 200
    assert (await download_file(workspace.admin, message)).status_code == 404


async def test_file_of_another_chat_cannot_be_attached_by_its_key(workspace, chat):
    message = await send_file(workspace.member, chat)
    own_chat = await create_team_chat(workspace.admin)

    response = await workspace.admin.post(
        f"/chats/{own_chat['id']}/messages", json={"fileKey": message["file"]["fileKey"]}
    )

    assert (response.status_code, response.json()["fields"]) == (404, {"fileKey": "not_found"})


async def test_deleting_the_message_ends_access_to_its_file(workspace, chat):
    message = await send_file(workspace.member, chat)

    await delete_message(workspace.member, message)

    assert (await download_file(workspace.colleague, message)).status_code == 404


async def test_reply_names_the_quoted_file(workspace, chat):
    message = await send_file(workspace.member, chat)

    reply = await send_message(workspace.colleague, chat, replyToId=message["id"])

    assert reply["replyTo"]["file"]["name"] == "Delivery rules.txt"
