from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Table, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.jobs import register_job
from crewday.core.models import Model
from crewday.files.models import StoredFile
from crewday.files.storage import delete_objects
from crewday.workspaces.models import Workspace


def match_owned_rows(table: Table, workspace_id: UUID) -> ColumnElement[bool] | None:
    """Match the rows that cascading foreign keys tie to the workspace. None if `table` has no such path."""
    if table is Workspace.__table__:
        return table.c.id == workspace_id
    cascading_keys = [
        key for key in table.foreign_keys if key.ondelete == "CASCADE" and key.column.table is not table
    ]
    # `workspace_id` sorts first: it is the shortest path.
    for key in sorted(cascading_keys, key=lambda key: (key.parent.name != "workspace_id", key.parent.name)):
        is_parent_owned = match_owned_rows(key.column.table, workspace_id)
        if is_parent_owned is not None:
            return key.parent.in_(select(key.column).where(is_parent_owned).correlate(None))
    return None


async def purge_workspace(session: AsyncSession, workspace_id: UUID) -> None:
    files = (await session.scalars(select(StoredFile).filter_by(workspace_id=workspace_id))).all()
    # Children first: one cascading DELETE would check the other foreign keys in no defined order.
    for table in reversed(Model.metadata.sorted_tables):
        is_owned = match_owned_rows(table, workspace_id)
        if is_owned is not None:
            await session.execute(delete(table).where(is_owned))
    # A storage error rolls the rows back for the next run.
    for file in files:
        await delete_objects(file)


@register_job(every=timedelta(hours=1))
async def purge_deleted_workspaces(session: AsyncSession) -> None:
    deleted_ids = select(Workspace.id).where(Workspace.deleted_at.is_not(None))
    for workspace_id in await session.scalars(deleted_ids.with_for_update(skip_locked=True)):
        await purge_workspace(session, workspace_id)
