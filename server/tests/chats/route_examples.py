from tests.chats.factories import create_personal_chat, create_team_chat
from tests.support.route_example import RouteExample


async def list_chats(workspace):
    await create_team_chat(workspace.admin)
    return RouteExample("/chats")


async def create_chat(workspace):
    return RouteExample("/chats", {"kind": "personal", "memberIds": [workspace.member.id]})


async def get_chat(workspace):
    chat = await create_team_chat(workspace.admin)
    return RouteExample(f"/chats/{chat['id']}")


async def rename_chat(workspace):
    chat = await create_team_chat(workspace.admin)
    return RouteExample(f"/chats/{chat['id']}", {"title": "Launch", "updatedAt": chat["updatedAt"]})


async def add_chat_members(workspace):
    chat = await create_team_chat(workspace.admin)
    return RouteExample(f"/chats/{chat['id']}/members", {"memberIds": [workspace.member.id]})


async def remove_chat_member(workspace):
    chat = await create_team_chat(workspace.admin, workspace.member)
    return RouteExample(f"/chats/{chat['id']}/members/{workspace.member.id}")


async def set_chat_muted(workspace):
    chat = await create_team_chat(workspace.admin)
    return RouteExample(f"/chats/{chat['id']}/mute", {"isMuted": True})


async def delete_chat(workspace):
    chat = await create_team_chat(workspace.admin)
    return RouteExample(f"/chats/{chat['id']}")


async def set_chat_hidden(workspace):
    chat = await create_personal_chat(workspace.admin, workspace.member)
    return RouteExample(f"/chats/{chat['id']}/hidden", {"isHidden": True})
