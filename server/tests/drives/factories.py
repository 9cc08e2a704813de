from sqlalchemy import insert

from crewday.core.database import begin_transaction
from crewday.drives.models import DriveItem
from tests.files.factories import upload_file


async def list_drives(client):
    return (await client.fetch_json("GET", "/drives"))["items"]


async def get_company_drive(client):
    return (await list_drives(client))[0]


async def get_department_drive(workspace):
    return (await list_drives(workspace.member))[1]


async def create_directory(client, **fields):
    return await client.fetch_json("POST", "/drive-items", {"name": "Contracts", "isFolder": True, **fields})


async def create_file_item(client, content=b"Terms", **fields):
    file = await upload_file(client, content)
    return await client.fetch_json(
        "POST", "/drive-items", {"name": "Terms.txt", "fileKey": file["fileKey"], **fields}
    )


async def patch_item(client, item, **fields):
    """Send a PATCH with the version in `item`, and return the response whatever its status."""
    return await client.patch(f"/drive-items/{item['id']}", json={"updatedAt": item["updatedAt"], **fields})


async def list_names(client, **params):
    return [item["name"] for item in (await client.fetch_json("GET", "/drive-items", params=params))["items"]]


async def insert_file_items(workspace, directory, item_count):
    file = await upload_file(workspace.member)
    columns = {
        "workspace_id": workspace.id,
        "drive_id": directory["driveId"],
        "parent_id": directory["id"],
        "creator_id": workspace.member.id,
        "is_folder": False,
        "file_key": file["fileKey"],
    }
    async with begin_transaction() as session:
        await session.execute(
            insert(DriveItem), [{"name": f"{index}.txt", **columns} for index in range(item_count)]
        )
