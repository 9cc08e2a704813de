from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.accounts.models import PasswordReset
from crewday.accounts.ownership import find_account_locale
from crewday.accounts.schemas import PasswordResetRequest
from crewday.accounts.service import replace_password
from crewday.auth.models import Account, AuthSession
from crewday.auth.service import build_email_limits, revoke_auth_sessions
from crewday.core.clock import get_now
from crewday.mail.links import build_link_request_limits, issue_token
from crewday.mail.service import queue_link_mail, validate_mail_settings
from crewday.rate_limits.service import clear_attempts, record_attempt

LINK_LIFETIME = timedelta(hours=1)


async def send_reset_link(session: AsyncSession, reset: PasswordReset) -> None:
    token = issue_token(reset, LINK_LIFETIME)
    queue_link_mail(session, reset, kind="password_reset", path=f"/reset-password/{token}")


async def request_password_reset(
    session: AsyncSession, body: PasswordResetRequest, client_address: str
) -> None:
    """Mail a link if the address has an account. The outcome is the same for the caller either way."""
    validate_mail_settings()
    await record_attempt(build_link_request_limits("password-reset", body.email, client_address))
    locale = await find_account_locale(session, body.email) or body.locale
    if account_id := await session.scalar(select(Account.id).where(Account.email == body.email)):
        reset = PasswordReset(account_id=account_id, email=body.email, locale=locale)
        await send_reset_link(session, reset)
        session.add(reset)


async def reset_password(
    session: AsyncSession, reset: PasswordReset, password: str, client_address: str
) -> None:
    account = await session.get_one(Account, reset.account_id)
    account.email_confirmed_at = account.email_confirmed_at or get_now()
    await replace_password(session, account.id, password)
    await revoke_auth_sessions(session, AuthSession.account_id == account.id)
    # The wrong guesses that led to the reset must not block the new password.
    await clear_attempts(session, build_email_limits(account.email, client_address))
