"""Writes like the app's queue does: one at a time for each member, repeated until acknowledged."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from itertools import cycle
from uuid import uuid4

import httpx
from sqlalchemy import select

from crewday.core.database import begin_transaction, dispose_engines
from crewday.tasks.models import Task
from system_tests.support.processes import wait_until

WRITE_INTERVAL_SECONDS = 0.02
WRITES_PER_PHASE = 20


class WriteLoad:
    def __init__(self, apis, workspace):
        self.apis = apis
        self.workspace = workspace
        self.acknowledged_titles = []
        self.status_counts = Counter()
        self.is_stopping = False

    async def create_task(self, member, api_cycle):
        # The server makes the id, so only the Idempotency-Key keeps a repeat from adding a second task.
        title = uuid4().hex
        body = {"boardId": self.workspace.board_id, "title": title}

        async def send_once():
            try:
                response = await next(api_cycle).send_request(
                    member, "POST", "/tasks", body, headers={"Idempotency-Key": title}
                )
            except httpx.TransportError:
                self.status_counts["no response"] += 1
                return False
            self.status_counts[response.status_code] += 1
            return response.is_success

        await wait_until(send_once, "a write to be acknowledged")
        self.acknowledged_titles.append(title)

    async def run_writer(self, member):
        api_cycle = cycle(self.apis)
        while not self.is_stopping:
            await self.create_task(member, api_cycle)
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def wait_for_writes(self):
        expected_count = len(self.acknowledged_titles) + WRITES_PER_PHASE

        async def has_enough_writes():
            return len(self.acknowledged_titles) >= expected_count

        await wait_until(has_enough_writes, f"{WRITES_PER_PHASE} more writes")

    async def wait_for_status(self, status):
        async def has_status():
            return self.status_counts[status] > 0

        await wait_until(has_status, f"a write to end with {status}")

    async def load_stored_titles(self):
        await dispose_engines()
        async with begin_transaction() as session:
            return list(await session.scalars(select(Task.title).filter_by(workspace_id=self.workspace.id)))


@asynccontextmanager
async def run_write_load(apis, workspace):
    """Write before, during and after the block. On exit, every write has been acknowledged."""
    load = WriteLoad(apis, workspace)
    members = [workspace.admin, workspace.manager, workspace.member, workspace.colleague]
    async with asyncio.TaskGroup() as writers:
        for member in members:
            writers.create_task(load.run_writer(member))
        await load.wait_for_writes()
        yield load
        await load.wait_for_writes()
        load.is_stopping = True
