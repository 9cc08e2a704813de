from tests.support.route_example import RouteExample
from tests.tasks import factories as task_factories
from tests.time_entries.factories import create_entry, format_instant

START = format_instant("09:00")
STOP = format_instant("10:00")


async def list_time_entries(workspace):
    entry = await create_entry(workspace.admin, START, STOP)
    return RouteExample("/time-entries", options={"params": {"taskId": entry["taskId"]}})


async def create_time_entry(workspace):
    task = await task_factories.create_task(workspace.admin)
    return RouteExample("/time-entries", {"taskId": task["id"], "startedAt": START})


async def get_time_entry(workspace):
    entry = await create_entry(workspace.admin, START, STOP)
    return RouteExample(f"/time-entries/{entry['id']}")


async def stop_time_entry(workspace):
    entry = await create_entry(workspace.admin, START)
    return RouteExample(f"/time-entries/{entry['id']}/stop", {"stoppedAt": STOP})


async def update_time_entry(workspace):
    entry = await create_entry(workspace.admin, START)
    return RouteExample(f"/time-entries/{entry['id']}", {"stoppedAt": STOP, "updatedAt": entry["updatedAt"]})


delete_time_entry = get_time_entry
