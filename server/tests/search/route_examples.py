from tests.search.factories import create_record_of_each_kind
from tests.support.route_example import RouteExample


async def search_workspace(workspace):
    await create_record_of_each_kind(workspace, "Harbor")
    return RouteExample("/search?query=harbor")


async def list_search_hits(workspace):
    await create_record_of_each_kind(workspace, "Harbor")
    return RouteExample("/search/files?query=harbor")
