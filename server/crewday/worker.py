"""Celery entry point: `crewday worker` and `crewday scheduler` start it."""

import asyncio
from functools import cache
from logging.config import dictConfig

from celery.signals import setup_logging

from crewday.core.domains import import_domain_modules
from crewday.core.jobs import Job, get_celery, intervals_by_job_name, jobs_by_name, run_job
from crewday.core.logs import build_logging_config

celery = get_celery()


@setup_logging.connect
def configure_logging(**_arguments: object) -> None:
    dictConfig(build_logging_config())


@cache
def get_runner() -> asyncio.Runner:
    """Return the process's one event loop, to which its pooled connections are bound."""
    return asyncio.Runner()


def register_task(name: str, job: Job) -> None:
    @celery.task(name=name)
    def run_task(*arguments: str) -> None:
        get_runner().run(run_job(job, *arguments))


import_domain_modules("models")
import_domain_modules("jobs")
for job_name, registered_job in jobs_by_name.items():
    register_task(job_name, registered_job)
celery.conf.beat_schedule = {
    name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for name, interval in intervals_by_job_name.items()
}
