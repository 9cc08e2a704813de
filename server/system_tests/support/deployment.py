import asyncio
import sys
from dataclasses import dataclass

import httpx

from system_tests.support.processes import HttpProcess, Process, find_free_port
from system_tests.support.services import PostgresServer, RedisServer

CREWDAY_COMMAND = (sys.executable, "-m", "crewday")
REQUEST_TIMEOUT_SECONDS = 30


class ApiProcess(HttpProcess):
    def __init__(self, directory, environment=None, *, command=CREWDAY_COMMAND, worker_count=1):
        self.port = find_free_port()
        super().__init__(
            [*command, "serve", "--port", self.port, "--workers", worker_count],
            directory / f"api-{self.port}.log",
            environment or {},
            url=f"http://127.0.0.1:{self.port}",
        )

    async def send_request(self, member, method, path, body=None, *, headers=None, **options):
        """Send a request over TCP as `member`, or anonymously if it is None."""
        credentials = {"Authorization": f"Bearer {member.access_token}"} if member else {}
        async with httpx.AsyncClient(
            base_url=self.url, headers=credentials, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as client:
            return await client.request(method, path, json=body, headers=headers, **options)

    async def connect_socket(self, client, member):
        credentials = {"token": member.access_token}
        await client.connect(
            self.url, auth=credentials, transports=["websocket"], wait_timeout=REQUEST_TIMEOUT_SECONDS
        )


@dataclass
class Deployment:
    postgres: PostgresServer
    redis: RedisServer
    first_api: ApiProcess
    second_api: ApiProcess
    worker: Process
    scheduler: Process

    @property
    def processes(self):
        return [self.first_api, self.second_api, self.worker, self.scheduler]

    async def start(self):
        """Start whatever is not running."""
        await asyncio.gather(self.postgres.start(), self.redis.start())
        await asyncio.gather(*(process.start() for process in self.processes))
