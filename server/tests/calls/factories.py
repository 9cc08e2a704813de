from datetime import timedelta
from uuid import uuid4

import time_machine

from crewday.core.clock import get_now

OFFER = {"type": "offer", "sdp": "v=0", "offerNumber": 1}


class Phone:
    """One device of a member. `emit_event` returns the acknowledgement; the other methods expect success."""

    def __init__(self, client, socket):
        self.client = client
        self.socket = socket
        self.peer_id = str(uuid4())

    async def emit_event(self, event, **payload):
        return await self.socket.call(event, {"peerId": self.peer_id} | payload)

    async def fetch_data(self, event, **payload):
        acknowledgement = await self.emit_event(event, **payload)
        assert acknowledgement["ok"], acknowledgement
        return acknowledgement["data"]

    async def start_call(self, chat, kind="audio"):
        return await self.fetch_data("call:invite", chatId=chat["id"], kind=kind)

    async def accept_call(self, call):
        return await self.fetch_data("call:accept", callId=call["id"])

    async def decline_call(self, call):
        return await self.fetch_data("call:decline", callId=call["id"])

    async def leave_call(self, call):
        return await self.fetch_data("call:end", callId=call["id"])

    async def send_heartbeat(self, call, **media_state):
        return await self.fetch_data("call:heartbeat", callId=call["id"], **media_state)

    async def send_offer(self, call, recipient, **payload):
        return await self.emit_event(
            "call:signal", callId=call["id"], recipientPeerId=recipient.peer_id, message=OFFER, **payload
        )


def get_state(call, client):
    return next(item["state"] for item in call["participants"] if item["memberId"] == client.id)


def advance_clock(seconds):
    return time_machine.travel(get_now() + timedelta(seconds=seconds))


async def read_last_message(client, chat):
    return (await client.fetch_json("GET", f"/chats/{chat['id']}"))["lastMessage"]
