"""Runs async functions as Celery tasks, each in one transaction."""

import asyncio
from collections.abc import Callable, Coroutine
from datetime import timedelta
from functools import cache
from typing import Any, TypeVar

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.callbacks import wait_for_callbacks
from crewday.core.database import begin_transaction, run_after_commit
from crewday.core.settings import get_settings

Job = Callable[..., Coroutine[Any, Any, None]]
JobT = TypeVar("JobT", bound=Job)

BROKER_TIMEOUT_SECONDS = 5

jobs_by_name: dict[str, Job] = {}
intervals_by_job_name: dict[str, timedelta] = {}


def get_job_name(job: Job) -> str:
    return f"{job.__module__}.{job.__name__}"


def register_job(*, every: timedelta | None = None) -> Callable[[JobT], JobT]:
    """Register `async def job(session, *arguments)` from a domain's jobs.py; `every` also schedules it."""

    def register(job: JobT) -> JobT:
        jobs_by_name[get_job_name(job)] = job
        if every:
            intervals_by_job_name[get_job_name(job)] = every
        return job

    return register


@cache
def get_celery() -> Celery:
    settings = get_settings()
    celery = Celery("crewday", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            # Applies to publishing. A worker and the scheduler reconnect without limit.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        # A killed worker holds its reserved jobs until the visibility timeout, so it reserves few.
        worker_prefetch_multiplier=1,
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    return celery


def enqueue_job(session: AsyncSession, job: Job, *arguments: str) -> None:
    """Send `job` to a worker after commit. Work that must survive a Redis outage also needs a schedule."""
    run_after_commit(session, lambda: asyncio.to_thread(get_celery().send_task, get_job_name(job), arguments))


async def run_job(job: Job, *arguments: str) -> None:
    async with begin_transaction() as session:
        await job(session, *arguments)
    # A worker's event loop stops between jobs.
    await wait_for_callbacks()
