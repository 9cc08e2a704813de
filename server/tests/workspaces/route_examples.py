from tests.support.route_example import RouteExample


async def get_workspace(workspace):
    return RouteExample("/workspace")


async def update_workspace(workspace):
    record = await workspace.admin.fetch_json("GET", "/workspace")
    return RouteExample("/workspace", {"name": "Northlight", "updatedAt": record["updatedAt"]})


async def list_time_zones(workspace):
    return RouteExample("/time-zones")
