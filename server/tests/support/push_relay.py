"""A loopback fake of Gorush's `POST /api/push` in sync mode, written from the relay's source."""

from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from aiohttp import web
from aiohttp.test_utils import TestServer

MAX_NOTIFICATION_COUNT = 100


@dataclass
class FakePushRelay:
    url: str = ""
    is_available: bool = True
    errors_by_token: dict = field(default_factory=dict)
    delivered: list = field(default_factory=list)

    def list_pushes(self, token):
        return [push for push in self.delivered if push["tokens"] == [token]]

    async def handle_push(self, request):
        pushes = (await request.json())["notifications"]
        if not self.is_available:
            return web.Response(status=503)
        if not 0 < len(pushes) <= MAX_NOTIFICATION_COUNT:
            return web.json_response({"code": 400, "message": "Invalid notification count"}, status=400)
        logs = []
        for push in pushes:
            if error := self.errors_by_token.get(push["tokens"][0]):
                logs.append(
                    {"notif_id": push["notif_id"], "type": "failed-push", "token": "***", "error": error}
                )
            else:
                self.delivered.append(push)
        return web.json_response({"success": "ok", "counts": len(pushes), "logs": logs})


@asynccontextmanager
async def serve_push_relay():
    relay = FakePushRelay()
    application = web.Application()
    application.router.add_post("/api/push", relay.handle_push)
    async with TestServer(application, host="127.0.0.1") as server:
        relay.url = str(server.make_url("/"))
        yield relay
