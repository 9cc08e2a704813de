from tests.kpis import factories
from tests.support.route_example import RouteExample


async def list_kpis(workspace):
    await factories.create_kpi(workspace.admin)
    return RouteExample("/kpis")


async def create_kpi(workspace):
    return RouteExample("/kpis", factories.build_kpi(departmentId=workspace.department_id))


async def get_kpi(workspace):
    kpi = await factories.create_kpi(workspace.admin)
    return RouteExample(f"/kpis/{kpi['id']}")


async def update_kpi(workspace):
    kpi = await factories.create_kpi(workspace.admin)
    return RouteExample(f"/kpis/{kpi['id']}", {"target": 30, "current": 4, "updatedAt": kpi["updatedAt"]})


async def set_kpi_value(workspace):
    kpi = await factories.create_kpi(workspace.admin)
    return RouteExample(f"/kpis/{kpi['id']}/values/2025-05-03", {"value": 14})


async def delete_kpi_value(workspace):
    return RouteExample((await set_kpi_value(workspace)).path)


delete_kpi = get_kpi
