from tests.day_plan.factories import MONDAY, TUESDAY, create_planned_task
from tests.support.route_example import RouteExample


async def get_day_plan(workspace):
    await create_planned_task(workspace.admin, MONDAY)
    return RouteExample(f"/day-plan/{MONDAY}")


async def carry_over_day_plan(workspace):
    await create_planned_task(workspace.admin, MONDAY)
    return RouteExample(f"/day-plan/{TUESDAY}/carry-over")


async def plan_task(workspace):
    task = await create_planned_task(workspace.admin, MONDAY)
    return RouteExample(f"/day-plan/{MONDAY}/tasks/{task['id']}")


remove_planned_task = plan_task
