from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.jobs import register_job
from crewday.rate_limits.models import AttemptCounter


@register_job(every=timedelta(hours=1))
async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at < get_now()))
