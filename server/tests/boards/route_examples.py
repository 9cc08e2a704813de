from tests.support.route_example import RouteExample


async def list_boards(workspace):
    return RouteExample("/boards")


async def create_board(workspace):
    return RouteExample("/boards", {"departmentId": workspace.department_id, "name": "Campaigns"})


async def get_board(workspace):
    return RouteExample(f"/boards/{workspace.board_id}")
