import asyncio

from tests.day_plan.factories import MONDAY, THURSDAY, TUESDAY, WEDNESDAY, create_planned_task
from tests.tasks.factories import patch_task


async def carry_over_items(client, plan_date):
    return (await client.fetch_json("POST", f"/day-plan/{plan_date}/carry-over"))["items"]


async def test_item_keeps_its_first_date_and_minutes(workspace):
    await create_planned_task(workspace.member, MONDAY, 45)
    await carry_over_items(workspace.member, TUESDAY)

    items = await carry_over_items(workspace.member, THURSDAY)

    assert [(item["carriedFrom"], item["plannedMin"]) for item in items] == [(MONDAY, 45)]


async def test_simultaneous_runs_add_the_task_once(workspace):
    await create_planned_task(workspace.member, MONDAY)

    results = await asyncio.gather(*(carry_over_items(workspace.member, TUESDAY) for _ in range(5)))

    assert len({item["id"] for items in results for item in items}) == 1


async def test_removed_task_returns_neither_today_nor_tomorrow(workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await carry_over_items(workspace.member, TUESDAY)

    await workspace.member.fetch_json("DELETE", f"/day-plan/{TUESDAY}/tasks/{task['id']}")

    assert await carry_over_items(workspace.member, TUESDAY) == []
    assert await carry_over_items(workspace.member, WEDNESDAY) == []


async def test_removal_that_syncs_late_removes_later_copies(workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await carry_over_items(workspace.member, WEDNESDAY)

    await workspace.member.fetch_json("DELETE", f"/day-plan/{TUESDAY}/tasks/{task['id']}")

    assert await carry_over_items(workspace.member, WEDNESDAY) == []


async def test_done_task_does_not_carry(workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await patch_task(workspace.member, task, status="done")

    assert await carry_over_items(workspace.member, TUESDAY) == []


async def test_deleted_task_does_not_carry(workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await workspace.member.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert await carry_over_items(workspace.member, TUESDAY) == []


async def test_editing_minutes_keeps_the_carried_date(workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await carry_over_items(workspace.member, TUESDAY)

    item = await workspace.member.fetch_json(
        "PUT", f"/day-plan/{TUESDAY}/tasks/{task['id']}", {"plannedMin": 15}
    )

    assert (item["plannedMin"], item["carriedFrom"]) == (15, MONDAY)


async def test_removal_that_is_undone_keeps_the_carried_date(workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await carry_over_items(workspace.member, TUESDAY)
    path = f"/day-plan/{TUESDAY}/tasks/{task['id']}"
    await workspace.member.fetch_json("DELETE", path)

    item = await workspace.member.fetch_json("PUT", path)

    assert item["carriedFrom"] == MONDAY


async def test_removal_and_its_undo_that_sync_late_keep_the_task_carrying(workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await carry_over_items(workspace.member, TUESDAY)
    path = f"/day-plan/{MONDAY}/tasks/{task['id']}"

    await workspace.member.fetch_json("DELETE", path)
    await workspace.member.fetch_json("PUT", path)

    assert [item["taskId"] for item in await carry_over_items(workspace.member, TUESDAY)] == [task["id"]]


async def test_carried_items_keep_their_order(workspace):
    tasks = [await create_planned_task(workspace.member, MONDAY) for _ in range(8)]

    items = await carry_over_items(workspace.member, TUESDAY)

    assert [item["taskId"] for item in items] == [task["id"] for task in tasks]
