from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.jobs import register_job
from crewday.trees.trash import match_expired_nodes
from crewday.wiki.models import WikiPage


@register_job(every=timedelta(hours=1))
async def delete_expired_pages(session: AsyncSession) -> None:
    await session.execute(delete(WikiPage).where(match_expired_nodes(WikiPage)))
