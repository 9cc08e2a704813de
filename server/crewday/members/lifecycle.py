"""Ending a member's access. Each function expects, or takes, the workspace's lock."""

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assistant.history import delete_conversation
from crewday.calendar.absences import delete_member_absences
from crewday.core.clock import get_now
from crewday.core.schemas import Locale
from crewday.directory.events import emit_directory_changed
from crewday.invitations.models import Invitation
from crewday.members.errors import LastAdminError
from crewday.members.models import Member, Role
from crewday.profile_photos.service import delete_profile_photo
from crewday.realtime.events import disconnect_sockets
from crewday.realtime.models import SocketConnection
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.timer import stop_running_entries
from crewday.workspaces.access import lock_workspace

ERASED_MEMBER_NAMES = {
    Locale.EN: "Deleted account",
    Locale.UK: "Видалений обліковий запис",
    Locale.PL: "Usunięte konto",
}


async def has_active_colleague(
    session: AsyncSession, member: Member, *conditions: ColumnElement[bool]
) -> bool:
    is_colleague = (Member.workspace_id == member.workspace_id) & (Member.id != member.id)
    return bool(await session.scalar(select(exists().where(is_colleague, Member.active, *conditions))))


async def validate_not_last_admin(session: AsyncSession, member: Member) -> None:
    is_active_admin = member.active and member.role is Role.ADMIN
    if is_active_admin and not await has_active_colleague(session, member, Member.role == Role.ADMIN):
        raise LastAdminError(
            f"Member {member.id} is the last active Admin of workspace {member.workspace_id}"
        )


async def revoke_sent_invitations(session: AsyncSession, member: Member) -> None:
    """A former Admin must not regain the role through an invitation to another address of theirs."""
    await session.execute(delete(Invitation).where(Invitation.inviter_id == member.id))


async def deactivate_member(session: AsyncSession, member: Member) -> None:
    member.active = False
    await stop_running_entries(session, TimeEntry.member_id == member.id)
    await disconnect_sockets(session, SocketConnection.member_id == member.id)
    await revoke_sent_invitations(session, member)


async def erase_member(session: AsyncSession, member: Member) -> None:
    """Remove the personal data of a member whose account is being deleted. Their work stays."""
    workspace = await lock_workspace(session, member.workspace_id)
    await session.refresh(member)
    # This waits for an invitation that is being accepted, so that the check sees its new member.
    await revoke_sent_invitations(session, member)
    if await has_active_colleague(session, member):
        await validate_not_last_admin(session, member)
    await deactivate_member(session, member)
    member.name = ERASED_MEMBER_NAMES[workspace.default_locale]
    member.email = ""
    member.phone = None
    member.position = None
    await delete_profile_photo(session, workspace.id, member.id)
    await delete_member_absences(session, member.id)
    await delete_conversation(session, member.id)
    member.updated_at = get_now()
    emit_directory_changed(session, workspace.id)
