import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from crewday.core.database import dispose_engines
from crewday.core.domains import import_domain_modules
from crewday.core.error_handlers import register_error_handlers
from crewday.core.request_log import RequestLogMiddleware
from crewday.core.settings import get_settings
from crewday.realtime.connections import register_connection_handlers
from crewday.realtime.server import get_socket_server

# FastAPI tries the routers in order, so these come first.
BUSIEST_PACKAGES = ("crewday.boards", "crewday.day_plan", "crewday.messages", "crewday.tasks")


@asynccontextmanager
async def manage_resources(_api: FastAPI) -> AsyncIterator[None]:
    # What exists by now lives as long as the process, so the collector need not scan it again.
    gc.collect()
    gc.freeze()
    yield
    await dispose_engines()


def create_api() -> FastAPI:
    """Build the HTTP API from the `router` of every domain. It reads no settings."""
    api = FastAPI(
        title="Crewday",
        version=version("crewday"),
        lifespan=manage_resources,
        docs=None,
    )
    register_error_handlers(api)
    import_domain_modules("models")
    modules = import_domain_modules("router")
    for module in sorted(modules, key=lambda module: module.__package__ not in BUSIEST_PACKAGES):
        api.include_router(module.router)
    return api


def create_app() -> ASGIApp:
    """Build what uvicorn serves: the HTTP API with Socket.IO beside it."""
    api = create_api()
    if cors_origins := get_settings().cors_origins:
        api.add_middleware(
            CORSMiddleware,
            allow_origins=cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag", "Content-Disposition"],
        )
    socket_server = get_socket_server()
    register_connection_handlers(socket_server)
    for module in import_domain_modules("socket_handlers"):
        module.register_socket_handlers(socket_server)
    app: ASGIApp = socketio.ASGIApp(socket_server, other_asgi_app=RequestLogMiddleware(api))
    return app
