from uuid import UUID

from crewday.auth.dependencies import MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.task_attachments import service
from crewday.task_attachments.schemas import TaskAttachmentCreate, TaskAttachmentRead

router = create_router("task-attachments")


@router.get("/tasks/{task_id}/attachments")
async def list_task_attachments(
    session: Session, caller: MemberCaller, task_id: UUID, page: PageParameters
) -> Page[TaskAttachmentRead]:
    return await service.list_attachments(session, caller, task_id, page)


@router.post("/tasks/{task_id}/attachments", status_code=201)
async def create_task_attachment(
    session: Session, caller: MemberCaller, task_id: UUID, body: TaskAttachmentCreate
) -> TaskAttachmentRead:
    return await service.attach_file(session, caller, task_id, body.file_key)


@router.delete("/task-attachments/{attachment_id}", status_code=204)
async def delete_task_attachment(session: Session, caller: MemberCaller, attachment_id: UUID) -> None:
    await service.delete_attachment(session, caller, attachment_id)
