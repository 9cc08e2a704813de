from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import insert_once
from crewday.core.text_search import collate_for_locale
from crewday.task_templates.access import get_template
from crewday.task_templates.models import TaskTemplate
from crewday.task_templates.schemas import TaskTemplateCreate, TaskTemplateRead, TaskTemplateUpdate


async def list_templates(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[TaskTemplateRead]:
    statement = select(TaskTemplate.__table__).where(TaskTemplate.workspace_id == caller.workspace_id)
    sort_keys = [collate_for_locale(TaskTemplate.title, caller.locale), TaskTemplate.id]
    return await fetch_page(session, statement, TaskTemplateRead, page=page, sort_keys=sort_keys)


async def read_template(session: AsyncSession, caller: Caller, template_id: UUID) -> TaskTemplateRead:
    return TaskTemplateRead.model_validate(await get_template(session, caller, template_id))


async def create_template(
    session: AsyncSession, caller: Caller, body: TaskTemplateCreate
) -> TaskTemplateRead:
    await insert_once(session, TaskTemplate, dict(body, workspace_id=caller.workspace_id))
    return await read_template(session, caller, body.id)


async def update_template(
    session: AsyncSession, caller: Caller, template_id: UUID, body: TaskTemplateUpdate
) -> TaskTemplateRead:
    template = await get_template(session, caller, template_id, for_update=True)
    if body.updated_at != template.updated_at:
        raise build_conflict_error(TaskTemplateRead.model_validate(template))
    assign_attributes(template, body.get_changes() | {"updated_at": get_now()})
    return TaskTemplateRead.model_validate(template)


async def delete_template(session: AsyncSession, caller: Caller, template_id: UUID) -> None:
    await session.delete(await get_template(session, caller, template_id, for_update=True))
