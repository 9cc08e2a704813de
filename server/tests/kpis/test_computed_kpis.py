from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.kpis import monthly_totals
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry
from crewday.workspaces.models import Workspace
from tests.kpis.factories import create_kpi, put_value
from tests.support.queries import capture_queries
from tests.support.workspace import insert_record
from tests.tasks.factories import create_task


@pytest.fixture(autouse=True)
async def may_2025_in_kyiv(workspace, monkeypatch):
    monkeypatch.setattr(monthly_totals, "get_today", lambda _time_zone: date(2025, 5, 20))
    async with begin_transaction() as session:
        await session.execute(update(Workspace).filter_by(id=workspace.id).values(time_zone="Europe/Kyiv"))


async def log_time(client, started_at, minutes, **columns):
    task = await create_task(client)
    start = datetime.fromisoformat(started_at)
    await insert_record(
        TimeEntry(
            workspace_id=client.workspace.id,
            task_id=task["id"],
            member_id=client.id,
            started_at=start,
            stopped_at=start + timedelta(minutes=minutes),
            minutes=minutes,
            **columns,
        )
    )


async def finish_task(client, done_at, **fields):
    task = await create_task(client, status="done", **fields)
    async with begin_transaction() as session:
        await session.execute(
            update(Task).filter_by(id=task["id"]).values(done_at=datetime.fromisoformat(done_at))
        )
    return task


async def test_hours_logged_has_a_point_per_month_since_the_first_work(workspace):
    await log_time(workspace.member, "2025-03-10T09:00Z", 120)
    await log_time(workspace.member, "2025-05-05T09:00Z", 60)
    await log_time(workspace.admin, "2025-05-06T09:00Z", 30)

    kpi = await create_kpi(workspace.admin, source="hours_logged")

    assert kpi["history"] == [
        {"date": "2025-03-01", "value": 2},
        {"date": "2025-04-01", "value": 0},
        {"date": "2025-05-01", "value": 1.5},
    ]


async def test_month_starts_in_the_time_zone_of_the_workspace(workspace):
    await log_time(workspace.member, "2025-04-30T20:30Z", 120)
    await log_time(workspace.colleague, "2025-04-30T21:30Z", 60)

    kpi = await create_kpi(workspace.admin, source="hours_logged")

    assert kpi["current"] == 1


async def test_entries_that_start_outside_the_six_months_are_not_counted(workspace):
    await log_time(workspace.member, "2024-11-30T21:30Z", 120)
    await log_time(workspace.member, "2025-05-31T21:00Z", 60)

    kpi = await create_kpi(workspace.admin, source="hours_logged")

    assert kpi["history"] == [{"date": "2025-05-01", "value": 0}]


async def test_company_kpi_listed_with_a_team_kpi_counts_everyone(workspace):
    await log_time(workspace.member, "2025-05-05T09:00Z", 60)
    await log_time(workspace.admin, "2025-05-05T09:00Z", 120)
    await create_kpi(workspace.admin, source="hours_logged", departmentId=workspace.department_id)
    await create_kpi(workspace.admin, source="hours_logged")

    page = await workspace.member.fetch_json("GET", "/kpis")

    assert [kpi["current"] for kpi in page["items"]] == [1, 3]


async def test_team_hours_count_only_members_of_the_department(workspace):
    await log_time(workspace.member, "2025-05-05T09:00Z", 60)
    await log_time(workspace.admin, "2025-05-05T09:00Z", 600)

    kpi = await create_kpi(workspace.admin, source="hours_logged", departmentId=workspace.department_id)

    assert kpi["current"] == 1


async def test_other_workspaces_are_not_counted(workspace, other_workspace):
    await log_time(other_workspace.member, "2025-05-05T09:00Z", 60)
    await finish_task(other_workspace.member, "2025-05-05T09:00Z")

    kpis = [await create_kpi(workspace.admin, source=source) for source in ["hours_logged", "tasks_done"]]

    assert [kpi["current"] for kpi in kpis] == [0, 0]


async def test_hours_billed_leaves_out_unbilled_time(workspace):
    await log_time(workspace.member, "2025-05-05T09:00Z", 90, billed=True)
    await log_time(workspace.member, "2025-05-06T09:00Z", 60)

    kpi = await create_kpi(workspace.admin, source="hours_billed")

    assert kpi["current"] == 1.5


async def test_tasks_done_leaves_out_open_and_deleted_tasks(workspace):
    await finish_task(workspace.member, "2025-05-05T09:00Z")
    await create_task(workspace.member)
    deleted_task = await finish_task(workspace.member, "2025-05-05T09:00Z")
    await workspace.member.fetch_json("DELETE", f"/tasks/{deleted_task['id']}")

    kpi = await create_kpi(workspace.admin, source="tasks_done")

    assert kpi["current"] == 1


async def test_task_is_on_time_until_local_midnight_of_its_deadline(workspace):
    await finish_task(workspace.member, "2025-05-05T20:59Z", deadline="2025-05-05")
    await finish_task(workspace.member, "2025-05-05T21:00Z", deadline="2025-05-05")

    kpi = await create_kpi(workspace.admin, source="done_on_time")

    assert kpi["current"] == 50


async def test_on_time_share_has_no_value_without_deadlines(workspace):
    await finish_task(workspace.member, "2025-05-05T09:00Z")

    kpi = await create_kpi(workspace.admin, source="done_on_time")

    assert (kpi["current"], kpi["history"]) == (None, [])


async def test_computed_kpi_takes_no_values(workspace):
    kpi = await create_kpi(workspace.admin, source="tasks_done")

    response = await put_value(workspace.admin, kpi, "2025-05-03", 14)

    assert (response.status_code, response.json()["code"]) == (409, "kpi_computed")


async def test_dashboard_takes_six_queries(workspace):
    for source in ["manual", "hours_logged", "hours_billed", "tasks_done", "done_on_time"]:
        await create_kpi(workspace.admin, source=source)
        await create_kpi(workspace.admin, source=source, departmentId=workspace.department_id)

    with capture_queries() as statements:
        await workspace.member.fetch_json("GET", "/kpis")

    assert len(statements) == 6
