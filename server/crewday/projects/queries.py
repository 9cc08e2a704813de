from typing import Any
from uuid import UUID

from babel.numbers import get_currency_name
from sqlalchemy import Select, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.clients.models import Client
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.core.text_search import collate_for_locale, match_query
from crewday.invoices.models import Invoice, InvoiceStatus
from crewday.projects.models import Project, ProjectStatus
from crewday.projects.money import load_currency_codes
from crewday.projects.schemas import CurrencyRead, ProjectRead
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry

SELECT_TASK_COUNT = select(func.count()).where(Task.project_id == Project.id, Task.deleted_at.is_(None))
SELECT_UNINVOICED_MINUTES = (
    select(func.coalesce(func.sum(TimeEntry.minutes), 0))
    .join_from(TimeEntry, Task)
    .where(Task.project_id == Project.id, ~TimeEntry.billed)
)
# Billed entries are read-only, so an invoice's own sum stands for them.
SELECT_INVOICED_MINUTES = select(func.coalesce(func.sum(Invoice.minutes), 0)).where(
    Invoice.project_id == Project.id, Invoice.status.in_([InvoiceStatus.ISSUED, InvoiceStatus.PAID])
)
LOGGED_MINUTES = SELECT_UNINVOICED_MINUTES.scalar_subquery() + SELECT_INVOICED_MINUTES.scalar_subquery()
SELECT_UNBILLED_MINUTES = SELECT_UNINVOICED_MINUTES.where(TimeEntry.billable)
ADMIN_COLUMNS = (Project.hourly_rate, Project.currency, SELECT_UNBILLED_MINUTES.label("unbilled_minutes"))


def select_projects(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the columns of `ProjectRead`. The rate is read from the database only for an Admin."""
    statement = (
        select(
            Project.id,
            Project.client_id,
            Client.name.label("client_name"),
            Project.name,
            Project.status,
            SELECT_TASK_COUNT.label("task_count"),
            SELECT_TASK_COUNT.where(Task.done_at.is_not(None)).label("done_task_count"),
            LOGGED_MINUTES.label("logged_minutes"),
            Project.created_at,
            Project.updated_at,
            literal(caller.is_admin).label("can_edit"),
        )
        .outerjoin_from(Project, Client)
        .where(Project.workspace_id == caller.workspace_id)
    )
    return statement.add_columns(*ADMIN_COLUMNS) if caller.is_admin else statement


async def read_project(session: AsyncSession, caller: Caller, project_id: UUID) -> ProjectRead:
    row = (await session.execute(select_projects(caller).where(Project.id == project_id))).first()
    if row is None:
        raise build_not_found_error(Project, project_id)
    return ProjectRead.model_validate(row)


async def list_projects(
    session: AsyncSession,
    caller: Caller,
    *,
    query: str,
    client_id: UUID | None,
    status: ProjectStatus | None,
    page: PageRequest,
) -> Page[ProjectRead]:
    """List active projects before closed ones, each group in the caller's alphabet."""
    statement = select_projects(caller).where(match_query(query, Project.name, Client.name))
    if client_id:
        statement = statement.where(Project.client_id == client_id)
    if status:
        statement = statement.where(Project.status == status)
    sort_keys = [Project.status, collate_for_locale(Project.name, caller.locale), Project.id]
    return await fetch_page(session, statement, ProjectRead, page=page, sort_keys=sort_keys)


def list_currencies(caller: Caller) -> Page[CurrencyRead]:
    items = [
        CurrencyRead(code=code, name=get_currency_name(code, locale=caller.locale))
        for code in sorted(load_currency_codes())
    ]
    return Page(items=items, next_cursor=None)
