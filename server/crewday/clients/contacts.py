"""Any member adds, edits and deletes the contacts of a client."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.access import get_client, get_contact
from crewday.clients.models import ClientContact
from crewday.clients.schemas import ContactCreate, ContactRead, ContactUpdate
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import insert_once
from crewday.core.text_search import collate_for_locale


async def list_contacts(
    session: AsyncSession, caller: Caller, client_id: UUID, page: PageRequest
) -> Page[ContactRead]:
    await get_client(session, caller, client_id)
    statement = select(*ClientContact.__table__.columns).where(ClientContact.client_id == client_id)
    sort_keys = [collate_for_locale(ClientContact.name, caller.locale), ClientContact.id]
    return await fetch_page(session, statement, ContactRead, page=page, sort_keys=sort_keys)


async def create_contact(
    session: AsyncSession, caller: Caller, client_id: UUID, body: ContactCreate
) -> ContactRead:
    await get_client(session, caller, client_id, for_update=True)
    await insert_once(
        session, ClientContact, dict(body, workspace_id=caller.workspace_id, client_id=client_id)
    )
    return ContactRead.model_validate(await get_contact(session, caller, client_id, body.id))


async def update_contact(
    session: AsyncSession, caller: Caller, client_id: UUID, contact_id: UUID, body: ContactUpdate
) -> ContactRead:
    contact = await get_contact(session, caller, client_id, contact_id, for_update=True)
    if body.updated_at != contact.updated_at:
        raise build_conflict_error(ContactRead.model_validate(contact))
    assign_attributes(contact, body.get_changes() | {"updated_at": get_now()})
    return ContactRead.model_validate(contact)


async def delete_contact(session: AsyncSession, caller: Caller, client_id: UUID, contact_id: UUID) -> None:
    await session.delete(await get_contact(session, caller, client_id, contact_id, for_update=True))
