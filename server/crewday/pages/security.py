"""CSRF protection by signed double-submit cookie, and the security headers of every page."""

import hmac
import secrets

from fastapi import Request, Response

from crewday.core.settings import get_settings
from crewday.mail.settings import get_mail_settings

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    # The address of a page holds its link's token.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}


def is_served_over_https() -> bool:
    return get_mail_settings().public_origin.startswith("https:")


def get_cookie_name() -> str:
    # The prefix stops a sibling subdomain from setting the cookie. Browsers accept it over HTTPS only.
    return "__Host-csrf" if is_served_over_https() else "csrf"


def get_csrf_nonce(request: Request) -> str:
    nonce = request.cookies.get(get_cookie_name(), "")
    return nonce if nonce.isascii() and nonce.isalnum() else secrets.token_hex(32)


def create_csrf_token(nonce: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"csrf:{nonce}".encode(), "sha256").hexdigest()


def is_valid_csrf_token(nonce: str, token: str) -> bool:
    return hmac.compare_digest(create_csrf_token(nonce).encode(), token.encode())


def protect_response(response: Response, nonce: str) -> None:
    response.headers.update(SECURITY_HEADERS)
    response.set_cookie(
        get_cookie_name(), nonce, httponly=True, secure=is_served_over_https(), samesite="lax"
    )
