from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.mail.links import build_link_request_limits, issue_token
from crewday.mail.service import queue_link_mail
from crewday.mail.settings import get_mail_settings
from crewday.rate_limits.service import record_attempt
from crewday.sign_ups.models import SignUp
from crewday.sign_ups.settings import get_sign_up_settings
from crewday.workspaces.creation import create_workspace
from crewday.workspaces.schemas import WorkspaceCreate

LINK_LIFETIME = timedelta(hours=24)


def is_sign_up_open() -> bool:
    return get_sign_up_settings().sign_up_enabled and get_mail_settings().is_configured


async def send_confirmation_link(session: AsyncSession, sign_up: SignUp) -> None:
    token = issue_token(sign_up, LINK_LIFETIME)
    path = f"/confirm-email/{token}"
    queue_link_mail(session, sign_up, kind="sign_up", path=path, workspace=sign_up.workspace_name)


async def request_sign_up(session: AsyncSession, body: WorkspaceCreate, client_address: str) -> None:
    """Mail a confirmation link. Accounts are not read here, so the outcome reveals nothing about them."""
    await record_attempt(build_link_request_limits("sign-up", body.email, client_address))
    sign_up = SignUp(**dict(body))
    await send_confirmation_link(session, sign_up)
    session.add(sign_up)


async def confirm_sign_up(session: AsyncSession, sign_up: SignUp, account_id: UUID) -> None:
    await create_workspace(session, WorkspaceCreate.model_validate(sign_up), account_id)
    # A form that was submitted twice must not leave a link that creates the same workspace again.
    await session.execute(
        delete(SignUp).filter_by(email=sign_up.email, workspace_name=sign_up.workspace_name)
    )
