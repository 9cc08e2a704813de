"""A loopback chat-completions server that returns scripted responses. It runs no model."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from aiohttp import web
from aiohttp.test_utils import TestServer


def build_call(name, **arguments):
    return {
        "id": "call_a",
        "type": "function",
        "function": {"name": name, "arguments": json.dumps(arguments)},
    }


@dataclass
class ScriptedModelServer:
    url: str = ""
    delay_seconds: float = 0
    responses: list = field(default_factory=list)
    requests: list = field(default_factory=list)
    authorization: str | None = None

    def script_message(self, finish_reason="stop", **message):
        choice = {"message": {"role": "assistant", **message}, "finish_reason": finish_reason}
        self.responses.append(web.json_response({"choices": [choice]}))

    def script_call(self, name, **arguments):
        self.script_message("tool_calls", content=None, tool_calls=[build_call(name, **arguments)])

    async def handle_completion(self, request):
        self.requests.append(await request.json())
        self.authorization = request.headers.get("Authorization")
        await asyncio.sleep(self.delay_seconds)
        return self.responses.pop(0) if self.responses else web.Response(status=500)


@asynccontextmanager
async def serve_scripted_model():
    model_server = ScriptedModelServer()
    application = web.Application()
    application.router.add_post("/v1/chat/completions", model_server.handle_completion)
    async with TestServer(application, host="127.0.0.1") as server:
        model_server.url = str(server.make_url("/v1"))
        yield model_server
