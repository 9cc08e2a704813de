from datetime import datetime
from uuid import UUID

from crewday.core.schemas import Schema
from crewday.files.schemas import FileRead


class TaskAttachmentRead(Schema):
    id: UUID
    task_id: UUID
    creator_id: UUID
    file: FileRead
    created_at: datetime
    can_delete: bool


class TaskAttachmentCreate(Schema):
    file_key: UUID


class TaskAttachmentsChangedEvent(Schema):
    task_id: UUID
