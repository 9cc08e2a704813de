from sqlalchemy import ColumnElement, exists

from crewday.auth.caller import Caller
from crewday.files.holders import FileHolder
from crewday.task_attachments.models import TaskAttachment
from crewday.tasks.models import Task


def match_visible_attachments(_caller: Caller) -> ColumnElement[bool]:
    """Every member sees every task. A deleted task keeps its files for undo, but hides them."""
    return exists().where(Task.id == TaskAttachment.task_id, Task.deleted_at.is_(None))


FILE_HOLDERS = [FileHolder(TaskAttachment.file_key, match_visible_attachments)]
