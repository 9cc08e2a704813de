from uuid import UUID

from crewday.auth.dependencies import AdminCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.invitations import service
from crewday.invitations.schemas import InvitationCreate, InvitationRead, InvitationUpdate

router = create_router("invitations")


@router.get("/invitations")
async def list_invitations(
    session: Session, caller: AdminCaller, page: PageParameters
) -> Page[InvitationRead]:
    return await service.list_invitations(session, caller, page)


@router.post("/invitations", status_code=201)
async def create_invitation(session: Session, caller: AdminCaller, body: InvitationCreate) -> InvitationRead:
    return await service.create_invitation(session, caller, body)


@router.patch("/invitations/{invitation_id}")
async def update_invitation(
    session: Session, caller: AdminCaller, invitation_id: UUID, body: InvitationUpdate
) -> InvitationRead:
    return await service.update_invitation(session, caller, invitation_id, body)


@router.post("/invitations/{invitation_id}/resend")
async def resend_invitation(session: Session, caller: AdminCaller, invitation_id: UUID) -> InvitationRead:
    return await service.resend_invitation(session, caller, invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def revoke_invitation(session: Session, caller: AdminCaller, invitation_id: UUID) -> None:
    await service.revoke_invitation(session, caller, invitation_id)
