import re
from string import Formatter

import pytest

from crewday.core.catalogs import load_catalog
from crewday.core.schemas import Locale
from crewday.mail.settings import get_mail_settings
from tests.accounts.factories import generate_email
from tests.pages.factories import fetch_csrf_token, submit_form

PAGE_PATHS = ["/sign-up", "/forgot-password", "/confirm-email/x", "/accept-invitation/x", "/reset-password/x"]


def list_placeholders(package, locale):
    return {
        (section, key): {name for _, name, *_ in Formatter().parse(template) if name}
        for section, templates in load_catalog(package, locale).items()
        for key, template in templates.items()
    }


@pytest.mark.parametrize("package", ["crewday.pages", "crewday.mail"])
@pytest.mark.parametrize("locale", [Locale.UK, Locale.PL])
def test_catalog_has_the_english_keys_and_placeholders(package, locale):
    assert list_placeholders(package, locale) == list_placeholders(package, Locale.EN)


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_allows_no_inline_or_foreign_content(anonymous_client, path):
    policy = (await anonymous_client.get(path)).headers["content-security-policy"]

    assert policy.startswith("default-src 'none'")
    assert set(re.findall(r" ('[^']+'|\S*[:*]\S*)", policy)) == {"'none'", "'self'"}


async def test_assets_of_a_page_are_served(anonymous_client):
    paths = set(re.findall(r'"(/assets/[^"]+)"', (await anonymous_client.get("/sign-up")).text))

    assert [(await anonymous_client.get(path)).status_code for path in paths] == [200, 200, 200]


@pytest.mark.parametrize(
    ("path", "accept_language", "expected_title"),
    [
        ("/sign-up", "de-DE,pl-PL;q=0.9,en;q=0.8", "Utwórz przestrzeń firmy"),
        ("/sign-up?lang=uk", "pl", "Створіть простір компанії"),
        ("/sign-up?lang=xx", "de", "Create a company space"),
    ],
)
async def test_language_comes_from_the_query_then_the_browser(
    anonymous_client, path, accept_language, expected_title
):
    response = await anonymous_client.get(path, headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_title}</h1>" in response.text


@pytest.mark.parametrize("csrf_token", ["", "0" * 64, "ключ"])
async def test_form_with_a_wrong_csrf_token_does_nothing(workspace, anonymous_client, mailbox, csrf_token):
    email = workspace.member.email

    response = await submit_form(anonymous_client, "/forgot-password", email=email, csrfToken=csrf_token)

    assert response.status_code == 403
    assert await mailbox.receive_messages(email) == []


async def test_csrf_token_needs_its_own_cookie(anonymous_client):
    csrf_token = await fetch_csrf_token(anonymous_client, "/forgot-password")
    anonymous_client.cookies.clear()

    response = await submit_form(
        anonymous_client, "/forgot-password", email=generate_email(), csrfToken=csrf_token
    )

    assert response.status_code == 403


async def test_csrf_cookie_is_host_only_over_https(anonymous_client, monkeypatch):
    monkeypatch.setattr(get_mail_settings(), "public_url", "https://crewday.example")

    cookie = (await anonymous_client.get("/sign-up")).headers["set-cookie"]

    assert re.fullmatch(r"__Host-csrf=\w+; HttpOnly; Path=/; SameSite=lax; Secure", cookie)
