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
