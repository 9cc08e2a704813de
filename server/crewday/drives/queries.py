from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, and_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewday.auth.caller import Caller
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.core.text_search import collate_for_locale, match_folded_query
from crewday.departments.models import Department
from crewday.drives.access import (
    get_drive,
    get_parent_directory,
    match_visible_drives,
    match_visible_items,
    match_writable_drives,
)
from crewday.drives.models import Drive, DriveItem
from crewday.drives.schemas import (
    DriveItemDetail,
    DriveItemFilter,
    DriveItemRead,
    DriveItemSort,
    DriveRead,
    DriveTrashEntry,
)
from crewday.members.models import Member
from crewday.trees.access import match_owned_nodes
from crewday.trees.hierarchy import list_ancestors
from crewday.trees.trash import select_trash_entries

ITEM_COLUMNS = [column for column in DriveItem.__table__.columns if column.name in DriveItemRead.model_fields]


def select_drives(caller: Caller) -> Select[*tuple[Any, ...]]:
    is_live = DriveItem.deleted_at.is_(None)
    return (
        select(
            Drive.id,
            Drive.department_id,
            Department.name.label("department_name"),
            Drive.is_read_only,
            func.count(DriveItem.file_key).filter(is_live).label("file_count"),
            func.coalesce(func.sum(DriveItem.size).filter(is_live), 0).label("size"),
            func.coalesce(func.sum(DriveItem.size).filter(~is_live), 0).label("trash_size"),
            Drive.updated_at,
            match_writable_drives(caller).label("can_write"),
            literal(caller.is_admin).label("can_edit"),
        )
        .outerjoin(Department, Department.id == Drive.department_id)
        .outerjoin(DriveItem, DriveItem.drive_id == Drive.id)
        .where(match_visible_drives(caller))
        .group_by(Drive.id, Department.id)
    )


async def read_drive(session: AsyncSession, caller: Caller, drive_id: UUID) -> DriveRead:
    result = await session.execute(select_drives(caller).where(Drive.id == drive_id))
    return DriveRead.model_validate(result.one())


async def list_drives(session: AsyncSession, caller: Caller) -> Page[DriveRead]:
    """List the company drive, then the others by name."""
    ordering = [collate_for_locale(Department.name, caller.locale).nulls_first(), Drive.id]
    rows = await session.execute(select_drives(caller).order_by(*ordering))
    return Page(items=[DriveRead.model_validate(row) for row in rows], next_cursor=None)


def select_items(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the columns of `DriveItemRead` for the items that `caller` can see."""
    parent = aliased(DriveItem)
    is_changeable = and_(match_writable_drives(caller), match_owned_nodes(DriveItem, caller))
    return (
        select(
            *ITEM_COLUMNS,
            parent.name.label("parent_name"),
            Member.name.label("creator_name"),
            is_changeable.label("can_edit"),
            is_changeable.label("can_delete"),
        )
        .select_from(DriveItem)
        .join(Drive, Drive.id == DriveItem.drive_id)
        .join(Member, Member.id == DriveItem.creator_id)
        .outerjoin(parent, parent.id == DriveItem.parent_id)
        .where(match_visible_items(caller))
    )


async def read_item(session: AsyncSession, caller: Caller, item_id: UUID) -> DriveItemDetail:
    row = (await session.execute(select_items(caller).where(DriveItem.id == item_id))).mappings().first()
    if row is None:
        raise build_not_found_error(DriveItem, item_id)
    ancestors = await list_ancestors(session, DriveItem, DriveItem.name, item_id)
    return DriveItemDetail.model_validate({**row, "ancestors": ancestors})


async def list_items(
    session: AsyncSession, caller: Caller, item_filter: DriveItemFilter, page: PageRequest
) -> Page[DriveItemRead]:
    """List one directory, with subdirectories first. A query without a parent searches at every depth."""
    statement = select_items(caller).where(match_folded_query(item_filter.query, DriveItem.folded_name))
    if item_filter.drive_id:
        await get_drive(session, caller, item_filter.drive_id, field="driveId")
        statement = statement.where(DriveItem.drive_id == item_filter.drive_id)
    if item_filter.parent_id:
        await get_parent_directory(session, caller, item_filter.parent_id)
    if item_filter.parent_id or not item_filter.query.strip():
        statement = statement.where(DriveItem.parent_id == item_filter.parent_id)
    if item_filter.is_folder is not None:
        statement = statement.where(DriveItem.is_folder == item_filter.is_folder)

    keys_by_sort: dict[DriveItemSort, list[SQLColumnExpression[Any]]] = {
        DriveItemSort.NAME: [~DriveItem.is_folder, collate_for_locale(DriveItem.name, caller.locale)],
        DriveItemSort.NEWEST: [DriveItem.is_folder, DriveItem.created_at],
        DriveItemSort.LARGEST: [DriveItem.is_folder, DriveItem.size, DriveItem.created_at],
    }
    return await fetch_page(
        session,
        statement,
        DriveItemRead,
        page=page,
        sort_keys=[*keys_by_sort[item_filter.sort], DriveItem.id],
        descending=item_filter.sort is not DriveItemSort.NAME,
    )


async def list_trash(
    session: AsyncSession, caller: Caller, drive_id: UUID, page: PageRequest
) -> Page[DriveTrashEntry]:
    await get_drive(session, caller, drive_id)
    statement = (
        select_trash_entries(DriveItem, DriveItem.name, caller)
        .add_columns(DriveItem.is_folder, DriveItem.mime, DriveItem.size)
        .where(DriveItem.drive_id == drive_id)
    )
    sort_keys = [DriveItem.deleted_at, DriveItem.id]
    return await fetch_page(
        session, statement, DriveTrashEntry, page=page, sort_keys=sort_keys, descending=True
    )
