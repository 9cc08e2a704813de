from datetime import timedelta

import pytest
from sqlalchemy import update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.messages.models import Message
from tests.chats.factories import create_personal_chat, create_team_chat
from tests.drives.factories import create_directory, create_file_item
from tests.messages.factories import edit_message, send_message
from tests.projects.factories import create_project
from tests.search.factories import create_record_of_each_kind, list_groups, list_hits, list_titles
from tests.tasks.factories import create_task

ALL_KINDS = ["people", "tasks", "clients", "contacts", "projects", "messages", "wikiPages", "files"]


async def send_old_message(workspace, text):
    message = await send_message(workspace.member, await create_team_chat(workspace.member), text)
    async with begin_transaction() as session:
        created_at = get_now() - timedelta(days=31)
        await session.execute(update(Message).filter_by(id=message["id"]).values(created_at=created_at))


@pytest.mark.parametrize(
    ("word", "query"), [("Harbor", "ARBO"), ("Ірина", "ірина"), ("Łucja", "lucja"), ("QX", "qx"), ("Ї", "ї")]
)
async def test_every_kind_is_found_ignoring_case_and_diacritics(workspace, word, query):
    await create_record_of_each_kind(workspace, word)

    groups = await list_groups(workspace.admin, query)

    assert [group["kind"] for group in groups] == ALL_KINDS


async def test_blank_query_has_no_hits(workspace):
    assert await list_groups(workspace.member, "  ") == []


async def test_every_word_must_match_in_any_order(workspace):
    await create_task(workspace.member, title="Price list", description="For the spring")
    await create_task(workspace.member, title="Price tags")

    assert await list_titles(workspace.member, "tasks", "spring price") == ["Price list"]


@pytest.mark.parametrize("character", ["%", "_", "\\"])
async def test_like_metacharacter_matches_only_itself(workspace, character):
    await create_task(workspace.member, title=f"Discount 5{character}")
    await create_task(workspace.member, title="Discount 50")

    assert await list_titles(workspace.member, "tasks", f"5{character}") == [f"Discount 5{character}"]


async def test_title_matches_precede_description_matches(workspace):
    await create_task(workspace.member, title="Logo")
    await create_task(workspace.member, title="Banner", description="Use the new logo")

    assert await list_titles(workspace.member, "tasks", "logo") == ["Logo", "Banner"]


async def test_open_tasks_precede_done_tasks(workspace):
    await create_task(workspace.member, title="Logo colours")
    await create_task(workspace.member, title="Logo sketch", status="done")

    hits = await list_hits(workspace.member, "tasks", "logo")

    assert [hit["isClosed"] for hit in hits] == [False, True]


async def test_active_projects_precede_closed_projects(workspace):
    await create_project(workspace.admin, name="Audit 2026", status="closed")
    await create_project(workspace.admin, name="Audit 2027")

    hits = await list_hits(workspace.member, "projects", "audit")

    assert [(hit["title"], hit["isClosed"]) for hit in hits] == [("Audit 2027", False), ("Audit 2026", True)]


async def test_group_holds_five_hits_and_reports_more(workspace):
    for index in range(6):
        await create_task(workspace.member, title=f"Logo {index}")

    [group] = await list_groups(workspace.member, "logo")

    assert (len(group["items"]), group["hasMore"]) == (5, True)


@pytest.mark.parametrize("kind", ALL_KINDS)
async def test_cursor_continues_after_the_first_hit(workspace, kind):
    await create_record_of_each_kind(workspace, "Harbor East")
    await create_record_of_each_kind(workspace, "Harbor West")
    path = f"/search/{kind}"

    first_page = await workspace.admin.fetch_json("GET", path, params={"query": "harbor", "limit": 1})
    params = {"query": "harbor", "cursor": first_page["nextCursor"]}
    second_page = await workspace.admin.fetch_json("GET", path, params=params)

    assert first_page["items"] + second_page["items"] == await list_hits(workspace.admin, kind, "harbor")


async def test_message_hit_names_its_sender_and_chat(workspace):
    chat = await create_personal_chat(workspace.member, workspace.colleague)
    message = await send_message(workspace.member, chat, "The contract is signed")

    [hit] = await list_hits(workspace.member, "messages", "contract")

    assert (hit["title"], hit["context"]) == ("Anna Shevchuk", "Tomasz Baran")
    assert hit["target"]["params"] == {"chatId": chat["id"], "messageId": message["id"]}


async def test_excerpt_of_a_long_message_contains_the_match(workspace):
    await send_message(workspace.member, await create_team_chat(workspace.member), "word " * 100 + "Договір")

    [hit] = await list_hits(workspace.member, "messages", "договір")

    assert hit["excerpt"] == "…" + "word " * 6 + "Договір"


async def test_edited_message_is_not_found_by_its_old_text(workspace):
    message = await send_message(workspace.member, await create_team_chat(workspace.member), "Tuesday")
    await edit_message(workspace.member, message, "Friday")

    assert await list_hits(workspace.member, "messages", "tuesday") == []


async def test_two_letter_query_skips_messages_older_than_30_days(workspace):
    await send_old_message(workspace, "QA report")

    assert await list_hits(workspace.member, "messages", "qa") == []


async def test_query_with_a_longer_word_reaches_old_messages(workspace):
    await send_old_message(workspace, "QA report")

    assert len(await list_hits(workspace.member, "messages", "qa report")) == 1


async def test_drive_file_opens_its_directory(workspace):
    directory = await create_directory(workspace.member, name="Legal")
    await create_file_item(workspace.member, name="Lease.txt", parentId=directory["id"])

    [hit] = await list_hits(workspace.member, "files", "lease")

    params = {"driveId": directory["driveId"], "directoryId": directory["id"]}
    assert hit["target"] == {"screen": "Drives", "params": params}
