from tests.members.factories import deactivate_colleagues
from tests.support.route_example import RouteExample
from tests.support.workspace import PASSWORD


async def get_workspace(workspace):
    return RouteExample("/workspace")


async def update_workspace(workspace):
    record = await workspace.admin.fetch_json("GET", "/workspace")
    return RouteExample("/workspace", {"name": "Northlight", "updatedAt": record["updatedAt"]})


async def delete_workspace(workspace):
    await deactivate_colleagues(workspace)
    return RouteExample("/workspace/delete", {"currentPassword": PASSWORD})


async def list_time_zones(workspace):
    return RouteExample("/time-zones")
