from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.drives.errors import DriveReadOnlyError
from crewday.drives.models import Drive, DriveItem
from crewday.trees.trash import match_restorable_nodes


def match_visible_drives(caller: Caller) -> ColumnElement[bool]:
    is_shared_with_caller = or_(Drive.department_id.is_(None), Drive.department_id == caller.department_id)
    is_permitted = true() if caller.is_admin else is_shared_with_caller
    return and_(Drive.workspace_id == caller.workspace_id, is_permitted)


def match_writable_drives(caller: Caller) -> ColumnElement[bool]:
    return true() if caller.is_manager else ~Drive.is_read_only


def match_items_of_visible_drives(caller: Caller) -> ColumnElement[bool]:
    return DriveItem.drive_id.in_(select(Drive.id).where(match_visible_drives(caller)).correlate(None))


def match_visible_items(caller: Caller) -> ColumnElement[bool]:
    """Match the items that `caller` may list and download. Needs no join and no workspace condition."""
    return and_(match_items_of_visible_drives(caller), DriveItem.deleted_at.is_(None))


async def get_drive(
    session: AsyncSession,
    caller: Caller,
    drive_id: UUID,
    *,
    field: str | None = None,
    for_update: bool = False,
) -> Drive:
    is_visible = match_visible_drives(caller)
    return await get_workspace_record(
        session, Drive, caller.workspace_id, drive_id, is_visible, field=field, for_update=for_update
    )


async def get_writable_drive(
    session: AsyncSession, caller: Caller, drive_id: UUID, *, field: str | None = None
) -> Drive:
    drive = await get_drive(session, caller, drive_id, field=field)
    if drive.is_read_only and not caller.is_manager:
        raise DriveReadOnlyError(f"Drive {drive_id} is read-only for role {caller.role}")
    return drive


async def get_item(session: AsyncSession, caller: Caller, item_id: UUID) -> DriveItem:
    is_visible = match_visible_items(caller)
    return await get_workspace_record(session, DriveItem, caller.workspace_id, item_id, is_visible)


async def get_parent_directory(session: AsyncSession, caller: Caller, parent_id: UUID) -> DriveItem:
    condition = and_(match_visible_items(caller), DriveItem.is_folder)
    return await get_workspace_record(
        session, DriveItem, caller.workspace_id, parent_id, condition, field="parentId"
    )


async def get_trashed_item(session: AsyncSession, caller: Caller, item_id: UUID) -> DriveItem:
    condition = and_(match_items_of_visible_drives(caller), match_restorable_nodes(DriveItem))
    return await get_workspace_record(session, DriveItem, caller.workspace_id, item_id, condition)
