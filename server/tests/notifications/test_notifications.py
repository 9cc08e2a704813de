from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.core.schemas import Locale
from crewday.notifications.jobs import delete_old_notifications
from crewday.notifications.kinds import NotificationTemplate
from crewday.notifications.models import Notification
from crewday.notifications.service import mark_topic_read, withdraw_notifications
from crewday.tasks.notification_kinds import TASK_ASSIGNED
from tests.notifications.factories import list_notifications, send_notification
from tests.support.queries import capture_queries


async def count_unread(client):
    return (await client.fetch_json("GET", "/notifications/unread-count"))["unreadCount"]


async def list_bodies(client, **parameters):
    return [notification["body"] for notification in await list_notifications(client, **parameters)]


async def test_list_is_newest_first(workspace):
    await send_notification(workspace.member, task="First")
    await send_notification(workspace.member, task="Second")

    assert await list_bodies(workspace.member) == ["Second", "First"]


async def test_list_follows_a_change_of_language(workspace):
    await send_notification(workspace.member)

    await workspace.member.fetch_json("PATCH", "/me", {"locale": "pl"})

    [notification] = await list_notifications(workspace.member)
    assert notification["title"] == "Piotr Nowak przypisuje Ci zadanie"


async def test_locale_parameter_overrides_the_members_language(workspace):
    await send_notification(workspace.member)

    [notification] = await list_notifications(workspace.member, locale="uk")

    assert notification["title"] == "Piotr Nowak призначає вам завдання"


async def test_instant_shows_in_the_recipients_zone_and_a_date_does_not_shift(workspace):
    member = await workspace.add_member(locale=Locale.UK, time_zone="Europe/Kyiv")
    template = NotificationTemplate(TASK_ASSIGNED.kind, title="{start}", body="{day}")
    values = {"start": datetime(2027, 5, 3, 22, 30, tzinfo=UTC), "day": date(2027, 5, 3)}

    await send_notification(member, template=template, values=values)

    [notification] = await list_notifications(member)
    assert (notification["title"], notification["body"]) == ("4 трав., 01:30", "3 трав.")


async def test_braces_in_a_value_stay_text(workspace):
    await send_notification(workspace.member, task="{actor} {0}")

    assert await list_bodies(workspace.member) == ["{actor} {0}"]


async def test_long_body_is_truncated(workspace):
    await send_notification(workspace.member, task="ї" * 20_000)

    assert await list_bodies(workspace.member) == ["ї" * 239 + "…"]


async def test_repeated_key_notifies_once(workspace):
    await send_notification(workspace.member, key="reminder")
    await send_notification(workspace.member, workspace.colleague, key="reminder")

    assert (await count_unread(workspace.member), await count_unread(workspace.colleague)) == (1, 1)


async def test_list_shows_only_the_newest_of_a_topic(workspace):
    await send_notification(workspace.member, task="First", topic="chat")
    await send_notification(workspace.member, task="Second", topic="chat")

    assert await list_bodies(workspace.member) == ["Second"]


async def test_reading_a_topic_leaves_other_topics_unread(workspace):
    await send_notification(workspace.member, task="Read", topic="first")
    await send_notification(workspace.member, task="Unread", topic="second")

    async with begin_transaction() as session:
        await mark_topic_read(session, workspace.member.id, "first")

    assert await list_bodies(workspace.member, isUnreadOnly=True) == ["Unread"]


async def test_withdrawn_notification_leaves_the_list(workspace):
    await send_notification(workspace.member, key=workspace.id)

    async with begin_transaction() as session:
        await withdraw_notifications(session, workspace.id)

    assert await list_notifications(workspace.member) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
async def test_notification_is_deleted_after_90_days(workspace, age_days, expected_count):
    await send_notification(workspace.member)
    statement = update(Notification).filter_by(member_id=workspace.member.id)
    async with begin_transaction() as session:
        await session.execute(statement.values(created_at=get_now() - timedelta(days=age_days)))

    await run_job(delete_old_notifications)

    assert len(await list_notifications(workspace.member)) == expected_count


async def test_reading_all_clears_only_the_callers_count(workspace):
    await send_notification(workspace.member, workspace.colleague)

    await workspace.member.fetch_json("POST", "/notifications/read")

    assert (await count_unread(workspace.member), await count_unread(workspace.colleague)) == (0, 1)


async def test_colleagues_notification_cannot_be_marked_read(workspace):
    await send_notification(workspace.member)
    [notification] = await list_notifications(workspace.member)

    response = await workspace.admin.post(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_query_count_does_not_grow_with_the_recipients(workspace):
    with capture_queries() as single_queries:
        await send_notification(workspace.member, topic="chat")
    with capture_queries() as group_queries:
        await send_notification(workspace.member, workspace.colleague, workspace.manager, topic="chat")

    assert len(group_queries) == len(single_queries)


async def test_socket_of_another_workspace_of_the_account_receives_the_notification(
    workspace, other_workspace, connect_socket
):
    second_membership = await other_workspace.add_member(account=workspace.member.account)
    socket = await connect_socket(second_membership.access_token)

    await send_notification(workspace.member)

    assert [await socket.receive_event("notification:new")] == await list_notifications(workspace.member)


async def test_reading_a_notification_clears_it_on_the_members_other_devices(workspace, connect_socket):
    await send_notification(workspace.member)
    [notification] = await list_notifications(workspace.member)
    socket = await connect_socket(workspace.member.access_token)

    await workspace.member.fetch_json("POST", f"/notifications/{notification['id']}/read")

    assert await socket.receive_event("notification:cleared") == {"notificationIds": [notification["id"]]}
