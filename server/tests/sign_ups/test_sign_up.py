import pytest

from crewday.sign_ups.settings import get_sign_up_settings
from tests.accounts.factories import NEW_PASSWORD, generate_email, sign_in
from tests.pages.factories import expire_links, submit_form

FORM = {"workspaceName": "Кава і Ко", "locale": "uk", "timeZone": "Europe/Kyiv", "adminName": "Ірина"}


async def submit_sign_up(client, email, **fields):
    return await submit_form(client, "/sign-up", **FORM | fields, email=email)


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
async def link(anonymous_client, mailbox, email):
    await submit_sign_up(anonymous_client, email)
    return await mailbox.receive_link(email)


async def test_confirmed_sign_up_makes_the_first_admin(anonymous_client, email, link):
    await submit_form(anonymous_client, link, password=NEW_PASSWORD)

    [membership] = (await sign_in(anonymous_client, email, NEW_PASSWORD)).json()["workspaces"]
    expected = {"name": "Кава і Ко", "memberName": "Ірина", "role": "admin", "timeZone": "Europe/Kyiv"}
    assert membership.items() >= expected.items()


async def test_new_workspace_has_a_department_and_a_board_in_its_language(anonymous_client, email, link):
    await submit_form(anonymous_client, link, password=NEW_PASSWORD)
    access_token = (await sign_in(anonymous_client, email, NEW_PASSWORD)).json()["accessToken"]

    response = await anonymous_client.get("/directory", headers={"Authorization": f"Bearer {access_token}"})

    assert [department["name"] for department in response.json()["departments"]] == ["Загальний"]
    assert [board["name"] for board in response.json()["boards"]] == ["Завдання команди"]


async def test_opening_the_link_does_not_use_it_up(anonymous_client, link):
    await anonymous_client.get(link)

    assert (await anonymous_client.get(link)).status_code == 200


async def test_link_works_once(anonymous_client, link):
    await submit_form(anonymous_client, link, password=NEW_PASSWORD)

    assert (await anonymous_client.get(link)).status_code == 404


async def test_expired_link_offers_a_new_one(anonymous_client, mailbox, email, link):
    await expire_links(email)

    expired_page = await anonymous_client.get(link)
    await submit_form(anonymous_client, link, intent="renew")

    assert "Термін дії посилання минув" in expired_page.text
    assert (await anonymous_client.get(await mailbox.receive_link(email))).status_code == 200


async def test_known_and_unknown_addresses_get_the_same_page(workspace, anonymous_client, email):
    known = await submit_sign_up(anonymous_client, workspace.member.email)
    unknown = await submit_sign_up(anonymous_client, email)

    assert known.text.replace(workspace.member.email, email) == unknown.text


async def test_existing_account_gains_the_workspace_and_keeps_its_password(
    workspace, anonymous_client, mailbox
):
    email = workspace.member.email
    await submit_sign_up(anonymous_client, email)

    await submit_form(anonymous_client, await mailbox.receive_link(email), password=NEW_PASSWORD)

    assert len((await sign_in(anonymous_client, email)).json()["workspaces"]) == 2


async def test_invalid_form_keeps_what_was_typed_as_text(anonymous_client):
    response = await submit_sign_up(anonymous_client, "not an address", workspaceName='"><b>Kawa')

    assert response.status_code == 422
    assert "Enter an address like name@company.com." in response.text
    assert 'value="&#34;&gt;&lt;b&gt;Kawa"' in response.text
    assert 'value="Europe/Kyiv" selected' in response.text


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("workspaceName", " "),
        ("workspaceName", "a\x00"),
        ("adminName", "a" * 201),
        ("timeZone", "../x"),
        ("locale", "de"),
    ],
)
async def test_invalid_field_is_marked(anonymous_client, email, field, value):
    response = await submit_sign_up(anonymous_client, email, **{field: value})

    assert f'id="{field}-error"' in response.text


async def test_short_password_keeps_the_link_usable(anonymous_client, link):
    response = await submit_form(anonymous_client, link, password="1234567")

    assert "Потрібно щонайменше 8 символів." in response.text
    assert (await anonymous_client.get(link)).status_code == 200


async def test_sign_up_is_rate_limited_by_client_address(anonymous_client):
    responses = [await submit_sign_up(anonymous_client, generate_email()) for _ in range(21)]

    assert [response.status_code for response in responses] == [200] * 20 + [429]


async def test_setting_closes_sign_up_and_its_pending_links(anonymous_client, link, monkeypatch):
    monkeypatch.setattr(get_sign_up_settings(), "sign_up_enabled", False)

    assert [(await anonymous_client.get(url)).status_code for url in ("/sign-up", link)] == [403, 403]
