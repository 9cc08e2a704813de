from tests.objectives import factories
from tests.support.route_example import RouteExample


async def list_objectives(workspace):
    await factories.create_objective(workspace.admin)
    return RouteExample("/objectives")


async def list_objective_periods(workspace):
    return RouteExample("/objective-periods")


async def create_objective(workspace):
    return RouteExample("/objectives", factories.build_objective(workspace.department_id))


async def get_objective(workspace):
    objective = await factories.create_objective(workspace.admin)
    return RouteExample(f"/objectives/{objective['id']}")


async def update_objective(workspace):
    objective = await factories.create_objective(workspace.admin)
    return RouteExample(f"/objectives/{objective['id']}", {"updatedAt": objective["updatedAt"]})


async def list_check_ins(workspace):
    objective = await factories.create_objective(workspace.admin)
    return RouteExample(factories.get_check_ins_path(objective))


async def create_check_in(workspace):
    objective = await factories.create_objective(workspace.admin)
    return RouteExample(factories.get_check_ins_path(objective), {"value": 4})


async def update_check_in(workspace):
    objective = await factories.create_objective(workspace.admin)
    check_in = await factories.create_check_in(workspace.admin, objective, 4)
    return RouteExample(f"/check-ins/{check_in['id']}", {"value": 5, "updatedAt": check_in["updatedAt"]})


async def delete_check_in(workspace):
    objective = await factories.create_objective(workspace.admin)
    check_in = await factories.create_check_in(workspace.admin, objective, 4)
    return RouteExample(f"/check-ins/{check_in['id']}")


delete_objective = get_objective
