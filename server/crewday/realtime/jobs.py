from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.jobs import register_job
from crewday.realtime.models import SocketConnection


@register_job(every=timedelta(hours=1))
async def delete_expired_connections(session: AsyncSession) -> None:
    """Remove the rows that a killed API process left behind."""
    await session.execute(delete(SocketConnection).where(SocketConnection.expires_at < get_now()))
