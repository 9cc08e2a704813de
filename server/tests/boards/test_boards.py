from tests.boards.factories import patch_board


async def test_new_board_runs_from_new_to_done(workspace):
    body = {"departmentId": workspace.department_id, "name": "Campaigns"}

    board = await workspace.manager.fetch_json("POST", "/boards", body)

    assert [column["key"] for column in board["columns"]] == ["new", "in_progress", "review", "done"]


async def test_member_cannot_create_a_board(workspace):
    response = await workspace.member.post(
        "/boards", json={"departmentId": workspace.department_id, "name": "A"}
    )

    assert response.status_code == 403


async def test_pages_follow_the_readers_alphabet(workspace):
    for name in ["Żaneta", "Marek", "Łucja", "Lena"]:
        await workspace.manager.fetch_json(
            "POST", "/boards", {"departmentId": workspace.department_id, "name": name}
        )
    await workspace.member.fetch_json("PATCH", "/me", {"locale": "pl"})

    first_page = await workspace.member.fetch_json("GET", "/boards?limit=2")
    second_page = await workspace.member.fetch_json(
        "GET", "/boards", params={"cursor": first_page["nextCursor"]}
    )

    names = [board["name"] for board in first_page["items"] + second_page["items"]]
    assert names == ["Lena", "Łucja", "Marek", "Website", "Żaneta"]


async def test_manager_renames_a_board(workspace):
    assert (await patch_board(workspace.manager, name="Shop")).json()["name"] == "Shop"


async def test_member_cannot_change_a_board(workspace):
    assert (await patch_board(workspace.member, name="Shop")).status_code == 403


async def test_stale_edit_gets_the_server_record(workspace):
    response = await patch_board(workspace.manager, name="Shop", updatedAt="2020-01-01T00:00:00Z")

    assert (response.status_code, response.json()["serverRecord"]["name"]) == (409, "Website")


async def test_department_of_another_workspace_gets_a_field_error(workspace, other_workspace):
    response = await patch_board(workspace.manager, departmentId=other_workspace.department_id)

    assert response.json()["fields"] == {"departmentId": "not_found"}


async def test_archived_board_takes_no_new_task(workspace):
    await workspace.manager.fetch_json("DELETE", f"/boards/{workspace.board_id}")

    response = await workspace.member.post("/tasks", json={"boardId": workspace.board_id, "title": "Brief"})

    assert response.json()["fields"] == {"boardId": "board_archived"}


async def test_archived_board_can_be_restored(workspace):
    await patch_board(workspace.manager, isArchived=True)

    assert (await patch_board(workspace.manager, isArchived=False)).json()["archivedAt"] is None
