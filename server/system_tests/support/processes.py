import asyncio
import os
import signal
import socket
import subprocess
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

import httpx

# Covers the 30-second retry of a claimed push on a busy machine.
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(condition, description):
    """Poll the async function `condition` until its result is truthy, and return that result."""
    deadline = asyncio.get_running_loop().time() + WAIT_TIMEOUT_SECONDS
    while not (result := await condition()):
        assert asyncio.get_running_loop().time() < deadline, f"Timed out waiting for {description}"
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class Process:
    """A program in a process group of its own, so that a signal reaches only what it started."""

    command: list
    log_path: Path
    environment: dict = field(default_factory=dict)
    child: subprocess.Popen | None = None

    @property
    def is_running(self):
        return self.child is not None and self.child.poll() is None

    async def start(self):
        """Start the program unless it is running, and wait until it is ready."""
        if not self.is_running:
            with self.log_path.open("a") as log_file:
                self.child = subprocess.Popen(  # noqa: ASYNC220 - returns without waiting
                    [str(argument) for argument in self.command],
                    cwd=self.log_path.parent,
                    env=os.environ | self.environment,
                    stdin=subprocess.DEVNULL,
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                )

        async def is_ready_or_exited():
            return not self.is_running or await self.is_ready()

        await wait_until(is_ready_or_exited, f"{self.log_path.stem} to start")
        assert self.is_running, f"{self.log_path.stem} exited: {self.log_path.read_text()}"

    async def is_ready(self):
        return True

    def kill(self):
        if self.is_running:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, signal.SIGKILL)
            self.child.wait()

    async def terminate(self):
        self.child.terminate()
        await asyncio.to_thread(self.child.wait, WAIT_TIMEOUT_SECONDS)


@dataclass(kw_only=True)
class HttpProcess(Process):
    url: str
    health_path: str = "/health"

    async def is_ready(self):
        async with httpx.AsyncClient(trust_env=False) as client:
            try:
                return (await client.get(self.url + self.health_path)).is_success
            except httpx.TransportError:
                return False
