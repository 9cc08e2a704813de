"""What following a mailed link proves: that the visitor owns the address."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.models import Account, AuthSession
from crewday.auth.passwords import hash_password
from crewday.auth.service import revoke_auth_sessions
from crewday.core.clock import get_now
from crewday.core.schemas import Locale
from crewday.members.models import Member


async def find_confirmed_account_id(session: AsyncSession, email: str) -> UUID | None:
    return await session.scalar(
        select(Account.id).where(Account.email == email, Account.email_confirmed_at.is_not(None))
    )


async def find_account_locale(session: AsyncSession, email: str) -> Locale | None:
    """Return the language that the owner of `email` uses in the app, if they are a member anywhere."""
    return await session.scalar(
        select(Member.locale)
        .join(Account)
        .where(Account.email == email)
        .order_by(Member.active.desc(), Member.created_at.desc())
        .limit(1)
    )


async def claim_account(session: AsyncSession, email: str, password: str) -> UUID:
    """Give the proven owner of `email` a confirmed account, and return its id.

    An unconfirmed account gets `password` and loses its sessions, because whoever held it never proved
    the address. A confirmed account keeps its password.
    """
    values = {"password_hash": await hash_password(password), "email_confirmed_at": get_now()}
    claimed_id = await session.scalar(
        insert(Account)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=[Account.email], set_=values, where=Account.email_confirmed_at.is_(None)
        )
        .returning(Account.id)
    )
    if claimed_id:
        await revoke_auth_sessions(session, AuthSession.account_id == claimed_id)
    return (await session.scalars(select(Account.id).where(Account.email == email))).one()
