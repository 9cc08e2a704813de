from fastapi import Response

from crewday.auth import service
from crewday.auth.dependencies import AccountSession
from crewday.auth.schemas import (
    LoginRequest,
    LoginResponse,
    LogoutRequest,
    MembershipList,
    RefreshRequest,
    TokenPair,
    WorkspaceSelection,
)
from crewday.core.error_handlers import build_error_response
from crewday.core.errors import UnauthorizedError
from crewday.core.routing import Session, create_router
from crewday.rate_limits.service import ClientAddress

router = create_router("auth")


@router.post("/auth/login")
async def sign_in(session: Session, client_address: ClientAddress, body: LoginRequest) -> LoginResponse:
    return await service.sign_in(session, body, client_address)


@router.get("/auth/workspaces")
async def list_memberships(session: Session, auth_session: AccountSession) -> MembershipList:
    return MembershipList(items=await service.list_memberships(session, auth_session.account_id))


@router.post("/auth/workspace")
async def select_workspace(
    session: Session, auth_session: AccountSession, body: WorkspaceSelection
) -> TokenPair:
    return await service.select_workspace(session, auth_session, body.workspace_id)


@router.post("/auth/refresh", response_model=TokenPair)
async def refresh_tokens(session: Session, body: RefreshRequest) -> TokenPair | Response:
    # The error is returned, not raised, so that the revocation commits.
    return await service.refresh_tokens(session, body) or build_error_response(
        UnauthorizedError("The refresh token was already rotated; its sign-in is revoked")
    )


@router.post("/auth/logout", status_code=204)
async def sign_out(session: Session, body: LogoutRequest) -> None:
    await service.sign_out(session, body.refresh_token)
