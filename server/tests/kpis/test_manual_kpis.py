import pytest

from tests.kpis.factories import build_kpi, create_kpi, put_value


@pytest.mark.parametrize(
    ("is_lower_better", "target", "current", "expected_attainment"),
    [
        pytest.param(False, 20, 14, 0.7, id="short of the target"),
        pytest.param(False, 600, 612, 1.02, id="beyond the target"),
        pytest.param(False, 20, -5, 0, id="negative value"),
        pytest.param(False, 0, 3, 1, id="target of zero"),
        pytest.param(False, 1e-300, 1e12, 9.99, id="capped"),
        pytest.param(True, 2, 4, 0.5, id="lower is better, above the target"),
        pytest.param(True, 4, 2, 2, id="lower is better, below the target"),
        pytest.param(True, 0, 0, 1, id="lower is better, zero reached"),
        pytest.param(True, 0, 3, 0, id="lower is better, zero missed"),
    ],
)
async def test_attainment(workspace, is_lower_better, target, current, expected_attainment):
    kpi = await create_kpi(workspace.admin, isLowerBetter=is_lower_better, target=target, current=current)

    assert kpi["attainment"] == expected_attainment


async def test_kpi_without_values_has_no_verdict(workspace):
    kpi = await create_kpi(workspace.admin, isLowerBetter=True)

    assert (kpi["current"], kpi["attainment"], kpi["history"]) == (None, None, [])


async def test_backdated_value_joins_the_history_without_becoming_current(workspace):
    kpi = await create_kpi(workspace.admin)
    await put_value(workspace.admin, kpi, "2025-05-03", 14)

    kpi = (await put_value(workspace.admin, kpi, "2025-04-03", 9)).json()

    assert (kpi["current"], [point["value"] for point in kpi["history"]]) == (14, [9, 14])


async def test_second_value_for_a_date_replaces_the_first(workspace):
    kpi = await create_kpi(workspace.admin)
    await put_value(workspace.admin, kpi, "2025-05-03", 140)

    response = await put_value(workspace.admin, kpi, "2025-05-03", 14)

    assert response.json()["history"] == [{"date": "2025-05-03", "value": 14}]


async def test_value_moves_to_another_date(workspace):
    kpi = await create_kpi(workspace.admin)
    await put_value(workspace.admin, kpi, "2025-05-03", 14)

    response = await put_value(workspace.admin, kpi, "2025-04-03", 14, previousDate="2025-05-03")

    assert response.json()["history"] == [{"date": "2025-04-03", "value": 14}]


async def test_deleting_the_latest_value_restores_the_previous_one(workspace):
    kpi = await create_kpi(workspace.admin)
    await put_value(workspace.admin, kpi, "2025-04-03", 9)
    await put_value(workspace.admin, kpi, "2025-05-03", 14)

    await workspace.admin.fetch_json("DELETE", f"/kpis/{kpi['id']}/values/2025-05-03")

    assert (await workspace.member.fetch_json("GET", f"/kpis/{kpi['id']}"))["current"] == 9


async def test_list_holds_the_twelve_latest_values(workspace):
    kpi = await create_kpi(workspace.admin)
    for day in range(1, 15):
        await put_value(workspace.admin, kpi, f"2025-05-{day:02}", day)

    [kpi] = (await workspace.member.fetch_json("GET", "/kpis"))["items"]

    assert [point["value"] for point in kpi["history"]] == list(range(3, 15))


async def test_future_date_gets_a_field_error(workspace):
    response = await put_value(workspace.admin, await create_kpi(workspace.admin), "2199-01-01", 1)

    assert response.json()["fields"] == {"date": "kpi_date_in_future"}


async def test_non_finite_value_gets_a_field_error(workspace):
    response = await put_value(workspace.admin, await create_kpi(workspace.admin), "2025-05-03", "NaN")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["value"])


async def test_manager_enters_values_for_their_team(workspace):
    kpi = await create_kpi(workspace.manager, departmentId=workspace.department_id)

    response = await put_value(workspace.manager, kpi, "2025-05-03", 14)

    assert response.json()["current"] == 14


async def test_manager_cannot_create_a_company_kpi(workspace):
    response = await workspace.manager.post("/kpis", json=build_kpi())

    assert response.status_code == 403


async def test_manager_cannot_enter_values_for_another_team(workspace):
    kpi = await create_kpi(workspace.admin, departmentId=await workspace.add_department())

    response = await put_value(workspace.manager, kpi, "2025-05-03", 14)

    assert response.status_code == 403
