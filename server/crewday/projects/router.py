from typing import Annotated
from uuid import UUID

from fastapi import Query

from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery
from crewday.projects import queries, service
from crewday.projects.models import ProjectStatus
from crewday.projects.schemas import CurrencyRead, ProjectCreate, ProjectRead, ProjectUpdate

router = create_router("projects")


@router.get("/projects")
async def list_projects(
    session: Session,
    caller: MemberCaller,
    page: PageParameters,
    query: SearchQuery = "",
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
    status: ProjectStatus | None = None,
) -> Page[ProjectRead]:
    return await queries.list_projects(
        session, caller, query=query, client_id=client_id, status=status, page=page
    )


@router.post("/projects", status_code=201)
async def create_project(session: Session, caller: AdminCaller, body: ProjectCreate) -> ProjectRead:
    return await service.create_project(session, caller, body)


@router.get("/projects/{project_id}")
async def get_project(session: Session, caller: MemberCaller, project_id: UUID) -> ProjectRead:
    return await queries.read_project(session, caller, project_id)


@router.patch("/projects/{project_id}")
async def update_project(
    session: Session, caller: AdminCaller, project_id: UUID, body: ProjectUpdate
) -> ProjectRead:
    return await service.update_project(session, caller, project_id, body)


@router.delete("/projects/{project_id}", status_code=204)
async def delete_project(session: Session, caller: AdminCaller, project_id: UUID) -> None:
    await service.delete_project(session, caller, project_id)


@router.get("/currencies")
async def list_currencies(caller: AdminCaller) -> Page[CurrencyRead]:
    return queries.list_currencies(caller)
