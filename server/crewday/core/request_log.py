import logging
import re
import secrets
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewday.core.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = b"x-request-id"
REQUEST_ID_PATTERN = re.compile(rb"[\w-]{8,64}")


def choose_request_id(scope: Scope) -> str:
    """Return the id that a proxy sent, if it is well formed, or a new one."""
    for name, value in scope["headers"]:
        if name == REQUEST_ID_HEADER and REQUEST_ID_PATTERN.fullmatch(value):
            return str(value, "ascii")
    return secrets.token_hex(8)


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    level = logging.ERROR if status_code >= 500 else logging.INFO
    if not logger.isEnabledFor(level):
        return
    route = scope.get("route")
    caller = scope.get("state", {}).get("caller")
    fields = {
        "method": scope["method"],
        # The template, never the URL: the path of a mailed link holds a token, and a query holds user text.
        "route": route.path if route else None,
        "status": status_code,
        "duration_ms": round(duration_seconds * 1000, 1),
        "client": scope["client"][0] if scope.get("client") else None,
        "member_id": caller.member_id if caller else None,
    }
    logger.log(level, "Request finished", extra={"fields": fields})


class RequestLogMiddleware:
    """Gives each HTTP request an id, returns it as X-Request-Id, and logs one line for the request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = choose_request_id(scope)
        # Never reset: the request's task ends with it, and uvicorn logs an exception after this returns.
        current_request_id.set(request_id)
        status_code = 500
        start_time = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message.get("headers", ()), (REQUEST_ID_HEADER, request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            log_request(scope, status_code, perf_counter() - start_time)
