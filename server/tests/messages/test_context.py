from tests.chats.factories import create_team_chat
from tests.messages.factories import send_message


def get_context_path(message):
    return f"/chats/{message['chatId']}/messages/{message['id']}/context"


async def test_context_holds_20_earlier_and_5_later_messages(workspace):
    chat = await create_team_chat(workspace.member)
    messages = [await send_message(workspace.member, chat, str(index)) for index in range(28)]

    context = await workspace.member.fetch_json("GET", get_context_path(messages[21]))

    assert [message["text"] for message in context["items"]] == [str(index) for index in range(1, 27)]


async def test_context_is_hidden_from_an_admin_outside_the_chat(workspace):
    message = await send_message(workspace.member, await create_team_chat(workspace.member))

    response = await workspace.admin.get(get_context_path(message))

    assert response.status_code == 404
