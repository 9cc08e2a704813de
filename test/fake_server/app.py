"""A small in-memory fake of the API for the app's Jest tests, with scripted responses and faults."""

import json
import re
from collections.abc import Awaitable, Callable
from typing import Any
from uuid import uuid4

from fastapi import APIRouter, FastAPI, Request, Response
from fastapi.responses import JSONResponse

from crewday.core.error_handlers import register_error_handlers
from crewday.core.schemas import Schema
from crewday.members.models import Role
from fake_server.instance import Instance, Script, create_instance
from fake_server.routes import CurrentInstance, router
from fake_server.task_routes import router as task_router

CallNext = Callable[[Request], Awaitable[Response]]

app = FastAPI()
control_router = APIRouter(prefix="/control")
instances: dict[str, Instance] = {}


class InstanceOptions(Schema):
    role: Role
    workspace_count: int


@app.post("/instances")
async def add_instance(options: InstanceOptions) -> dict[str, Any]:
    instance_id = uuid4().hex
    instance = instances[instance_id] = create_instance(options.role, options.workspace_count)
    return {"id": instance_id, "memberships": instance.memberships, "directory": instance.directory}


@control_router.get("/requests")
async def list_requests(instance: CurrentInstance) -> list[dict[str, Any]]:
    return instance.requests


@control_router.get("/applied-bodies")
async def list_applied_bodies(instance: CurrentInstance) -> list[str]:
    return instance.applied_bodies


@control_router.post("/scripts")
async def add_script(instance: CurrentInstance, script: Script) -> None:
    instance.scripts.insert(0, script)


@control_router.delete("/scripts")
async def clear_scripts(instance: CurrentInstance) -> None:
    instance.scripts.clear()


@control_router.post("/expire-access-tokens")
async def expire_access_tokens(instance: CurrentInstance) -> None:
    instance.token_generation += 1


@control_router.post("/reachability")
async def set_reachability(instance: CurrentInstance, body: dict[str, bool]) -> None:
    instance.is_reachable = body["isReachable"]


def take_script(instance: Instance, line: str) -> Script | None:
    script = next(
        (item for item in instance.scripts if item.count != 0 and re.fullmatch(item.pattern, line)), None
    )
    if script and script.count:
        script.count -= 1
    return script


async def run_idempotently(instance: Instance, request: Request, call_next: CallNext) -> Response:
    key = request.headers.get("idempotency-key")
    if key is None:
        return await call_next(request)
    async with instance.write_lock:
        if key in instance.stored_responses:
            return instance.stored_responses[key]
        streamed = await call_next(request)
        body = b"".join([chunk async for chunk in streamed.body_iterator])
        response = Response(body, streamed.status_code, media_type="application/json")
        if response.status_code < 400:
            instance.stored_responses[key] = response
            instance.applied_bodies.append((await request.body()).decode(errors="replace"))
        return response


@app.middleware("http")
async def apply_scripts(request: Request, call_next: CallNext) -> Response:
    instance_id, _, path = request.url.path[1:].partition("/")
    instance = request.state.instance = instances.get(instance_id)
    if instance is None or "control:" in request.headers.get("authorization", ""):
        return await call_next(request)
    if not instance.is_reachable:
        return JSONResponse({"code": "offline", "message": "The phone is offline"}, 408)

    line = f"{request.method} /{path}"
    raw_body = await request.body()
    body = json.loads(raw_body) if raw_body and "json" in request.headers["content-type"] else None
    instance.requests.append({"line": line, "query": dict(request.query_params), "body": body})
    script = take_script(instance, line)
    if script is None:
        return await run_idempotently(instance, request, call_next)
    if script.is_applied:
        await run_idempotently(instance, request, call_next)
    return Response(status_code=204) if script.status == 204 else JSONResponse(script.body, script.status)


register_error_handlers(app)
app.include_router(control_router, prefix="/{instance_id}")
app.include_router(router, prefix="/{instance_id}")
app.include_router(task_router, prefix="/{instance_id}")
