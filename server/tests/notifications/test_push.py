import asyncio
import json
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select, update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.core.schemas import Locale
from crewday.members.models import Member
from crewday.notifications.jobs import deliver_pushes
from crewday.notifications.kinds import NotificationCategory, NotificationTemplate
from crewday.notifications.models import Device
from crewday.tasks.notification_kinds import TASK_ASSIGNED
from tests.notifications.factories import list_notifications, register_device, send_notification

CALL = NotificationTemplate(
    TASK_ASSIGNED.kind,
    title="{actor}",
    body="Audio call",
    category=NotificationCategory.INCOMING_CALL,
    lifetime=timedelta(seconds=45),
    is_listed=False,
)


async def deliver_after(**delay):
    with time_machine.travel(get_now() + timedelta(**delay)):
        await run_job(deliver_pushes)


async def is_registered(token):
    async with begin_transaction() as session:
        return await session.scalar(select(Device.id).filter_by(token=token)) is not None


async def test_ios_push_carries_the_notification_in_the_recipients_language(workspace, push_relay):
    member = await workspace.add_member(locale=Locale.UK)
    token = await register_device(member, platform="ios")
    await send_notification(member)

    await run_job(deliver_pushes)

    [push] = push_relay.list_pushes(token)
    [notification] = await list_notifications(member)
    assert (push["platform"], push["topic"]) == (1, "com.example.crewday")
    assert (push["title"], push["message"]) == ("Piotr Nowak призначає вам завдання", "Brief")
    assert (push["collapse_id"], push["data"]["body"]) == (notification["id"], notification)


async def test_android_push_has_string_data_and_no_topic(workspace, push_relay):
    token = await register_device(workspace.member, platform="android")
    await send_notification(workspace.member)

    await run_job(deliver_pushes)

    [push] = push_relay.list_pushes(token)
    [notification] = await list_notifications(workspace.member)
    assert (push["platform"], "topic" in push) == (2, False)
    assert json.loads(push["data"]["body"]) == notification
    assert push["android"]["notification"]["tag"] == notification["id"]


async def test_android_call_is_a_data_message_with_its_category(workspace, push_relay):
    token = await register_device(workspace.member, platform="android")
    await send_notification(workspace.member, template=CALL)

    await run_job(deliver_pushes)

    [push] = push_relay.list_pushes(token)
    assert "title" not in push
    assert (push["data"]["title"], push["data"]["categoryId"]) == ("Piotr Nowak", "incoming_call")


async def test_concurrent_and_later_runs_push_once(workspace, push_relay):
    token = await register_device(workspace.member)
    await send_notification(workspace.member)

    await asyncio.gather(run_job(deliver_pushes), run_job(deliver_pushes))
    await deliver_after(hours=1)

    assert len(push_relay.list_pushes(token)) == 1


async def test_backlog_is_sent_in_batches_that_the_relay_accepts(workspace, push_relay):
    tokens = [await register_device(workspace.member) for _ in range(11)]
    for _ in range(10):
        await send_notification(workspace.member)

    await run_job(deliver_pushes)
    await run_job(deliver_pushes)

    assert [len(push_relay.list_pushes(token)) for token in tokens] == [10] * 11


async def test_device_receives_the_notifications_of_the_accounts_other_workspace(
    workspace, other_workspace, push_relay
):
    token = await register_device(workspace.member)
    await send_notification(await other_workspace.add_member(account=workspace.member.account))

    await run_job(deliver_pushes)

    assert [push["data"]["body"]["workspaceId"] for push in push_relay.list_pushes(token)] == [
        other_workspace.id
    ]


async def test_token_belongs_to_whoever_registered_it_last(workspace, push_relay):
    token = await register_device(workspace.member)
    await send_notification(workspace.member, task="Queued for the previous owner")
    await register_device(workspace.colleague, token=token)
    await send_notification(workspace.member, task="For the previous owner")
    await send_notification(workspace.colleague, task="For the new owner")

    await run_job(deliver_pushes)

    assert [push["message"] for push in push_relay.list_pushes(token)] == ["For the new owner"]


async def test_sign_out_removes_the_device(workspace):
    token = await register_device(workspace.member)

    await workspace.member.fetch_json(
        "POST", "/auth/logout", {"refreshToken": workspace.member.refresh_token}
    )

    assert not await is_registered(token)


async def test_member_deactivated_after_the_notification_gets_no_push(workspace, push_relay):
    token = await register_device(workspace.member)
    await send_notification(workspace.member)
    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=workspace.member.id).values(active=False))

    await run_job(deliver_pushes)

    assert push_relay.list_pushes(token) == []


async def test_notification_that_was_read_meanwhile_is_not_pushed(workspace, push_relay):
    token = await register_device(workspace.member)
    await send_notification(workspace.member)
    await workspace.member.fetch_json("POST", "/notifications/read")

    await run_job(deliver_pushes)

    assert push_relay.list_pushes(token) == []


@pytest.mark.parametrize(("template", "expected_count"), [(TASK_ASSIGNED, 1), (CALL, 0)])
async def test_push_is_retried_after_an_outage_unless_it_expired(
    workspace, push_relay, template, expected_count
):
    token = await register_device(workspace.member)
    await send_notification(workspace.member, template=template)
    push_relay.is_available = False
    await run_job(deliver_pushes)

    push_relay.is_available = True
    await deliver_after(minutes=1)

    assert len(push_relay.list_pushes(token)) == expected_count


async def test_failure_of_one_device_is_retried_for_that_device_only(workspace, push_relay):
    tokens = [await register_device(workspace.member) for _ in range(2)]
    await send_notification(workspace.member)
    push_relay.errors_by_token[tokens[0]] = "ServiceUnavailable"
    await run_job(deliver_pushes)

    push_relay.errors_by_token.clear()
    await deliver_after(minutes=1)

    assert [len(push_relay.list_pushes(token)) for token in tokens] == [1, 1]


@pytest.mark.parametrize("error", ["BadDeviceToken", "Unregistered", "Requested entity was not found."])
async def test_token_that_the_platform_rejects_is_removed(workspace, push_relay, error):
    token = await register_device(workspace.member)
    push_relay.errors_by_token[token] = error
    await send_notification(workspace.member)

    await run_job(deliver_pushes)

    assert not await is_registered(token)
