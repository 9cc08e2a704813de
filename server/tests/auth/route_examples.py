from tests.support.route_example import RouteExample

PUBLIC_OPERATION_IDS = ["sign_in", "refresh_tokens", "sign_out"]


async def list_memberships(workspace):
    return RouteExample("/auth/workspaces")


async def select_workspace(workspace):
    return RouteExample("/auth/workspace", {"workspaceId": workspace.id})
