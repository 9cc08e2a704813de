import pytest
from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.members.models import Member, Role
from tests.assessments import route_examples
from tests.assessments.factories import create_assessment, post_assessment
from tests.support.viewers import get_viewer, list_viewer_cases

METHODS = {"list": "GET", "get": "GET", "create": "POST", "update": "PATCH", "delete": "DELETE"}
# person, their Manager, another department's Manager, colleague, Admin
EXPECTED_STATUSES = {
    "list_assessments": [200, 200, 403, 403, 200],
    "get_assessment": [200, 200, 404, 404, 200],
    "create_assessment": [403, 201, 403, 403, 201],
    "update_assessment": [403, 200, 404, 403, 200],
    "delete_assessment": [403, 204, 404, 403, 204],
}


@pytest.mark.parametrize(("operation_id", "viewer", "expected_status"), list_viewer_cases(EXPECTED_STATUSES))
async def test_access_to_an_assessment(workspace, operation_id, viewer, expected_status):
    example = await getattr(route_examples, operation_id)(workspace)
    client = await get_viewer(workspace, viewer)

    response = await example.send_request(client, METHODS[operation_id.split("_")[0]])

    assert response.status_code == expected_status


async def test_repeating_the_id_of_a_hidden_assessment_does_not_return_it(workspace):
    outsider = await get_viewer(workspace, "other_manager")
    hidden_assessment = await create_assessment(workspace.admin, outsider)

    response = await post_assessment(workspace.manager, workspace.member, id=hidden_assessment["id"])

    assert response.status_code == 404


async def test_stale_edit_of_a_hidden_assessment_gets_no_server_record(workspace):
    assessment = await create_assessment(workspace.manager, workspace.member)
    outsider = await get_viewer(workspace, "other_manager")

    response = await outsider.patch(
        f"/assessments/{assessment['id']}", json={"updatedAt": "2020-01-01T00:00Z"}
    )

    assert (response.status_code, response.json().get("serverRecord")) == (404, None)


async def test_reviewer_loses_access_when_the_person_changes_department(workspace):
    assessment = await create_assessment(workspace.manager, workspace.member)
    department_id = await workspace.add_department()
    async with begin_transaction() as session:
        await session.execute(
            update(Member).filter_by(id=workspace.member.id).values(department_id=department_id)
        )

    response = await workspace.manager.get(f"/assessments/{assessment['id']}")

    assert response.status_code == 404


async def test_manager_without_a_department_manages_nobody(workspace):
    manager = await workspace.add_member(Role.MANAGER, department_id=None)
    member = await workspace.add_member(department_id=None)

    response = await manager.get(f"/members/{member.id}/assessments")

    assert response.status_code == 403
