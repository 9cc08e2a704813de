from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_today
from crewday.core.jobs import register_job
from crewday.data_jobs.models import DataJob, DataJobKind
from crewday.data_jobs.notification_kinds import EXPORT_READY
from crewday.data_jobs.service import (
    JOB_LIFETIME,
    RESEND_DELAY,
    build_job_target,
    delete_jobs,
    resend_queued_jobs,
    run_data_job,
)
from crewday.exports.archive import write_archive
from crewday.files.service import store_file
from crewday.notifications.service import notify_members


async def export_workspace(session: AsyncSession, caller: Caller, job: DataJob) -> None:
    with TemporaryDirectory() as directory:
        path = Path(directory, f"crewday-{get_today(caller.time_zone)}.zip")
        await write_archive(path, caller, job.id)
        file = await store_file(
            session,
            workspace_id=caller.workspace_id,
            uploader_id=caller.member_id,
            name=path.name,
            content=path,
        )
    job.file_key = file.id
    # Each archive is as large as the workspace, so an Admin keeps only the newest.
    await delete_jobs(
        session, DataJob.creator_id == job.creator_id, DataJob.kind == job.kind, DataJob.id != job.id
    )
    expiry_date = (job.created_at + JOB_LIFETIME).astimezone(ZoneInfo(caller.time_zone)).date()
    await notify_members(
        session, EXPORT_READY, [caller.member_id], target=build_job_target(job), values={"date": expiry_date}
    )


@register_job()
async def run_export(session: AsyncSession, job_id: str) -> None:
    await run_data_job(session, UUID(job_id), export_workspace)


@register_job(every=RESEND_DELAY)
async def resend_queued_exports(session: AsyncSession) -> None:
    await resend_queued_jobs(session, run_export, DataJobKind.WORKSPACE_EXPORT)
