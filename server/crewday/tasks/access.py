from collections.abc import Callable
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import CALLER_CACHE_SIZE, Caller
from crewday.core.errors import ForbiddenError
from crewday.core.records import build_not_found_error, get_workspace_record
from crewday.tasks.models import Task

TaskPermission = Callable[[Caller], ColumnElement[bool]]


def match_editable_tasks(caller: Caller) -> ColumnElement[bool]:
    if caller.is_manager:
        return true()
    return or_(Task.creator_id == caller.member_id, Task.performer_id.is_not_distinct_from(caller.member_id))


def match_deletable_tasks(caller: Caller) -> ColumnElement[bool]:
    return true() if caller.is_manager else Task.creator_id == caller.member_id


async def get_task(
    session: AsyncSession,
    caller: Caller,
    task_id: UUID,
    *,
    field: str | None = None,
    include_deleted: bool = False,
) -> Task:
    condition = true() if include_deleted else Task.deleted_at.is_(None)
    return await get_workspace_record(session, Task, caller.workspace_id, task_id, condition, field=field)


@lru_cache(CALLER_CACHE_SIZE)
def select_task_for_update(
    caller: Caller, match_permitted_tasks: TaskPermission, include_deleted: bool
) -> Select[Task, bool]:
    return (
        select(Task, match_permitted_tasks(caller))
        .where(Task.id == bindparam("task_id"), Task.workspace_id == caller.workspace_id)
        .where(true() if include_deleted else Task.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def lock_task(
    session: AsyncSession,
    caller: Caller,
    task_id: UUID,
    *,
    permission: TaskPermission,
    include_deleted: bool = False,
) -> Task:
    """Load a task for a write. Raise 403 unless it matches `permission(caller)`."""
    statement = select_task_for_update(caller, permission, include_deleted)
    result = await session.execute(statement, {"task_id": task_id})
    row = result.first()
    if row is None:
        raise build_not_found_error(Task, task_id)
    task, is_permitted = row
    if not is_permitted:
        raise ForbiddenError(f"Member {caller.member_id} may not change task {task_id}")
    return task
