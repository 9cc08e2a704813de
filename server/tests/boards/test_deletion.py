import asyncio

import pytest
from sqlalchemy import select

from crewday.comments.models import Comment
from crewday.core.database import begin_transaction
from crewday.task_attachments.models import TaskAttachment
from tests.boards.factories import create_board
from tests.comments.factories import create_comment
from tests.invoices.factories import create_draft
from tests.projects.factories import create_project_task, log_minutes
from tests.task_attachments.factories import attach_new_file
from tests.tasks.factories import create_task, patch_task
from tests.time_entries.factories import create_entry, format_instant


async def delete_board(workspace):
    await workspace.manager.fetch_json("DELETE", f"/boards/{workspace.board_id}/permanent")


async def test_member_cannot_delete_a_board(workspace):
    assert (await workspace.member.delete(f"/boards/{workspace.board_id}/permanent")).status_code == 403


@pytest.mark.parametrize(
    ("path", "key"), [("/boards", "items"), ("/directory", "boards"), ("/tasks", "items")]
)
async def test_deleted_board_and_its_tasks_are_not_listed(workspace, path, key):
    await create_task(workspace.member)

    await delete_board(workspace)

    assert (await workspace.member.fetch_json("GET", path))[key] == []


@pytest.mark.parametrize("suffix", ["", "/tasks", "/older-done-tasks"])
async def test_deleted_board_gets_404(workspace, suffix):
    await delete_board(workspace)

    assert (await workspace.admin.get(f"/boards/{workspace.board_id}{suffix}")).status_code == 404


async def test_other_boards_keep_their_tasks_and_comments(workspace):
    task = await create_task(workspace.member, boardId=(await create_board(workspace.manager))["id"])
    await create_comment(workspace.member, task)

    await delete_board(workspace)

    assert (await workspace.member.fetch_json("GET", f"/tasks/{task['id']}"))["commentCount"] == 1


@pytest.mark.parametrize(
    ("model", "create_record"), [(Comment, create_comment), (TaskAttachment, attach_new_file)]
)
async def test_comments_and_attachments_are_erased(workspace, model, create_record):
    record = await create_record(workspace.member, await create_task(workspace.member))

    await delete_board(workspace)

    async with begin_transaction() as session:
        assert await session.scalar(select(model).filter_by(id=record["id"])) is None


async def test_logged_time_stays_in_the_project_report(workspace):
    task = await create_project_task(workspace.admin)
    await log_minutes(workspace.member, task, 30)
    path = f"/projects/{task['projectId']}/report"

    await delete_board(workspace)

    [row] = (await workspace.admin.fetch_json("GET", path))["byTask"]
    assert (row["title"], row["minutes"]) == (task["title"], 30)


async def test_logged_time_can_still_be_invoiced(workspace):
    task = await create_project_task(workspace.admin)
    await log_minutes(workspace.member, task, 30)

    await delete_board(workspace)

    [line] = (await create_draft(workspace.admin, task))["lines"]
    assert (line["taskTitle"], line["minutes"]) == (task["title"], 30)


async def test_running_timers_stop(workspace):
    entry = await create_entry(workspace.member, format_instant("09:00", "2026-05-04"))

    await delete_board(workspace)

    assert (await workspace.member.fetch_json("GET", f"/time-entries/{entry['id']}"))["stoppedAt"] is not None


async def test_time_logged_offline_is_accepted_afterwards(workspace):
    task = await create_task(workspace.member)
    await delete_board(workspace)

    entry = await create_entry(workspace.member, format_instant("09:00"), format_instant("09:45"), task=task)

    assert entry["minutes"] == 45


async def test_deleted_board_takes_no_new_task(workspace):
    await delete_board(workspace)

    response = await workspace.member.post("/tasks", json={"boardId": workspace.board_id, "title": "Brief"})

    assert response.json()["fields"] == {"boardId": "not_found"}


async def test_deleted_board_takes_no_moved_task(workspace):
    task = await create_task(workspace.member, boardId=(await create_board(workspace.manager))["id"])
    await delete_board(workspace)

    response = await patch_task(workspace.member, task, boardId=workspace.board_id)

    assert response.json()["fields"] == {"boardId": "not_found"}


async def test_task_of_a_deleted_board_cannot_be_restored(workspace):
    task = await create_task(workspace.member)
    await delete_board(workspace)

    assert (await workspace.member.post(f"/tasks/{task['id']}/restore")).status_code == 404


async def test_tasks_created_during_the_deletion_do_not_survive_it(workspace):
    body = {"boardId": workspace.board_id, "title": "Brief"}

    await asyncio.gather(
        delete_board(workspace), *(workspace.member.post("/tasks", json=body) for _ in range(4))
    )

    assert (await workspace.member.fetch_json("GET", "/tasks"))["items"] == []


async def test_department_can_be_deleted_after_its_archived_board(workspace):
    department = await workspace.admin.fetch_json("POST", "/departments", {"name": "Sales"})
    board = await create_board(workspace.admin, departmentId=department["id"])
    await workspace.admin.fetch_json("DELETE", f"/boards/{board['id']}")
    await workspace.admin.fetch_json("DELETE", f"/boards/{board['id']}/permanent")

    assert (await workspace.admin.delete(f"/departments/{department['id']}")).status_code == 204


async def test_deletion_reaches_open_phones(connect_socket, workspace):
    socket = await connect_socket(workspace.member.access_token)

    await delete_board(workspace)

    assert await socket.receive_event("directory:changed") == {}
