from tests.members.factories import fetch_member
from tests.support.route_example import RouteExample


async def get_profile(workspace):
    return RouteExample("/me")


async def update_profile(workspace):
    return RouteExample("/me", {"locale": "pl"})


async def list_members(workspace):
    return RouteExample("/members")


async def get_member(workspace):
    return RouteExample(f"/members/{workspace.colleague.id}")


async def update_member(workspace):
    member = await fetch_member(workspace.admin, workspace.colleague)
    return RouteExample(f"/members/{member['id']}", {"role": "manager", "updatedAt": member["updatedAt"]})


async def reassign_open_tasks(workspace):
    return RouteExample(
        f"/members/{workspace.colleague.id}/reassign-tasks", {"performerId": workspace.member.id}
    )
