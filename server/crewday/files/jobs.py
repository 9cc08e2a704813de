from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.jobs import enqueue_job, register_job
from crewday.files.holders import match_held_files
from crewday.files.models import StoredFile
from crewday.files.storage import delete_objects

UNATTACHED_LIFETIME = timedelta(hours=24)
BATCH_SIZE = 500


@register_job(every=timedelta(hours=1))
async def delete_unattached_files(session: AsyncSession) -> None:
    """Delete the files that no record holds, whether they were never attached or their record is gone."""
    expired_keys = (
        select(StoredFile.id)
        .where(StoredFile.created_at < get_now() - UNATTACHED_LIFETIME, ~match_held_files())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # Rows first: a foreign key stops the job if a file was attached meanwhile, and a storage error
    # rolls the rows back for the next run.
    result = await session.scalars(
        delete(StoredFile).where(StoredFile.id.in_(expired_keys)).returning(StoredFile)
    )
    files = result.all()
    for file in files:
        await delete_objects(file)
    if len(files) == BATCH_SIZE:
        enqueue_job(session, delete_unattached_files)
