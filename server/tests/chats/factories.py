from crewday.clients.models import Client
from tests.support.workspace import insert_record


async def create_personal_chat(client, other_member):
    return await client.fetch_json("POST", "/chats", {"kind": "personal", "memberIds": [other_member.id]})


async def create_team_chat(client, *other_members, title="Design"):
    body = {"kind": "team", "title": title, "memberIds": [member.id for member in other_members]}
    return await client.fetch_json("POST", "/chats", body)


async def build_client_chat_body(workspace):
    client = await insert_record(Client(workspace_id=workspace.id, name="Baltic Foods"))
    return {"kind": "client", "clientId": str(client.id)}


async def read_chat(client, chat):
    return await client.fetch_json("GET", f"/chats/{chat['id']}")


async def delete_chat(client, chat):
    return await client.delete(f"/chats/{chat['id']}")
