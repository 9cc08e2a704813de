from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.calendar.factories import create_meeting, fetch_calendar, list_meeting_starts, patch_meeting


def format_local_times(instants, time_zone):
    return [
        datetime.fromisoformat(instant).astimezone(ZoneInfo(time_zone)).strftime("%d %b %H:%M")
        for instant in instants
    ]


async def list_occurrence_days(client):
    calendar = await fetch_calendar(client)
    return [int(occurrence["occurrenceDate"][-2:]) for occurrence in calendar["meetings"]]


@pytest.mark.parametrize(("time_zone", "local_time"), [("Europe/Warsaw", "10:00"), ("Europe/Kyiv", "11:00")])
async def test_weekly_warsaw_meeting_keeps_its_local_time_across_the_march_change(
    workspace, time_zone, local_time
):
    organiser = await workspace.add_member(time_zone="Europe/Warsaw")
    attendee = await workspace.add_member(time_zone=time_zone)
    await create_meeting(
        organiser,
        start="2027-03-22T10:00:00+01:00",
        end="2027-03-22T11:00:00+01:00",
        repeat="weekly",
        attendeeIds=[attendee.id],
    )

    starts = await list_meeting_starts(attendee, "2027-03-22", "2027-03-31")

    assert format_local_times(starts, time_zone) == [f"22 Mar {local_time}", f"29 Mar {local_time}"]


async def test_local_time_that_daylight_saving_skips_moves_later_for_that_day(workspace):
    organiser = await workspace.add_member(time_zone="Europe/Warsaw")
    await create_meeting(
        organiser, start="2027-03-27T02:30:00+01:00", end="2027-03-27T03:00:00+01:00", repeat="daily"
    )

    starts = await list_meeting_starts(organiser, "2027-03-28", "2027-03-29")

    assert format_local_times(starts, "Europe/Warsaw") == ["28 Mar 03:30", "29 Mar 02:30"]


async def test_meeting_in_the_repeated_october_hour_keeps_its_instant(workspace):
    organiser = await workspace.add_member(time_zone="Europe/Warsaw")
    await create_meeting(organiser, start="2027-10-31T02:30:00+01:00", end="2027-10-31T03:00:00+01:00")

    assert await list_meeting_starts(organiser, "2027-10-31", "2027-10-31") == ["2027-10-31T01:30:00Z"]


@pytest.mark.parametrize(
    ("repeat", "expected_days"),
    [
        ("never", [6]),
        ("daily", [6, 7, 8, 9, 10, 11, 12, 13]),
        ("weekdays", [6, 7, 8, 9, 10, 13]),
        ("weekly", [6, 13]),
    ],
)
async def test_series_runs_through_its_last_date(workspace, repeat, expected_days):
    await create_meeting(workspace.member, repeat=repeat, repeatUntil="2047-05-13")

    assert await list_occurrence_days(workspace.member) == expected_days


async def test_last_occurrence_that_passes_midnight_shows_on_the_next_day(workspace):
    await create_meeting(
        workspace.member,
        start="2047-05-06T23:00:00Z",
        end="2047-05-07T01:00:00Z",
        repeat="daily",
        repeatUntil="2047-05-10",
    )

    assert await list_meeting_starts(workspace.member, "2047-05-11", "2047-05-11") == ["2047-05-10T23:00:00Z"]


async def test_cancelled_occurrence_leaves_the_rest_of_the_series(workspace):
    meeting = await create_meeting(workspace.member, repeat="weekly")

    await workspace.member.fetch_json("DELETE", f"/calendar-events/{meeting['id']}/occurrences/2047-05-13")

    assert await list_occurrence_days(workspace.member) == [6, 20, 27]


async def test_cancelled_occurrence_stays_cancelled_when_the_time_changes(workspace):
    meeting = await create_meeting(workspace.member, repeat="weekly")
    await workspace.member.fetch_json("DELETE", f"/calendar-events/{meeting['id']}/occurrences/2047-05-13")

    response = await patch_meeting(workspace.member, meeting, start="2047-05-06T08:00:00Z")

    assert response.status_code == 200
    assert await list_occurrence_days(workspace.member) == [6, 20, 27]


async def test_date_outside_the_series_cannot_be_cancelled(workspace):
    meeting = await create_meeting(workspace.member, repeat="weekly")

    response = await workspace.member.delete(f"/calendar-events/{meeting['id']}/occurrences/2047-05-14")

    assert response.status_code == 404


async def test_meeting_is_read_with_the_requested_occurrence(workspace):
    meeting = await create_meeting(workspace.member, repeat="weekly")

    stored = await workspace.member.fetch_json(
        "GET", f"/calendar-events/{meeting['id']}", params={"occurrenceDate": "2047-05-20"}
    )

    assert stored["occurrence"]["start"] == "2047-05-20T09:00:00Z"


async def test_moving_a_summer_occurrence_moves_the_winter_ones_to_the_same_local_time(workspace):
    organiser = await workspace.add_member(time_zone="Europe/Warsaw")
    meeting = await create_meeting(
        organiser, start="2027-03-22T10:00:00+01:00", end="2027-03-22T11:00:00+01:00", repeat="weekly"
    )

    await patch_meeting(
        organiser,
        meeting,
        occurrenceDate="2027-03-29",
        start="2027-03-30T12:00:00+02:00",
        end="2027-03-30T12:30:00+02:00",
    )

    starts = await list_meeting_starts(organiser, "2027-03-22", "2027-03-31")
    assert format_local_times(starts, "Europe/Warsaw") == ["23 Mar 12:00", "30 Mar 12:00"]


async def test_changing_the_repeat_from_an_occurrence_restarts_the_series_there(workspace):
    meeting = await create_meeting(workspace.member, repeat="daily")

    await patch_meeting(
        workspace.member,
        meeting,
        occurrenceDate="2047-05-15",
        start="2047-05-15T09:00:00Z",
        end="2047-05-15T10:00:00Z",
        repeat="weekly",
    )

    assert await list_occurrence_days(workspace.member) == [15, 22, 29]


async def test_cancelled_week_stays_cancelled_when_the_weekday_changes(workspace):
    meeting = await create_meeting(workspace.member, repeat="weekly")
    await workspace.member.fetch_json("DELETE", f"/calendar-events/{meeting['id']}/occurrences/2047-05-13")

    await patch_meeting(workspace.member, meeting, start="2047-05-07T09:00:00Z", end="2047-05-07T10:00:00Z")

    assert await list_occurrence_days(workspace.member) == [7, 21, 28]


async def test_series_keeps_its_last_week_when_it_moves_to_a_later_weekday(workspace):
    meeting = await create_meeting(workspace.member, repeat="weekly", repeatUntil="2047-05-20")

    await patch_meeting(workspace.member, meeting, start="2047-05-07T09:00:00Z", end="2047-05-07T10:00:00Z")

    assert await list_occurrence_days(workspace.member) == [7, 14, 21]
