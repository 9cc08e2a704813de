from tests.chats.factories import create_team_chat
from tests.messages import factories
from tests.support.route_example import RouteExample


async def create_admin_message(workspace):
    return await factories.send_message(workspace.admin, await create_team_chat(workspace.admin))


async def list_messages(workspace):
    message = await create_admin_message(workspace)
    return RouteExample(f"/chats/{message['chatId']}/messages")


async def send_message(workspace):
    chat = await create_team_chat(workspace.admin)
    return RouteExample(f"/chats/{chat['id']}/messages", {"text": "Hello"})


async def edit_message(workspace):
    message = await create_admin_message(workspace)
    return RouteExample(
        factories.get_message_path(message), {"text": "Hi", "updatedAt": message["updatedAt"]}
    )


async def delete_message(workspace):
    return RouteExample(factories.get_message_path(await create_admin_message(workspace)))


async def mark_chat_read(workspace):
    message = await create_admin_message(workspace)
    return RouteExample(f"/chats/{message['chatId']}/read", {"messageId": message["id"]})


async def list_context_messages(workspace):
    message = await create_admin_message(workspace)
    return RouteExample(f"/chats/{message['chatId']}/messages/{message['id']}/context")
