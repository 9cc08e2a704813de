import asyncio

import pytest

from system_tests.support.write_load import run_write_load
from tests.tasks.factories import create_task
from tests.time_entries.factories import format_instant


@pytest.fixture
def apis(deployment):
    return [deployment.first_api, deployment.second_api]


async def assert_stored_exactly_once(load):
    assert sorted(await load.load_stored_titles()) == sorted(load.acknowledged_titles)


async def test_writes_survive_a_killed_api_process(deployment, apis, workspace):
    async with run_write_load(apis, workspace) as load:
        deployment.first_api.kill()
        await load.wait_for_writes()
        await deployment.first_api.start()

    await assert_stored_exactly_once(load)
    assert set(load.status_counts) == {201, "no response"}


async def test_writes_survive_a_killed_worker(deployment, apis, workspace):
    async with run_write_load(apis, workspace) as load:
        deployment.worker.kill()

    await assert_stored_exactly_once(load)
    assert set(load.status_counts) == {201}


async def test_writes_survive_a_redis_restart(deployment, apis, workspace):
    async with run_write_load(apis, workspace) as load:
        deployment.redis.kill()
        await load.wait_for_writes()
        await deployment.redis.start()

    await assert_stored_exactly_once(load)
    assert set(load.status_counts) == {201}


async def test_writes_survive_a_postgres_crash(deployment, apis, workspace):
    async with run_write_load(apis, workspace) as load:
        await asyncio.to_thread(deployment.postgres.kill)
        await load.wait_for_status(503)
        await deployment.postgres.start()

    await assert_stored_exactly_once(load)
    assert set(load.status_counts) == {201, 503}


async def test_write_whose_process_died_is_replayed_by_another(deployment, workspace):
    request = (workspace.member, "POST", "/tasks", {"boardId": workspace.board_id, "title": "Brief"})
    headers = {"Idempotency-Key": "first-write"}
    original = await deployment.first_api.send_request(*request, headers=headers)
    deployment.first_api.kill()

    repeated = await deployment.second_api.send_request(*request, headers=headers)

    assert (repeated.status_code, repeated.json()) == (201, original.json())


async def test_timer_starts_and_stops_without_redis(deployment, workspace):
    task = await create_task(workspace.member)
    deployment.redis.kill()

    body = {"taskId": task["id"], "startedAt": format_instant("09:00")}
    started = await deployment.first_api.send_request(workspace.member, "POST", "/time-entries", body)
    path = f"/time-entries/{started.json()['id']}"
    body = {"stoppedAt": format_instant("10:00")}
    await deployment.second_api.send_request(workspace.member, "POST", f"{path}/stop", body)

    assert (await workspace.member.fetch_json("GET", path))["minutes"] == 60
