from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery
from crewday.members import administration, queries, service
from crewday.members.schemas import (
    MemberDetail,
    MemberFilter,
    MemberRead,
    MemberUpdate,
    ProfileUpdate,
    TaskReassignment,
)

router = create_router("members")


@router.get("/me")
async def get_profile(session: Session, caller: MemberCaller) -> MemberRead:
    return await service.read_profile(session, caller)


@router.patch("/me")
async def update_profile(session: Session, caller: MemberCaller, body: ProfileUpdate) -> MemberRead:
    return await service.update_profile(session, caller, body)


async def parse_member_filter(
    query: SearchQuery = "",
    department_id: Annotated[UUID | None, Query(alias="departmentId")] = None,
    active: bool = True,
) -> MemberFilter:
    return MemberFilter(query=query, department_id=department_id, active=active)


@router.get("/members")
async def list_members(
    session: Session,
    caller: MemberCaller,
    member_filter: Annotated[MemberFilter, Depends(parse_member_filter)],
    page: PageParameters,
) -> Page[MemberRead]:
    return await queries.list_members(session, caller, member_filter, page)


@router.get("/members/{member_id}")
async def get_member(session: Session, caller: MemberCaller, member_id: UUID) -> MemberDetail:
    return await queries.read_member(session, caller, member_id)


@router.patch("/members/{member_id}")
async def update_member(
    session: Session, caller: AdminCaller, member_id: UUID, body: MemberUpdate
) -> MemberDetail:
    return await administration.update_member(session, caller, member_id, body)


@router.post("/members/{member_id}/reassign-tasks")
async def reassign_open_tasks(
    session: Session, caller: AdminCaller, member_id: UUID, body: TaskReassignment
) -> MemberDetail:
    return await administration.reassign_open_tasks(session, caller, member_id, body)
