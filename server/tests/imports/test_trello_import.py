import pytest
from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.workspaces.models import Workspace
from tests.imports.factories import import_trello, load_trello_board, post_trello
from tests.notifications.factories import list_notifications

DOING_LIST_ID = "65f0000000000000000000a2"
ANNA_TRELLO_ID = "65f0000000000000000000b1"
OSKAR_TRELLO_ID = "65f0000000000000000000b2"


@pytest.fixture
def trello_board():
    return load_trello_board()


@pytest.fixture
def brief_card(trello_board):
    return trello_board["cards"][1]


def list_titles_by_column(board):
    return [
        (column["title"], [task["title"] for task in board["tasks"] if task["status"] == column["key"]])
        for column in board["columns"]
    ]


async def list_comments(member, task):
    return (await member.fetch_json("GET", f"/tasks/{task['id']}/comments"))["items"]


async def test_open_lists_and_cards_keep_their_order(workspace, trello_board):
    board = await import_trello(workspace.manager, trello_board)

    assert list_titles_by_column(board) == [
        ("Ideas", ["Write the brief", "Плакати для метро"]),
        ("Doing", ["Sesja zdjęciowa"]),
        ("Done", ["Agree the budget"]),
    ]


async def test_chosen_done_list_becomes_the_last_column(workspace, trello_board):
    board = await import_trello(workspace.manager, trello_board, doneListId=DOING_LIST_ID)

    assert [column["title"] for column in board["columns"]] == ["Ideas", "Done", "Doing"]
    assert [task["title"] for task in board["tasks"] if task["doneAt"]] == ["Sesja zdjęciowa"]


async def test_board_without_a_done_list_gets_an_empty_done_column(workspace, trello_board):
    board = await import_trello(workspace.manager, trello_board, doneListId="")

    assert list_titles_by_column(board)[-2:] == [("Done", ["Agree the budget"]), ("Done", [])]


async def test_lists_past_the_column_limit_share_a_column(workspace, trello_board):
    trello_board["lists"] += [
        {"id": f"{index}", "name": f"List {index}", "pos": index} for index in range(25)
    ]

    board = await import_trello(workspace.manager, trello_board)

    assert len(board["columns"]) == 20
    assert list_titles_by_column(board)[-2][1] == ["Write the brief", "Плакати для метро", "Sesja zdjęciowa"]


async def test_due_time_becomes_a_date_in_the_workspace_time_zone(workspace, trello_board):
    async with begin_transaction() as session:
        await session.execute(update(Workspace).filter_by(id=workspace.id).values(time_zone="Europe/Kyiv"))

    board = await import_trello(workspace.manager, trello_board)

    assert board["tasks"][0]["deadline"] == "2027-05-04"


async def test_long_title_keeps_its_full_text_in_the_description(workspace, trello_board, brief_card):
    brief_card["name"] = "Ї" * 201

    task = (await import_trello(workspace.manager, trello_board))["tasks"][0]

    assert task["title"] == "Ї" * 199 + "…"
    assert task["description"] == "Ї" * 201 + "\n\nAudience, tone and budget."


async def test_characters_that_cannot_be_stored_are_dropped(workspace, trello_board, brief_card):
    brief_card["name"] = "Brief\x00 🎉\ud83d"

    assert (await import_trello(workspace.manager, trello_board))["tasks"][0]["title"] == "Brief 🎉"


async def test_checklist_keeps_its_order_and_state(workspace, trello_board):
    task = (await import_trello(workspace.manager, trello_board))["tasks"][0]

    assert task["checklist"] == [
        {"title": "Draft", "done": True},
        {"title": "Send for review", "done": False},
    ]


async def test_items_of_several_checklists_are_prefixed(workspace, trello_board, brief_card):
    checklist = {"idCard": brief_card["id"], "name": "Legal", "pos": 0, "checkItems": [{"name": "Sign"}]}
    trello_board["checklists"].append(checklist)

    task = (await import_trello(workspace.manager, trello_board))["tasks"][0]

    assert [item["title"] for item in task["checklist"]][:2] == ["Legal: Sign", "Checklist: Draft"]


async def test_comments_are_oldest_first_and_name_their_trello_author(workspace, trello_board):
    task = (await import_trello(workspace.manager, trello_board))["tasks"][0]

    comments = await list_comments(workspace.manager, task)

    assert [comment["text"] for comment in comments] == [
        "Anna Shevchuk (Trello): The draft is ready.",
        "Oskar Lind (Trello): Looks good.",
    ]


