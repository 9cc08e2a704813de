from tests.drives import factories
from tests.support.route_example import RouteExample


async def list_drives(workspace):
    await factories.list_drives(workspace.admin)
    return RouteExample("/drives")


async def update_drive(workspace):
    drive = await factories.get_company_drive(workspace.admin)
    return RouteExample(f"/drives/{drive['id']}", {"isReadOnly": True, "updatedAt": drive["updatedAt"]})


async def list_drive_trash(workspace):
    drive = await factories.get_company_drive(workspace.admin)
    return RouteExample(f"/drives/{drive['id']}/trash")


empty_drive_trash = list_drive_trash


async def list_drive_items(workspace):
    await factories.create_directory(workspace.admin)
    return RouteExample("/drive-items")


async def create_drive_item(workspace):
    parent = await factories.create_directory(workspace.admin)
    return RouteExample("/drive-items", {"name": "Signed", "isFolder": True, "parentId": parent["id"]})


async def get_drive_item(workspace):
    item = await factories.create_directory(workspace.admin)
    return RouteExample(f"/drive-items/{item['id']}")


delete_drive_item = get_drive_item


async def update_drive_item(workspace):
    item = await factories.create_directory(workspace.admin)
    return RouteExample(f"/drive-items/{item['id']}", {"name": "Signed", "updatedAt": item["updatedAt"]})


async def restore_drive_item(workspace):
    item = await factories.create_directory(workspace.admin)
    await workspace.admin.fetch_json("DELETE", f"/drive-items/{item['id']}")
    return RouteExample(f"/drive-items/{item['id']}/restore")
