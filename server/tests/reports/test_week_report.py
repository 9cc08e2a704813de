from datetime import datetime

from tests.day_plan.factories import MONDAY, THURSDAY, TUESDAY, create_planned_task
from tests.projects.factories import log_minutes
from tests.reports.factories import download_sheets
from tests.tasks.factories import create_task
from tests.time_entries.factories import create_entry


async def read_week(member, day=THURSDAY):
    return await member.fetch_json("GET", "/reports/week", params={"date": day})


async def test_week_compares_plan_and_fact_by_day(workspace):
    task = await create_planned_task(workspace.member, MONDAY, 60)
    await log_minutes(workspace.member, task, 67)

    report = await read_week(workspace.member)

    assert report["days"][0] == {
        "date": MONDAY,
        "plannedMinutes": 60,
        "loggedMinutes": 67,
        "isOverPlan": True,
    }


async def test_entry_is_split_at_the_members_midnight(workspace):
    member = await workspace.add_member(time_zone="Europe/Kyiv")
    await log_minutes(member, await create_task(member), 90, f"{MONDAY}T23:30:00+03:00")

    assert [day["loggedMinutes"] for day in (await read_week(member))["days"]] == [30, 60, 0, 0, 0, 0, 0]


async def test_half_minutes_match_my_day(workspace):
    await create_entry(workspace.member, f"{MONDAY}T23:59:30Z", f"{TUESDAY}T00:02:00Z")
    day_plans = [await workspace.member.fetch_json("GET", f"/day-plan/{day}") for day in (MONDAY, TUESDAY)]

    days = (await read_week(workspace.member))["days"][:2]

    assert [day["loggedMinutes"] for day in days] == [plan["loggedMinutes"] for plan in day_plans] == [1, 2]


async def test_running_timer_counts(workspace):
    await create_entry(workspace.member, "2020-03-01T23:00:00Z")

    assert (await read_week(workspace.member, "2020-03-01"))["loggedMinutes"] == 60


async def test_week_has_only_the_callers_plan_and_time(workspace):
    await log_minutes(workspace.colleague, await create_planned_task(workspace.colleague, MONDAY, 60), 30)

    assert (await read_week(workspace.member))["tasks"] == []


async def test_removed_item_is_not_planned(workspace):
    task = await create_planned_task(workspace.member, MONDAY, 60)
    await workspace.member.fetch_json("DELETE", f"/day-plan/{MONDAY}/tasks/{task['id']}")

    assert (await read_week(workspace.member))["plannedMinutes"] == 0


async def test_export_has_the_days_and_the_tasks(workspace):
    await log_minutes(
        workspace.member, await create_planned_task(workspace.member, MONDAY, 60, title="Brief"), 45
    )

    sheets = await download_sheets(workspace.member, "/reports/week", date=MONDAY)

    assert sheets["By day"][1] == (datetime.fromisoformat(MONDAY), 60, 45)
    assert sheets["By task"][1:] == [("Brief", 60, 45), ("Total", 60, 45)]
