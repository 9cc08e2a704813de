from datetime import datetime

import pytest

from crewday.calendar import jobs
from crewday.core.jobs import run_job
from tests.calendar.factories import create_absence, create_approved_absence, create_meeting, patch_meeting
from tests.notifications.factories import list_notifications


async def list_titles(client):
    return [notification["title"] for notification in await list_notifications(client)]


@pytest.fixture
def send_reminders_at(monkeypatch):
    async def send_reminders(instant):
        monkeypatch.setattr(jobs, "get_now", lambda: datetime.fromisoformat(instant))
        await run_job(jobs.send_meeting_reminders)

    return send_reminders


@pytest.fixture
async def meeting(workspace):
    return await create_meeting(workspace.manager, attendeeIds=[workspace.member.id])


async def test_invitation_names_the_start_in_the_attendees_time_zone(workspace):
    attendee = await workspace.add_member(time_zone="Europe/Kyiv")

    await create_meeting(workspace.manager, attendeeIds=[attendee.id])

    [notification] = await list_notifications(attendee)
    assert notification["title"] == "Invitation: Sprint planning"
    assert "12:00" in notification["body"]


async def test_attendee_is_notified_of_a_change(workspace, meeting):
    await patch_meeting(workspace.manager, meeting, start="2047-05-06T08:00:00Z")

    assert await list_titles(workspace.member) == ["Changed: Sprint planning"]


async def test_replacing_an_attendee_notifies_both(workspace, meeting):
    await patch_meeting(workspace.manager, meeting, attendeeIds=[workspace.colleague.id])

    assert await list_titles(workspace.member) == ["Cancelled: Sprint planning"]
    assert await list_titles(workspace.colleague) == ["Invitation: Sprint planning"]


async def test_attendee_is_notified_of_a_cancellation(workspace, meeting):
    await workspace.manager.fetch_json("DELETE", f"/calendar-events/{meeting['id']}")

    assert await list_titles(workspace.member) == ["Cancelled: Sprint planning"]


async def test_attendee_is_notified_of_a_cancelled_occurrence(workspace):
    meeting = await create_meeting(workspace.manager, attendeeIds=[workspace.member.id], repeat="weekly")

    await workspace.manager.fetch_json("DELETE", f"/calendar-events/{meeting['id']}/occurrences/2047-05-13")

    notification, _invitation = await list_notifications(workspace.member)
    assert notification["title"] == "Cancelled: Sprint planning"
    assert "13" in notification["body"]


@pytest.mark.parametrize(
    ("now", "expected_titles"),
    [
        ("2047-05-06T08:49:00Z", []),
        ("2047-05-06T08:50:00Z", ["Starting soon: Sprint planning"]),
        ("2047-05-06T09:01:00Z", []),
    ],
)
async def test_reminder_is_due_in_the_ten_minutes_before_the_start(
    workspace, meeting, send_reminders_at, now, expected_titles
):
    await send_reminders_at(now)

    assert await list_titles(workspace.manager) == expected_titles


async def test_reminder_is_sent_once(workspace, meeting, send_reminders_at):
    await send_reminders_at("2047-05-06T08:50:00Z")
    first_notifications = await list_notifications(workspace.manager)

    await send_reminders_at("2047-05-06T08:51:00Z")

    assert await list_notifications(workspace.manager) == first_notifications


async def test_each_occurrence_has_its_reminder(workspace, send_reminders_at):
    await create_meeting(workspace.manager, repeat="daily")

    await send_reminders_at("2047-05-06T08:50:00Z")
    await send_reminders_at("2047-05-07T08:50:00Z")

    [notification] = await list_notifications(workspace.manager)
    assert notification["target"]["params"]["occurrenceDate"] == "2047-05-07"


async def test_moved_meeting_is_reminded_at_its_new_time(workspace, meeting, send_reminders_at):
    await send_reminders_at("2047-05-05T00:00:00Z")
    await patch_meeting(workspace.manager, meeting, start="2047-05-06T07:00:00Z")

    await send_reminders_at("2047-05-06T06:50:00Z")

    assert await list_titles(workspace.manager) == ["Starting soon: Sprint planning"]


async def test_cancelled_occurrence_has_no_reminder(workspace, send_reminders_at):
    meeting = await create_meeting(workspace.manager, repeat="daily")
    await workspace.manager.fetch_json("DELETE", f"/calendar-events/{meeting['id']}/occurrences/2047-05-06")

    await send_reminders_at("2047-05-06T08:50:00Z")

    assert await list_titles(workspace.manager) == []


async def test_absent_attendee_gets_no_reminder(workspace, meeting, send_reminders_at):
    await create_approved_absence(workspace.member, "2047-05-06", "2047-05-06")

    await send_reminders_at("2047-05-06T08:50:00Z")

    assert "Starting soon: Sprint planning" not in await list_titles(workspace.member)


@pytest.mark.parametrize(("requester", "reviewer"), [("member", "manager"), ("manager", "admin")])
async def test_request_notifies_the_nearest_reviewer(workspace, requester, reviewer):
    await create_absence(getattr(workspace, requester))

    assert await list_titles(getattr(workspace, reviewer)) == ["Absence request"]


@pytest.mark.parametrize(
    ("action", "title"), [("approve", "Your absence is approved"), ("reject", "Your absence is rejected")]
)
async def test_decision_notifies_the_requester(workspace, action, title):
    absence = await create_absence(workspace.member)

    await workspace.manager.fetch_json("POST", f"/calendar-events/{absence['id']}/{action}")

    assert await list_titles(workspace.member) == [title]


async def test_withdrawal_replaces_the_request_in_the_reviewers_list(workspace):
    absence = await create_absence(workspace.member)

    await workspace.member.fetch_json("DELETE", f"/calendar-events/{absence['id']}")

    assert await list_titles(workspace.manager) == ["Absence withdrawn"]
