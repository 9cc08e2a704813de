import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from crewday.auth.caller import find_caller
from crewday.calendar import absences
from crewday.calendar.models import AbsenceStatus
from crewday.calendar.schemas import AbsenceReview
from crewday.core.clock import get_today
from crewday.core.database import begin_transaction
from crewday.members.models import Role
from tests.calendar.factories import (
    create_absence,
    create_approved_absence,
    create_meeting,
    fetch_calendar,
    post_absence,
    review_absence,
)
from tests.support.workspace import PASSWORD


@pytest.mark.parametrize("day", ["2047-05-02", "2047-05-06"])
async def test_day_next_to_an_approved_absence_is_accepted(workspace, day):
    await create_approved_absence(workspace.member, "2047-05-03", "2047-05-05")

    response = await post_absence(workspace.member, day, day)

    assert response.status_code == 201


@pytest.mark.parametrize(
    "dates",
    [
        ("2047-05-03", "2047-05-03"),
        ("2047-05-04", "2047-05-04"),
        ("2047-05-05", "2047-05-05"),
        ("2047-05-01", "2047-05-10"),
    ],
)
async def test_overlap_is_refused_with_the_approved_dates(workspace, dates):
    await create_approved_absence(workspace.member, "2047-05-03", "2047-05-05")

    response = await post_absence(workspace.member, *dates)

    error = response.json()
    assert (response.status_code, error["code"]) == (409, "absence_overlap")
    assert (error["serverRecord"]["startDate"], error["serverRecord"]["endDate"]) == (
        "2047-05-03",
        "2047-05-05",
    )


async def test_absence_of_a_colleague_is_no_overlap(workspace):
    await create_approved_absence(workspace.colleague)

    assert (await post_absence(workspace.member)).status_code == 201


async def test_overlapping_requests_approved_concurrently_leave_one_approved(workspace):
    first_request = await create_absence(workspace.member, "2047-05-03", "2047-05-05")
    second_request = await create_absence(workspace.member, "2047-05-05", "2047-05-07")

    async with begin_transaction() as session:
        manager = await find_caller(session, UUID(workspace.manager.id))
        await absences.review_absence(
            session, manager, UUID(first_request["id"]), AbsenceStatus.APPROVED, AbsenceReview()
        )
        # The second approval runs, or blocks, while the first is still uncommitted.
        second_approval = asyncio.create_task(review_absence(workspace.admin, second_request))
        await asyncio.wait([second_approval], timeout=1)
    second_response = await second_approval

    stored = (await fetch_calendar(workspace.member))["absences"]
    assert second_response.status_code == 409
    assert [absence["absenceStatus"] for absence in stored] == ["approved", "requested"]


async def test_repeated_request_returns_the_stored_absence_after_its_approval(workspace):
    absence_id = str(uuid4())
    await create_approved_absence(workspace.member, id=absence_id)

    repeated_absence = await create_absence(workspace.member, id=absence_id)

    assert repeated_absence["absenceStatus"] == "approved"


async def test_start_and_end_derive_from_the_members_time_zone(workspace):
    member = await workspace.add_member(time_zone="Europe/Kyiv")

    absence = await create_absence(member, "2047-05-03", "2047-05-05")

    assert (absence["start"], absence["end"]) == ("2047-05-02T21:00:00Z", "2047-05-05T21:00:00Z")


async def test_absence_covers_the_same_dates_in_every_time_zone(workspace):
    await create_approved_absence(await workspace.add_member(time_zone="Pacific/Auckland"))
    reader = await workspace.add_member(time_zone="America/Los_Angeles")

    previous_day = await fetch_calendar(reader, "2047-05-02", "2047-05-02", "department")
    last_day = await fetch_calendar(reader, "2047-05-05", "2047-05-05", "department")

    assert (len(previous_day["absences"]), len(last_day["absences"])) == (0, 1)


@pytest.mark.parametrize(
    ("end_date", "code"),
    [("2047-05-02", "before_start"), ("2048-05-03", "range_too_long"), ("soon", "invalid")],
)
async def test_invalid_end_date_gets_a_field_error(workspace, end_date, code):
    response = await post_absence(workspace.member, "2047-05-03", end_date)

    assert (response.status_code, response.json()["fields"]) == (422, {"endDate": code})


@pytest.mark.parametrize(("role", "expected_status"), [("member", 403), ("manager", 403), ("admin", 200)])
async def test_only_an_admin_approves_their_own_absence(workspace, role, expected_status):
    client = getattr(workspace, role)
    absence = await create_absence(client)

    assert (await review_absence(client, absence)).status_code == expected_status


