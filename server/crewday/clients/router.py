from typing import Annotated
from uuid import UUID

from fastapi import Query

from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.clients import contacts, queries, service
from crewday.clients.schemas import (
    ClientCreate,
    ClientRead,
    ClientUpdate,
    ContactCreate,
    ContactRead,
    ContactUpdate,
)
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery

router = create_router("clients")


@router.get("/clients")
async def list_clients(
    session: Session,
    caller: MemberCaller,
    page: PageParameters,
    query: SearchQuery = "",
    is_archived: Annotated[bool, Query(alias="isArchived")] = False,
) -> Page[ClientRead]:
    return await queries.list_clients(session, caller, query=query, is_archived=is_archived, page=page)


@router.post("/clients", status_code=201)
async def create_client(session: Session, caller: AdminCaller, body: ClientCreate) -> ClientRead:
    return await service.create_client(session, caller, body)


@router.get("/clients/{client_id}")
async def get_client(session: Session, caller: MemberCaller, client_id: UUID) -> ClientRead:
    return await queries.read_client(session, caller, client_id)


@router.patch("/clients/{client_id}")
async def update_client(
    session: Session, caller: AdminCaller, client_id: UUID, body: ClientUpdate
) -> ClientRead:
    return await service.update_client(session, caller, client_id, body)


@router.delete("/clients/{client_id}", status_code=204)
async def delete_client(session: Session, caller: AdminCaller, client_id: UUID) -> None:
    await service.delete_client(session, caller, client_id)


@router.get("/clients/{client_id}/contacts")
async def list_contacts(
    session: Session, caller: MemberCaller, client_id: UUID, page: PageParameters
) -> Page[ContactRead]:
    return await contacts.list_contacts(session, caller, client_id, page)


@router.post("/clients/{client_id}/contacts", status_code=201)
async def create_contact(
    session: Session, caller: MemberCaller, client_id: UUID, body: ContactCreate
) -> ContactRead:
    return await contacts.create_contact(session, caller, client_id, body)


@router.patch("/clients/{client_id}/contacts/{contact_id}")
async def update_contact(
    session: Session, caller: MemberCaller, client_id: UUID, contact_id: UUID, body: ContactUpdate
) -> ContactRead:
    return await contacts.update_contact(session, caller, client_id, contact_id, body)


@router.delete("/clients/{client_id}/contacts/{contact_id}", status_code=204)
async def delete_contact(session: Session, caller: MemberCaller, client_id: UUID, contact_id: UUID) -> None:
    await contacts.delete_contact(session, caller, client_id, contact_id)
