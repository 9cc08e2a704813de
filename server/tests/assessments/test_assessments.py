import pytest

from tests.assessments.factories import create_assessment, post_assessment


@pytest.mark.parametrize(
    ("score", "expected_code"), [(0, "too_small"), (6, "too_big"), (3.5, "invalid"), (True, "invalid")]
)
async def test_invalid_score_gets_a_field_error(workspace, score, expected_code):
    response = await post_assessment(workspace.manager, workspace.member, score=score)

    assert (response.status_code, response.json()["fields"]) == (422, {"score": expected_code})


async def test_timeline_is_latest_first(workspace):
    for date in ["2026-06-01", "2026-12-01", "2026-01-01"]:
        await create_assessment(workspace.manager, workspace.member, date=date)

    page = await workspace.member.fetch_json("GET", f"/members/{workspace.member.id}/assessments")

    assert [item["date"] for item in page["items"]] == ["2026-12-01", "2026-06-01", "2026-01-01"]


@pytest.mark.parametrize("role", ["manager", "admin"])
async def test_nobody_assesses_themselves(workspace, role):
    client = getattr(workspace, role)

    response = await post_assessment(client, client)

    assert response.status_code == 403


async def test_deactivated_member_cannot_be_assessed(workspace):
    former_member = await workspace.add_member(active=False)

    response = await post_assessment(workspace.manager, former_member)

    assert response.status_code == 403


async def test_manager_cannot_delete_the_assessment_of_another_reviewer(workspace):
    assessment = await create_assessment(workspace.admin, workspace.member)

    response = await workspace.manager.delete(f"/assessments/{assessment['id']}")

    assert response.status_code == 403


async def test_admin_cannot_delete_an_assessment_about_themselves(workspace):
    second_admin = await workspace.add_member("admin")
    assessment = await create_assessment(workspace.admin, second_admin)

    response = await second_admin.delete(f"/assessments/{assessment['id']}")

    assert response.status_code == 403


async def test_reviewer_corrects_the_score(workspace):
    assessment = await create_assessment(workspace.manager, workspace.member, score=2)
    body = {"score": 5, "updatedAt": assessment["updatedAt"]}

    corrected = await workspace.manager.fetch_json("PATCH", f"/assessments/{assessment['id']}", body)

    assert corrected["score"] == 5
