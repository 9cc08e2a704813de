from datetime import timedelta

import time_machine
from sqlalchemy import select, update

from crewday.auth.jobs import delete_expired_auth_sessions
from crewday.auth.models import AuthSession
from crewday.auth.tokens import hash_token
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.members.models import Member


async def refresh_tokens(client, refresh_token, **fields):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token, **fields})


async def rotate_token(client, refresh_token):
    return (await refresh_tokens(client, refresh_token)).json()["refreshToken"]


async def deactivate_member(member):
    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=member.id).values(active=False))


async def test_access_token_expires_after_15_minutes(workspace):
    with time_machine.travel(get_now() + timedelta(minutes=15, seconds=1)):
        response = await workspace.member.get("/me")

    assert response.status_code == 401


async def test_access_token_expires_after_it_was_verified(workspace):
    await workspace.member.fetch_json("GET", "/me")

    with time_machine.travel(get_now() + timedelta(minutes=15, seconds=1)):
        response = await workspace.member.get("/me")

    assert response.status_code == 401


async def test_refresh_token_is_not_an_access_token(workspace):
    headers = {"Authorization": f"Bearer {workspace.member.refresh_token}"}

    assert (await workspace.member.get("/me", headers=headers)).status_code == 401


async def test_refresh_token_is_stored_hashed(workspace):
    async with begin_transaction() as session:
        stored = await session.scalar(select(AuthSession).filter_by(account_id=workspace.member.account.id))

    assert stored.token_hash == hash_token(workspace.member.refresh_token) != workspace.member.refresh_token


async def test_refresh_survives_a_lost_response(workspace):
    member = workspace.member
    lost_token = await rotate_token(member, member.refresh_token)

    retried_token = await rotate_token(member, member.refresh_token)

    assert retried_token == lost_token != member.refresh_token
    assert (await refresh_tokens(member, retried_token)).status_code == 200


async def test_reuse_of_an_older_token_revokes_the_sign_in(workspace):
    member = workspace.member
    newest_token = await rotate_token(member, await rotate_token(member, member.refresh_token))

    response = await refresh_tokens(member, member.refresh_token)

    assert response.status_code == 401
    assert (await refresh_tokens(member, newest_token)).status_code == 401


async def test_sign_out_revokes_both_tokens(workspace):
    member = workspace.member

    await member.fetch_json("POST", "/auth/logout", {"refreshToken": member.refresh_token})

    assert (await member.get("/me")).status_code == 401
    assert (await refresh_tokens(member, member.refresh_token)).status_code == 401


async def test_refresh_for_a_foreign_workspace_is_refused(workspace, other_workspace):
    member = workspace.member

    response = await refresh_tokens(member, member.refresh_token, workspaceId=other_workspace.id)

    assert (response.status_code, response.json()["code"]) == (404, "workspace_unavailable")


async def test_deactivated_member_loses_access_at_once(workspace):
    await deactivate_member(workspace.member)

    assert (await workspace.member.get("/me")).status_code == 401
    assert (await refresh_tokens(workspace.member, workspace.member.refresh_token)).status_code == 401


async def test_deactivated_member_keeps_other_workspaces(workspace, other_workspace):
    member = workspace.member
    await other_workspace.add_member(account=member.account)
    await deactivate_member(member)

    response = await refresh_tokens(member, member.refresh_token, workspaceId=other_workspace.id)

    assert response.status_code == 200


async def test_deactivated_member_can_still_refresh_without_a_workspace(workspace):
    member = workspace.member
    await deactivate_member(member)

    tokens = (await refresh_tokens(member, member.refresh_token, workspaceId=None)).json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert await member.fetch_json("GET", "/auth/workspaces", headers=headers) == {"items": []}


async def test_cleanup_job_deletes_only_expired_sessions(workspace):
    async with begin_transaction() as session:
        await session.execute(
            update(AuthSession).filter_by(account_id=workspace.member.account.id).values(expires_at=get_now())
        )

    await run_job(delete_expired_auth_sessions)

    assert (await workspace.member.get("/me")).status_code == 401
    assert (await workspace.colleague.get("/me")).status_code == 200
