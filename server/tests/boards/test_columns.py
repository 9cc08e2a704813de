import pytest

from tests.boards.factories import build_columns, list_column_tasks, list_column_titles, patch_board
from tests.tasks.factories import create_task, patch_task

WITHOUT_REVIEW = build_columns("new", "in_progress", "done")


async def test_columns_are_numbered_in_the_sent_order(workspace):
    columns = build_columns("new", "review", "testing", "in_progress", "done")

    response = await patch_board(workspace.manager, columns=columns)

    assert response.json()["columns"] == [{**column, "order": order} for order, column in enumerate(columns)]


@pytest.mark.parametrize(
    "keys", [(), ("review", "new", "done"), ("new", "done", "review"), ("new", "review", "review", "done")]
)
async def test_invalid_columns_get_a_field_error(workspace, keys):
    response = await patch_board(workspace.manager, columns=build_columns(*keys))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["columns"])


async def test_removing_a_column_with_tasks_needs_a_destination(workspace):
    await create_task(workspace.member, status="review")

    response = await patch_board(workspace.manager, columns=WITHOUT_REVIEW)

    assert (response.status_code, response.json()["code"]) == (422, "column_not_empty")


async def test_removed_column_cannot_be_a_destination(workspace):
    response = await patch_board(
        workspace.manager, columns=WITHOUT_REVIEW, taskDestinations={"review": "review"}
    )

    assert response.json()["fields"] == {"taskDestinations": "not_found"}


async def test_tasks_of_a_removed_column_follow_those_of_the_destination(workspace):
    for title, status in [("B", "review"), ("C", "review"), ("A", "new")]:
        await create_task(workspace.member, title=title, status=status)

    await patch_board(workspace.manager, columns=WITHOUT_REVIEW, taskDestinations={"review": "new"})

    assert await list_column_titles(workspace.member) == ["A", "B", "C"]


async def test_last_column_as_destination_sets_done_at(workspace):
    await create_task(workspace.member, status="review")

    await patch_board(workspace.manager, columns=WITHOUT_REVIEW, taskDestinations={"review": "done"})

    [task] = await list_column_tasks(workspace.member, "done")
    assert task["doneAt"] is not None


async def test_task_restored_after_its_column_was_removed_is_in_the_first(workspace):
    task = await create_task(workspace.member, status="review")
    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")
    await patch_board(workspace.manager, columns=WITHOUT_REVIEW)

    restored_task = await workspace.member.fetch_json("POST", f"/tasks/{task['id']}/restore")

    assert restored_task["status"] == "new"


async def test_column_removal_reaches_open_boards(connect_socket, workspace):
    socket = await connect_socket(workspace.member.access_token)

    await patch_board(workspace.manager, columns=WITHOUT_REVIEW)

    assert await socket.receive_event("board:changed") == {"boardId": workspace.board_id}


async def test_column_removal_causes_no_conflict(workspace):
    task = await create_task(workspace.member, status="review")
    await patch_board(workspace.manager, columns=WITHOUT_REVIEW, taskDestinations={"review": "new"})

    assert (await patch_task(workspace.member, task, title="Renamed")).status_code == 200
