import asyncio

import pytest

from crewday.members.models import Role
from tests.drives.factories import (
    create_directory,
    create_file_item,
    get_company_drive,
    get_department_drive,
    list_drives,
    list_names,
    patch_item,
)
from tests.files.factories import upload_file


@pytest.fixture
async def outsider(workspace):
    """A Manager of another department."""
    return await workspace.add_member(Role.MANAGER, department_id=await workspace.add_department("Sales"))


@pytest.fixture
async def department_item(workspace):
    drive = await get_department_drive(workspace)
    return await create_file_item(workspace.member, driveId=drive["id"])


async def list_department_names(client):
    return [drive["departmentName"] for drive in await list_drives(client)]


async def set_read_only(client):
    drive = await get_company_drive(client)
    body = {"isReadOnly": True, "updatedAt": drive["updatedAt"]}
    return await client.patch(f"/drives/{drive['id']}", json=body)


async def test_member_sees_the_company_drive_and_their_departments(workspace, outsider):
    assert await list_department_names(workspace.member) == [None, "Design"]


async def test_admin_sees_every_drive(workspace, outsider):
    assert await list_department_names(workspace.admin) == [None, "Design", "Sales"]


async def test_simultaneous_first_requests_create_each_drive_once(workspace):
    results = await asyncio.gather(*(list_department_names(workspace.admin) for _ in range(4)))

    assert results == [[None, "Design"]] * 4


async def test_colleague_downloads_the_uploaded_bytes(workspace, department_item):
    response = await workspace.colleague.get(f"/files/{department_item['fileKey']}")

    assert response.content == b"Terms"


@pytest.mark.parametrize("path", ["/drive-items/{id}", "/files/{fileKey}", "/drive-items?driveId={driveId}"])
async def test_other_department_gets_404(outsider, department_item, path):
    response = await outsider.get(path.format(**department_item))

    assert response.status_code == 404


async def test_search_leaves_out_other_departments(outsider, department_item):
    assert await list_names(outsider, query="terms") == []


async def test_colleagues_unattached_upload_cannot_be_added(workspace):
    file = await upload_file(workspace.colleague)

    response = await workspace.member.post("/drive-items", json={"name": "Copy", "fileKey": file["fileKey"]})

    assert (response.status_code, response.json()["fields"]) == (404, {"fileKey": "not_found"})


async def test_member_cannot_rename_a_colleagues_file(workspace, department_item):
    response = await patch_item(workspace.colleague, department_item, name="Mine.txt")

    assert response.status_code == 403


async def test_move_to_another_drive_takes_the_descendants(workspace, outsider):
    directory = await create_directory(workspace.member)
    item = await create_file_item(workspace.member, parentId=directory["id"])

    await patch_item(workspace.member, directory, driveId=(await get_department_drive(workspace))["id"])

    assert (await outsider.get(f"/files/{item['fileKey']}")).status_code == 404


async def test_move_to_another_drive_leaves_deleted_descendants_in_their_trash(workspace, outsider):
    drive = await get_department_drive(workspace)
    directory = await create_directory(workspace.member, driveId=drive["id"])
    item = await create_file_item(workspace.colleague, parentId=directory["id"])
    await workspace.colleague.fetch_json("DELETE", f"/drive-items/{item['id']}")

    await patch_item(workspace.member, directory, driveId=(await get_company_drive(outsider))["id"])

    assert (await outsider.post(f"/drive-items/{item['id']}/restore")).status_code == 404
    restored_item = await workspace.colleague.fetch_json("POST", f"/drive-items/{item['id']}/restore")
    assert (restored_item["driveId"], restored_item["parentId"]) == (drive["id"], None)


async def test_member_cannot_move_a_colleagues_file_to_another_drive(workspace):
    directory = await create_directory(workspace.member)
    await create_file_item(workspace.colleague, parentId=directory["id"])

    response = await patch_item(
        workspace.member, directory, driveId=(await get_department_drive(workspace))["id"]
    )

    assert response.json()["code"] == "foreign_descendants"


async def test_only_an_admin_changes_a_drive(workspace):
    assert (await set_read_only(workspace.manager)).status_code == 403


@pytest.mark.parametrize(("role", "expected_code"), [("member", "drive_read_only"), ("manager", None)])
async def test_read_only_drive_takes_items_from_managers_only(workspace, role, expected_code):
    await set_read_only(workspace.admin)

    response = await getattr(workspace, role).post("/drive-items", json={"name": "Plans", "isFolder": True})

    assert response.json().get("code") == expected_code


async def test_read_only_drive_offers_a_member_no_actions_on_their_item(workspace):
    item = await create_directory(workspace.member)
    await set_read_only(workspace.admin)

    item = await workspace.member.fetch_json("GET", f"/drive-items/{item['id']}")

    assert (item["canEdit"], item["canDelete"]) == (False, False)


async def test_department_with_an_empty_drive_can_be_deleted(workspace):
    department_id = await workspace.add_department("Sales")
    await list_drives(workspace.admin)

    await workspace.admin.fetch_json("DELETE", f"/departments/{department_id}")

    assert await list_department_names(workspace.admin) == [None, "Design"]


async def test_department_with_items_in_its_drive_cannot_be_deleted(workspace):
    department_id = await workspace.add_department("Sales")
    await create_directory(workspace.admin, driveId=(await list_drives(workspace.admin))[2]["id"])

    response = await workspace.admin.delete(f"/departments/{department_id}")

    assert response.status_code == 409
