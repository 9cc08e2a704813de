"""Mail and pushes that are pending during a fault go out afterwards, with no manual step."""

import asyncio
from dataclasses import dataclass

import pytest

from system_tests.support.processes import WAIT_TIMEOUT_SECONDS, wait_until
from tests.accounts.factories import generate_email
from tests.notifications.factories import register_device


@dataclass
class Recipient:
    deployment: object
    workspace: object
    mailbox: object
    push_relay: object
    email: str
    device_token: str

    async def queue_mail_and_push(self):
        workspace, api = self.workspace, self.deployment.first_api
        task = {"boardId": workspace.board_id, "title": "Brief", "performerId": workspace.member.id}
        invitation = {"email": self.email, "departmentId": workspace.department_id}
        for path, body in (("/tasks", task), ("/invitations", invitation)):
            response = await api.send_request(workspace.admin, "POST", path, body)
            assert response.status_code == 201, response.text

    def count_deliveries(self):
        return {
            "mail": sum(message["To"] == self.email for message in self.mailbox.messages),
            "push": len(self.push_relay.list_pushes(self.device_token)),
        }

    async def wait_for_deliveries(self):
        async def has_both():
            return all(self.count_deliveries().values())

        await wait_until(has_both, "the mail and the push")
        return self.count_deliveries()


@pytest.fixture
async def recipient(deployment, workspace, mailbox, push_relay):
    device_token = await register_device(workspace.member)
    return Recipient(deployment, workspace, mailbox, push_relay, generate_email(), device_token)


async def test_delivery_queued_without_a_worker_goes_out_when_one_starts(deployment, recipient):
    deployment.worker.kill()
    await recipient.queue_mail_and_push()

    await deployment.worker.start()

    assert await recipient.wait_for_deliveries() == {"mail": 1, "push": 1}


async def test_delivery_queued_without_redis_goes_out_when_it_returns(deployment, recipient):
    deployment.redis.kill()
    await recipient.queue_mail_and_push()

    await deployment.redis.start()

    assert await recipient.wait_for_deliveries() == {"mail": 1, "push": 1}


async def test_worker_killed_during_an_smtp_exchange_loses_no_mail(
    deployment, recipient, mailbox, monkeypatch
):
    has_started = asyncio.Event()

    async def kill_worker(_server, _session, _envelope):
        deployment.worker.kill()
        has_started.set()
        return "451 Not accepted"

    with monkeypatch.context() as patch:
        patch.setattr(mailbox, "handle_DATA", kill_worker)
        await recipient.queue_mail_and_push()
        await asyncio.wait_for(has_started.wait(), WAIT_TIMEOUT_SECONDS)

    await deployment.worker.start()

    assert (await recipient.wait_for_deliveries())["mail"] == 1


async def test_running_worker_delivers_after_a_postgres_crash(deployment, recipient):
    deployment.postgres.kill()
    await deployment.postgres.start()
    await deployment.first_api.start()

    await recipient.queue_mail_and_push()

    assert await recipient.wait_for_deliveries() == {"mail": 1, "push": 1}
