from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.jobs import register_job
from crewday.data_jobs.models import DataJob, DataJobKind
from crewday.data_jobs.service import RESEND_DELAY, resend_queued_jobs, run_data_job
from crewday.files.models import StoredFile
from crewday.files.service import read_file
from crewday.imports.clients.service import import_clients
from crewday.imports.trello.service import import_board
from crewday.imports.uploads import SourceFile

IMPORT_KINDS = (DataJobKind.CLIENT_IMPORT, DataJobKind.TRELLO_IMPORT)


async def import_source_file(session: AsyncSession, caller: Caller, job: DataJob) -> None:
    file = await session.get_one(StoredFile, job.file_key)
    import_records = import_clients if job.kind is DataJobKind.CLIENT_IMPORT else import_board
    result = await import_records(session, caller, job, SourceFile(file.name, await read_file(file)))
    job.result, job.file_key = result.model_dump(mode="json"), None


@register_job()
async def run_import(session: AsyncSession, job_id: str) -> None:
    await run_data_job(session, UUID(job_id), import_source_file)


@register_job(every=RESEND_DELAY)
async def resend_queued_imports(session: AsyncSession) -> None:
    await resend_queued_jobs(session, run_import, *IMPORT_KINDS)
