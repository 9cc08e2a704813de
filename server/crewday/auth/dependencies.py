"""A route names who may call it by the type of its `caller` parameter."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from crewday.auth.caller import Caller, load_caller
from crewday.auth.models import AuthSession
from crewday.auth.tokens import AccessClaims, parse_access_token
from crewday.core.errors import ForbiddenError, UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def parse_credentials(credentials: HTTPAuthorizationCredentials | None) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return parse_access_token(credentials.credentials)


async def require_auth_session(request: Request, credentials: Credentials) -> AuthSession:
    claims = parse_credentials(credentials)
    auth_session: AuthSession | None = await request.state.session.get(AuthSession, claims.auth_session_id)
    if auth_session is None:
        raise UnauthorizedError("The access token is revoked")
    return auth_session


async def require_member(request: Request, credentials: Credentials) -> Caller:
    caller = await load_caller(request.state.session, parse_credentials(credentials))
    request.state.caller = caller
    return caller


# For routes about the account, which need no workspace. Their responses are never stored for replay.
AccountSession = Annotated[AuthSession, Depends(require_auth_session)]
MemberCaller = Annotated[Caller, Depends(require_member)]


async def require_manager(caller: MemberCaller) -> Caller:
    if not caller.is_manager:
        raise ForbiddenError(f"Role {caller.role} is below manager")
    return caller


async def require_admin(caller: MemberCaller) -> Caller:
    if not caller.is_admin:
        raise ForbiddenError(f"Role {caller.role} is below admin")
    return caller


ManagerCaller = Annotated[Caller, Depends(require_manager)]
AdminCaller = Annotated[Caller, Depends(require_admin)]
