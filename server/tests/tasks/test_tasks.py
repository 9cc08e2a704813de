import pytest

from tests.tasks.factories import create_task, patch_task
from tests.time_entries.factories import create_entry, format_instant


async def test_last_column_sets_done_at(workspace):
    task = await create_task(workspace.member)

    response = await patch_task(workspace.member, task, status="done")

    assert response.json()["doneAt"] is not None


async def test_moving_back_clears_done_at(workspace):
    task = await create_task(workspace.member, status="done")

    response = await patch_task(workspace.member, task, status="review")

    assert response.json()["doneAt"] is None


async def test_stale_version_gets_the_server_record(workspace):
    task = await create_task(workspace.member)
    await patch_task(workspace.manager, task, title="Manager's title")

    response = await patch_task(workspace.member, task, title="Member's title")

    assert (response.status_code, response.json()["serverRecord"]["title"]) == (409, "Manager's title")


async def test_logged_time_does_not_change_the_version(workspace):
    task = await create_task(workspace.member)
    await create_entry(workspace.colleague, format_instant("09:00"), format_instant("09:45"), task=task)

    response = await patch_task(workspace.member, task, title="New title")

    assert (response.status_code, response.json()["loggedMinutes"]) == (200, 45)


async def test_member_cannot_edit_a_colleagues_task(workspace):
    task = await create_task(workspace.colleague)

    assert (await patch_task(workspace.member, task, title="New title")).status_code == 403


async def test_performer_may_edit_but_not_delete(workspace):
    task = await create_task(workspace.colleague, performerId=workspace.member.id)

    visible_task = await workspace.member.fetch_json("GET", f"/tasks/{task['id']}")

    assert (visible_task["canEdit"], visible_task["canDelete"]) == (True, False)
    assert (await workspace.member.delete(f"/tasks/{task['id']}")).status_code == 403


async def test_deleting_a_task_stops_its_timers(workspace):
    task = await create_task(workspace.member)
    entry = await create_entry(workspace.colleague, format_instant("09:00", "2026-05-04"), task=task)

    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert (await workspace.colleague.fetch_json("GET", f"/time-entries/{entry['id']}"))[
        "stoppedAt"
    ] is not None


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"title": "  "}, {"title": "required"}),
        ({"title": None}, {"title": "invalid"}),
        ({"title": "a" * 201}, {"title": "too_long"}),
        ({"estimateMin": -1}, {"estimateMin": "too_small"}),
        ({"status": "unknown"}, {"status": "not_found"}),
    ],
)
async def test_invalid_field_gets_a_field_error(workspace, fields, expected_errors):
    task = await create_task(workspace.member)

    response = await patch_task(workspace.member, task, **fields)

    assert (response.status_code, response.json()["fields"]) == (422, expected_errors)


async def test_performer_of_another_workspace_gets_a_field_error(workspace, other_workspace):
    task = await create_task(workspace.member)

    response = await patch_task(workspace.member, task, performerId=other_workspace.member.id)

    assert response.json()["fields"] == {"performerId": "not_found"}


@pytest.mark.parametrize(("query", "expected_title"), [("ірина", "Ірина"), ("lucja", "Łucja"), ("%", "100%")])
async def test_search_matches_folded_literal_text(workspace, query, expected_title):
    for title in ["Ірина", "Łucja", "100%"]:
        await create_task(workspace.member, title=title)

    page = await workspace.member.fetch_json("GET", "/tasks", params={"query": query})

    assert [task["title"] for task in page["items"]] == [expected_title]


async def test_board_of_another_workspace_gets_a_field_error(workspace, other_workspace):
    task = await create_task(workspace.member)

    response = await patch_task(workspace.member, task, boardId=other_workspace.board_id)

    assert response.json()["fields"] == {"boardId": "not_found"}


async def test_refused_edit_changes_nothing(workspace):
    task = await create_task(workspace.member)

    await patch_task(workspace.member, task, title="New title", status="unknown")

    assert await workspace.member.fetch_json("GET", f"/tasks/{task['id']}") == task


async def test_restored_task_is_unchanged(workspace):
    task = await create_task(workspace.member)
    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert await workspace.member.fetch_json("POST", f"/tasks/{task['id']}/restore") == task


async def test_performer_cannot_restore_a_task(workspace):
    task = await create_task(workspace.manager, performerId=workspace.member.id)
    await workspace.manager.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert (await workspace.member.post(f"/tasks/{task['id']}/restore")).status_code == 403


async def test_creation_returns_what_a_read_does(workspace):
    task = await create_task(
        workspace.member, status="done", deadline="2027-05-07", checklist=[{"title": "Form"}]
    )

    assert await workspace.member.fetch_json("GET", f"/tasks/{task['id']}") == task


async def test_manager_deletes_a_members_task(workspace):
    task = await create_task(workspace.member)

    await workspace.manager.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert (await workspace.member.get(f"/tasks/{task['id']}")).status_code == 404


async def test_performer_edits_a_colleagues_task(workspace):
    task = await create_task(workspace.colleague, performerId=workspace.member.id)

    assert (await patch_task(workspace.member, task, title="New title")).json()["title"] == "New title"
