import asyncio
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 15


class SocketClient(socketio.AsyncClient):
    """A Socket.IO client that queues every event, including `disconnect`, by name."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.events = defaultdict(asyncio.Queue)
        self.on("*", lambda event, payload=None: self.events[event].put_nowait(payload))
        self.on("disconnect", lambda reason: self.events["disconnect"].put_nowait(reason))

    async def receive_event(self, event):
        return await asyncio.wait_for(self.events[event].get(), EVENT_TIMEOUT_SECONDS)
