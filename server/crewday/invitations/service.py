from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.accounts.ownership import find_account_locale
from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import RateLimitedError, build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.departments.access import get_department
from crewday.directory.events import emit_directory_changed
from crewday.invitations.access import get_invitation
from crewday.invitations.errors import AlreadyInvitedError, AlreadyMemberError, MemberDeactivatedError
from crewday.invitations.models import Invitation
from crewday.invitations.schemas import InvitationCreate, InvitationRead, InvitationUpdate
from crewday.mail.links import RATE_LIMIT_WINDOW, issue_token
from crewday.mail.service import queue_link_mail
from crewday.members.models import Member
from crewday.rate_limits.service import RateLimit, increment_counter
from crewday.workspaces.access import lock_workspace
from crewday.workspaces.models import Workspace

LINK_LIFETIME = timedelta(days=7)
MAX_MAILS_PER_WORKSPACE = 200
MAX_MAILS_PER_RECIPIENT = 5


async def list_invitations(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[InvitationRead]:
    statement = select(Invitation.__table__, (Invitation.expires_at <= get_now()).label("is_expired")).where(
        Invitation.workspace_id == caller.workspace_id
    )
    return await fetch_page(session, statement, InvitationRead, page=page, sort_keys=[Invitation.email])


async def count_invitation_mail(session: AsyncSession, workspace_id: UUID, email: str) -> None:
    """Raise 429 over the hourly limits. It counts in the request's transaction, so refusals are free."""
    for limit in [
        RateLimit(f"invitation:{workspace_id}", MAX_MAILS_PER_WORKSPACE, RATE_LIMIT_WINDOW),
        RateLimit(f"invitation:{workspace_id}:{email}", MAX_MAILS_PER_RECIPIENT, RATE_LIMIT_WINDOW),
    ]:
        if await increment_counter(session, limit) > limit.max_attempts:
            raise RateLimitedError(f"More than {limit.max_attempts} invitation mails in {limit.window}")


async def validate_invitee(session: AsyncSession, workspace_id: UUID, email: str) -> None:
    member = await session.scalar(select(Member).filter_by(workspace_id=workspace_id, email=email))
    if member:
        error_class = AlreadyMemberError if member.active else MemberDeactivatedError
        raise error_class(f"{email} is member {member.id}", fields={"email": error_class.code})
    is_invited = exists().where(Invitation.workspace_id == workspace_id, Invitation.email == email)
    if await session.scalar(select(is_invited)):
        raise AlreadyInvitedError(f"{email} has an invitation", fields={"email": AlreadyInvitedError.code})


async def send_invitation_link(session: AsyncSession, invitation: Invitation) -> None:
    workspace = await session.get_one(Workspace, invitation.workspace_id)
    inviter = await session.get_one(Member, invitation.inviter_id)
    token = issue_token(invitation, LINK_LIFETIME)
    invitation.sent_at = get_now()
    queue_link_mail(
        session,
        invitation,
        kind="invitation",
        path=f"/accept-invitation/{token}",
        workspace=workspace.name,
        inviter=inviter.name,
    )


async def create_invitation(session: AsyncSession, caller: Caller, body: InvitationCreate) -> InvitationRead:
    workspace = await lock_workspace(session, caller.workspace_id)
    if await session.get(Invitation, body.id):
        return InvitationRead.model_validate(await get_invitation(session, caller, body.id))
    if body.department_id:
        await get_department(session, caller, body.department_id, field="departmentId")
    await validate_invitee(session, workspace.id, body.email)
    await count_invitation_mail(session, workspace.id, body.email)

    locale = await find_account_locale(session, body.email) or body.locale or workspace.default_locale
    invitation = Invitation(
        **dict(body, locale=locale), workspace_id=workspace.id, inviter_id=caller.member_id
    )
    await send_invitation_link(session, invitation)
    session.add(invitation)
    await session.flush()
    return InvitationRead.model_validate(invitation)


async def update_invitation(
    session: AsyncSession, caller: Caller, invitation_id: UUID, body: InvitationUpdate
) -> InvitationRead:
    """The link stays valid. `caller` becomes the inviter, so the change is revoked with their role."""
    await lock_workspace(session, caller.workspace_id)
    invitation = await get_invitation(session, caller, invitation_id, for_update=True)
    if body.updated_at != invitation.updated_at:
        raise build_conflict_error(InvitationRead.model_validate(invitation))
    if body.department_id:
        await get_department(session, caller, body.department_id, field="departmentId")
    assign_attributes(
        invitation, body.get_changes() | {"inviter_id": caller.member_id, "updated_at": get_now()}
    )
    return InvitationRead.model_validate(invitation)


async def resend_invitation(session: AsyncSession, caller: Caller, invitation_id: UUID) -> InvitationRead:
    invitation = await get_invitation(session, caller, invitation_id, for_update=True)
    await count_invitation_mail(session, caller.workspace_id, invitation.email)
    invitation.inviter_id = caller.member_id
    await send_invitation_link(session, invitation)
    return InvitationRead.model_validate(invitation)


async def revoke_invitation(session: AsyncSession, caller: Caller, invitation_id: UUID) -> None:
    await session.delete(await get_invitation(session, caller, invitation_id, for_update=True))


async def accept_invitation(
    session: AsyncSession, invitation: Invitation, *, account_id: UUID, name: str
) -> None:
    workspace = await session.get_one(Workspace, invitation.workspace_id)
    session.add(
        Member(
            workspace_id=workspace.id,
            account_id=account_id,
            department_id=invitation.department_id,
            name=name,
            email=invitation.email,
            role=invitation.role,
            locale=invitation.locale,
            time_zone=workspace.time_zone,
        )
    )
    await session.delete(invitation)
    emit_directory_changed(session, workspace.id)
