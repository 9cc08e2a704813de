from tests.development_plans import factories
from tests.support.route_example import RouteExample


async def get_development_plan(workspace):
    await factories.create_item(workspace.manager, workspace.member)
    return RouteExample(f"/members/{workspace.member.id}/development-plan")


async def create_development_item(workspace):
    return RouteExample(factories.get_items_path(workspace.member), factories.build_item())


async def update_development_item(workspace):
    item = await factories.create_item(workspace.manager, workspace.member)
    return RouteExample(
        f"/development-items/{item['id']}", {"title": "Mentor", "updatedAt": item["updatedAt"]}
    )


async def delete_development_item(workspace):
    item = await factories.create_item(workspace.manager, workspace.member)
    return RouteExample(f"/development-items/{item['id']}")
