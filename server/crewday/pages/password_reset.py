from fastapi import Response

from crewday.accounts import password_resets
from crewday.accounts.models import PasswordReset
from crewday.accounts.schemas import PasswordChoice, PasswordResetRequest
from crewday.core.errors import RateLimitedError
from crewday.core.routing import Session, create_router
from crewday.mail.links import lock_link
from crewday.mail.settings import get_mail_settings
from crewday.pages.context import FORM_METHODS, CurrentPage
from crewday.pages.links import serve_expired_link
from crewday.rate_limits.service import ClientAddress

router = create_router("pages")


@router.api_route("/forgot-password", methods=FORM_METHODS)
async def serve_reset_request(session: Session, page: CurrentPage, client_address: ClientAddress) -> Response:
    if not get_mail_settings().is_configured:
        return page.render_notice("mail_not_configured", icon="alert", status_code=409)
    if form := page.parse_form(PasswordResetRequest):
        try:
            await password_resets.request_password_reset(session, form, client_address)
            return page.render_notice("reset_requested", icon="mail", email=form.email)
        except RateLimitedError:
            page.form_error = "rate_limited"
    return page.render_form("forgot_password")


@router.api_route("/reset-password/{token}", methods=FORM_METHODS)
async def serve_password_reset(
    session: Session, page: CurrentPage, client_address: ClientAddress, token: str
) -> Response:
    reset = await lock_link(session, PasswordReset, token)
    if reset is None:
        return page.render_notice(
            "invalid_reset", icon="alert", status_code=404, action_path="/forgot-password"
        )
    page.default_locale = reset.locale
    if reset.is_expired:
        return await serve_expired_link(session, page, reset, password_resets.send_reset_link)

    if form := page.parse_form(PasswordChoice):
        await password_resets.reset_password(session, reset, form.password, client_address)
        return page.render_template("done", "password_changed", 200, {"email": reset.email})
    return page.render_form("reset_password", email=reset.email)
