import pytest

from tests.calendar.factories import (
    create_absence,
    create_approved_absence,
    create_meeting,
    fetch_calendar,
    insert_members_with_events,
)
from tests.support.queries import capture_queries
from tests.tasks.factories import create_task


async def fetch_availability(client, start="2047-05-06T09:30:00Z", end="2047-05-06T10:30:00Z", **parameters):
    return await client.fetch_json(
        "GET", "/calendar/availability", params={"start": start, "end": end, **parameters}
    )


async def test_month_of_200_members_takes_four_queries(workspace):
    await insert_members_with_events(workspace, 200)

    with capture_queries() as statements:
        calendar = await fetch_calendar(workspace.admin, scope="workspace")

    assert (len(calendar["meetings"]), len(calendar["absences"])) == (800, 200)
    assert len(statements) == 4


@pytest.mark.parametrize(
    ("scope", "expected_titles"),
    [("mine", {"Own"}), ("department", {"Own", "Team"}), ("workspace", {"Own", "Team", "Studio"})],
)
async def test_scope_selects_meetings_by_attendee(workspace, scope, expected_titles):
    await create_meeting(workspace.admin, title="Own", attendeeIds=[workspace.member.id])
    await create_meeting(workspace.colleague, title="Team")
    await create_meeting(workspace.admin, title="Studio")

    calendar = await fetch_calendar(workspace.member, scope=scope)

    assert {occurrence["title"] for occurrence in calendar["meetings"]} == expected_titles


async def test_dates_are_those_of_the_readers_time_zone(workspace):
    reader = await workspace.add_member(time_zone="Europe/Kyiv")
    await create_meeting(reader, start="2047-05-06T22:00:00Z", end="2047-05-06T23:00:00Z")

    assert (await fetch_calendar(reader, "2047-05-06", "2047-05-06"))["meetings"] == []
    assert len((await fetch_calendar(reader, "2047-05-07", "2047-05-07"))["meetings"]) == 1


async def test_deadlines_are_the_members_open_tasks(workspace):
    fields = {"deadline": "2047-05-10", "performerId": workspace.member.id}
    open_task = await create_task(workspace.member, **fields)
    await create_task(workspace.member, **fields, status="done")
    await create_task(workspace.member, **fields | {"performerId": workspace.colleague.id})

    calendar = await fetch_calendar(workspace.member)

    assert [deadline["taskId"] for deadline in calendar["deadlines"]] == [open_task["id"]]


@pytest.mark.parametrize(
    ("to_date", "code"), [("2047-04-30", "before_start"), ("2048-05-01", "range_too_long")]
)
async def test_invalid_range_gets_a_field_error(workspace, to_date, code):
    response = await workspace.member.get("/calendar", params={"from": "2047-05-01", "to": to_date})

    assert (response.status_code, response.json()["fields"]) == (422, {"to": code})


async def test_attendees_of_an_overlapping_meeting_are_busy(workspace):
    await create_meeting(workspace.manager, attendeeIds=[workspace.colleague.id])

    availability = await fetch_availability(workspace.member)

    assert {item["memberId"] for item in availability["busy"]} == {
        workspace.manager.id,
        workspace.colleague.id,
    }


async def test_meeting_that_ends_at_the_start_is_not_busy(workspace):
    await create_meeting(workspace.manager)

    assert (await fetch_availability(workspace.member, start="2047-05-06T10:00:00Z"))["busy"] == []


async def test_edited_meeting_does_not_make_its_attendees_busy(workspace):
    meeting = await create_meeting(workspace.manager)

    assert (await fetch_availability(workspace.manager, excludedEventId=meeting["id"]))["busy"] == []


async def test_only_an_approved_absence_counts_as_away(workspace):
    await create_approved_absence(workspace.colleague, "2047-05-06", "2047-05-07")
    await create_absence(workspace.member, "2047-05-06", "2047-05-07")

    availability = await fetch_availability(workspace.member)

    assert availability["away"] == [
        {"memberId": workspace.colleague.id, "startDate": "2047-05-06", "endDate": "2047-05-07"}
    ]
