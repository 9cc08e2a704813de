from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.jobs import enqueue_job
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import get_workspace_record
from crewday.data_jobs.access import match_visible_jobs
from crewday.data_jobs.models import UNFINISHED_STATUSES, DataJob, DataJobKind
from crewday.data_jobs.service import JOB_LIFETIME, delete_jobs
from crewday.exports.jobs import run_export
from crewday.exports.schemas import ExportRead
from crewday.files.queries import select_file_json
from crewday.workspaces.access import lock_workspace


def select_exports(caller: Caller) -> Select[*tuple[Any, ...]]:
    return select(
        DataJob.__table__,
        select_file_json(DataJob.file_key).label("file"),
        (DataJob.created_at + JOB_LIFETIME).label("expires_at"),
    ).where(DataJob.kind == DataJobKind.WORKSPACE_EXPORT, match_visible_jobs(caller))


async def list_exports(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[ExportRead]:
    sort_keys = [DataJob.created_at, DataJob.id]
    return await fetch_page(
        session, select_exports(caller), ExportRead, page=page, sort_keys=sort_keys, descending=True
    )


async def start_export(session: AsyncSession, caller: Caller) -> ExportRead:
    """Start an export, or return the caller's unfinished one."""
    await lock_workspace(session, caller.workspace_id)
    select_unfinished = select_exports(caller).where(DataJob.status.in_(UNFINISHED_STATUSES))
    if row := (await session.execute(select_unfinished)).first():
        return ExportRead.model_validate(row)
    job = DataJob(
        workspace_id=caller.workspace_id, creator_id=caller.member_id, kind=DataJobKind.WORKSPACE_EXPORT
    )
    session.add(job)
    await session.flush()
    enqueue_job(session, run_export, str(job.id))
    return ExportRead.model_validate((await session.execute(select_unfinished)).one())


async def delete_export(session: AsyncSession, caller: Caller, export_id: UUID) -> None:
    """Delete a finished export with its archive. An unfinished one belongs to its worker, and gets 404."""
    conditions = (
        DataJob.kind == DataJobKind.WORKSPACE_EXPORT,
        DataJob.status.not_in(UNFINISHED_STATUSES),
        match_visible_jobs(caller),
    )
    job = await get_workspace_record(session, DataJob, caller.workspace_id, export_id, *conditions)
    await delete_jobs(session, DataJob.id == job.id)
