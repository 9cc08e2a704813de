import pytest

from tests.calendar.factories import create_absence, create_approved_absence, review_absence
from tests.notifications.factories import list_notifications


async def patch_absence(client, absence, **changes):
    body = {"updatedAt": absence["updatedAt"], **changes}
    return await client.patch(f"/calendar-events/{absence['id']}/request", json=body)


async def test_author_extends_a_pending_request(workspace):
    absence = await create_absence(workspace.member, "2047-05-03", "2047-05-05")

    response = await patch_absence(workspace.member, absence, endDate="2047-05-07")

    assert response.json()["endDate"] == "2047-05-07"
    assert response.json()["end"] == "2047-05-08T00:00:00Z"


async def test_edit_into_an_approved_absence_is_refused(workspace):
    await create_approved_absence(workspace.member, "2047-05-03", "2047-05-05")
    absence = await create_absence(workspace.member, "2047-05-01", "2047-05-02")

    response = await patch_absence(workspace.member, absence, endDate="2047-05-03")

    assert response.json()["code"] == "absence_overlap"


async def test_end_before_the_stored_start_is_refused(workspace):
    absence = await create_absence(workspace.member, "2047-05-03", "2047-05-05")

    response = await patch_absence(workspace.member, absence, endDate="2047-05-02")

    assert response.status_code == 422


async def test_edit_of_the_version_before_a_review_is_refused(workspace):
    absence = await create_absence(workspace.member)
    await workspace.manager.post(f"/calendar-events/{absence['id']}/approve")

    response = await patch_absence(workspace.member, absence, notes="Later")

    assert response.json()["code"] == "absence_reviewed"


async def test_reviewer_cannot_edit_a_request(workspace):
    absence = await create_absence(workspace.member)

    response = await patch_absence(workspace.manager, absence, notes="Later")

    assert response.status_code == 403


async def test_approval_of_an_outdated_version_is_a_conflict(workspace):
    absence = await create_absence(workspace.member, "2047-05-03", "2047-05-05")
    await patch_absence(workspace.member, absence, endDate="2047-05-20")

    response = await workspace.manager.post(
        f"/calendar-events/{absence['id']}/approve", json={"updatedAt": absence["updatedAt"]}
    )

    assert response.json()["code"] == "conflict"


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"endDate": "2047-05-07"}, "requested"),
        ({"absenceType": "sick_leave"}, "requested"),
        ({"notes": "Back on Monday"}, "approved"),
        ({"endDate": "2047-05-05"}, "approved"),
    ],
)
async def test_approval_covers_the_dates_and_the_type(workspace, changes, expected_status):
    absence = await create_approved_absence(workspace.member, "2047-05-03", "2047-05-05")

    response = await patch_absence(workspace.member, absence, **changes)

    assert response.json()["absenceStatus"] == expected_status


async def test_extending_an_approved_absence_notifies_the_reviewer(workspace):
    absence = await create_approved_absence(workspace.member, "2047-05-03", "2047-05-05")

    await patch_absence(workspace.member, absence, endDate="2047-05-17")

    [notification] = await list_notifications(workspace.manager)
    assert "17" in notification["body"]


async def test_edited_rejection_is_a_request_without_the_old_comment(workspace):
    request = await create_absence(workspace.member)
    rejection = await review_absence(workspace.manager, request, "reject", comment="Who covers?")

    absence = (await patch_absence(workspace.member, rejection.json(), notes="Tomasz covers")).json()

    assert (absence["absenceStatus"], absence["reviewComment"]) == ("requested", None)


async def test_approved_absence_that_has_ended_cannot_be_edited(workspace):
    absence = await create_approved_absence(workspace.member, "2020-05-03", "2020-05-05")

    response = await patch_absence(workspace.member, absence, endDate="2020-05-03")

    assert response.json()["code"] == "absence_reviewed"


async def test_reviewer_reverses_the_approval_that_they_read(workspace):
    absence = await create_approved_absence(workspace.member)

    response = await review_absence(workspace.manager, absence, "reject", updatedAt=absence["updatedAt"])

    assert response.json()["absenceStatus"] == "rejected"


async def test_approval_of_an_absence_that_has_ended_cannot_be_reversed(workspace):
    absence = await create_approved_absence(workspace.member, "2020-05-03", "2020-05-05")

    response = await review_absence(workspace.manager, absence, "reject", updatedAt=absence["updatedAt"])

    assert response.json()["code"] == "absence_reviewed"
