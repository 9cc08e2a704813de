from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import cache

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from crewday.core.callbacks import run_callbacks
from crewday.core.settings import get_settings

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONNECT_TIMEOUT_SECONDS = 10


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> AsyncEngine:
    return create_async_engine(
        get_database_url(),
        pool_size=get_settings().database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Register `callback` to run once the transaction has committed. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@asynccontextmanager
async def begin_transaction() -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on success and then runs its after-commit callbacks."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as session:
        yield session
        await session.commit()
    if callbacks := session.info.get(AFTER_COMMIT_KEY):
        await run_callbacks(callbacks)
