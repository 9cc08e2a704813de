"""Delivery through two server processes, to clients that follow the app's catch-up protocol."""

import asyncio
import random
from uuid import uuid4

import pytest
import socketio

from tests.chats.factories import create_team_chat, read_chat
from tests.messages.factories import fetch_message_page, send_message
from tests.support.server_process import run_server_process
from tests.support.workspace import create_workspace

CLIENT_COUNT = 20
MESSAGES_PER_CLIENT = 50
DISCONNECT_PROBABILITY = 0.1
TIMEOUT_SECONDS = 300


class ChatClient:
    """Holds a chat's messages. It applies the next live message, and catches up after a gap."""

    def __init__(self, member, chat, first_message, server_urls):
        self.member = member
        self.chat = chat
        self.server_urls = server_urls
        self.messages = [first_message]
        self.lock = asyncio.Lock()
        self.has_changed = asyncio.Event()
        self.socket = None

    async def connect(self, generator):
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.socket.on("message:new", self.receive_message)
        await self.socket.connect(
            generator.choice(self.server_urls),
            auth={"token": self.member.access_token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        async with self.lock:
            await self.catch_up()

    async def receive_message(self, message):
        async with self.lock:
            expected_revision = self.messages[-1]["revision"] + 1
            if message["revision"] == expected_revision:
                self.messages.append(message)
                self.has_changed.set()
            elif message["revision"] > expected_revision:
                await self.catch_up()

    async def catch_up(self):
        while True:
            page = await fetch_message_page(self.member, self.chat, after=self.messages[-1]["id"])
            self.messages += page["items"]
            self.has_changed.set()
            if page["nextCursor"] is None:
                return

    async def send_messages(self, generator):
        await self.connect(generator)
        for index in range(MESSAGES_PER_CLIENT):
            payload = {"id": str(uuid4()), "chatId": self.chat["id"], "text": str(index)}
            if generator.random() < DISCONNECT_PROBABILITY:
                # The connection ends before the acknowledgement, so the message may or may not be stored.
                await self.socket.emit("message:send", payload)
                await self.socket.disconnect()
                await self.connect(generator)
            acknowledgement = await self.socket.call("message:send", payload, timeout=TIMEOUT_SECONDS)
            assert acknowledgement["ok"], acknowledgement

    async def wait_for_message_count(self, message_count):
        while len(self.messages) < message_count:
            self.has_changed.clear()
            await self.has_changed.wait()


@pytest.fixture(scope="module")
async def clients(app):
    """Clients that have each sent their messages to one chat, and received everyone's."""
    workspace = await create_workspace(app)
    members = [await workspace.add_member() for _ in range(CLIENT_COUNT)]
    chat = await create_team_chat(workspace.admin, *members)
    first_message = await send_message(workspace.admin, chat)
    async with run_server_process() as first_url, run_server_process() as second_url:
        clients = [ChatClient(member, chat, first_message, [first_url, second_url]) for member in members]
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await asyncio.gather(
                *(client.send_messages(random.Random(seed)) for seed, client in enumerate(clients))
            )
            for client in clients:
                await client.wait_for_message_count(1 + CLIENT_COUNT * MESSAGES_PER_CLIENT)
        for client in clients:
            await client.socket.disconnect()
    return clients


async def test_every_client_holds_every_message_once_in_the_same_order(clients):
    expected_ids = [message["id"] for message in clients[0].messages]

    assert len(set(expected_ids)) == len(expected_ids) == 1 + CLIENT_COUNT * MESSAGES_PER_CLIENT
    assert all([message["id"] for message in client.messages] == expected_ids for client in clients)


async def test_each_senders_messages_keep_their_order(clients):
    expected_texts = [str(index) for index in range(MESSAGES_PER_CLIENT)]

    for sender in clients:
        texts = [
            message["text"] for message in clients[0].messages if message["senderId"] == sender.member.id
        ]
        assert texts == expected_texts


async def test_unread_counts_match_the_messages_of_others(clients):
    counts = [(await read_chat(client.member, client.chat))["unreadCount"] for client in clients]

    assert counts == [1 + (CLIENT_COUNT - 1) * MESSAGES_PER_CLIENT] * CLIENT_COUNT
