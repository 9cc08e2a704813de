"""Runs after-commit callbacks. The write is durable by then, so they can neither fail nor stall it."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

logger = logging.getLogger(__name__)

Callback = Callable[[], Awaitable[object]]

# How long a response waits for its events and jobs to reach a Redis that does not answer.
MAX_WAIT_SECONDS = 2

# The event loop holds its tasks weakly.
running_tasks: set[asyncio.Task[None]] = set()


async def run_in_order(callbacks: list[Callback]) -> None:
    for callback in callbacks:
        try:
            await callback()
        except Exception:
            # The callback itself is not logged: its arguments hold an event's payload.
            logger.exception("An after-commit callback failed")


async def run_callbacks(callbacks: list[Callback]) -> None:
    """Run `callbacks` in order. After `MAX_WAIT_SECONDS`, return and let the rest run in the background."""
    task = asyncio.create_task(run_in_order(callbacks))
    running_tasks.add(task)
    task.add_done_callback(running_tasks.discard)
    await asyncio.wait([task], timeout=MAX_WAIT_SECONDS)


async def wait_for_callbacks() -> None:
    if running_tasks:
        await asyncio.wait(running_tasks)
