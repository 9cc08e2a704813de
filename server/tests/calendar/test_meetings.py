from uuid import uuid4

import pytest

from tests.calendar.factories import create_meeting, list_meeting_starts, patch_meeting


async def test_organiser_is_an_attendee_once(workspace):
    attendee_ids = [workspace.colleague.id, workspace.member.id, workspace.colleague.id]

    meeting = await create_meeting(workspace.member, attendeeIds=attendee_ids)

    assert meeting["attendeeIds"] == [workspace.member.id, workspace.colleague.id]


async def test_repeated_id_creates_one_meeting(workspace):
    meeting_id = str(uuid4())

    await create_meeting(workspace.member, id=meeting_id)
    await create_meeting(workspace.member, id=meeting_id)

    assert len(await list_meeting_starts(workspace.member)) == 1


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"title": " "}, {"title": "required"}),
        ({"end": "2047-05-06T08:00:00Z"}, {"end": "before_start"}),
        ({"end": "2047-05-06T09:00:00Z"}, {"end": "before_start"}),
        ({"end": "2048-06-06T09:00:00Z"}, {"end": "range_too_long"}),
        ({"end": "2047-05-08T09:00:00Z", "repeat": "daily"}, {"end": "repeat_too_long"}),
        ({"repeat": "daily", "repeatUntil": "2047-05-05"}, {"repeatUntil": "before_start"}),
        ({"kind": "party"}, {"kind": "invalid"}),
    ],
)
async def test_invalid_meeting_gets_a_field_error(workspace, fields, expected_errors):
    body = {"title": "Brief", "start": "2047-05-06T09:00:00Z", "end": "2047-05-06T10:00:00Z", **fields}

    response = await workspace.member.post("/calendar-events", json=body)

    assert (response.status_code, response.json()["fields"]) == (422, expected_errors)


async def test_start_cannot_move_past_the_stored_end(workspace):
    meeting = await create_meeting(workspace.member)

    response = await patch_meeting(workspace.member, meeting, start="2047-05-06T11:00:00Z")

    assert response.json()["fields"] == {"end": "before_start"}


async def test_deactivated_member_cannot_be_invited(workspace):
    former_member = await workspace.add_member(active=False)
    meeting = await create_meeting(workspace.member)

    response = await patch_meeting(workspace.member, meeting, attendeeIds=[former_member.id])

    assert response.json()["fields"] == {"attendeeIds": "not_found"}


@pytest.mark.parametrize(("role", "expected_status"), [("member", 200), ("manager", 200), ("colleague", 403)])
async def test_organiser_or_manager_edits(workspace, role, expected_status):
    meeting = await create_meeting(workspace.member, attendeeIds=[workspace.colleague.id])

    response = await patch_meeting(getattr(workspace, role), meeting, title="Retrospective")

    assert response.status_code == expected_status


@pytest.mark.parametrize(("role", "remaining_count"), [("member", 0), ("manager", 0), ("colleague", 1)])
async def test_organiser_or_manager_cancels(workspace, role, remaining_count):
    meeting = await create_meeting(workspace.member, attendeeIds=[workspace.colleague.id])

    await getattr(workspace, role).delete(f"/calendar-events/{meeting['id']}")

    assert len(await list_meeting_starts(workspace.member)) == remaining_count


async def test_stale_edit_gets_the_server_version(workspace):
    meeting = await create_meeting(workspace.member)
    await patch_meeting(workspace.manager, meeting, title="Retrospective")

    response = await patch_meeting(workspace.member, meeting, title="Demo")

    assert (response.status_code, response.json()["serverRecord"]["title"]) == (409, "Retrospective")


async def test_notes_are_hidden_from_a_member_who_does_not_attend(workspace):
    meeting = await create_meeting(workspace.manager, notes="Pay review", attendeeIds=[workspace.member.id])
    path = f"/calendar-events/{meeting['id']}"

    assert (await workspace.member.fetch_json("GET", path))["notes"] == "Pay review"
    assert (await workspace.colleague.fetch_json("GET", path))["notes"] is None


async def test_change_is_announced_on_the_socket(workspace, connect_socket):
    socket = await connect_socket(workspace.colleague.access_token)

    meeting = await create_meeting(workspace.member)

    assert await socket.receive_event("calendar:changed") == {"eventId": meeting["id"]}


async def test_event_list_pages_from_the_latest_start(workspace):
    earlier_meeting = await create_meeting(workspace.member, start="2047-05-06T08:00:00Z")
    later_meeting = await create_meeting(workspace.member)

    first_page = await workspace.member.fetch_json("GET", "/calendar-events", params={"limit": 1})
    second_page = await workspace.member.fetch_json(
        "GET", "/calendar-events", params={"cursor": first_page["nextCursor"]}
    )

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [
        later_meeting["id"],
        earlier_meeting["id"],
    ]
