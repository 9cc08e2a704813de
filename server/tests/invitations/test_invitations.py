from uuid import uuid4

import pytest

from crewday.members.models import Role
from tests.accounts.factories import generate_email
from tests.invitations.factories import create_invitation, patch_invitation
from tests.members.factories import patch_member
from tests.pages.factories import expire_links


async def test_resending_replaces_the_link(workspace, anonymous_client, mailbox):
    invitation = await create_invitation(workspace.admin)
    old_link = await mailbox.receive_link(invitation["email"])

    await workspace.admin.fetch_json("POST", f"/invitations/{invitation['id']}/resend")

    new_link = await mailbox.receive_link(invitation["email"])
    assert [(await anonymous_client.get(url)).status_code for url in (old_link, new_link)] == [404, 200]


async def test_resending_is_rate_limited(workspace):
    path = f"/invitations/{(await create_invitation(workspace.admin))['id']}/resend"

    assert [(await workspace.admin.post(path)).status_code for _ in range(5)] == [200] * 4 + [429]


async def test_revoked_link_no_longer_works(workspace, anonymous_client, mailbox):
    invitation = await create_invitation(workspace.admin)
    link = await mailbox.receive_link(invitation["email"])

    await workspace.admin.fetch_json("DELETE", f"/invitations/{invitation['id']}")

    assert (await anonymous_client.get(link)).status_code == 404


async def test_expired_invitation_is_listed_as_expired(workspace):
    await expire_links((await create_invitation(workspace.admin))["email"])

    [invitation] = (await workspace.admin.fetch_json("GET", "/invitations"))["items"]

    assert invitation["isExpired"] is True


async def test_repeated_id_sends_one_mail(workspace, mailbox):
    fields = {"id": str(uuid4()), "email": generate_email()}

    await create_invitation(workspace.admin, **fields)
    await create_invitation(workspace.admin, **fields)

    assert len(await mailbox.receive_messages(fields["email"])) == 1


async def test_address_is_invited_once(workspace):
    invitation = await create_invitation(workspace.admin)

    response = await workspace.admin.post("/invitations", json={"email": invitation["email"].upper()})

    assert response.json()["fields"] == {"email": "already_invited"}


@pytest.mark.parametrize(
    ("active", "expected_code"), [(True, "already_member"), (False, "member_deactivated")]
)
async def test_member_cannot_be_invited(workspace, active, expected_code):
    member = await workspace.add_member(active=active)

    response = await workspace.admin.post("/invitations", json={"email": member.email})

    assert response.json()["fields"] == {"email": expected_code}


@pytest.mark.parametrize(
    "email", ["anna", "anna,olena@example.com", "<anna>@example.com", "anna@example..com"]
)
async def test_malformed_address_is_a_field_error(workspace, email):
    response = await workspace.admin.post("/invitations", json={"email": email})

    assert response.json()["fields"] == {"email": "invalid"}


async def test_mail_is_in_the_chosen_language(workspace, mailbox):
    invitation = await create_invitation(workspace.admin, locale="pl")

    [message] = await mailbox.receive_messages(invitation["email"])

    assert message["Subject"] == "Olena Kovalenko zaprasza Cię do przestrzeni „Test Studio”"


async def test_language_of_an_existing_account_wins(workspace, other_workspace, mailbox):
    invitee = await other_workspace.add_member(locale="uk")
    await create_invitation(workspace.admin, email=invitee.email, locale="pl")

    [message] = await mailbox.receive_messages(invitee.email)

    assert "запрошує вас" in message["Subject"]


@pytest.mark.parametrize("change", [{"active": False}, {"role": "manager"}])
async def test_invitations_of_a_former_admin_are_revoked(workspace, change):
    inviter = await workspace.add_member(Role.ADMIN)
    await create_invitation(inviter, role="admin")

    await patch_member(workspace.admin, inviter, **change)

    assert (await workspace.admin.fetch_json("GET", "/invitations"))["items"] == []


async def test_invitation_is_revoked_with_the_admin_who_edited_it(workspace):
    editor = await workspace.add_member(Role.ADMIN)
    await patch_invitation(editor, await create_invitation(workspace.admin), role="admin")

    await patch_member(workspace.admin, editor, role="member")

    assert (await workspace.admin.fetch_json("GET", "/invitations"))["items"] == []


async def test_edit_of_a_stale_version_gets_the_server_record(workspace):
    stale = await create_invitation(workspace.admin)
    await patch_invitation(workspace.admin, stale, role="manager")

    response = await patch_invitation(workspace.admin, stale, role="admin")

    assert (response.status_code, response.json()["serverRecord"]["role"]) == (409, "manager")


async def test_edit_to_a_department_of_another_workspace_is_refused(workspace, other_workspace):
    invitation = await create_invitation(workspace.admin)

    response = await patch_invitation(workspace.admin, invitation, departmentId=other_workspace.department_id)

    assert response.json()["fields"] == {"departmentId": "not_found"}
