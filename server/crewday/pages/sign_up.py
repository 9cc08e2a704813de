import asyncio

from fastapi import Response

from crewday.accounts.ownership import find_confirmed_account_id
from crewday.core.errors import RateLimitedError
from crewday.core.routing import Session, create_router
from crewday.core.schemas import Schema
from crewday.mail.links import lock_link
from crewday.pages.context import FORM_METHODS, CurrentPage, PageContext
from crewday.pages.links import resolve_account, serve_expired_link
from crewday.rate_limits.service import ClientAddress
from crewday.sign_ups import service
from crewday.sign_ups.models import SignUp
from crewday.workspaces.schemas import WorkspaceCreate
from crewday.workspaces.time_zones import list_time_zones

router = create_router("pages")


def render_closed_notice(page: PageContext) -> Response:
    return page.render_notice("sign_up_closed", icon="lock", status_code=403)


@router.api_route("/sign-up", methods=FORM_METHODS)
async def serve_sign_up(session: Session, page: CurrentPage, client_address: ClientAddress) -> Response:
    if not service.is_sign_up_open():
        return render_closed_notice(page)
    if form := page.parse_form(WorkspaceCreate):
        try:
            await service.request_sign_up(session, form, client_address)
            return page.render_notice("link_sent", icon="mail", email=form.email)
        except RateLimitedError:
            page.form_error = "rate_limited"
    return page.render_form("sign_up", time_zones=await asyncio.to_thread(list_time_zones, page.locale))


@router.api_route("/confirm-email/{token}", methods=FORM_METHODS)
async def serve_email_confirmation(session: Session, page: CurrentPage, token: str) -> Response:
    if not service.is_sign_up_open():
        return render_closed_notice(page)
    sign_up = await lock_link(session, SignUp, token)
    if sign_up is None:
        return page.render_notice("invalid_sign_up", icon="alert", status_code=404, action_path="/sign-up")
    page.default_locale = sign_up.locale
    if sign_up.is_expired:
        return await serve_expired_link(session, page, sign_up, service.send_confirmation_link)

    context = {"workspace": sign_up.workspace_name, "email": sign_up.email}
    if page.parse_form(Schema) and (account_id := await resolve_account(session, page, sign_up.email)):
        await service.confirm_sign_up(session, sign_up, account_id)
        return page.render_template("done", "workspace_created", 200, context)
    has_account = await find_confirmed_account_id(session, sign_up.email) is not None
    return page.render_form("confirm_email", has_account=has_account, **context)
