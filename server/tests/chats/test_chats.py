import asyncio
from uuid import uuid4

import pytest

from tests.chats.factories import build_client_chat_body, create_personal_chat, create_team_chat, read_chat
from tests.messages.factories import list_messages, send_message
from tests.support.queries import capture_queries


async def list_titles(client, **params):
    page = await client.fetch_json("GET", "/chats", params=params)
    return [chat["title"] for chat in page["items"]]


async def rename_chat(client, chat, title="Launch"):
    return await client.patch(f"/chats/{chat['id']}", json={"title": title, "updatedAt": chat["updatedAt"]})


async def test_two_people_who_start_a_chat_at_once_get_the_same_one(workspace):
    first, second = await asyncio.gather(
        create_personal_chat(workspace.member, workspace.colleague),
        create_personal_chat(workspace.colleague, workspace.member),
    )

    assert first["id"] == second["id"]


async def test_personal_chat_is_titled_after_the_other_member(workspace):
    await create_personal_chat(workspace.member, workspace.colleague)

    assert await list_titles(workspace.member) == ["Tomasz Baran"]
    assert await list_titles(workspace.colleague) == ["Anna Shevchuk"]


@pytest.mark.parametrize(
    ("kind", "expected_fields"),
    [
        ("personal", {"memberIds": "invalid"}),
        ("team", {"title": "required"}),
        ("client", {"clientId": "required"}),
    ],
)
async def test_each_kind_requires_its_own_field(workspace, kind, expected_fields):
    response = await workspace.member.post("/chats", json={"kind": kind})

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_repeated_id_creates_one_team_chat(workspace):
    body = {"id": str(uuid4()), "kind": "team", "title": "Design"}

    await workspace.member.fetch_json("POST", "/chats", body)
    await workspace.member.fetch_json("POST", "/chats", body)

    assert await list_titles(workspace.member) == ["Design"]


async def test_admin_cannot_read_a_chat_of_others(workspace):
    chat = await create_team_chat(workspace.member, workspace.colleague)

    assert await list_titles(workspace.admin) == []
    assert (await workspace.admin.get(f"/chats/{chat['id']}")).status_code == 404
    assert (await workspace.admin.get(f"/chats/{chat['id']}/messages")).status_code == 404


async def test_client_has_one_chat(workspace):
    body = await build_client_chat_body(workspace)

    await workspace.member.fetch_json("POST", "/chats", body)
    await workspace.member.fetch_json("POST", "/chats", body)

    assert await list_titles(workspace.member, clientId=body["clientId"]) == ["Baltic Foods"]


async def test_outsider_of_a_client_chat_is_told_who_can_add_them(workspace):
    body = await build_client_chat_body(workspace)
    await workspace.member.fetch_json("POST", "/chats", body)

    error = (await workspace.admin.post("/chats", json=body)).json()

    assert (error["code"], error["serverRecord"]) == (
        "client_chat_exists",
        {"memberIds": [workspace.member.id]},
    )


async def test_client_gets_a_new_chat_after_everyone_left_the_old_one(workspace):
    body = await build_client_chat_body(workspace)
    old_chat = await workspace.member.fetch_json("POST", "/chats", body)
    await workspace.member.fetch_json("DELETE", f"/chats/{old_chat['id']}/members/{workspace.member.id}")

    new_chat = await workspace.colleague.fetch_json("POST", "/chats", body)

    assert await list_messages(workspace.colleague, new_chat) == []


async def test_rename_leaves_a_line_in_the_conversation(workspace):
    chat = await create_team_chat(workspace.member)

    renamed_chat = (await rename_chat(workspace.member, chat)).json()

    assert renamed_chat["title"] == "Launch"
    assert renamed_chat["lastMessage"]["details"] == {"action": "renamed", "title": "Launch"}


async def test_only_the_creator_or_a_manager_renames(workspace):
    chat = await create_team_chat(workspace.member, workspace.colleague, workspace.manager)

    assert (await rename_chat(workspace.colleague, chat)).status_code == 403
    assert (await rename_chat(workspace.manager, chat)).status_code == 200


async def test_stale_rename_gets_the_server_version(workspace):
    chat = await create_team_chat(workspace.member)
    await rename_chat(workspace.member, chat, "Launch")

    response = await rename_chat(workspace.member, chat, "Release")

    assert (response.status_code, response.json()["serverRecord"]["title"]) == (409, "Launch")


async def test_mute_applies_to_the_caller_only(workspace):
    chat = await create_personal_chat(workspace.member, workspace.colleague)

    await workspace.member.fetch_json("PUT", f"/chats/{chat['id']}/mute", {"isMuted": True})

    assert (await read_chat(workspace.member, chat))["isMuted"] is True
    assert (await read_chat(workspace.colleague, chat))["isMuted"] is False


async def test_list_puts_the_latest_message_first(workspace):
    older_chat = await create_team_chat(workspace.member, title="Older")
    await create_team_chat(workspace.member, title="Newer")

    await send_message(workspace.member, older_chat)

    assert await list_titles(workspace.member) == ["Older", "Newer"]


async def test_list_is_searched_by_title(workspace):
    await create_personal_chat(workspace.member, await workspace.add_member(name="Łucja Zielińska"))
    await create_team_chat(workspace.member)

    assert await list_titles(workspace.member, query="lucja") == ["Łucja Zielińska"]


@pytest.mark.parametrize("chat_count", [1, 12])
async def test_list_takes_three_queries(workspace, chat_count):
    for _ in range(chat_count):
        await send_message(workspace.colleague, await create_team_chat(workspace.member, workspace.colleague))

    with capture_queries() as statements:
        await list_titles(workspace.member)

    assert len(statements) == 3
