import json
from uuid import uuid4

import pytest

from tests.objectives.factories import (
    build_key_result,
    build_objective,
    create_check_in,
    create_objective,
    patch_objective,
)
from tests.support.queries import capture_queries


async def test_target_equal_to_the_start_gets_a_field_error(workspace):
    body = build_objective(keyResults=[build_key_result(), build_key_result(start=5, target=5)])

    response = await workspace.admin.post("/objectives", json=body)

    assert response.status_code == 422
    assert response.json()["fields"] == {"keyResults.1.target": "target_equals_start"}


@pytest.mark.parametrize("literal", ["1e999", "-1e999", '"NaN"', '"Infinity"'])
async def test_non_finite_target_gets_a_field_error(workspace, literal):
    content = json.dumps(build_objective()).replace('"target": 10', f'"target": {literal}')

    response = await workspace.admin.post(
        "/objectives", content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, list(response.json()["fields"])) == (422, ["keyResults.0.target"])


async def test_team_objective_needs_a_department(workspace):
    response = await workspace.admin.post("/objectives", json=build_objective(scope="team"))

    assert response.json()["fields"] == {"departmentId": "required"}


@pytest.mark.parametrize(
    ("role", "owner", "expected_status"),
    [
        ("admin", "company", 201),
        ("admin", "other_team", 201),
        ("manager", "own_team", 201),
        ("manager", "other_team", 403),
        ("manager", "company", 403),
        ("member", "own_team", 403),
    ],
)
async def test_permission_to_set_an_objective(workspace, role, owner, expected_status):
    department_ids = {
        "company": None,
        "own_team": workspace.department_id,
        "other_team": await workspace.add_department(),
    }

    response = await getattr(workspace, role).post("/objectives", json=build_objective(department_ids[owner]))

    assert response.status_code == expected_status


async def test_manager_cannot_edit_a_company_objective(workspace):
    objective = await create_objective(workspace.admin)

    response = await patch_objective(workspace.manager, objective, title="New title")

    assert response.status_code == 403


async def test_member_reads_the_objectives_of_another_team(workspace):
    department_id = await workspace.add_department()
    objective = await create_objective(workspace.admin, department_id)
    await create_objective(workspace.admin, workspace.department_id)

    page = await workspace.member.fetch_json("GET", "/objectives", params={"departmentId": department_id})

    assert page["items"] == [objective | {"canEdit": False}]


async def test_list_filters_by_scope_and_period(workspace):
    expected_objective = await create_objective(workspace.admin, period="2027-Q1")
    await create_objective(workspace.admin, period="2027-Q2")
    await create_objective(workspace.admin, workspace.department_id, period="2027-Q1")

    page = await workspace.admin.fetch_json("GET", "/objectives?scope=company&period=2027-Q1")

    assert page["items"] == [expected_objective]


async def test_periods_are_distinct_and_latest_first(workspace, other_workspace):
    for period in ["2026-Q4", "2027-Q1", "2027-Q1"]:
        await create_objective(workspace.admin, period=period)
    await create_objective(other_workspace.admin, period="2030")

    body = await workspace.member.fetch_json("GET", "/objective-periods")

    assert body["periods"] == ["2027-Q1", "2026-Q4"]


async def test_edited_key_result_keeps_its_check_ins(workspace):
    objective = await create_objective(workspace.admin)
    await create_check_in(workspace.admin, objective, 5)
    edited = build_key_result(id=objective["keyResults"][0]["id"], target=20)

    response = await patch_objective(workspace.admin, objective, keyResults=[build_key_result(), edited])

    assert [key_result["progress"] for key_result in response.json()["keyResults"]] == [0, 0.25]


async def test_key_result_left_out_is_deleted(workspace):
    objective = await create_objective(workspace.admin)

    response = await patch_objective(workspace.admin, objective, keyResults=[])

    assert response.json()["keyResults"] == []


async def test_key_result_of_another_objective_is_refused(workspace):
    company_objective = await create_objective(workspace.admin)
    team_objective = await create_objective(workspace.manager, workspace.department_id)
    foreign_key_result = build_key_result(id=company_objective["keyResults"][0]["id"])

    response = await patch_objective(workspace.manager, team_objective, keyResults=[foreign_key_result])

    assert response.json()["fields"] == {"keyResults.0.id": "not_found"}


async def test_stale_version_gets_the_server_record(workspace):
    objective = await create_objective(workspace.admin)
    await patch_objective(workspace.admin, objective, title="First edit")

    response = await patch_objective(workspace.admin, objective, title="Second edit")

    assert (response.status_code, response.json()["serverRecord"]["title"]) == (409, "First edit")


async def test_repeated_id_adds_no_key_results(workspace):
    objective_id = str(uuid4())
    first_response = await create_objective(workspace.admin, id=objective_id)

    assert await create_objective(workspace.admin, id=objective_id) == first_response


async def test_list_takes_three_queries(workspace):
    for _ in range(4):
        await create_objective(workspace.admin)

    with capture_queries() as statements:
        await workspace.member.fetch_json("GET", "/objectives")

    assert len(statements) == 3
