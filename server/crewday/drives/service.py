from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.departments.models import Department
from crewday.drives.access import get_drive
from crewday.drives.models import Drive, DriveItem
from crewday.drives.queries import read_drive
from crewday.drives.schemas import DriveRead, DriveUpdate
from crewday.trees.hierarchy import lock_tree


async def create_missing_drives(session: AsyncSession, workspace_id: UUID) -> None:
    """Create drives on first use, so that no code which adds a workspace or department needs to."""
    # A fixed order keeps simultaneous calls from deadlocking on the unique indexes.
    department_ids = await session.scalars(
        select(Department.id).filter_by(workspace_id=workspace_id).order_by(Department.id)
    )
    rows = [
        {"workspace_id": workspace_id, "department_id": department_id}
        for department_id in [None, *department_ids]
    ]
    await session.execute(insert(Drive).values(rows).on_conflict_do_nothing())


async def get_company_drive_id(session: AsyncSession, workspace_id: UUID) -> UUID:
    await create_missing_drives(session, workspace_id)
    result = await session.scalars(select(Drive.id).filter_by(workspace_id=workspace_id, department_id=None))
    return result.one()


async def delete_empty_drive(session: AsyncSession, workspace_id: UUID, department_id: UUID) -> None:
    """Delete the drive of `department_id`, with its trash, unless it has items outside the trash."""
    await lock_tree(session, DriveItem, workspace_id)
    has_items = exists().where(DriveItem.drive_id == Drive.id, DriveItem.deleted_at.is_(None))
    await session.execute(delete(Drive).where(Drive.department_id == department_id, ~has_items))


async def update_drive(session: AsyncSession, caller: Caller, drive_id: UUID, body: DriveUpdate) -> DriveRead:
    drive = await get_drive(session, caller, drive_id, for_update=True)
    if body.updated_at != drive.updated_at:
        raise build_conflict_error(await read_drive(session, caller, drive_id))
    drive.is_read_only = body.is_read_only
    drive.updated_at = get_now()
    return await read_drive(session, caller, drive_id)


async def empty_trash(session: AsyncSession, caller: Caller, drive_id: UUID) -> None:
    await lock_tree(session, DriveItem, caller.workspace_id)
    await get_drive(session, caller, drive_id)
    await session.execute(
        delete(DriveItem).where(DriveItem.drive_id == drive_id, DriveItem.deleted_at.is_not(None))
    )
