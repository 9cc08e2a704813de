from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.errors import UnavailableError
from crewday.core.jobs import register_job
from crewday.data_jobs.models import UNFINISHED_STATUSES, DataJob
from crewday.data_jobs.service import JOB_LIFETIME, delete_jobs, fail_job

PROGRESS_TIMEOUT = timedelta(hours=1)


@register_job(every=timedelta(minutes=10))
async def fail_stalled_data_jobs(session: AsyncSession) -> None:
    """Fail the jobs whose worker was killed, so that their creators can start them again."""
    jobs = await session.scalars(
        select(DataJob)
        .where(DataJob.status.in_(UNFINISHED_STATUSES), DataJob.updated_at < get_now() - PROGRESS_TIMEOUT)
        .with_for_update(skip_locked=True)
    )
    for job in jobs.all():
        await fail_job(session, job, UnavailableError.code)


@register_job(every=timedelta(hours=1))
async def delete_expired_data_jobs(session: AsyncSession) -> None:
    await delete_jobs(session, DataJob.created_at < get_now() - JOB_LIFETIME)
