import asyncio
import signal

import pytest
import socketio

from system_tests.support.processes import wait_until
from tests.notifications.factories import register_device
from tests.support.sockets import SocketClient


async def restart_service(service):
    service.kill()
    await service.start()


async def create_task(api, workspace, **fields):
    body = {"boardId": workspace.board_id, "title": "Brief", **fields}
    response = await api.send_request(workspace.manager, "POST", "/tasks", body)
    assert response.status_code == 201
    return response.json()


async def test_health_is_503_without_postgres(deployment):
    deployment.postgres.kill()

    response = await deployment.first_api.send_request(None, "GET", "/health")

    assert (response.status_code, response.json()["status"]) == (503, "unavailable")


async def test_one_request_at_most_meets_a_stale_pooled_connection(deployment, workspace):
    def read_profile():
        return deployment.first_api.send_request(workspace.member, "GET", "/me")

    await asyncio.gather(*(read_profile() for _ in range(20)))
    await restart_service(deployment.postgres)

    first_status, *later_statuses = [(await read_profile()).status_code for _ in range(12)]

    assert first_status in {200, 503}
    assert set(later_statuses) == {200}


async def test_socket_is_refused_without_postgres_so_that_the_app_retries(deployment, workspace):
    socket = SocketClient()
    refusals = []
    socket.on("connect_error", refusals.append)
    deployment.postgres.kill()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await deployment.first_api.connect_socket(socket, workspace.member)

    assert refusals == [{"message": "unavailable"}]


async def test_socket_that_missed_events_is_closed_when_redis_returns(deployment, workspace, connect_socket):
    socket = await connect_socket(deployment.first_api, workspace.member)

    await restart_service(deployment.redis)

    assert await socket.receive_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_events_cross_processes_again_after_a_redis_restart(deployment, workspace, connect_socket):
    stale_socket = await connect_socket(deployment.first_api, workspace.member)
    await restart_service(deployment.redis)
    await stale_socket.receive_event("disconnect")
    socket = await connect_socket(deployment.first_api, workspace.member)

    task = await create_task(deployment.second_api, workspace)

    assert task["id"] in str(await socket.receive_event("task:changed"))


async def test_write_is_answered_while_redis_hangs(deployment, workspace):
    await register_device(workspace.member)
    deployment.redis.child.send_signal(signal.SIGSTOP)
    try:
        task = await create_task(deployment.first_api, workspace, performerId=workspace.member.id)
    finally:
        deployment.redis.child.send_signal(signal.SIGCONT)

    assert task["performerId"] == workspace.member.id


async def test_health_returns_to_ok_after_both_services_restart(deployment):
    await restart_service(deployment.postgres)
    await restart_service(deployment.redis)

    async def read_health():
        response = await deployment.second_api.send_request(None, "GET", "/health")
        return response.is_success and response.json()

    assert (await wait_until(read_health, "a healthy response"))["status"] == "ok"
