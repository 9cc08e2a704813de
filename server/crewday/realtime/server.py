from functools import cache

import socketio

from crewday.core.requests import MAX_BODY_BYTES
from crewday.core.settings import get_settings
from crewday.realtime.manager import RecoveringRedisManager

REDIS_CONNECT_TIMEOUT_SECONDS = 1


@cache
def get_socket_server() -> socketio.AsyncServer:
    """Return the process's Socket.IO server. In a Celery worker it has no clients and only publishes."""
    settings = get_settings()
    manager = RecoveringRedisManager(
        settings.redis_url,
        channel=f"{settings.redis_prefix}:socketio",
        redis_options={"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS},
    )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        transports=["websocket"],
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_BODY_BYTES,
    )
