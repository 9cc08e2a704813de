from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, exists, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.models import Client, ClientContact
from crewday.clients.schemas import ClientRead
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.core.text_search import collate_for_locale, match_query
from crewday.projects.models import Project
from crewday.tasks.models import Task

STORED_COLUMNS = [column for column in Client.__table__.columns if column.name in ClientRead.model_fields]
IS_ARCHIVED = Client.archived_at.is_not(None)


def count_rows(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).correlate(Client).scalar_subquery()


def select_clients(caller: Caller) -> Select[*tuple[Any, ...]]:
    is_open_task = Task.done_at.is_(None) & Task.deleted_at.is_(None)
    return select(
        *STORED_COLUMNS,
        IS_ARCHIVED.label("is_archived"),
        count_rows(Project.client_id == Client.id).label("project_count"),
        count_rows(Task.client_id == Client.id, is_open_task).label("open_task_count"),
        count_rows(ClientContact.client_id == Client.id).label("contact_count"),
        literal(caller.is_admin).label("can_edit"),
    ).where(Client.workspace_id == caller.workspace_id)


async def read_client(session: AsyncSession, caller: Caller, client_id: UUID) -> ClientRead:
    await session.flush()
    row = (await session.execute(select_clients(caller).where(Client.id == client_id))).first()
    if row is None:
        raise build_not_found_error(Client, client_id)
    return ClientRead.model_validate(row)


async def list_clients(
    session: AsyncSession, caller: Caller, *, query: str, is_archived: bool, page: PageRequest
) -> Page[ClientRead]:
    """List clients in the caller's alphabet. `query` also matches their contacts."""
    has_matching_contact = exists().where(
        ClientContact.client_id == Client.id,
        match_query(query, ClientContact.name, ClientContact.email, ClientContact.phone),
    )
    statement = select_clients(caller).where(
        IS_ARCHIVED if is_archived else ~IS_ARCHIVED,
        or_(match_query(query, Client.name, Client.legal_name, Client.tax_id), has_matching_contact),
    )
    sort_keys = [collate_for_locale(Client.name, caller.locale), Client.id]
    return await fetch_page(session, statement, ClientRead, page=page, sort_keys=sort_keys)
