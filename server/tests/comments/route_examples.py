from tests.comments import factories
from tests.support.route_example import RouteExample


async def list_comments(workspace):
    comment = await factories.create_comment(workspace.admin)
    return RouteExample(f"/tasks/{comment['taskId']}/comments")


async def create_comment(workspace):
    return RouteExample((await list_comments(workspace)).path, {"text": "Thanks"})


async def update_comment(workspace):
    comment = await factories.create_comment(workspace.admin)
    return RouteExample(f"/comments/{comment['id']}", {"text": "Thanks", "updatedAt": comment["updatedAt"]})


async def delete_comment(workspace):
    return RouteExample((await update_comment(workspace)).path)
