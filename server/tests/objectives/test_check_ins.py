from tests.objectives.factories import create_check_in, create_objective, get_check_ins_path, reload_objective


async def test_latest_check_in_is_the_current_value(workspace):
    objective = await create_objective(workspace.manager, workspace.department_id)
    await create_check_in(workspace.manager, objective, 7)
    await create_check_in(workspace.manager, objective, 4)

    [key_result] = (await reload_objective(workspace.member, objective))["keyResults"]

    assert (key_result["current"], key_result["progress"]) == (4, 0.4)


async def test_history_keeps_every_check_in_latest_first(workspace):
    objective = await create_objective(workspace.admin)
    for value in [2, 7, 4]:
        await create_check_in(workspace.admin, objective, value)

    page = await workspace.member.fetch_json("GET", get_check_ins_path(objective))

    assert [check_in["value"] for check_in in page["items"]] == [4, 7, 2]


async def test_deleting_a_check_in_restores_the_previous_value(workspace):
    objective = await create_objective(workspace.admin)
    await create_check_in(workspace.admin, objective, 3)
    mistyped_check_in = await create_check_in(workspace.admin, objective, 400)

    await workspace.admin.fetch_json("DELETE", f"/check-ins/{mistyped_check_in['id']}")

    assert (await reload_objective(workspace.admin, objective))["keyResults"][0]["current"] == 3


async def test_manager_cannot_check_in_on_a_company_objective(workspace):
    objective = await create_objective(workspace.admin)

    response = await workspace.manager.post(get_check_ins_path(objective), json={"value": 4})

    assert response.status_code == 403


async def test_manager_cannot_delete_a_company_check_in(workspace):
    check_in = await create_check_in(workspace.admin, await create_objective(workspace.admin), 3)

    response = await workspace.manager.delete(f"/check-ins/{check_in['id']}")

    assert response.status_code == 403
