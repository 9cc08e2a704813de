from tests.messages.factories import (
    delete_message,
    edit_message,
    fetch_message_page,
    list_messages,
    send_message,
)
from tests.support.queries import capture_queries


async def send_numbered_messages(client, chat, count):
    return [await send_message(client, chat, str(number)) for number in range(1, count + 1)]


def get_texts(messages):
    return [message["text"] for message in messages]


async def test_first_page_holds_the_newest_messages_oldest_first(workspace, chat):
    await send_numbered_messages(workspace.member, chat, 5)

    assert get_texts(await list_messages(workspace.colleague, chat, limit=2)) == ["4", "5"]


async def test_before_pages_back(workspace, chat):
    messages = await send_numbered_messages(workspace.member, chat, 5)

    page = await list_messages(workspace.colleague, chat, before=messages[3]["id"], limit=2)

    assert get_texts(page) == ["2", "3"]


async def test_after_pages_forward(workspace, chat):
    anchor, *_ = await send_numbered_messages(workspace.member, chat, 4)

    first_page = await fetch_message_page(workspace.colleague, chat, after=anchor["id"], limit=2)
    second_page = await fetch_message_page(
        workspace.colleague, chat, after=anchor["id"], cursor=first_page["nextCursor"]
    )

    assert get_texts(first_page["items"] + second_page["items"]) == ["2", "3", "4"]
    assert second_page["nextCursor"] is None


async def test_after_brings_edits_and_deletions_of_earlier_messages(workspace, chat):
    edited, deleted, anchor = await send_numbered_messages(workspace.member, chat, 3)
    await delete_message(workspace.member, deleted)
    await edit_message(workspace.member, edited, "One")

    changes = await list_messages(workspace.colleague, chat, after=anchor["id"])

    assert [(change["id"], change["text"]) for change in changes] == [
        (edited["id"], "One"),
        (deleted["id"], ""),
    ]


async def test_edit_between_two_catch_up_pages_is_not_missed(workspace, chat):
    anchor, second, _ = await send_numbered_messages(workspace.member, chat, 3)
    first_page = await fetch_message_page(workspace.colleague, chat, after=anchor["id"], limit=1)

    await edit_message(workspace.member, second, "Two")

    changes = await list_messages(
        workspace.colleague, chat, after=anchor["id"], cursor=first_page["nextCursor"]
    )
    assert get_texts(changes) == ["Two", "3"]


async def test_page_of_replies_takes_three_queries(workspace, chat):
    for original in await send_numbered_messages(workspace.member, chat, 5):
        await send_message(workspace.colleague, chat, replyToId=original["id"])

    with capture_queries() as statements:
        await list_messages(workspace.member, chat)

    assert len(statements) == 3
