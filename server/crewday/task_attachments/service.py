"""An attachment never changes its task's `updated_at`, so it conflicts with no edit of the task."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.files.access import get_file
from crewday.files.queries import select_file_json
from crewday.realtime.events import emit_to_workspace
from crewday.task_attachments.models import TaskAttachment
from crewday.task_attachments.schemas import TaskAttachmentRead, TaskAttachmentsChangedEvent
from crewday.tasks.access import get_task, match_editable_tasks
from crewday.tasks.models import Task


def select_attachments(caller: Caller) -> Select[*tuple[Any, ...]]:
    can_delete = or_(TaskAttachment.creator_id == caller.member_id, match_editable_tasks(caller))
    return (
        select(
            TaskAttachment.id,
            TaskAttachment.task_id,
            TaskAttachment.creator_id,
            TaskAttachment.created_at,
            select_file_json(TaskAttachment.file_key).label("file"),
            can_delete.label("can_delete"),
        )
        .join(Task, Task.id == TaskAttachment.task_id)
        .where(TaskAttachment.workspace_id == caller.workspace_id, Task.deleted_at.is_(None))
    )


def emit_attachments_changed(session: AsyncSession, caller: Caller, task_id: UUID) -> None:
    event = TaskAttachmentsChangedEvent(task_id=task_id)
    emit_to_workspace(session, caller.workspace_id, "task-attachments:changed", event)


async def list_attachments(
    session: AsyncSession, caller: Caller, task_id: UUID, page: PageRequest
) -> Page[TaskAttachmentRead]:
    task = await get_task(session, caller, task_id)
    statement = select_attachments(caller).where(Task.id == task.id)
    sort_keys = (TaskAttachment.created_at, TaskAttachment.id)
    return await fetch_page(session, statement, TaskAttachmentRead, page=page, sort_keys=sort_keys)


async def attach_file(
    session: AsyncSession, caller: Caller, task_id: UUID, file_key: UUID
) -> TaskAttachmentRead:
    """Any member may attach a file, as any may comment. Attaching it again changes nothing."""
    task = await get_task(session, caller, task_id)
    file = await get_file(session, caller, file_key, field="fileKey")
    await session.execute(
        insert(TaskAttachment)
        .values(
            workspace_id=caller.workspace_id, task_id=task.id, file_key=file.id, creator_id=caller.member_id
        )
        .on_conflict_do_nothing()
    )
    emit_attachments_changed(session, caller, task.id)
    statement = select_attachments(caller).where(Task.id == task.id, TaskAttachment.file_key == file.id)
    return TaskAttachmentRead.model_validate((await session.execute(statement)).one())


async def delete_attachment(session: AsyncSession, caller: Caller, attachment_id: UUID) -> None:
    row = (
        await session.execute(select_attachments(caller).where(TaskAttachment.id == attachment_id))
    ).first()
    if row is None:
        raise build_not_found_error(TaskAttachment, attachment_id)
    if not row.can_delete:
        raise ForbiddenError(f"Member {caller.member_id} may not delete attachment {attachment_id}")
    await session.execute(delete(TaskAttachment).where(TaskAttachment.id == attachment_id))
    emit_attachments_changed(session, caller, row.task_id)
