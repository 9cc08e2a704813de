from tests.assessments import factories
from tests.support.route_example import RouteExample


async def list_assessments(workspace):
    await factories.create_assessment(workspace.manager, workspace.member)
    return RouteExample(f"/members/{workspace.member.id}/assessments")


async def create_assessment(workspace):
    return RouteExample(f"/members/{workspace.member.id}/assessments", factories.build_assessment())


async def get_assessment(workspace):
    assessment = await factories.create_assessment(workspace.manager, workspace.member)
    return RouteExample(f"/assessments/{assessment['id']}")


async def update_assessment(workspace):
    assessment = await factories.create_assessment(workspace.manager, workspace.member)
    return RouteExample(
        f"/assessments/{assessment['id']}", {"score": 5, "updatedAt": assessment["updatedAt"]}
    )


delete_assessment = get_assessment
