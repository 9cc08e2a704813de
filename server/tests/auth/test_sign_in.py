from datetime import timedelta

import time_machine
from sqlalchemy import update

from crewday.auth.models import Account
from crewday.auth.passwords import hash_password
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from tests.accounts.factories import sign_in
from tests.support.workspace import create_account


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


async def test_single_workspace_binds_the_access_token(anonymous_client, workspace):
    tokens = (await sign_in(anonymous_client, workspace.member.email)).json()

    response = await anonymous_client.get("/me", headers=build_headers(tokens))

    assert response.json()["id"] == workspace.member.id


async def test_email_ignores_case_and_surrounding_spaces(anonymous_client, workspace):
    response = await sign_in(anonymous_client, f"  {workspace.member.email.upper()} ")

    assert response.status_code == 200


async def test_unknown_email_and_wrong_password_get_the_same_response(anonymous_client, workspace):
    unknown_email = await sign_in(anonymous_client, "nobody@example.com")
    wrong_password = await sign_in(anonymous_client, workspace.member.email, "incorrect")

    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.json() == wrong_password.json()


async def test_password_is_checked_past_72_bytes(anonymous_client):
    account = await create_account()
    password_hash = await hash_password("ї" * 36 + "a")
    async with begin_transaction() as session:
        await session.execute(update(Account).filter_by(id=account.id).values(password_hash=password_hash))

    response = await sign_in(anonymous_client, account.email, "ї" * 36 + "b")

    assert response.status_code == 401


async def test_account_without_workspace_gets_an_empty_list(anonymous_client):
    account = await create_account()

    response = await sign_in(anonymous_client, account.email)

    assert response.json()["workspaces"] == []


async def test_two_workspaces_leave_the_token_unbound(anonymous_client, workspace, other_workspace):
    await other_workspace.add_member(account=workspace.member.account)
    tokens = (await sign_in(anonymous_client, workspace.member.email)).json()

    response = await anonymous_client.get("/me", headers=build_headers(tokens))

    assert response.status_code == 401


async def test_selecting_a_workspace_binds_a_new_token(anonymous_client, workspace, other_workspace):
    second_member = await other_workspace.add_member(account=workspace.member.account)

    tokens = await workspace.member.fetch_json("POST", "/auth/workspace", {"workspaceId": other_workspace.id})

    assert (await anonymous_client.get("/me", headers=build_headers(tokens))).json()["id"] == second_member.id


async def test_ten_failures_block_the_next_attempt(anonymous_client, workspace):
    for _ in range(10):
        await sign_in(anonymous_client, workspace.member.email, "incorrect")

    response = await sign_in(anonymous_client, workspace.member.email)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_rate_limit_ends_with_its_window(anonymous_client, workspace):
    for _ in range(10):
        await sign_in(anonymous_client, workspace.member.email, "incorrect")

    with time_machine.travel(get_now() + timedelta(minutes=16)):
        response = await sign_in(anonymous_client, workspace.member.email)

    assert response.status_code == 200


async def test_successful_sign_ins_are_not_rate_limited(anonymous_client, workspace):
    responses = [await sign_in(anonymous_client, workspace.member.email) for _ in range(12)]

    assert {response.status_code for response in responses} == {200}
