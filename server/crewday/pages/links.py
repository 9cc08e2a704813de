"""The parts that the pages behind mailed links share."""

from collections.abc import Awaitable, Callable
from typing import Literal
from uuid import UUID

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.accounts.ownership import claim_account, find_confirmed_account_id
from crewday.accounts.schemas import PasswordChoice
from crewday.core.schemas import Schema
from crewday.mail.links import LinkT
from crewday.pages.context import PageContext


class RenewalForm(Schema):
    # Tells this form from the link's own, which a visitor may submit just after the link expired.
    intent: Literal["renew"]


async def serve_expired_link(
    session: AsyncSession,
    page: PageContext,
    link: LinkT,
    send_link: Callable[[AsyncSession, LinkT], Awaitable[None]],
) -> Response:
    """Offer a new link. It replaces this one, so each expiry allows one mail to the original address."""
    if page.parse_form(RenewalForm):
        await send_link(session, link)
        return page.render_notice("link_sent", icon="mail", email=link.email)
    return page.render_template("expired_link", "expired_link", 410, {"email": link.email})


async def resolve_account(session: AsyncSession, page: PageContext, email: str) -> UUID | None:
    """Return the confirmed account of `email`, claiming one with the form's password if there is none."""
    if account_id := await find_confirmed_account_id(session, email):
        return account_id
    form = page.parse_form(PasswordChoice)
    if form is None or page.field_errors:
        return None
    return await claim_account(session, email, form.password)
