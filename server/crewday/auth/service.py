from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.errors import InvalidCredentialsError, WorkspaceUnavailableError
from crewday.auth.models import Account, AuthSession
from crewday.auth.passwords import verify_password
from crewday.auth.schemas import LoginRequest, LoginResponse, MembershipRead, RefreshRequest, TokenPair
from crewday.auth.tokens import create_access_token, create_refresh_token, hash_token, parse_refresh_token
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.errors import UnauthorizedError
from crewday.members.models import Member
from crewday.rate_limits.service import RateLimit, record_attempt, refund_attempt
from crewday.realtime.events import disconnect_sockets
from crewday.realtime.models import SocketConnection
from crewday.workspaces.models import Workspace

SESSION_IDLE_LIFETIME = timedelta(days=90)


def build_email_limits(email: str, client_address: str) -> list[RateLimit]:
    """The tight limit includes the address, so that a stranger cannot easily lock an account out."""
    return [
        RateLimit(f"sign-in:{client_address}:{email}", max_attempts=10),
        RateLimit(f"sign-in:email:{email}", max_attempts=100),
    ]


def build_sign_in_limits(email: str, client_address: str) -> list[RateLimit]:
    address_limit = RateLimit(f"sign-in:address:{client_address}", max_attempts=200)
    return [*build_email_limits(email, client_address), address_limit]


async def list_memberships(session: AsyncSession, account_id: UUID) -> list[MembershipRead]:
    rows = await session.execute(
        select(
            Workspace.id,
            Workspace.name,
            Member.id.label("member_id"),
            Member.name.label("member_name"),
            Member.department_id,
            Member.role,
            Member.locale,
            Member.time_zone,
        )
        .join_from(Member, Workspace)
        .where(Member.account_id == account_id, Member.active)
        .order_by(Member.created_at, Member.id)
    )
    return [MembershipRead.model_validate(row) for row in rows]


async def is_active_in_workspace(session: AsyncSession, account_id: UUID, workspace_id: UUID) -> bool:
    return any(membership.id == workspace_id for membership in await list_memberships(session, account_id))


async def validate_workspace_access(session: AsyncSession, account_id: UUID, workspace_id: UUID) -> None:
    if not await is_active_in_workspace(session, account_id, workspace_id):
        raise WorkspaceUnavailableError(f"The account has no active member in workspace {workspace_id}")


def start_auth_session(
    session: AsyncSession, *, account_id: UUID, sign_in_id: UUID, workspace_id: UUID | None
) -> TokenPair:
    auth_session_id = uuid4()
    refresh_token = create_refresh_token(auth_session_id, previous_token_hash=None)
    session.add(
        AuthSession(
            id=auth_session_id,
            account_id=account_id,
            sign_in_id=sign_in_id,
            workspace_id=workspace_id,
            token_hash=hash_token(refresh_token),
            expires_at=get_now() + SESSION_IDLE_LIFETIME,
        )
    )
    return TokenPair(
        access_token=create_access_token(auth_session_id, workspace_id), refresh_token=refresh_token
    )


async def revoke_auth_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """End the auth sessions that match `conditions`, with their access tokens and sockets."""
    await disconnect_sockets(
        session, SocketConnection.auth_session_id.in_(select(AuthSession.id).where(*conditions))
    )
    await session.execute(delete(AuthSession).where(*conditions))


async def lock_password(session: AsyncSession, account: Account) -> bool:
    """Block a password change until commit, so that it revokes the new session. False if one came first."""
    statement = select(Account.id).filter_by(id=account.id, password_hash=account.password_hash)
    return await session.scalar(statement.with_for_update(read=True)) is not None


async def sign_in(session: AsyncSession, body: LoginRequest, client_address: str) -> LoginResponse:
    limits = build_sign_in_limits(body.email, client_address)
    await record_attempt(limits)
    # A transaction of its own, so that no pooled connection is held during the slow password check.
    async with begin_transaction() as lookup_session:
        account = await lookup_session.scalar(select(Account).where(Account.email == body.email))
    is_password_correct = await verify_password(body.password, account.password_hash if account else None)
    if account is None or not is_password_correct or not await lock_password(session, account):
        raise InvalidCredentialsError("The email or password is incorrect")
    await refund_attempt(session, limits)

    memberships = await list_memberships(session, account.id)
    workspace_id = memberships[0].id if len(memberships) == 1 else None
    tokens = start_auth_session(session, account_id=account.id, sign_in_id=uuid4(), workspace_id=workspace_id)
    return LoginResponse(**dict(tokens), account_id=account.id, workspaces=memberships)


async def select_workspace(session: AsyncSession, auth_session: AuthSession, workspace_id: UUID) -> TokenPair:
    await validate_workspace_access(session, auth_session.account_id, workspace_id)
    return start_auth_session(
        session,
        account_id=auth_session.account_id,
        sign_in_id=auth_session.sign_in_id,
        workspace_id=workspace_id,
    )


async def refresh_tokens(session: AsyncSession, body: RefreshRequest) -> TokenPair | None:
    """Rotate the refresh token. The previous one still works, in case its response was lost.

    Any older token has leaked: its sign-in is revoked and the result is None.
    """
    auth_session = await session.get(
        AuthSession, parse_refresh_token(body.refresh_token), with_for_update=True
    )
    if auth_session is None or auth_session.expires_at < get_now():
        raise UnauthorizedError("The refresh token is expired or revoked")
    presented_hash = hash_token(body.refresh_token)
    if presented_hash not in (auth_session.token_hash, auth_session.previous_token_hash):
        await revoke_auth_sessions(session, AuthSession.sign_in_id == auth_session.sign_in_id)
        return None

    workspace_id = body.workspace_id if "workspace_id" in body.model_fields_set else auth_session.workspace_id
    if body.workspace_id:
        await validate_workspace_access(session, auth_session.account_id, body.workspace_id)
    elif workspace_id and not await is_active_in_workspace(session, auth_session.account_id, workspace_id):
        raise UnauthorizedError(f"The account's member in workspace {workspace_id} is deactivated")

    refresh_token = create_refresh_token(auth_session.id, presented_hash)
    auth_session.previous_token_hash = presented_hash
    auth_session.token_hash = hash_token(refresh_token)
    auth_session.expires_at = get_now() + SESSION_IDLE_LIFETIME
    return TokenPair(
        access_token=create_access_token(auth_session.id, workspace_id), refresh_token=refresh_token
    )


async def sign_out(session: AsyncSession, refresh_token: str) -> None:
    auth_session = await session.get(AuthSession, parse_refresh_token(refresh_token))
    if auth_session:
        await revoke_auth_sessions(session, AuthSession.sign_in_id == auth_session.sign_in_id)
