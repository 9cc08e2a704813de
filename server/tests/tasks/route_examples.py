from tests.support.route_example import RouteExample
from tests.tasks import factories


async def list_tasks(workspace):
    await factories.create_task(workspace.admin)
    return RouteExample("/tasks", options={"params": {"boardId": workspace.board_id}})


async def create_task(workspace):
    return RouteExample("/tasks", {"boardId": workspace.board_id, "title": "Brief"})


async def get_task(workspace):
    task = await factories.create_task(workspace.admin)
    return RouteExample(f"/tasks/{task['id']}")


async def update_task(workspace):
    task = await factories.create_task(workspace.admin)
    return RouteExample(f"/tasks/{task['id']}", {"title": "Brief", "updatedAt": task["updatedAt"]})


delete_task = get_task


async def restore_task(workspace):
    example = await get_task(workspace)
    await workspace.admin.fetch_json("DELETE", example.path)
    return RouteExample(f"{example.path}/restore")
