from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.jobs import enqueue_job
from crewday.core.records import get_workspace_record
from crewday.data_jobs.access import match_visible_jobs
from crewday.data_jobs.models import DataJob, DataJobKind
from crewday.files.service import store_file
from crewday.imports.jobs import IMPORT_KINDS, run_import
from crewday.imports.schemas import ImportParameters, ImportRead
from crewday.imports.uploads import SourceFile


async def start_import(
    session: AsyncSession, caller: Caller, kind: DataJobKind, source: SourceFile, parameters: ImportParameters
) -> ImportRead:
    file = await store_file(
        session,
        workspace_id=caller.workspace_id,
        uploader_id=caller.member_id,
        name=source.name,
        content=source.content,
    )
    job = DataJob(
        workspace_id=caller.workspace_id,
        creator_id=caller.member_id,
        kind=kind,
        file_key=file.id,
        options=parameters.model_dump(mode="json", exclude=set(ImportParameters.model_fields)),
    )
    session.add(job)
    await session.flush()
    enqueue_job(session, run_import, str(job.id))
    return ImportRead.model_validate(job)


async def read_import(session: AsyncSession, caller: Caller, import_id: UUID) -> ImportRead:
    conditions = (DataJob.kind.in_(IMPORT_KINDS), match_visible_jobs(caller))
    job = await get_workspace_record(session, DataJob, caller.workspace_id, import_id, *conditions)
    return ImportRead.model_validate(job)
