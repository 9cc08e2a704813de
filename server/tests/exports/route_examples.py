from tests.exports.factories import finish_export
from tests.support.route_example import RouteExample


async def list_exports(workspace):
    await workspace.admin.fetch_json("POST", "/exports")
    return RouteExample("/exports")


async def start_export(workspace):
    return RouteExample("/exports")


async def delete_export(workspace):
    return RouteExample(f"/exports/{(await finish_export(workspace.admin))['id']}")


async def export_clients(workspace):
    return RouteExample("/exports/clients")
