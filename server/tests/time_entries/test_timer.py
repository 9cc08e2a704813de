import asyncio
from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from crewday.core.clock import get_now
from crewday.time_entries.models import TimeEntry
from tests.support.workspace import insert_record
from tests.tasks.factories import create_task
from tests.time_entries.factories import create_entry, format_instant


async def stop_entry(client, entry, stopped_at):
    return await client.post(f"/time-entries/{entry['id']}/stop", json={"stoppedAt": stopped_at})


async def test_start_stops_the_running_entry(workspace):
    first = await create_entry(workspace.member, format_instant("09:00"))

    second = await create_entry(workspace.member, format_instant("09:25"))

    assert (second["stoppedEntry"]["id"], second["stoppedEntry"]["minutes"]) == (first["id"], 25)
    assert second["stoppedAt"] is None


async def test_twenty_simultaneous_starts_leave_one_running_entry(workspace):
    task = await create_task(workspace.member)

    await asyncio.gather(
        *(
            create_entry(workspace.member, format_instant(f"09:{minute:02}"), task=task)
            for minute in range(20)
        )
    )

    entries = (await workspace.member.fetch_json("GET", "/time-entries"))["items"]
    assert len(entries) == 20
    assert [entry["startedAt"] for entry in entries if entry["stoppedAt"] is None] == [
        format_instant("09:19")
    ]


async def test_database_refuses_a_second_running_entry(workspace):
    entry = await create_entry(workspace.member, format_instant("09:00"))
    columns = {"workspace_id": workspace.id, "task_id": entry["taskId"], "member_id": workspace.member.id}

    with pytest.raises(IntegrityError, match="uq_time_entries_running"):
        await insert_record(TimeEntry(**columns, started_at=get_now()))


async def test_late_start_is_stored_as_stopped(workspace):
    await create_entry(workspace.member, format_instant("14:00"))

    late_entry = await create_entry(workspace.member, format_instant("09:00"))

    assert (late_entry["stoppedAt"], late_entry["stoppedEntry"]) == (format_instant("14:00"), None)


async def test_repeated_start_does_not_stop_its_own_entry(workspace):
    entry = await create_entry(workspace.member, format_instant("09:00"))

    repeated = await create_entry(
        workspace.member, entry["startedAt"], task={"id": entry["taskId"]}, id=entry["id"]
    )

    assert repeated["stoppedAt"] is None


async def test_earlier_stop_that_syncs_late_wins(workspace):
    first = await create_entry(workspace.member, format_instant("09:00"))
    await create_entry(workspace.member, format_instant("14:00"))

    response = await stop_entry(workspace.member, first, format_instant("10:00"))

    assert (response.status_code, response.json()["minutes"]) == (200, 60)


async def test_later_stop_changes_nothing(workspace):
    entry = await create_entry(workspace.member, format_instant("09:00"), format_instant("10:00"))

    response = await stop_entry(workspace.member, entry, format_instant("11:00"))

    assert response.json()["stoppedAt"] == format_instant("10:00")


async def test_phone_clock_ten_minutes_fast_logs_the_true_duration(workspace):
    phone_now = get_now() + timedelta(minutes=10)
    entry = await create_entry(workspace.member, phone_now.isoformat())

    response = await stop_entry(workspace.member, entry, (phone_now + timedelta(minutes=3)).isoformat())

    assert response.json()["minutes"] == 3


async def test_stop_before_start_is_refused(workspace):
    entry = await create_entry(workspace.member, format_instant("09:00"))

    response = await stop_entry(workspace.member, entry, format_instant("08:59"))

    assert (response.status_code, response.json()["fields"]) == (422, {"stoppedAt": "before_start"})


async def test_time_on_a_deleted_task_is_accepted(workspace):
    task = await create_task(workspace.manager)
    await workspace.manager.fetch_json("DELETE", f"/tasks/{task['id']}")
    entry = await create_entry(workspace.member, format_instant("09:00"), task=task)

    response = await stop_entry(workspace.member, entry, format_instant("09:40"))

    assert response.json()["minutes"] == 40
