from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.models import AuthSession
from crewday.auth.tokens import AccessClaims
from crewday.core.database import fetch_rows
from crewday.core.errors import UnauthorizedError
from crewday.core.schemas import Locale
from crewday.members.models import Member, Role

# For `lru_cache` on a function that builds a statement for a caller. Building a statement and its cache
# key costs more than running it, so the busiest routes keep theirs and bind only the record's id.
CALLER_CACHE_SIZE = 256


@dataclass(frozen=True, slots=True)
class Caller:
    """The active member on whose behalf a service function runs."""

    member_id: UUID
    workspace_id: UUID
    account_id: UUID
    department_id: UUID | None
    name: str
    role: Role
    locale: Locale
    time_zone: str

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    @property
    def is_manager(self) -> bool:
        """True for Admins too: their role includes everything that a Manager can do."""
        return self.role is not Role.MEMBER


SELECT_ACTIVE_CALLERS = select(
    Member.id.label("member_id"),
    Member.workspace_id,
    Member.account_id,
    Member.department_id,
    Member.name,
    Member.role,
    Member.locale,
    Member.time_zone,
).where(Member.active)

SELECT_CALLER_BY_AUTH_SESSION = SELECT_ACTIVE_CALLERS.join(
    AuthSession, AuthSession.account_id == Member.account_id
).where(AuthSession.id == bindparam("auth_session_id"), Member.workspace_id == bindparam("workspace_id"))


async def load_caller(session: AsyncSession, claims: AccessClaims) -> Caller:
    """Read the member on every request, so that sign-out, deactivation and role changes apply at once."""
    parameters = {"auth_session_id": claims.auth_session_id, "workspace_id": claims.workspace_id}
    row = (await fetch_rows(session, SELECT_CALLER_BY_AUTH_SESSION, parameters)).first()
    if row is None:
        raise UnauthorizedError("The access token is revoked or has no active workspace membership")
    return Caller(**row._asdict())


async def find_caller(session: AsyncSession, member_id: UUID) -> Caller | None:
    """Return the caller for work done outside a request, or None if the member is deactivated."""
    row = (await session.execute(SELECT_ACTIVE_CALLERS.where(Member.id == member_id))).first()
    return Caller(**row._mapping) if row else None
