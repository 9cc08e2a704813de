async def test_old_time_zone_name_is_accepted(workspace):
    profile = await workspace.member.fetch_json("PATCH", "/me", {"timeZone": "Europe/Kiev"})

    assert profile["timeZone"] == "Europe/Kiev"


async def test_unknown_time_zone_gets_a_field_error(workspace):
    response = await workspace.member.patch("/me", json={"timeZone": "Mars/Olympus"})

    assert response.json()["fields"] == {"timeZone": "invalid"}


async def test_member_cannot_change_their_own_role(workspace):
    profile = await workspace.member.fetch_json("PATCH", "/me", {"role": "admin"})

    assert profile["role"] == "member"


async def test_reported_time_zone_does_not_conflict_with_an_open_form(workspace):
    profile = await workspace.member.fetch_json("GET", "/me")
    await workspace.member.fetch_json("PATCH", "/me", {"timeZone": "Europe/Kyiv"})

    response = await workspace.member.patch("/me", json={"name": "Hanna", "updatedAt": profile["updatedAt"]})

    assert response.json()["name"] == "Hanna"


async def test_new_name_is_announced_to_colleagues(workspace, connect_socket):
    socket = await connect_socket(workspace.colleague.access_token)

    await workspace.member.fetch_json("PATCH", "/me", {"name": "Hanna Shevchuk"})

    assert await socket.receive_event("directory:changed") == {}
