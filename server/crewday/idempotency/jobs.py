from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.jobs import register_job
from crewday.idempotency.models import StoredResponse

RETENTION_PERIOD = timedelta(days=30)


@register_job(every=timedelta(hours=1))
async def delete_expired_responses(session: AsyncSession) -> None:
    await session.execute(
        delete(StoredResponse).where(StoredResponse.created_at < get_now() - RETENTION_PERIOD)
    )
