from uuid import UUID

from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.task_templates import service
from crewday.task_templates.schemas import TaskTemplateCreate, TaskTemplateRead, TaskTemplateUpdate

router = create_router("task templates")


@router.get("/task-templates")
async def list_task_templates(
    session: Session, caller: MemberCaller, page: PageParameters
) -> Page[TaskTemplateRead]:
    return await service.list_templates(session, caller, page)


@router.post("/task-templates", status_code=201)
async def create_task_template(
    session: Session, caller: AdminCaller, body: TaskTemplateCreate
) -> TaskTemplateRead:
    return await service.create_template(session, caller, body)


@router.get("/task-templates/{template_id}")
async def get_task_template(session: Session, caller: MemberCaller, template_id: UUID) -> TaskTemplateRead:
    return await service.read_template(session, caller, template_id)


@router.patch("/task-templates/{template_id}")
async def update_task_template(
    session: Session, caller: AdminCaller, template_id: UUID, body: TaskTemplateUpdate
) -> TaskTemplateRead:
    return await service.update_template(session, caller, template_id, body)


@router.delete("/task-templates/{template_id}", status_code=204)
async def delete_task_template(session: Session, caller: AdminCaller, template_id: UUID) -> None:
    await service.delete_template(session, caller, template_id)
