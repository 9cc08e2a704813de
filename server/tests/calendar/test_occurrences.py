"""The `series` fixture has the Mondays 6, 13, 20 and 27 May 2047, from 09:00 to 10:00 UTC."""

import pytest

from tests.calendar.factories import create_meeting, fetch_calendar, patch_meeting
from tests.notifications.factories import list_notifications


@pytest.fixture
async def series(workspace):
    return await create_meeting(workspace.manager, repeat="weekly", attendeeIds=[workspace.member.id])


def build_path(meeting, day):
    return f"/calendar-events/{meeting['id']}/occurrences/2047-05-{day:02}"


def build_times(day, hour):
    return {"start": f"2047-05-{day:02}T{hour:02}:00:00Z", "end": f"2047-05-{day:02}T{hour:02}:30:00Z"}


async def patch_occurrence(client, meeting, day, **fields):
    return await client.patch(build_path(meeting, day), json={"updatedAt": meeting["updatedAt"], **fields})


async def patch_following(client, meeting, day, **fields):
    body = {"updatedAt": meeting["updatedAt"], **fields}
    return await client.patch(f"{build_path(meeting, day)}/following", json=body)


async def list_starts(client):
    """Return the start of each occurrence in May as `(day, hour)`."""
    meetings = (await fetch_calendar(client))["meetings"]
    return [(int(meeting["start"][8:10]), int(meeting["start"][11:13])) for meeting in meetings]


async def test_one_date_moves_without_the_others(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, **build_times(15, 14))

    assert await list_starts(workspace.member) == [(6, 9), (15, 14), (20, 9), (27, 9)]


async def test_guest_of_one_date_attends_only_that_date(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, attendeeIds=[workspace.colleague.id])

    assert await list_starts(workspace.colleague) == [(13, 9)]


async def test_moved_date_notifies_a_change_and_no_cancellation(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, **build_times(15, 14))

    titles = [notification["title"] for notification in await list_notifications(workspace.member)]
    assert titles == ["Changed: Sprint planning", "Invitation: Sprint planning"]


async def test_link_to_a_moved_date_opens_its_replacement(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, **build_times(15, 14))

    meeting = await workspace.member.fetch_json(
        "GET", f"/calendar-events/{series['id']}", params={"occurrenceDate": "2047-05-13"}
    )

    assert (meeting["start"], meeting["seriesId"]) == ("2047-05-15T14:00:00Z", series["id"])


@pytest.mark.parametrize("patch", [patch_occurrence, patch_following])
async def test_edit_without_changes_keeps_one_series(workspace, series, patch):
    response = await patch(workspace.manager, series, 13, title=series["title"])

    assert response.json()["id"] == series["id"]


@pytest.mark.parametrize("patch", [patch_occurrence, patch_following])
async def test_invalid_edit_leaves_the_series_whole(workspace, series, patch):
    response = await patch(workspace.manager, series, 13, start="2047-05-13T11:00:00Z")

    assert response.json()["fields"] == {"end": "before_start"}
    assert await list_starts(workspace.member) == [(6, 9), (13, 9), (20, 9), (27, 9)]


@pytest.mark.parametrize("patch", [patch_occurrence, patch_following])
async def test_attendee_cannot_edit_a_part_of_a_series(workspace, series, patch):
    assert (await patch(workspace.member, series, 13, title="Demo")).status_code == 403


async def test_date_is_detached_only_once(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, title="Demo")

    response = await patch_occurrence(workspace.admin, series, 13, title="Retrospective")

    assert response.status_code == 404


async def test_moved_date_is_not_doubled_when_the_series_changes_weekday(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, **build_times(15, 14))

    await patch_meeting(workspace.manager, series, **build_times(7, 9))

    assert await list_starts(workspace.member) == [(7, 9), (15, 14), (21, 9), (28, 9)]


async def test_cancelling_a_series_cancels_its_moved_date(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, **build_times(15, 14))

    await workspace.manager.fetch_json("DELETE", f"/calendar-events/{series['id']}")

    assert await list_starts(workspace.member) == []


async def test_moved_date_outlives_a_meeting_that_stopped_repeating(workspace, series):
    await patch_occurrence(workspace.manager, series, 13, **build_times(15, 14))
    await patch_meeting(workspace.manager, series, repeat="never")

    await workspace.manager.fetch_json("DELETE", f"/calendar-events/{series['id']}")

    assert await list_starts(workspace.member) == [(15, 14)]


async def test_following_dates_move_and_earlier_ones_stay(workspace, series):
    await patch_following(workspace.manager, series, 20, **build_times(21, 14))

    assert await list_starts(workspace.member) == [(6, 9), (13, 9), (21, 14), (28, 14)]


async def test_following_dates_keep_their_cancellation(workspace, series):
    await workspace.manager.fetch_json("DELETE", build_path(series, 20))

    await patch_following(workspace.manager, series, 13, **build_times(14, 14))

    assert await list_starts(workspace.member) == [(6, 9), (14, 14), (28, 14)]


async def test_following_dates_take_their_moved_date_along(workspace, series):
    await patch_occurrence(workspace.manager, series, 20, **build_times(22, 14))
    new_series = (await patch_following(workspace.manager, series, 13, title="Demo")).json()

    await workspace.manager.fetch_json("DELETE", f"/calendar-events/{new_series['id']}")

    assert await list_starts(workspace.member) == [(6, 9)]


async def test_following_from_the_first_date_changes_the_series_itself(workspace, series):
    meeting = (await patch_following(workspace.manager, series, 6, title="Demo")).json()

    assert (meeting["id"], meeting["title"]) == (series["id"], "Demo")


async def test_form_opened_before_a_split_gets_a_conflict(workspace, series):
    await patch_following(workspace.manager, series, 13, title="Demo")

    response = await patch_meeting(workspace.admin, series, repeatUntil=None)

    assert response.status_code == 409


@pytest.mark.parametrize(("day", "expected_starts"), [(6, []), (13, [(6, 9)])])
async def test_cancelling_the_following_dates_keeps_earlier_ones(workspace, series, day, expected_starts):
    await patch_occurrence(workspace.manager, series, 20, **build_times(22, 14))

    await workspace.manager.fetch_json("DELETE", f"{build_path(series, day)}/following")

    assert await list_starts(workspace.member) == expected_starts


async def test_cancelling_the_following_dates_notifies_attendees(workspace, series):
    await workspace.manager.fetch_json("DELETE", f"{build_path(series, 13)}/following")

    notification, _invitation = await list_notifications(workspace.member)
    assert notification["body"].endswith("and all later dates · Piotr Nowak")
