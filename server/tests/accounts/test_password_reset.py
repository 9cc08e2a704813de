import pytest

from tests.accounts.factories import NEW_PASSWORD, generate_email, sign_in
from tests.pages.factories import expire_links, submit_form
from tests.support.workspace import create_account


async def request_reset(client, email):
    return await client.post("/account/password-reset", json={"email": email})


@pytest.fixture
async def link(workspace, anonymous_client, mailbox):
    await request_reset(anonymous_client, workspace.member.email)
    return await mailbox.receive_link(workspace.member.email)


async def test_link_sets_the_password(workspace, anonymous_client, link):
    await submit_form(anonymous_client, link, password=NEW_PASSWORD)

    assert (await sign_in(anonymous_client, workspace.member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_lifts_the_limit_on_wrong_passwords(workspace, anonymous_client, link):
    for _ in range(10):
        await sign_in(anonymous_client, workspace.member.email, "a guess")

    await submit_form(anonymous_client, link, password=NEW_PASSWORD)

    assert (await sign_in(anonymous_client, workspace.member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_every_session(workspace, anonymous_client, link):
    await submit_form(anonymous_client, link, password=NEW_PASSWORD)

    assert (await workspace.member.get("/me")).status_code == 401


async def test_reset_invalidates_every_link_of_the_account(workspace, anonymous_client, mailbox, link):
    await request_reset(anonymous_client, workspace.member.email)
    second_link = await mailbox.receive_link(workspace.member.email)

    await submit_form(anonymous_client, link, password=NEW_PASSWORD)

    assert [(await anonymous_client.get(url)).status_code for url in (link, second_link)] == [404, 404]


async def test_expired_link_sets_no_password(workspace, anonymous_client, link):
    await expire_links(workspace.member.email)

    response = await submit_form(anonymous_client, link, password=NEW_PASSWORD)

    assert response.status_code == 410
    assert (await sign_in(anonymous_client, workspace.member.email)).status_code == 200


async def test_unknown_address_gets_the_same_response(workspace, anonymous_client):
    known = await request_reset(anonymous_client, workspace.member.email)
    unknown = await request_reset(anonymous_client, generate_email())

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")


async def test_unknown_address_gets_no_mail(anonymous_client, mailbox):
    email = generate_email()

    await request_reset(anonymous_client, email)

    assert await mailbox.receive_messages(email) == []


async def test_unknown_address_is_rate_limited_too(anonymous_client):
    email = generate_email()

    status_codes = [(await request_reset(anonymous_client, email)).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


async def test_web_form_ignores_case_and_spaces(workspace, anonymous_client, mailbox):
    await submit_form(anonymous_client, "/forgot-password", email=f" {workspace.member.email.upper()} ")

    assert "/reset-password/" in await mailbox.receive_link(workspace.member.email)


async def test_mail_is_in_the_members_language(workspace, anonymous_client, mailbox):
    member = await workspace.add_member(locale="uk")

    await request_reset(anonymous_client, member.email)

    [message] = await mailbox.receive_messages(member.email)
    assert message["Subject"] == "Відновлення пароля Crewday"


async def test_account_without_a_workspace_gets_the_language_of_the_request(anonymous_client, mailbox):
    account = await create_account()

    await anonymous_client.post("/account/password-reset", json={"email": account.email, "locale": "pl"})

    [message] = await mailbox.receive_messages(account.email)
    assert message["Subject"] == "Zresetuj hasło do Crewday"
