from tests.accounts.factories import generate_email
from tests.invitations import factories
from tests.support.route_example import RouteExample


async def list_invitations(workspace):
    await factories.create_invitation(workspace.admin)
    return RouteExample("/invitations")


async def create_invitation(workspace):
    return RouteExample("/invitations", {"email": generate_email(), "departmentId": workspace.department_id})


async def update_invitation(workspace):
    invitation = await factories.create_invitation(workspace.admin)
    body = {"departmentId": workspace.department_id, "updatedAt": invitation["updatedAt"]}
    return RouteExample(f"/invitations/{invitation['id']}", body)


async def resend_invitation(workspace):
    invitation = await factories.create_invitation(workspace.admin)
    return RouteExample(f"/invitations/{invitation['id']}/resend")


async def revoke_invitation(workspace):
    invitation = await factories.create_invitation(workspace.admin)
    return RouteExample(f"/invitations/{invitation['id']}")
