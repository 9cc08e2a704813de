from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.jobs import register_job
from crewday.drives.models import DriveItem
from crewday.trees.trash import match_expired_nodes


@register_job(every=timedelta(hours=1))
async def delete_expired_items(session: AsyncSession) -> None:
    """Delete the rows. `delete_unattached_files` then frees the storage that no other record holds."""
    await session.execute(delete(DriveItem).where(match_expired_nodes(DriveItem)))
