from crewday.auth import service as auth_service
from crewday.auth.passwords import verify_password
from tests.accounts.factories import NEW_PASSWORD, sign_in
from tests.support.workspace import PASSWORD


async def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/account/password", json=body)


async def test_only_the_new_password_signs_in(workspace, anonymous_client):
    await change_password(workspace.member)

    assert (await sign_in(anonymous_client, workspace.member.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(anonymous_client, workspace.member.email, PASSWORD)).status_code == 401


async def test_other_sessions_end_and_this_one_stays(workspace, anonymous_client):
    other_session = (await sign_in(anonymous_client, workspace.member.email)).json()

    await change_password(workspace.member)

    other_headers = {"Authorization": f"Bearer {other_session['accessToken']}"}
    assert (await anonymous_client.get("/me", headers=other_headers)).status_code == 401
    assert (await workspace.member.get("/me")).status_code == 200


async def test_sign_in_that_was_checking_the_old_password_is_refused(
    workspace, anonymous_client, monkeypatch
):
    async def verify_during_change(password, password_hash):
        await change_password(workspace.member)
        return await verify_password(password, password_hash)

    monkeypatch.setattr(auth_service, "verify_password", verify_during_change)

    assert (await sign_in(anonymous_client, workspace.member.email)).status_code == 401


async def test_wrong_current_password_is_a_field_error(workspace):
    response = await change_password(workspace.member, current_password="a guess")

    assert (response.status_code, response.json()["fields"]) == (422, {"currentPassword": "wrong_password"})


async def test_short_password_is_refused(workspace):
    response = await change_password(workspace.member, new_password="1234567")

    assert response.json()["fields"] == {"newPassword": "too_short"}


async def test_wrong_passwords_are_rate_limited(workspace):
    for _ in range(10):
        await change_password(workspace.member, current_password="a guess")

    assert (await change_password(workspace.member)).status_code == 429
