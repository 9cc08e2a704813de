import asyncio
import os
import secrets
import socket

import httpx
import psycopg
import pytest
import uvicorn
from aiosmtpd.smtp import SMTP
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url

from crewday.app import create_app
from crewday.core.database import get_engine
from crewday.mail.settings import get_mail_settings
from crewday.migrations import upgrade_database
from crewday.notifications.settings import get_push_settings
from tests.support.mailbox import Mailbox
from tests.support.push_relay import serve_push_relay
from tests.support.sockets import SocketClient
from tests.support.workspace import create_workspace

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def database(tmp_path_factory):
    """Create a database for this process, with the C locale so that no test depends on a richer one."""
    server_url = make_url(os.environ["DATABASE_URL"])
    name = f"crewday_test_{secrets.token_hex(4)}"
    os.environ.update(
        DATABASE_URL=server_url.set(database=name).render_as_string(hide_password=False),
        SECRET_KEY=secrets.token_hex(32),
        REDIS_PREFIX=name,
        FILES_DIRECTORY=str(tmp_path_factory.mktemp("files")),
        PASSWORD_HASH_ROUNDS="4",
        PUBLIC_URL="http://crewday.example",
        MAIL_SERVER="127.0.0.1",
        MAIL_FROM="mail@crewday.example",
        MAIL_STARTTLS="false",
    )
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
        try:
            upgrade_database()
            yield
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
async def app(database):
    yield create_app()
    await get_engine().dispose()


@pytest.fixture
def anonymous_client(app):
    # Each test has its own address, and therefore its own rate limits.
    transport = httpx.ASGITransport(app, client=(secrets.token_hex(4), 0))
    return httpx.AsyncClient(transport=transport, base_url="http://test")


@pytest.fixture
async def workspace(app):
    return await create_workspace(app)


@pytest.fixture
async def other_workspace(app):
    return await create_workspace(app)


@pytest.fixture
async def push_relay(monkeypatch):
    async with serve_push_relay() as relay:
        monkeypatch.setattr(get_push_settings(), "gorush_url", relay.url)
        monkeypatch.setattr(get_push_settings(), "apns_topic", "com.example.crewday")
        yield relay


@pytest.fixture(scope="session")
async def server_url(app):
    """Serve the app on a loopback port, for tests that need real sockets."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    serve_task = asyncio.create_task(server.serve([listener]))
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serve_task


@pytest.fixture
async def connect_socket(server_url):
    clients = []

    async def connect(access_token):
        client = SocketClient()
        clients.append(client)
        await client.connect(server_url, auth={"token": access_token}, transports=["websocket"])
        return client

    yield connect
    for client in clients:
        await client.shutdown()


@pytest.fixture
async def mailbox(monkeypatch):
    """Receive the server's mail over SMTP on a loopback port."""
    handler = Mailbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        monkeypatch.setattr(get_mail_settings(), "mail_port", server.sockets[0].getsockname()[1])
        yield handler
