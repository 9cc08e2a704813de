from sqlalchemy.ext.asyncio import AsyncSession

from crewday.realtime.events import emit_to_workspace
from crewday.tasks.models import Task
from crewday.tasks.schemas import TaskChangedEvent


def emit_task_changed(session: AsyncSession, task: Task) -> None:
    """The payload has only ids: `canEdit` differs by reader, so each phone fetches the task itself."""
    event = TaskChangedEvent(task_id=task.id, board_id=task.board_id)
    emit_to_workspace(session, task.workspace_id, "task:changed", event)
