from fastapi import Response

from crewday.accounts.ownership import find_confirmed_account_id
from crewday.core.routing import Session, create_router
from crewday.core.schemas import Name, Schema
from crewday.invitations import service
from crewday.invitations.models import Invitation
from crewday.mail.links import lock_link
from crewday.members.models import Member
from crewday.pages.context import FORM_METHODS, CurrentPage
from crewday.pages.links import resolve_account, serve_expired_link
from crewday.workspaces.models import Workspace

router = create_router("pages")


class AcceptanceForm(Schema):
    name: Name


@router.api_route("/accept-invitation/{token}", methods=FORM_METHODS)
async def serve_invitation(session: Session, page: CurrentPage, token: str) -> Response:
    invitation = await lock_link(session, Invitation, token)
    if invitation is None:
        return page.render_notice("invalid_invitation", icon="alert", status_code=404)
    page.default_locale = invitation.locale
    if invitation.is_expired:
        return await serve_expired_link(session, page, invitation, service.send_invitation_link)

    workspace = await session.get_one(Workspace, invitation.workspace_id)
    context = {"workspace": workspace.name, "email": invitation.email}
    # Both run before either result is checked, so that the page shows the errors of every field.
    form = page.parse_form(AcceptanceForm)
    account_id = await resolve_account(session, page, invitation.email)
    if form and account_id:
        invitation.locale = page.locale
        await service.accept_invitation(session, invitation, account_id=account_id, name=form.name)
        return page.render_template("done", "invitation_accepted", 200, context)

    inviter = await session.get_one(Member, invitation.inviter_id)
    has_account = await find_confirmed_account_id(session, invitation.email) is not None
    return page.render_form("accept_invitation", inviter=inviter.name, has_account=has_account, **context)
