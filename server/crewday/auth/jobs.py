from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.models import AuthSession
from crewday.core.clock import get_now
from crewday.core.jobs import register_job


@register_job(every=timedelta(hours=1))
async def delete_expired_auth_sessions(session: AsyncSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.expires_at < get_now()))
