from typing import Annotated
from uuid import UUID

from fastapi import Query

from crewday.auth.dependencies import MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.time_entries import queries, service
from crewday.time_entries.schemas import (
    TimeEntryCreate,
    TimeEntryCreated,
    TimeEntryRead,
    TimeEntryStop,
    TimeEntryUpdate,
)

router = create_router("time entries")


@router.get("/time-entries")
async def list_time_entries(
    session: Session,
    caller: MemberCaller,
    page: PageParameters,
    task_id: Annotated[UUID | None, Query(alias="taskId")] = None,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> Page[TimeEntryRead]:
    return await queries.list_entries(session, caller, task_id=task_id, member_id=member_id, page=page)


@router.post("/time-entries", status_code=201)
async def create_time_entry(
    session: Session, caller: MemberCaller, body: TimeEntryCreate
) -> TimeEntryCreated:
    return await service.create_entry(session, caller, body)


@router.get("/time-entries/{entry_id}")
async def get_time_entry(session: Session, caller: MemberCaller, entry_id: UUID) -> TimeEntryRead:
    return await queries.read_entry(session, caller, entry_id)


@router.post("/time-entries/{entry_id}/stop")
async def stop_time_entry(
    session: Session, caller: MemberCaller, entry_id: UUID, body: TimeEntryStop
) -> TimeEntryRead:
    return await service.stop_entry(session, caller, entry_id, body.stopped_at)


@router.patch("/time-entries/{entry_id}")
async def update_time_entry(
    session: Session, caller: MemberCaller, entry_id: UUID, body: TimeEntryUpdate
) -> TimeEntryRead:
    return await service.update_entry(session, caller, entry_id, body)


@router.delete("/time-entries/{entry_id}", status_code=204)
async def delete_time_entry(session: Session, caller: MemberCaller, entry_id: UUID) -> None:
    await service.delete_entry(session, caller, entry_id)
