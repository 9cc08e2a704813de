from tests.support.route_example import RouteExample


async def list_ongoing_calls(workspace):
    return RouteExample("/calls/ongoing")


async def get_ice_configuration(workspace):
    return RouteExample("/calls/ice-configuration")
