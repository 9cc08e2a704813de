from datetime import UTC, datetime

import pytest
import time_machine

from crewday.core.jobs import run_job
from crewday.tasks.jobs import send_deadline_reminders
from tests.notifications.factories import list_notifications
from tests.tasks.factories import create_task, patch_task


async def list_kinds(client):
    return [notification["kind"] for notification in await list_notifications(client)]


async def add_comment(client, task, text="Looks good"):
    return await client.fetch_json("POST", f"/tasks/{task['id']}/comments", {"text": text})


async def run_reminders_at(*utc_time):
    with time_machine.travel(datetime(*utc_time, tzinfo=UTC)):
        await run_job(send_deadline_reminders)


async def test_performer_of_a_new_task_gets_a_notification_that_opens_it(workspace):
    task = await create_task(workspace.manager, performerId=workspace.member.id)

    [notification] = await list_notifications(workspace.member)

    assert (notification["title"], notification["body"]) == ("Piotr Nowak assigned you a task", task["title"])
    assert notification["target"] == {"screen": "Task", "params": {"taskId": task["id"]}}


async def test_repeated_create_and_later_edits_notify_once(workspace):
    task = await create_task(workspace.manager, performerId=workspace.member.id)

    await create_task(workspace.manager, id=task["id"], performerId=workspace.member.id)
    await patch_task(workspace.manager, task, title="Renamed", performerId=workspace.member.id)

    assert await list_kinds(workspace.member) == ["task_assigned"]


async def test_reassignment_notifies_the_new_performer(workspace):
    task = await create_task(workspace.manager)

    await patch_task(workspace.manager, task, performerId=workspace.colleague.id)

    assert await list_kinds(workspace.colleague) == ["task_assigned"]


async def test_taking_a_task_notifies_nobody(workspace):
    await create_task(workspace.member, performerId=workspace.member.id)

    assert await list_kinds(workspace.member) == []


async def test_comment_notifies_the_performer_the_creator_and_earlier_commenters(workspace):
    task = await create_task(workspace.manager, performerId=workspace.member.id)
    await add_comment(workspace.colleague, task)

    await add_comment(workspace.admin, task, "Ship it")

    for client in (workspace.member, workspace.manager, workspace.colleague):
        assert (await list_notifications(client))[0]["body"] == "Olena Kovalenko: Ship it"
    assert await list_kinds(workspace.admin) == []


async def test_comment_notification_opens_the_comments(workspace):
    task = await create_task(workspace.member)

    await add_comment(workspace.colleague, task)

    [notification] = await list_notifications(workspace.member)
    assert notification["target"]["params"] == {"taskId": task["id"], "tab": "comments"}


async def test_deleted_comment_leaves_no_notification(workspace):
    comment = await add_comment(workspace.colleague, await create_task(workspace.member))

    await workspace.colleague.fetch_json("DELETE", f"/comments/{comment['id']}")

    assert await list_kinds(workspace.member) == []


@pytest.mark.parametrize(
    ("time_zone", "utc_time", "expected_kinds"),
    [
        ("Europe/Kiev", (2030, 5, 3, 5, 59), []),
        ("Europe/Kiev", (2030, 5, 3, 6, 0), ["deadline_today"]),
        ("Europe/Kiev", (2030, 5, 4, 6, 0), []),
        ("Pacific/Auckland", (2030, 5, 2, 21, 0), ["deadline_today"]),
        ("America/Los_Angeles", (2030, 5, 4, 2, 0), ["deadline_today"]),
    ],
)
async def test_deadline_reminder_follows_the_performers_day(workspace, time_zone, utc_time, expected_kinds):
    member = await workspace.add_member(time_zone=time_zone)
    await create_task(member, performerId=member.id, deadline="2030-05-03")

    await run_reminders_at(*utc_time)

    assert await list_kinds(member) == expected_kinds


async def test_deadline_reminder_is_sent_once(workspace):
    await create_task(workspace.member, performerId=workspace.member.id, deadline="2030-06-03")

    await run_reminders_at(2030, 6, 3, 9, 0)
    await run_reminders_at(2030, 6, 3, 9, 5)

    assert await list_kinds(workspace.member) == ["deadline_today"]


async def test_done_task_has_no_deadline_reminder(workspace):
    await create_task(workspace.member, performerId=workspace.member.id, deadline="2030-07-03", status="done")

    await run_reminders_at(2030, 7, 3, 9, 0)

    assert await list_kinds(workspace.member) == []


async def test_task_of_an_archived_board_has_no_deadline_reminder(workspace):
    await create_task(workspace.member, performerId=workspace.member.id, deadline="2030-08-03")
    await workspace.manager.fetch_json("DELETE", f"/boards/{workspace.board_id}")

    await run_reminders_at(2030, 8, 3, 9, 0)

    assert await list_kinds(workspace.member) == []