async def test_manager_of_another_department_cannot_approve(workspace):
    manager = await workspace.add_member(Role.MANAGER, department_id=await workspace.add_department())
    absence = await create_absence(workspace.member)

    assert (await review_absence(manager, absence)).status_code == 404


async def test_rejection_stores_the_reviewer_and_comment(workspace):
    absence = await create_absence(workspace.member)

    await review_absence(workspace.manager, absence, "reject", comment="Release week")

    stored = await workspace.member.fetch_json("GET", f"/calendar-events/{absence['id']}")
    assert (stored["absenceStatus"], stored["reviewerId"], stored["reviewComment"]) == (
        "rejected",
        workspace.manager.id,
        "Release week",
    )


async def test_rejection_does_not_replace_an_approval_that_the_reviewer_has_not_read(workspace):
    absence = await create_approved_absence(workspace.member)

    response = await review_absence(workspace.manager, absence, "reject")

    assert (response.status_code, response.json()["code"]) == (409, "absence_reviewed")


@pytest.mark.parametrize(
    ("role", "expected"),
    [
        ("colleague", (None, None)),
        ("member", ("sick_leave", "Surgery")),
        ("manager", ("sick_leave", "Surgery")),
    ],
)
async def test_type_and_notes_are_for_the_member_and_their_reviewers(workspace, role, expected):
    await create_approved_absence(workspace.member, absenceType="sick_leave", notes="Surgery")

    [absence] = (await fetch_calendar(getattr(workspace, role), scope="department"))["absences"]

    assert (absence["absenceType"], absence["notes"]) == expected


async def test_colleague_does_not_see_a_request(workspace):
    await create_absence(workspace.member)

    assert (await workspace.colleague.fetch_json("GET", "/calendar-events"))["items"] == []


async def test_approval_list_has_the_open_requests_of_the_department(workspace):
    outsider = await workspace.add_member(department_id=await workspace.add_department())
    await create_absence(outsider)
    await create_absence(workspace.manager)
    await create_approved_absence(workspace.colleague)
    request = await create_absence(workspace.member)

    page = await workspace.manager.fetch_json(
        "GET", "/calendar-events", params={"isReviewable": True, "absenceStatus": "requested"}
    )

    assert [(item["id"], item["canReview"]) for item in page["items"]] == [(request["id"], True)]


async def test_requests_can_be_listed_from_the_earliest_start(workspace):
    for day in ["2047-05-20", "2047-05-03", "2047-05-10"]:
        await create_absence(workspace.member, day, day)

    page = await workspace.manager.fetch_json("GET", "/calendar-events", params={"isEarliestFirst": True})

    assert [item["startDate"] for item in page["items"]] == ["2047-05-03", "2047-05-10", "2047-05-20"]


async def test_withdrawal_frees_the_dates(workspace):
    absence = await create_approved_absence(workspace.member)

    await workspace.member.fetch_json("DELETE", f"/calendar-events/{absence['id']}")

    assert (await post_absence(workspace.member)).status_code == 201


async def test_colleague_cannot_withdraw_an_absence(workspace):
    absence = await create_approved_absence(workspace.member)

    assert (await workspace.colleague.delete(f"/calendar-events/{absence['id']}")).status_code == 403


async def test_member_cannot_withdraw_an_approved_absence_that_has_ended(workspace):
    absence = await create_approved_absence(workspace.member, "2020-05-03", "2020-05-05")

    assert (await workspace.member.delete(f"/calendar-events/{absence['id']}")).status_code == 403


async def test_directory_says_who_is_away_today(workspace):
    today = get_today("UTC")
    end_date = str(today + timedelta(days=2))
    await create_approved_absence(workspace.member, str(today), end_date)
    await create_absence(workspace.colleague, str(today), end_date)

    members = (await workspace.admin.fetch_json("GET", "/directory"))["members"]

    assert {item["id"]: item["awayUntil"] for item in members if item["awayUntil"]} == {
        workspace.member.id: end_date
    }


async def test_deleting_an_account_deletes_its_absences_but_not_its_meetings(workspace):
    await create_approved_absence(workspace.member, absenceType="sick_leave", notes="Surgery")
    await create_meeting(workspace.member)

    await workspace.member.fetch_json("POST", "/account/delete", {"currentPassword": PASSWORD})

    page = await workspace.admin.fetch_json("GET", "/calendar-events")
    assert [event["kind"] for event in page["items"]] == ["meeting"]
