from tests.support.route_example import RouteExample


async def list_boards(workspace):
    return RouteExample("/boards")


async def create_board(workspace):
    return RouteExample("/boards", {"departmentId": workspace.department_id, "name": "Campaigns"})


async def get_board(workspace):
    return RouteExample(f"/boards/{workspace.board_id}")


async def update_board(workspace):
    board = await workspace.admin.fetch_json("GET", f"/boards/{workspace.board_id}")
    return RouteExample(f"/boards/{workspace.board_id}", {"name": "Shop", "updatedAt": board["updatedAt"]})


archive_board = get_board


async def delete_board(workspace):
    return RouteExample(f"/boards/{workspace.board_id}/permanent")


async def get_board_tasks(workspace):
    return RouteExample(f"/boards/{workspace.board_id}/tasks")


async def list_older_done_tasks(workspace):
    return RouteExample(f"/boards/{workspace.board_id}/older-done-tasks")
