import json

from tests.imports.factories import CLIENTS_CSV, load_trello_board, post_clients
from tests.support.route_example import RouteExample


async def import_clients(workspace):
    return RouteExample("/imports/clients", options={"files": {"file": ("clients.csv", CLIENTS_CSV)}})


async def import_trello_board(workspace):
    content = json.dumps(load_trello_board())
    return RouteExample("/imports/trello?dryRun=true", options={"files": {"file": ("board.json", content)}})


async def get_import(workspace):
    response = await post_clients(workspace.admin)
    return RouteExample(f"/imports/{response.json()['id']}")
