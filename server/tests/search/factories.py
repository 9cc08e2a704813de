from tests.chats.factories import create_team_chat
from tests.clients.factories import create_client, create_contact
from tests.drives.factories import create_file_item
from tests.files.factories import upload_file
from tests.messages.factories import send_message
from tests.projects.factories import create_project
from tests.tasks.factories import create_task
from tests.wiki.factories import create_page


async def list_groups(client, query):
    return (await client.fetch_json("GET", "/search", params={"query": query}))["groups"]


async def list_hits(client, kind, query):
    return (await client.fetch_json("GET", f"/search/{kind}", params={"query": query}))["items"]


async def list_titles(client, kind, query):
    return [hit["title"] for hit in await list_hits(client, kind, query)]


async def attach_task_file(client, task, name):
    file = await upload_file(client, name=name)
    await client.fetch_json("POST", f"/tasks/{task['id']}/attachments", {"fileKey": file["fileKey"]})


async def send_file(client, chat, name):
    file = await upload_file(client, name=name)
    return await send_message(client, chat, "", fileKey=file["fileKey"])


async def create_record_of_each_kind(workspace, word):
    admin = workspace.admin
    member = await workspace.add_member(name=word)
    task = await create_task(admin, title=word)
    client = await create_client(admin, name=word)
    await create_contact(admin, client, name=word)
    await create_project(admin, name=word)
    chat = await create_team_chat(admin, member)
    await send_message(admin, chat, word)
    await create_page(admin, title=word)
    await create_file_item(admin, name=f"{word}.txt")
    await attach_task_file(admin, task, f"{word}.txt")
    await send_file(admin, chat, f"{word}.txt")
