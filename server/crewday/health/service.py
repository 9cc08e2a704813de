import asyncio
import logging
from collections.abc import Awaitable, Callable

from redis.asyncio import Redis
from sqlalchemy import select

from crewday.core.database import get_engine
from crewday.core.settings import get_settings
from crewday.files.storage import probe_storage
from crewday.health.schemas import HealthRead

logger = logging.getLogger(__name__)

PROBE_TIMEOUT_SECONDS = 3


async def probe_database() -> None:
    async with get_engine().connect() as connection:
        await connection.execute(select(1))


async def probe_redis() -> None:
    async with Redis.from_url(get_settings().redis_url) as redis:
        await redis.ping()


async def run_probe(probe: Callable[[], Awaitable[None]]) -> bool:
    try:
        await asyncio.wait_for(probe(), PROBE_TIMEOUT_SECONDS)
    except Exception as error:
        logger.warning("%s failed: %r", probe.__name__, error)
        return False
    return True


async def check_health() -> HealthRead:
    database, redis, storage = await asyncio.gather(
        run_probe(probe_database), run_probe(probe_redis), run_probe(probe_storage)
    )
    health = HealthRead(status="ok", database=database, redis=redis, storage=storage)
    if not database:
        health.status = "unavailable"
    elif not (redis and storage):
        health.status = "degraded"
    return health
