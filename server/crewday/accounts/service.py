from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.accounts.errors import WrongPasswordError
from crewday.accounts.models import PasswordReset
from crewday.accounts.schemas import AccountDeletion, PasswordChange
from crewday.auth.models import Account, AuthSession
from crewday.auth.passwords import hash_password, verify_password
from crewday.auth.service import revoke_auth_sessions
from crewday.members.lifecycle import erase_member
from crewday.members.models import Member
from crewday.rate_limits.service import RateLimit, record_attempt, refund_attempt


async def validate_current_password(session: AsyncSession, account_id: UUID, password: str) -> None:
    """Raise unless `password` is the account's. Call it before the request's first write."""
    account = await session.get_one(Account, account_id)
    # Returns the connection to the pool: `record_attempt` takes its own, and the check is slow.
    await session.close()
    limits = [RateLimit(f"current-password:{account_id}", max_attempts=10)]
    await record_attempt(limits)
    if not await verify_password(password, account.password_hash):
        raise WrongPasswordError(
            "currentPassword is incorrect", fields={"currentPassword": WrongPasswordError.code}
        )
    await refund_attempt(session, limits)


async def replace_password(session: AsyncSession, account_id: UUID, password: str) -> None:
    """Set the password, and invalidate every reset link of the account."""
    password_hash = await hash_password(password)
    await session.execute(update(Account).where(Account.id == account_id).values(password_hash=password_hash))
    await session.execute(delete(PasswordReset).where(PasswordReset.account_id == account_id))


async def change_password(session: AsyncSession, auth_session: AuthSession, body: PasswordChange) -> None:
    account_id = auth_session.account_id
    await validate_current_password(session, account_id, body.current_password)
    await replace_password(session, account_id, body.new_password)
    await revoke_auth_sessions(
        session, AuthSession.account_id == account_id, AuthSession.sign_in_id != auth_session.sign_in_id
    )


async def delete_account(session: AsyncSession, account_id: UUID, body: AccountDeletion) -> None:
    await validate_current_password(session, account_id, body.current_password)
    # Ordered, so that two deletions lock their shared workspaces in the same order.
    members = select(Member).where(Member.account_id == account_id).order_by(Member.workspace_id)
    for member in await session.scalars(members):
        await erase_member(session, member)
    await revoke_auth_sessions(session, AuthSession.account_id == account_id)
    await session.execute(delete(Account).where(Account.id == account_id))
