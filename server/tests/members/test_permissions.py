"""Each role against each administrative action."""

import pytest

from tests.departments import route_examples as departments
from tests.invitations import route_examples as invitations
from tests.members import route_examples as members
from tests.members.factories import fetch_member
from tests.support.route_example import RouteExample
from tests.workspaces import route_examples as workspaces


def build_member_change(*, is_active=True, **fields):
    async def build_example(workspace):
        member = await fetch_member(workspace.admin, await workspace.add_member(active=is_active))
        return RouteExample(f"/members/{member['id']}", {"updatedAt": member["updatedAt"], **fields})

    return build_example


ACTIONS = {
    "list invitations": ("GET", invitations.list_invitations, 200),
    "invite": ("POST", invitations.create_invitation, 201),
    "edit an invitation": ("PATCH", invitations.update_invitation, 200),
    "resend an invitation": ("POST", invitations.resend_invitation, 200),
    "revoke an invitation": ("DELETE", invitations.revoke_invitation, 204),
    "change a role": ("PATCH", build_member_change(role="admin"), 200),
    "change a department": ("PATCH", build_member_change(departmentId=None), 200),
    "deactivate": ("PATCH", build_member_change(active=False), 200),
    "reactivate": ("PATCH", build_member_change(is_active=False, active=True), 200),
    "reassign tasks": ("POST", members.reassign_open_tasks, 200),
    "create a department": ("POST", departments.create_department, 201),
    "rename a department": ("PATCH", departments.update_department, 200),
    "delete a department": ("DELETE", departments.delete_department, 204),
    "edit the workspace": ("PATCH", workspaces.update_workspace, 200),
}


@pytest.mark.parametrize(("role", "is_allowed"), [("member", False), ("manager", False), ("admin", True)])
@pytest.mark.parametrize("action", ACTIONS)
async def test_only_an_admin_administers(workspace, action, role, is_allowed):
    method, build_example, success_status_code = ACTIONS[action]
    example = await build_example(workspace)

    response = await example.send_request(getattr(workspace, role), method)

    assert response.status_code == (success_status_code if is_allowed else 403)
