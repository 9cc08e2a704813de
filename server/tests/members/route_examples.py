from tests.support.route_example import RouteExample


async def get_profile(workspace):
    return RouteExample("/me")


async def update_profile(workspace):
    return RouteExample("/me", {"locale": "pl"})
