import asyncio

import pytest

from crewday.tasks.ordering import calculate_position
from tests.boards.factories import create_board, list_column_tasks, list_column_titles, patch_board
from tests.support.cases import load_cases
from tests.tasks.factories import create_task, patch_task

DROP_COUNT = 100
EXPECTED_TITLES = ["First", *map(str, reversed(range(DROP_COUNT))), "Last"]


async def create_tasks(client, *titles, **fields):
    return [await create_task(client, title=title, **fields) for title in titles]


async def drop_after(client, previous_task, drop_count):
    for task in await create_tasks(client, *map(str, range(drop_count)), status="review"):
        await patch_task(client, task, status="new", previousTaskId=previous_task["id"])


@pytest.mark.parametrize("case", load_cases("positions"), ids=lambda case: case["name"])
def test_position_of_an_insertion(case):
    assert calculate_position(case["positions"], case["index"]) == case["expected"]


async def test_equal_positions_sort_by_id(workspace):
    tasks = await create_tasks(workspace.member, "A", "B", "C", "D", position=1)

    cards = await list_column_tasks(workspace.member)

    assert [card["id"] for card in cards] == sorted(task["id"] for task in tasks)


async def test_null_previous_task_moves_to_the_top(workspace):
    *_, last_task = await create_tasks(workspace.member, "A", "B", "C")

    await patch_task(workspace.member, last_task, previousTaskId=None)

    assert await list_column_titles(workspace.member) == ["C", "A", "B"]


async def test_drop_between_equal_positions_lands_between_them(workspace):
    await create_tasks(workspace.member, "A", "B", position=1)
    first_card, second_card = await list_column_tasks(workspace.member)

    await drop_after(workspace.member, first_card, 1)

    assert await list_column_titles(workspace.member) == [first_card["title"], "0", second_card["title"]]


async def test_100_drops_into_one_gap_keep_their_order(workspace):
    first_task, _ = await create_tasks(workspace.member, "First", "Last")

    await drop_after(workspace.member, first_task, DROP_COUNT)

    assert await list_column_titles(workspace.member) == EXPECTED_TITLES


async def test_100_midpoint_positions_keep_their_order(workspace):
    await create_tasks(workspace.member, "First", "Last")

    for task in await create_tasks(workspace.member, *map(str, range(DROP_COUNT)), status="review"):
        first_card, second_card, *_ = await list_column_tasks(workspace.member)
        midpoint = (first_card["position"] + second_card["position"]) / 2
        await patch_task(workspace.member, task, status="new", position=midpoint)

    assert await list_column_titles(workspace.member) == EXPECTED_TITLES


async def test_renumbering_causes_no_conflict(workspace):
    first_task, last_task = await create_tasks(workspace.colleague, "First", "Last")
    await drop_after(workspace.member, first_task, 25)

    response = await patch_task(workspace.colleague, last_task, title="Renamed")

    assert response.status_code == 200
    assert response.json()["position"] != last_task["position"]


async def test_reordering_causes_no_conflict(workspace):
    _, task = await create_tasks(workspace.member, "A", "B")
    await patch_task(workspace.manager, task, previousTaskId=None)

    assert (await patch_task(workspace.member, task, title="Renamed")).status_code == 200


async def test_simultaneous_drops_get_distinct_positions(workspace):
    first_task, *tasks = await create_tasks(workspace.member, *"ABCDEF")

    await asyncio.gather(
        *(patch_task(workspace.member, task, previousTaskId=first_task["id"]) for task in tasks)
    )

    assert len({card["position"] for card in await list_column_tasks(workspace.member)}) == 6


async def test_previous_task_that_left_the_column_means_the_end(workspace):
    await create_task(workspace.member, title="A")
    moved_task = await create_task(workspace.member, status="done")

    await drop_after(workspace.member, moved_task, 1)

    assert await list_column_titles(workspace.member) == ["A", "0"]


async def test_board_without_the_tasks_column_takes_it_in_the_first(workspace):
    columns = [{"key": "new", "title": "Ideas"}, {"key": "done", "title": "Shipped"}]
    board = await create_board(workspace.manager, columns=columns)
    task = await create_task(workspace.member, status="review")

    moved_task = (await patch_task(workspace.member, task, boardId=board["id"])).json()

    assert (moved_task["boardId"], moved_task["status"]) == (board["id"], "new")


async def test_archived_board_takes_no_moved_task(workspace):
    board = await create_board(workspace.manager)
    task = await create_task(workspace.member, boardId=board["id"])
    await patch_board(workspace.manager, isArchived=True)

    response = await patch_task(workspace.member, task, boardId=workspace.board_id)

    assert response.json()["fields"] == {"boardId": "board_archived"}
