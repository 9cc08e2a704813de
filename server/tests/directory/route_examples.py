from tests.support.route_example import RouteExample


async def get_directory(workspace):
    return RouteExample("/directory")
