from crewday.accounts import password_resets, service
from crewday.accounts.schemas import AccountDeletion, PasswordChange, PasswordResetRequest
from crewday.auth.dependencies import AccountSession
from crewday.core.routing import Session, create_router
from crewday.rate_limits.service import ClientAddress

router = create_router("account")


@router.post("/account/password-reset", status_code=204)
async def request_password_reset(
    session: Session, client_address: ClientAddress, body: PasswordResetRequest
) -> None:
    await password_resets.request_password_reset(session, body, client_address)


@router.post("/account/password", status_code=204)
async def change_password(session: Session, auth_session: AccountSession, body: PasswordChange) -> None:
    await service.change_password(session, auth_session, body)


@router.post("/account/delete", status_code=204)
async def delete_account(session: Session, auth_session: AccountSession, body: AccountDeletion) -> None:
    await service.delete_account(session, auth_session.account_id, body)
