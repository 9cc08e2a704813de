from tests.clients import factories as client_factories
from tests.projects import factories
from tests.support.route_example import RouteExample


async def list_projects(workspace):
    await factories.create_project(workspace.admin)
    return RouteExample("/projects")


async def create_project(workspace):
    client = await client_factories.create_client(workspace.admin)
    return RouteExample("/projects", factories.PROJECT_BODY | {"clientId": client["id"]})


async def get_project(workspace):
    project = await factories.create_project(workspace.admin)
    return RouteExample(f"/projects/{project['id']}")


async def update_project(workspace):
    project = await factories.create_project(workspace.admin)
    return RouteExample(f"/projects/{project['id']}", {"status": "closed", "updatedAt": project["updatedAt"]})


async def list_currencies(workspace):
    return RouteExample("/currencies")


delete_project = get_project
