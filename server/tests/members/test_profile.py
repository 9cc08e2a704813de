async def test_old_time_zone_name_is_accepted(workspace):
    profile = await workspace.member.fetch_json("PATCH", "/me", {"timeZone": "Europe/Kiev"})

    assert profile["timeZone"] == "Europe/Kiev"


async def test_unknown_time_zone_gets_a_field_error(workspace):
    response = await workspace.member.patch("/me", json={"timeZone": "Mars/Olympus"})

    assert response.json()["fields"] == {"timeZone": "invalid"}


async def test_member_cannot_change_their_own_role(workspace):
    profile = await workspace.member.fetch_json("PATCH", "/me", {"role": "admin"})

    assert profile["role"] == "member"
