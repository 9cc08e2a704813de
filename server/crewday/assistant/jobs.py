from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assistant.models import AssistantMessage
from crewday.core.clock import get_now
from crewday.core.jobs import register_job

RETENTION_PERIOD = timedelta(days=30)


@register_job(every=timedelta(hours=1))
async def delete_old_assistant_messages(session: AsyncSession) -> None:
    await session.execute(
        delete(AssistantMessage).where(AssistantMessage.created_at < get_now() - RETENTION_PERIOD)
    )
