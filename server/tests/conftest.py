import asyncio
import secrets
import socket

import httpx
import pytest
import uvicorn
from aiosmtpd.smtp import SMTP
from hypothesis import settings as hypothesis_settings

from crewday.app import create_app
from crewday.core.database import dispose_engines
from crewday.mail.settings import get_mail_settings
from crewday.notifications.settings import get_push_settings
from tests.support.database import create_temporary_database
from tests.support.mailbox import Mailbox
from tests.support.push_relay import serve_push_relay
from tests.support.sockets import SocketClient
from tests.support.workspace import create_workspace

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def database():
    with create_temporary_database():
        yield


@pytest.fixture(scope="session")
async def app(database):
    yield create_app()
    await dispose_engines()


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
