from crewday.members.models import Role
from tests.accounts.factories import NEW_PASSWORD
from tests.support.route_example import RouteExample
from tests.support.workspace import PASSWORD

PUBLIC_OPERATION_IDS = ["request_password_reset"]


async def change_password(workspace):
    return RouteExample("/account/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})


async def delete_account(workspace):
    await workspace.add_member(Role.ADMIN)
    return RouteExample("/account/delete", {"currentPassword": PASSWORD})