async def test_comment_of_a_matched_member_belongs_to_the_importer(workspace, trello_board):
    task = (await import_trello(workspace.manager, trello_board))["tasks"][0]

    comments = await list_comments(workspace.manager, task)

    assert {comment["authorId"] for comment in comments} == {workspace.manager.id}


async def test_comment_dated_in_the_future_precedes_later_replies(workspace, trello_board):
    for action in trello_board["actions"]:
        action["date"] = "2199-01-01T00:00:00Z"
    task = (await import_trello(workspace.manager, trello_board))["tasks"][0]

    await workspace.member.fetch_json("POST", f"/tasks/{task['id']}/comments", {"text": "A reply"})

    assert (await list_comments(workspace.manager, task))[-1]["text"] == "A reply"


async def test_people_are_matched_by_name(workspace, trello_board):
    trello_board["members"][0]["fullName"] = "SHEVCHUK Anna"

    preview = (await post_trello(workspace.manager, trello_board, dryRun=True)).json()

    assert [person["memberId"] for person in preview["people"]] == [workspace.member.id, None]


async def test_name_of_two_members_matches_neither(workspace, trello_board):
    await workspace.add_member(name="Anna Shevchuk")

    preview = (await post_trello(workspace.manager, trello_board, dryRun=True)).json()

    assert preview["people"][0]["memberId"] is None


async def test_matches_can_be_overridden(workspace, trello_board):
    people = [f"{ANNA_TRELLO_ID}:", f"{OSKAR_TRELLO_ID}:{workspace.colleague.id}"]

    board = await import_trello(workspace.manager, trello_board, people=people)

    assert [task["performerId"] for task in board["tasks"][:2]] == [None, workspace.colleague.id]


async def test_match_with_a_member_of_another_workspace_is_refused(workspace, other_workspace, trello_board):
    people = [f"{ANNA_TRELLO_ID}:{other_workspace.member.id}"]

    assert (await post_trello(workspace.manager, trello_board, people=people)).status_code == 404


async def test_department_of_another_workspace_is_refused(workspace, other_workspace, trello_board):
    response = await post_trello(workspace.manager, trello_board, departmentId=other_workspace.department_id)

    assert response.status_code == 404


async def test_performers_are_not_notified(workspace, trello_board):
    await import_trello(workspace.manager, trello_board)

    assert await list_notifications(workspace.member) == []


async def test_preview_counts_what_is_left_out(workspace, trello_board):
    preview = (await post_trello(workspace.manager, trello_board, dryRun=True)).json()

    assert {name: count for name, count in preview["omissions"].items() if count} == {
        "archivedLists": 1,
        "archivedCards": 2,
        "attachments": 1,
        "labels": 1,
        "unexportedComments": 1,
    }


async def test_repeating_an_import_changes_nothing(workspace, trello_board):
    expected_board = await import_trello(workspace.manager, trello_board)

    assert await import_trello(workspace.manager, trello_board) == expected_board


async def test_later_export_adds_only_its_new_cards(workspace, trello_board):
    await import_trello(workspace.manager, trello_board)
    trello_board["cards"].append({"id": "c7", "idList": DOING_LIST_ID, "name": "Retouch", "pos": 1})

    board = await import_trello(workspace.manager, trello_board)

    assert list_titles_by_column(board)[1] == ("Doing", ["Sesja zdjęciowa", "Retouch"])


async def test_deleted_board_is_imported_again_in_full(workspace, trello_board):
    deleted_board = await import_trello(workspace.manager, trello_board)
    await workspace.manager.fetch_json("DELETE", f"/boards/{deleted_board['id']}/permanent")

    board = await import_trello(workspace.manager, trello_board)

    assert list_titles_by_column(board) == list_titles_by_column(deleted_board)


async def test_two_workspaces_import_the_same_board(workspace, other_workspace, trello_board):
    await import_trello(other_workspace.manager, trello_board)

    assert len((await import_trello(workspace.manager, trello_board))["tasks"]) == 4


@pytest.mark.parametrize(
    "content", [b"Client,Phone", b"[]", b'{"cards": [{}]}', b"\xff\xfe\x00", b"[" * 100_000], ids=len
)
async def test_other_content_is_refused(workspace, content):
    response = await workspace.manager.post("/imports/trello", files={"file": ("board.json", content)})

    assert (response.status_code, response.json()["code"]) == (422, "import_not_trello_export")


async def test_board_past_the_card_limit_is_refused(workspace, trello_board):
    trello_board["cards"] = [{}] * 20_001

    assert (await post_trello(workspace.manager, trello_board)).json()["code"] == "import_too_many_cards"


async def test_member_cannot_import_a_board(workspace, trello_board):
    assert (await post_trello(workspace.member, trello_board)).status_code == 403
