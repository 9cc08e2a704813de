"""Files are searched by name in the three places that hold them: drives, tasks and messages."""

from typing import Any

from sqlalchemy import Select, case, select, union_all
from sqlalchemy.orm import aliased

from crewday.auth.caller import Caller
from crewday.core.text_search import match_folded_query
from crewday.drives.access import match_visible_items
from crewday.drives.models import DriveItem
from crewday.files.models import StoredFile
from crewday.files.queries import select_file_json
from crewday.messages.file_holders import match_visible_messages
from crewday.messages.models import Message
from crewday.search.hits import HitStatement, select_target
from crewday.search.queries import select_chat_title
from crewday.task_attachments.models import TaskAttachment
from crewday.tasks.models import Task


def select_drive_items(caller: Caller, query: str) -> Select[*tuple[Any, ...]]:
    parent = aliased(DriveItem)
    directory_id = case((DriveItem.is_folder, DriveItem.id), else_=DriveItem.parent_id)
    return select(
        DriveItem.id,
        DriveItem.name.label("title"),
        select(parent.name).where(parent.id == DriveItem.parent_id).label("context"),
        select_target("Drives", driveId=DriveItem.drive_id, directoryId=directory_id),
        DriveItem.created_at,
        DriveItem.file_key,
    ).where(match_visible_items(caller), match_folded_query(query, DriveItem.folded_name))


def select_task_attachments(caller: Caller, query: str) -> Select[*tuple[Any, ...]]:
    return (
        select(
            TaskAttachment.id,
            StoredFile.name,
            Task.title,
            select_target("Task", taskId=Task.id),
            TaskAttachment.created_at,
            TaskAttachment.file_key,
        )
        .join_from(TaskAttachment, StoredFile)
        .join_from(TaskAttachment, Task)
        .where(
            TaskAttachment.workspace_id == caller.workspace_id,
            Task.deleted_at.is_(None),
            match_folded_query(query, StoredFile.folded_name),
        )
    )


def select_message_attachments(caller: Caller, query: str) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Message.id,
            StoredFile.name,
            select_chat_title(caller),
            select_target("MessageContext", chatId=Message.chat_id, messageId=Message.id),
            Message.created_at,
            Message.file_key,
        )
        .join_from(Message, StoredFile)
        .where(
            # Repeats the condition of the partial index on `file_key`, which a hash join does not infer.
            Message.file_key.is_not(None),
            StoredFile.workspace_id == caller.workspace_id,
            match_visible_messages(caller),
            match_folded_query(query, StoredFile.folded_name),
        )
    )


def select_files(caller: Caller, query: str) -> HitStatement:
    hits = union_all(
        select_drive_items(caller, query),
        select_task_attachments(caller, query),
        select_message_attachments(caller, query),
    ).subquery()
    statement = select(hits, select_file_json(hits.c.file_key).label("file"))
    return HitStatement(statement, [hits.c.created_at, hits.c.id], descending=True)
