import asyncio

import pytest

from tests.accounts.factories import NEW_PASSWORD, generate_email, mark_unconfirmed, sign_in
from tests.invitations.factories import create_invitation, patch_invitation
from tests.pages.factories import expire_links, fetch_csrf_token, submit_form
from tests.support.workspace import PASSWORD


@pytest.fixture
def receive_invitation(workspace, mailbox):
    async def receive(email, **fields):
        await create_invitation(workspace.admin, email=email, **fields)
        return await mailbox.receive_link(email)

    return receive


async def accept_invitation(client, link, name="Łucja Zielińska", password=NEW_PASSWORD):
    return await submit_form(client, link, name=name, password=password)


async def test_invitee_joins_with_the_role_and_department(workspace, anonymous_client, receive_invitation):
    email = generate_email()
    link = await receive_invitation(email, role="manager", departmentId=workspace.department_id)

    await accept_invitation(anonymous_client, link)

    [membership] = (await sign_in(anonymous_client, email, NEW_PASSWORD)).json()["workspaces"]
    expected = {"memberName": "Łucja Zielińska", "role": "manager", "departmentId": workspace.department_id}
    assert membership.items() >= expected.items()


async def test_link_that_was_sent_grants_the_edited_role_and_department(workspace, anonymous_client, mailbox):
    invitation = await create_invitation(workspace.admin)
    link = await mailbox.receive_link(invitation["email"])
    changes = {"role": "manager", "departmentId": workspace.department_id}

    await patch_invitation(workspace.admin, invitation, **changes)
    await accept_invitation(anonymous_client, link)

    [membership] = (await sign_in(anonymous_client, invitation["email"], NEW_PASSWORD)).json()["workspaces"]
    assert membership.items() >= changes.items()


async def test_concurrent_uses_of_a_link_succeed_once(anonymous_client, receive_invitation):
    link = await receive_invitation(generate_email())
    form = {
        "csrfToken": await fetch_csrf_token(anonymous_client, link),
        "name": "Lena",
        "password": NEW_PASSWORD,
    }

    responses = await asyncio.gather(*(anonymous_client.post(link, data=form) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 404]


async def test_form_shows_the_errors_of_both_fields(anonymous_client, receive_invitation):
    link = await receive_invitation(generate_email())

    response = await accept_invitation(anonymous_client, link, name="", password="short")

    assert 'id="name-error"' in response.text
    assert 'id="password-error"' in response.text


async def test_invalid_name_creates_no_account(anonymous_client, receive_invitation):
    email = generate_email()

    await accept_invitation(anonymous_client, await receive_invitation(email), name="")

    assert (await sign_in(anonymous_client, email, NEW_PASSWORD)).status_code == 401


async def test_existing_account_gains_the_workspace_and_keeps_its_password(
    other_workspace, anonymous_client, receive_invitation
):
    email = other_workspace.member.email

    await accept_invitation(anonymous_client, await receive_invitation(email))

    assert len((await sign_in(anonymous_client, email, PASSWORD)).json()["workspaces"]) == 2


async def test_invitation_grants_nothing_until_it_is_accepted(other_workspace, receive_invitation):
    await receive_invitation(other_workspace.member.email)

    assert len((await other_workspace.member.fetch_json("GET", "/auth/workspaces"))["items"]) == 1


async def test_holder_of_an_unconfirmed_account_gains_nothing(
    other_workspace, anonymous_client, receive_invitation
):
    holder = other_workspace.member
    await mark_unconfirmed(holder.email)

    await accept_invitation(anonymous_client, await receive_invitation(holder.email))

    assert (await holder.get("/auth/workspaces")).status_code == 401
    assert (await sign_in(anonymous_client, holder.email, PASSWORD)).status_code == 401
    assert (await sign_in(anonymous_client, holder.email, NEW_PASSWORD)).status_code == 200


async def test_expired_link_adds_no_member(anonymous_client, receive_invitation):
    email = generate_email()
    link = await receive_invitation(email)
    await expire_links(email)

    response = await accept_invitation(anonymous_client, link)

    assert "This link has expired" in response.text
    assert (await sign_in(anonymous_client, email, NEW_PASSWORD)).status_code == 401
