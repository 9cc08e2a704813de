"""Keeps names unique within a directory, ignoring letter case. Every function requires `lock_tree`."""

from itertools import count

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.drives.errors import NameTakenError
from crewday.drives.models import DriveItem
from crewday.files.names import MAX_NAME_LENGTH, get_extension


async def load_sibling_names(session: AsyncSession, item: DriveItem) -> set[str]:
    names = await session.scalars(
        select(DriveItem.name)
        .filter_by(drive_id=item.drive_id, parent_id=item.parent_id, deleted_at=None)
        .where(DriveItem.id != item.id)
    )
    return {name.casefold() for name in names}


async def validate_unique_name(session: AsyncSession, item: DriveItem) -> None:
    if item.name.casefold() in await load_sibling_names(session, item):
        raise NameTakenError(
            f"name {item.name!r} is taken in directory {item.parent_id}", fields={"name": NameTakenError.code}
        )


def build_numbered_name(item: DriveItem, number: int) -> str:
    extension = "" if item.is_folder else get_extension(item.name)
    ending = f" ({number}){extension}"
    return item.name.removesuffix(extension)[: MAX_NAME_LENGTH - len(ending)] + ending


async def assign_unique_name(session: AsyncSession, item: DriveItem) -> None:
    """Rename "Plan.pdf" to "Plan (2).pdf" if a sibling has its name."""
    sibling_names = await load_sibling_names(session, item)
    if item.name.casefold() in sibling_names:
        candidates = (build_numbered_name(item, number) for number in count(2))
        item.name = next(name for name in candidates if name.casefold() not in sibling_names)
