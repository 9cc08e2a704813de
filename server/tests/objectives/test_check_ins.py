from tests.objectives.factories import create_check_in, create_objective, get_check_ins_path, reload_objective


async def patch_check_in(client, check_in, **fields):
    return await client.patch(
        f"/check-ins/{check_in['id']}", json={"updatedAt": check_in["updatedAt"], **fields}
    )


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


async def test_correcting_the_latest_check_in_changes_the_current_value(workspace):
    objective = await create_objective(workspace.admin)
    check_in = await create_check_in(workspace.admin, objective, 400)

    await patch_check_in(workspace.admin, check_in, value=4)

    assert (await reload_objective(workspace.admin, objective))["keyResults"][0]["current"] == 4


async def test_corrected_check_in_keeps_its_position_in_the_history(workspace):
    objective = await create_objective(workspace.admin)
    earlier_check_in = await create_check_in(workspace.admin, objective, 300)
    await create_check_in(workspace.admin, objective, 5)

    await patch_check_in(workspace.admin, earlier_check_in, value=3)

    page = await workspace.admin.fetch_json("GET", get_check_ins_path(objective))
    assert [check_in["value"] for check_in in page["items"]] == [5, 3]


async def test_stale_check_in_edit_gets_the_server_record(workspace):
    check_in = await create_check_in(workspace.admin, await create_objective(workspace.admin), 3)
    await patch_check_in(workspace.admin, check_in, note="First edit")

    response = await patch_check_in(workspace.admin, check_in, note="Second edit")

    assert (response.status_code, response.json()["serverRecord"]["note"]) == (409, "First edit")


async def test_manager_cannot_edit_a_company_check_in(workspace):
    check_in = await create_check_in(workspace.admin, await create_objective(workspace.admin), 3)

    response = await patch_check_in(workspace.manager, check_in, value=4)

    assert response.status_code == 403
