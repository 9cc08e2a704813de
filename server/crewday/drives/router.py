from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery
from crewday.drives import item_service, queries, service
from crewday.drives.schemas import (
    DriveItemCreate,
    DriveItemDetail,
    DriveItemFilter,
    DriveItemRead,
    DriveItemSort,
    DriveItemUpdate,
    DriveRead,
    DriveTrashEntry,
    DriveUpdate,
)

router = create_router("drives")


async def parse_item_filter(
    drive_id: Annotated[UUID | None, Query(alias="driveId")] = None,
    parent_id: Annotated[UUID | None, Query(alias="parentId")] = None,
    is_folder: Annotated[bool | None, Query(alias="isFolder")] = None,
    query: SearchQuery = "",
    sort: DriveItemSort = DriveItemSort.NAME,
) -> DriveItemFilter:
    return DriveItemFilter(
        drive_id=drive_id, parent_id=parent_id, is_folder=is_folder, query=query, sort=sort
    )


@router.get("/drives")
async def list_drives(session: Session, caller: MemberCaller) -> Page[DriveRead]:
    await service.create_missing_drives(session, caller.workspace_id)
    return await queries.list_drives(session, caller)


@router.patch("/drives/{drive_id}")
async def update_drive(session: Session, caller: AdminCaller, drive_id: UUID, body: DriveUpdate) -> DriveRead:
    return await service.update_drive(session, caller, drive_id, body)


@router.get("/drives/{drive_id}/trash")
async def list_drive_trash(
    session: Session, caller: MemberCaller, drive_id: UUID, page: PageParameters
) -> Page[DriveTrashEntry]:
    return await queries.list_trash(session, caller, drive_id, page)


@router.delete("/drives/{drive_id}/trash", status_code=204)
async def empty_drive_trash(session: Session, caller: AdminCaller, drive_id: UUID) -> None:
    await service.empty_trash(session, caller, drive_id)


@router.get("/drive-items")
async def list_drive_items(
    session: Session,
    caller: MemberCaller,
    item_filter: Annotated[DriveItemFilter, Depends(parse_item_filter)],
    page: PageParameters,
) -> Page[DriveItemRead]:
    return await queries.list_items(session, caller, item_filter, page)


@router.post("/drive-items", status_code=201)
async def create_drive_item(session: Session, caller: MemberCaller, body: DriveItemCreate) -> DriveItemDetail:
    return await item_service.create_item(session, caller, body)


@router.get("/drive-items/{item_id}")
async def get_drive_item(session: Session, caller: MemberCaller, item_id: UUID) -> DriveItemDetail:
    return await queries.read_item(session, caller, item_id)


@router.patch("/drive-items/{item_id}")
async def update_drive_item(
    session: Session, caller: MemberCaller, item_id: UUID, body: DriveItemUpdate
) -> DriveItemDetail:
    return await item_service.update_item(session, caller, item_id, body)


@router.delete("/drive-items/{item_id}", status_code=204)
async def delete_drive_item(session: Session, caller: MemberCaller, item_id: UUID) -> None:
    await item_service.delete_item(session, caller, item_id)


@router.post("/drive-items/{item_id}/restore")
async def restore_drive_item(session: Session, caller: MemberCaller, item_id: UUID) -> DriveItemDetail:
    return await item_service.restore_item(session, caller, item_id)
