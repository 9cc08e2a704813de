"""Fixtures of the tests that run real processes. They start their own PostgreSQL and Redis."""

import asyncio
import os
import secrets
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from aiosmtpd.smtp import SMTP

from crewday.app import create_app
from crewday.core.database import dispose_engines
from crewday.core.settings import list_settings_classes
from crewday.migrations import upgrade_database
from system_tests.support.deployment import CREWDAY_COMMAND, ApiProcess, Deployment
from system_tests.support.processes import Process
from system_tests.support.services import PostgresServer, RedisServer
from tests.support.mailbox import Mailbox
from tests.support.push_relay import serve_push_relay
from tests.support.sockets import SocketClient
from tests.support.workspace import create_workspace


@pytest.fixture(scope="session")
def state_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="session")
async def postgres():
    # Outside pytest's directory, which only its owner can enter.
    with TemporaryDirectory(prefix="crewday-postgres-") as directory:
        server = PostgresServer(Path(directory))
        try:
            await server.start()
            yield server
        finally:
            server.kill()


@pytest.fixture(scope="session")
async def redis(state_directory):
    server = RedisServer(state_directory)
    try:
        await server.start()
        yield server
    finally:
        server.kill()


@pytest.fixture(scope="session")
async def push_relay():
    async with serve_push_relay() as relay:
        yield relay


@pytest.fixture(scope="session")
def mailbox():
    return Mailbox()


@pytest.fixture(scope="session")
async def smtp_port(mailbox):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        yield server.sockets[0].getsockname()[1]


@pytest.fixture(scope="session", autouse=True)
def environment(postgres, redis, push_relay, smtp_port, state_directory):
    """Replace every setting, here and in child processes, so that none reaches a real service."""
    for settings_class in list_settings_classes():
        for name in settings_class.model_fields:
            os.environ.pop(f"{settings_class.model_config['env_prefix']}{name}".upper(), None)
    os.environ.update(
        DATABASE_URL=postgres.create_database(),
        REDIS_URL=redis.url,
        SECRET_KEY=secrets.token_hex(32),
        FILES_DIRECTORY=str(state_directory / "files"),
        PASSWORD_HASH_ROUNDS="4",
        PUBLIC_URL="http://crewday.example",
        MAIL_SERVER="127.0.0.1",
        MAIL_PORT=str(smtp_port),
        MAIL_FROM="mail@crewday.example",
        MAIL_STARTTLS="false",
        GORUSH_URL=push_relay.url,
        APNS_TOPIC="com.example.crewday",
    )
    upgrade_database()


@pytest.fixture(scope="session")
def app(environment):
    return create_app()


@pytest.fixture
async def workspace(app, postgres, redis):
    """Its clients call the app in this process; `ApiProcess.send_request` takes them as members."""
    await asyncio.gather(postgres.start(), redis.start())
    yield await create_workspace(app)
    await dispose_engines()


@pytest.fixture(scope="module")
def shared_deployment(postgres, redis, state_directory):
    scheduler_command = [*CREWDAY_COMMAND, "scheduler", "--state-path", state_directory / "schedule"]
    deployment = Deployment(
        postgres,
        redis,
        first_api=ApiProcess(state_directory),
        second_api=ApiProcess(state_directory),
        worker=Process([*CREWDAY_COMMAND, "worker"], state_directory / "worker.log"),
        scheduler=Process(scheduler_command, state_directory / "scheduler.log"),
    )
    yield deployment
    for process in deployment.processes:
        process.kill()


@pytest.fixture
async def deployment(shared_deployment):
    await shared_deployment.start()
    return shared_deployment


@pytest.fixture
async def start_process():
    processes = []

    async def start(process):
        processes.append(process)
        await process.start()
        return process

    yield start
    for process in processes:
        process.kill()


@pytest.fixture
async def connect_socket():
    clients = []

    async def connect(api, member):
        client = SocketClient()
        clients.append(client)
        await api.connect_socket(client, member)
        return client

    yield connect
    for client in clients:
        await client.shutdown()
