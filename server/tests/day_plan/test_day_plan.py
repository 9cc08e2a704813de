from datetime import timedelta

from crewday.core.clock import get_now
from tests.day_plan.factories import MONDAY, TUESDAY, create_planned_task
from tests.support.queries import capture_queries
from tests.tasks.factories import create_task
from tests.time_entries.factories import create_entry, format_instant


async def get_day_plan(client, plan_date):
    return await client.fetch_json("GET", f"/day-plan/{plan_date}")


async def test_planned_minutes_default_to_the_remaining_estimate(workspace):
    task = await create_task(workspace.colleague, estimateMin=120)
    await create_entry(workspace.colleague, format_instant("09:00"), format_instant("09:45"), task=task)

    item = await workspace.member.fetch_json("PUT", f"/day-plan/{TUESDAY}/tasks/{task['id']}")

    assert item["plannedMin"] == 75


async def test_90_minutes_against_60_is_over_plan(workspace):
    task = await create_planned_task(workspace.member, MONDAY, 60)
    await create_entry(workspace.member, format_instant("09:00"), format_instant("10:30"), task=task)

    plan = await get_day_plan(workspace.member, MONDAY)

    assert (plan["plannedMinutes"], plan["loggedMinutes"], plan["isOverPlan"]) == (60, 90, True)


async def test_entry_across_the_members_midnight_counts_on_both_days(workspace):
    member = await workspace.add_member(time_zone="Europe/Kyiv")
    await create_entry(member, f"{MONDAY}T23:30:00+03:00", f"{TUESDAY}T01:00:00+03:00")

    plans = [await get_day_plan(member, plan_date) for plan_date in (MONDAY, TUESDAY)]

    assert [plan["loggedMinutes"] for plan in plans] == [30, 60]


async def test_running_timer_counts_as_logged_time(workspace):
    day_before_yesterday = get_now() - timedelta(days=2)
    await create_entry(workspace.member, day_before_yesterday.isoformat())

    plan = await get_day_plan(workspace.member, day_before_yesterday.date() + timedelta(days=1))

    assert plan["loggedMinutes"] == 24 * 60


async def test_plan_is_private_to_its_member(workspace):
    await create_planned_task(workspace.colleague, MONDAY)

    assert (await get_day_plan(workspace.member, MONDAY))["items"] == []


async def test_query_count_does_not_grow_with_the_plan(workspace):
    for _ in range(15):
        task = await create_planned_task(workspace.member, MONDAY)
        await create_entry(
            workspace.member, format_instant("09:00", TUESDAY), format_instant("09:10", TUESDAY), task=task
        )

    with capture_queries() as queries:
        plan = await workspace.member.fetch_json("POST", f"/day-plan/{TUESDAY}/carry-over")

    assert (len(plan["items"]), len(queries)) == (15, 5)
