"""The life cycle that imports and exports share."""

import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller, find_caller
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.errors import ApiError, ForbiddenError
from crewday.core.jobs import Job, enqueue_job
from crewday.data_jobs.access import match_visible_jobs
from crewday.data_jobs.models import UNFINISHED_STATUSES, DataJob, DataJobKind, DataJobStatus
from crewday.data_jobs.notification_kinds import EXPORT_FAILED, IMPORT_FAILED
from crewday.files.holders import match_held_files
from crewday.files.models import StoredFile
from crewday.files.storage import delete_objects
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members

logger = logging.getLogger(__name__)

JOB_LIFETIME = timedelta(days=7)
RESEND_DELAY = timedelta(minutes=1)

JobHandler = Callable[[AsyncSession, Caller, DataJob], Awaitable[None]]


async def report_progress(job_id: UUID, progress: float) -> None:
    """Commit `progress` separately, so that it is visible while the job's transaction is open."""
    async with begin_transaction() as session:
        await session.execute(
            update(DataJob)
            .where(DataJob.id == job_id, DataJob.status.in_(UNFINISHED_STATUSES))
            .values(status=DataJobStatus.RUNNING, progress=progress, updated_at=get_now())
        )


def build_job_target(job: DataJob) -> NotificationTarget:
    if job.kind is DataJobKind.WORKSPACE_EXPORT:
        return NotificationTarget(screen="Export", params={})
    return NotificationTarget(screen="ImportProgress", params={"importId": job.id})


async def fail_job(session: AsyncSession, job: DataJob, error_code: str) -> None:
    job.status, job.error_code, job.file_key = DataJobStatus.FAILED, error_code, None
    job.updated_at = get_now()
    template = EXPORT_FAILED if job.kind is DataJobKind.WORKSPACE_EXPORT else IMPORT_FAILED
    await notify_members(session, template, [job.creator_id], target=build_job_target(job))


async def load_creator(session: AsyncSession, job: DataJob) -> Caller:
    caller = await find_caller(session, job.creator_id)
    if caller and await session.scalar(
        select(exists().where(DataJob.id == job.id, match_visible_jobs(caller)))
    ):
        return caller
    raise ForbiddenError(f"Member {job.creator_id} no longer has the role to run a {job.kind}")


async def run_data_job(session: AsyncSession, job_id: UUID, handle_job: JobHandler) -> None:
    """Run `handle_job` unless the job has finished. Its writes commit with the status, or not at all.

    `handle_job` must assign to the job only after its last `report_progress`, which needs the row's lock.
    """
    job = await session.get(DataJob, job_id)
    if job is None:
        return
    # Jobs of one kind and workspace run in sequence, so each one sees what the previous one wrote.
    lock_key = func.hashtextextended(f"{job.kind}:{job.workspace_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    await session.refresh(job)
    if job.status not in UNFINISHED_STATUSES:
        return
    await report_progress(job_id, 0)
    try:
        async with session.begin_nested():
            await handle_job(session, await load_creator(session, job), job)
            job.status, job.progress, job.updated_at = DataJobStatus.DONE, 1, get_now()
    except Exception as error:
        logger.exception("Data job %s failed", job_id)
        await session.refresh(job)
        await fail_job(session, job, error.code if isinstance(error, ApiError) else ApiError.code)


async def resend_queued_jobs(session: AsyncSession, celery_job: Job, *kinds: DataJobKind) -> None:
    """Enqueue the jobs of `kinds` that no worker has started, as happens after a Redis outage."""
    job_ids = await session.scalars(
        select(DataJob.id).where(
            DataJob.kind.in_(kinds),
            DataJob.status == DataJobStatus.QUEUED,
            DataJob.created_at < get_now() - RESEND_DELAY,
        )
    )
    for job_id in job_ids:
        enqueue_job(session, celery_job, str(job_id))


async def delete_jobs(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete jobs with their files, which their creators could otherwise read as unattached uploads."""
    file_keys = (await session.scalars(delete(DataJob).where(*conditions).returning(DataJob.file_key))).all()
    files = await session.scalars(
        delete(StoredFile).where(StoredFile.id.in_(file_keys), ~match_held_files()).returning(StoredFile)
    )
    for file in files.all():
        await delete_objects(file)
