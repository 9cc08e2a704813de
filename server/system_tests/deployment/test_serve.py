import asyncio
import json

import httpx
import pytest
from sqlalchemy import select, text

from crewday.core.database import begin_transaction
from crewday.tasks.models import Task
from system_tests.support.deployment import ApiProcess
from system_tests.support.processes import wait_until
from tests.tasks.factories import create_task


async def has_blocked_query():
    async with begin_transaction() as session:
        return await session.scalar(text("SELECT count(*) FROM pg_locks WHERE NOT granted"))


async def read_logged_request(api, response):
    async def find_entry():
        entries = [json.loads(line) for line in api.log_path.read_text().splitlines()]
        return [entry for entry in entries if entry.get("request_id") == response.headers["x-request-id"]]

    [entry] = await wait_until(find_entry, "the request's log line")
    return entry


@pytest.mark.parametrize("worker_count", [1, 2])
async def test_sigterm_lets_a_running_request_finish(start_process, workspace, tmp_path, worker_count):
    api = await start_process(ApiProcess(tmp_path, worker_count=worker_count))
    task = await create_task(workspace.member)
    body = {"title": "Saved during shutdown", "updatedAt": task["updatedAt"]}

    async def refuses_connections():
        try:
            await api.send_request(None, "GET", "/unknown", timeout=1)
        except httpx.TransportError:
            return True
        return False

    async with begin_transaction() as session:
        await session.execute(select(Task.id).filter_by(id=task["id"]).with_for_update())
        request = asyncio.create_task(
            api.send_request(workspace.member, "PATCH", f"/tasks/{task['id']}", body)
        )
        await wait_until(has_blocked_query, "the request to wait for the row lock")
        shutdown = asyncio.create_task(api.terminate())
        await wait_until(refuses_connections, "the process to stop accepting requests")

    assert (await request).json()["title"] == "Saved during shutdown"
    await shutdown


async def test_sigterm_closes_sockets_and_exits_without_an_error(
    start_process, workspace, connect_socket, tmp_path
):
    api = await start_process(ApiProcess(tmp_path))
    socket = await connect_socket(api, workspace.member)

    await api.terminate()

    await socket.receive_event("disconnect")
    assert {json.loads(line)["level"] for line in api.log_path.read_text().splitlines()} == {"INFO"}


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_client"), [("127.0.0.1", "203.0.113.7"), ("192.0.2.0/24", "127.0.0.1")]
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    start_process, tmp_path, trusted_proxies, expected_client
):
    api = await start_process(ApiProcess(tmp_path, {"FORWARDED_ALLOW_IPS": trusted_proxies}))

    response = await api.send_request(None, "GET", "/health", headers={"X-Forwarded-For": "203.0.113.7"})

    assert (await read_logged_request(api, response))["client"] == expected_client


async def test_oversized_body_is_refused_before_it_is_sent(start_process, workspace, tmp_path):
    api = await start_process(ApiProcess(tmp_path))
    reader, writer = await asyncio.open_connection("127.0.0.1", api.port)
    writer.write(
        b"POST /tasks HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: 2000000\r\n"
        + f"Authorization: Bearer {workspace.member.access_token}\r\n\r\n".encode()
    )

    status_line = await asyncio.wait_for(reader.readline(), 30)
    writer.close()

    assert status_line.split()[1] == b"413"
