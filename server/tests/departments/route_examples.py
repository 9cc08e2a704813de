from tests.support.route_example import RouteExample


async def list_departments(workspace):
    return RouteExample("/departments")


async def create_department(workspace):
    return RouteExample("/departments", {"name": "Support"})


async def get_department(workspace):
    return RouteExample(f"/departments/{workspace.department_id}")


async def update_department(workspace):
    path = f"/departments/{workspace.department_id}"
    department = await workspace.admin.fetch_json("GET", path)
    return RouteExample(path, {"name": "Studio", "updatedAt": department["updatedAt"]})


async def delete_department(workspace):
    return RouteExample(f"/departments/{await workspace.add_department()}")
