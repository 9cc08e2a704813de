from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.errors import RateLimitedError
from crewday.rate_limits.models import AttemptCounter


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempts: int
    window: timedelta = timedelta(minutes=15)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def increment_counter(session: AsyncSession, limit: RateLimit) -> int:
    now = get_now()
    is_expired = AttemptCounter.expires_at <= now
    result = await session.execute(
        insert(AttemptCounter)
        .values(key=limit.key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count)
    )
    return result.scalar_one()


async def record_attempt(limits: list[RateLimit]) -> None:
    """Count an attempt or raise 429. Call it before the request's first query: it takes its own connection.

    The count commits separately, so it survives the rollback of a refused request.
    """
    async with begin_transaction() as session:
        for limit in limits:
            if await increment_counter(session, limit) > limit.max_attempts:
                raise RateLimitedError(f"More than {limit.max_attempts} attempts in {limit.window}")


async def refund_attempt(session: AsyncSession, limits: list[RateLimit]) -> None:
    """Take back a successful attempt. Rows are locked in the order that `record_attempt` uses."""
    for limit in limits:
        await session.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key == limit.key)
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )


async def clear_attempts(session: AsyncSession, limits: list[RateLimit]) -> None:
    for limit in limits:
        await session.execute(delete(AttemptCounter).where(AttemptCounter.key == limit.key))
