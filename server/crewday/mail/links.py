import secrets
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.tokens import hash_token
from crewday.core.clock import get_now
from crewday.mail.models import MailedLink
from crewday.rate_limits.service import RateLimit

LinkT = TypeVar("LinkT", bound=MailedLink)

RATE_LIMIT_WINDOW = timedelta(hours=1)


def issue_token(link: MailedLink, lifetime: timedelta) -> str:
    """Give `link` a new token, which invalidates its previous one. Only the hash is stored."""
    token = secrets.token_urlsafe(32)
    link.token_hash = hash_token(token)
    link.expires_at = get_now() + lifetime
    return token


async def lock_link(session: AsyncSession, model: type[LinkT], token: str) -> LinkT | None:
    """Load the record of `token`. The lock makes the second of two concurrent uses find nothing."""
    return await session.scalar(select(model).where(model.token_hash == hash_token(token)).with_for_update())


def build_link_request_limits(purpose: str, email: str, client_address: str) -> list[RateLimit]:
    """Limits for a public form that mails a link. They apply equally to known and unknown addresses."""
    return [
        RateLimit(f"{purpose}:address:{client_address}", max_attempts=20, window=RATE_LIMIT_WINDOW),
        RateLimit(f"{purpose}:email:{email}", max_attempts=5, window=RATE_LIMIT_WINDOW),
    ]
