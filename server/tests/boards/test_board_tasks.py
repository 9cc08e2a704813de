from datetime import timedelta

from crewday.core.clock import get_now
from tests.boards.factories import insert_tasks, list_column_tasks
from tests.comments.factories import create_comment
from tests.support.queries import capture_queries
from tests.tasks.factories import create_task


async def test_board_of_500_tasks_loads_in_three_queries(workspace):
    await insert_tasks(workspace, 500)

    with capture_queries() as statements:
        tasks = await list_column_tasks(workspace.member)

    assert (len(tasks), len(statements)) == (500, 3)


async def test_card_equals_the_task_resource(workspace):
    task = await create_task(workspace.colleague, deadline="2027-05-07", checklist=[{"title": "Form"}])

    cards = await list_column_tasks(workspace.member)

    assert cards == [await workspace.member.fetch_json("GET", f"/tasks/{task['id']}")]


async def test_unchanged_board_gets_304(workspace):
    path = f"/boards/{workspace.board_id}/tasks"
    etag = (await workspace.member.get(path)).headers["ETag"]

    assert (await workspace.member.get(path, headers={"If-None-Match": etag})).status_code == 304


async def test_comment_changes_the_etag(workspace):
    task = await create_task(workspace.member)
    path = f"/boards/{workspace.board_id}/tasks"
    etag = (await workspace.member.get(path)).headers["ETag"]

    await create_comment(workspace.colleague, task)

    assert (await workspace.member.get(path, headers={"If-None-Match": etag})).status_code == 200


async def test_older_done_tasks_are_only_counted(workspace):
    await insert_tasks(workspace, 1, status="done", done_at=get_now() - timedelta(days=13))
    await insert_tasks(workspace, 2, status="done", done_at=get_now() - timedelta(days=15))

    board_tasks = await workspace.member.fetch_json("GET", f"/boards/{workspace.board_id}/tasks")

    assert (len(board_tasks["items"]), board_tasks["olderDoneCount"]) == (1, 2)


async def test_older_done_tasks_load_by_page(workspace):
    await create_task(workspace.member, status="done")
    await insert_tasks(workspace, 3, status="done", done_at=get_now() - timedelta(days=15))
    path = f"/boards/{workspace.board_id}/older-done-tasks"

    first_page = await workspace.member.fetch_json("GET", path, params={"limit": 2})
    last_page = await workspace.member.fetch_json("GET", path, params={"cursor": first_page["nextCursor"]})

    titles = sorted(task["title"] for task in first_page["items"] + last_page["items"])
    assert titles == ["Task 0", "Task 1", "Task 2"]


async def test_board_list_counts_open_and_overdue_tasks(workspace):
    today = get_now().date()
    await insert_tasks(workspace, 1, deadline=today - timedelta(days=1))
    await insert_tasks(workspace, 2, deadline=today)
    await insert_tasks(workspace, 1, deadline=today - timedelta(days=1), status="done", done_at=get_now())
    await insert_tasks(workspace, 1, deleted_at=get_now())

    [board] = (await workspace.member.fetch_json("GET", "/boards"))["items"]

    assert (board["openCount"], board["overdueCount"]) == (3, 1)
