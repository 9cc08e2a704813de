from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError, build_conflict_error
from crewday.core.records import insert_once
from crewday.drives.access import get_item, get_parent_directory, get_trashed_item, get_writable_drive
from crewday.drives.models import Drive, DriveItem
from crewday.drives.names import assign_unique_name, validate_unique_name
from crewday.drives.queries import read_item
from crewday.drives.schemas import DriveItemCreate, DriveItemDetail, DriveItemUpdate
from crewday.drives.service import get_company_drive_id
from crewday.files.access import get_file
from crewday.trees.access import validate_ownership
from crewday.trees.hierarchy import lock_tree, match_subtree, move_node, validate_subtree_ownership
from crewday.trees.trash import detach_trashed_descendants, restore_node, trash_node


async def get_destination_drive(
    session: AsyncSession, caller: Caller, *, parent_id: UUID | None, drive_id: UUID | None
) -> Drive:
    """Return the drive of `parent_id`, else drive `drive_id`, else the company drive."""
    if parent_id:
        drive_id = (await get_parent_directory(session, caller, parent_id)).drive_id
    drive_id = drive_id or await get_company_drive_id(session, caller.workspace_id)
    return await get_writable_drive(session, caller, drive_id, field="driveId")


async def load_file_columns(session: AsyncSession, caller: Caller, body: DriveItemCreate) -> dict[str, Any]:
    if body.is_folder == (body.file_key is not None):
        raise InvalidInputError(
            "Exactly one of isFolder and fileKey must be set", fields={"fileKey": FieldCode.INVALID}
        )
    if body.file_key is None:
        return {}
    file = await get_file(session, caller, body.file_key, field="fileKey")
    return {"size": file.size, "mime": file.mime, "is_image": file.is_image}


async def create_item(session: AsyncSession, caller: Caller, body: DriveItemCreate) -> DriveItemDetail:
    await lock_tree(session, DriveItem, caller.workspace_id)
    drive = await get_destination_drive(session, caller, parent_id=body.parent_id, drive_id=body.drive_id)
    values = body.model_dump(by_alias=False) | await load_file_columns(session, caller, body)
    values |= {"workspace_id": caller.workspace_id, "drive_id": drive.id, "creator_id": caller.member_id}
    if item := await insert_once(session, DriveItem, values):
        # A typed name can be corrected on the spot, but a finished upload must not fail over its name.
        if item.is_folder:
            await validate_unique_name(session, item)
        else:
            await assign_unique_name(session, item)
    return await read_item(session, caller, body.id)


async def move_item(session: AsyncSession, caller: Caller, item: DriveItem, body: DriveItemUpdate) -> None:
    drive = await get_destination_drive(
        session, caller, parent_id=body.parent_id, drive_id=body.drive_id or item.drive_id
    )
    await move_node(session, item, body.parent_id)
    if drive.id != item.drive_id:
        # Another drive has other readers, so for this drive's readers the move equals a deletion.
        await validate_subtree_ownership(session, caller, item)
        await detach_trashed_descendants(session, item)
        await session.execute(update(DriveItem).where(match_subtree(item)).values(drive_id=drive.id))


async def update_item(
    session: AsyncSession, caller: Caller, item_id: UUID, body: DriveItemUpdate
) -> DriveItemDetail:
    await lock_tree(session, DriveItem, caller.workspace_id)
    item = await get_item(session, caller, item_id)
    await get_writable_drive(session, caller, item.drive_id)
    validate_ownership(caller, item)
    if body.updated_at != item.updated_at:
        raise build_conflict_error(await read_item(session, caller, item_id))

    changes = {name: value for name, value in body.get_changes().items() if value != getattr(item, name)}
    if "parent_id" in changes or "drive_id" in changes:
        await move_item(session, caller, item, body)
    if "name" in changes:
        item.name = body.name
        await validate_unique_name(session, item)
    elif changes:
        await assign_unique_name(session, item)
    if changes:
        item.updated_at = get_now()
    return await read_item(session, caller, item_id)


async def delete_item(session: AsyncSession, caller: Caller, item_id: UUID) -> None:
    await lock_tree(session, DriveItem, caller.workspace_id)
    item = await get_item(session, caller, item_id)
    await get_writable_drive(session, caller, item.drive_id)
    await trash_node(session, caller, item)


async def restore_item(session: AsyncSession, caller: Caller, item_id: UUID) -> DriveItemDetail:
    await lock_tree(session, DriveItem, caller.workspace_id)
    item = await get_trashed_item(session, caller, item_id)
    await get_writable_drive(session, caller, item.drive_id)
    await restore_node(session, caller, item)
    await assign_unique_name(session, item)
    return await read_item(session, caller, item_id)
