import pytest
from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.members.models import Member
from tests.chats.factories import create_team_chat
from tests.messages.factories import delete_message, edit_message, list_messages, send_message
from tests.support.queries import capture_queries


async def post_message(client, chat, **body):
    return await client.post(f"/chats/{chat['id']}/messages", json=body)


async def test_longest_text_is_accepted(workspace, chat):
    message = await send_message(workspace.member, chat, "😀" * 20_000)

    assert len(message["text"]) == 20_000


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("я" * 20_001, "too_long"), (" \n", "required"), ("a\x00", "invalid")],
    ids=["too long", "blank", "NUL"],
)
async def test_invalid_text_is_refused(workspace, chat, text, expected_code):
    response = await post_message(workspace.member, chat, text=text)

    assert (response.status_code, response.json()["fields"]) == (422, {"text": expected_code})


async def test_id_of_another_members_message_is_refused(workspace, chat):
    message = await send_message(workspace.member, chat)

    response = await post_message(workspace.colleague, chat, id=message["id"], text="Mine")

    assert (response.status_code, response.json()["fields"]) == (422, {"id": "duplicate"})


async def test_deactivated_member_cannot_be_messaged(workspace, chat):
    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=workspace.colleague.id).values(active=False))

    response = await post_message(workspace.member, chat, text="Are you there?")

    assert response.json()["code"] == "recipient_deactivated"


async def test_reply_quotes_the_start_of_the_original(workspace, chat):
    original = await send_message(workspace.colleague, chat, "x" * 300)

    reply = await send_message(workspace.member, chat, replyToId=original["id"])

    assert (reply["replyTo"]["senderId"], reply["replyTo"]["text"]) == (workspace.colleague.id, "x" * 200)


async def test_reply_cannot_quote_another_chat(workspace, chat):
    private_message = await send_message(workspace.admin, await create_team_chat(workspace.admin))

    response = await post_message(workspace.member, chat, text="Quote", replyToId=private_message["id"])

    assert response.status_code == 404


async def test_mention_of_someone_outside_the_chat_is_dropped(workspace, chat):
    message = await send_message(
        workspace.member, chat, mentionIds=[workspace.admin.id, workspace.colleague.id]
    )

    assert message["mentionIds"] == [workspace.colleague.id]


async def test_edit_keeps_the_position_and_marks_the_message(workspace, chat):
    first = await send_message(workspace.member, chat, "Frist")
    await send_message(workspace.member, chat, "Second")

    await edit_message(workspace.member, first, "First")

    messages = await list_messages(workspace.colleague, chat)
    assert [(message["text"], bool(message["editedAt"])) for message in messages] == [
        ("First", True),
        ("Second", False),
    ]


async def test_stale_edit_gets_the_server_version(workspace, chat):
    message = await send_message(workspace.member, chat)
    await edit_message(workspace.member, message, "From the tablet")

    response = await edit_message(workspace.member, message, "From the phone")

    assert (response.status_code, response.json()["serverRecord"]["text"]) == (409, "From the tablet")


async def test_only_the_sender_changes_a_message(workspace):
    message = await send_message(workspace.member, await create_team_chat(workspace.member, workspace.admin))

    assert (await edit_message(workspace.admin, message, "Changed")).status_code == 403
    assert (await delete_message(workspace.admin, message)).status_code == 403


async def test_deleted_text_is_erased_from_history_and_quotes(workspace, chat):
    original = await send_message(workspace.member, chat, "The door code is 4821")
    await send_message(workspace.colleague, chat, replyToId=original["id"])

    await delete_message(workspace.member, original)

    deleted, reply = await list_messages(workspace.colleague, chat)
    assert (deleted["text"], reply["replyTo"]["text"]) == ("", "")


@pytest.mark.parametrize("recipient_count", [1, 4])
async def test_sending_takes_eleven_queries(workspace, recipient_count):
    recipients = [await workspace.add_member() for _ in range(recipient_count)]
    chat = await create_team_chat(workspace.member, *recipients)

    with capture_queries() as statements:
        await send_message(workspace.member, chat)

    assert len(statements) == 11
