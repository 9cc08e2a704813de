import pytest

from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.workspaces.jobs import purge_deleted_workspaces
from crewday.workspaces.models import Workspace
from tests.accounts.factories import sign_in
from tests.chats.factories import create_personal_chat
from tests.files.factories import list_stored_objects, upload_image
from tests.invoices.factories import create_issued_invoice
from tests.members.factories import deactivate_colleagues
from tests.messages.factories import send_message
from tests.support.workspace import PASSWORD
from tests.wiki.factories import create_page


async def delete_workspace(client, password=PASSWORD):
    return await client.post("/workspace/delete", json={"currentPassword": password})


async def create_records(workspace):
    """Create rows that have no `workspace_id`, and refer to files and members without a cascade."""
    file_key = (await upload_image(workspace.member))["fileKey"]
    await workspace.member.fetch_json("PUT", "/me/photo", {"fileKey": file_key})
    chat = await create_personal_chat(workspace.member, workspace.admin)
    await send_message(workspace.member, chat, "My new photo", fileKey=file_key)
    await create_page(workspace.member)
    await create_issued_invoice(workspace.admin)


async def purge_workspace(workspace):
    await deactivate_colleagues(workspace)
    assert (await delete_workspace(workspace.admin)).status_code == 204
    await run_job(purge_deleted_workspaces)


async def test_deleted_workspace_is_closed_at_once(workspace):
    await deactivate_colleagues(workspace)

    await delete_workspace(workspace.admin)

    assert (await workspace.admin.get("/workspace")).status_code == 401


async def test_purge_removes_the_rows_and_the_files(workspace):
    await create_records(workspace)

    await purge_workspace(workspace)

    async with begin_transaction() as session:
        assert await session.get(Workspace, workspace.id) is None
    assert not list_stored_objects(workspace)


async def test_purge_leaves_other_workspaces_unchanged(workspace, other_workspace):
    await create_records(other_workspace)

    async def read_state():
        paths = ("/directory", "/chats", "/invoices", "/wiki-pages/tree")
        bodies = [await other_workspace.admin.fetch_json("GET", path) for path in paths]
        return bodies, list_stored_objects(other_workspace)

    expected_state = await read_state()

    await purge_workspace(workspace)

    assert await read_state() == expected_state


async def test_account_keeps_its_other_workspace(workspace, other_workspace, anonymous_client):
    await other_workspace.add_member(account=workspace.admin.account)

    await purge_workspace(workspace)

    [membership] = (await sign_in(anonymous_client, workspace.admin.email)).json()["workspaces"]
    assert membership["id"] == other_workspace.id


async def test_workspace_with_active_colleagues_stays(workspace):
    response = await delete_workspace(workspace.admin)

    assert response.json()["code"] == "workspace_has_members"
    assert (await workspace.admin.get("/workspace")).status_code == 200


async def test_wrong_password_is_refused(workspace):
    await deactivate_colleagues(workspace)

    assert (await delete_workspace(workspace.admin, "a guess")).json()["code"] == "wrong_password"


@pytest.mark.parametrize("role", ["member", "manager"])
async def test_only_an_admin_deletes_the_workspace(workspace, role):
    assert (await delete_workspace(getattr(workspace, role))).status_code == 403
