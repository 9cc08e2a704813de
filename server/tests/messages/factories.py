def get_message_path(message):
    return f"/chats/{message['chatId']}/messages/{message['id']}"


async def send_message(client, chat, text="Good morning", **fields):
    return await client.fetch_json("POST", f"/chats/{chat['id']}/messages", {"text": text, **fields})


async def edit_message(client, message, text, **fields):
    """Send a PATCH with the version in `message`, and return the response whatever its status."""
    body = {"text": text, "updatedAt": message["updatedAt"], **fields}
    return await client.patch(get_message_path(message), json=body)


async def delete_message(client, message):
    return await client.delete(get_message_path(message))


async def fetch_message_page(client, chat, **params):
    return await client.fetch_json("GET", f"/chats/{chat['id']}/messages", params=params)


async def list_messages(client, chat, **params):
    return (await fetch_message_page(client, chat, **params))["items"]


async def mark_read(client, message):
    return await client.fetch_json("POST", f"/chats/{message['chatId']}/read", {"messageId": message["id"]})
