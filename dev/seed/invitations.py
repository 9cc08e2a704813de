from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.schemas import Locale
from crewday.invitations.models import Invitation
from crewday.invitations.service import LINK_LIFETIME
from crewday.mail.links import issue_token
from crewday.members.models import Role
from dev.seed.demo import Demo

# email, role, department, locale, day offset of the mail
INVITATIONS = [
    ("daryna@northlight.example", Role.MEMBER, "Design", Locale.UK, -1),
    ("zaneta@northlight.example", Role.MANAGER, "Sales", Locale.PL, -3),
    ("oliver@northlight.example", Role.MEMBER, "Development", Locale.EN, -10),
]


async def seed_invitations(session: AsyncSession, demo: Demo) -> None:
    """No mail is queued: resending an invitation from the app prints its link."""
    for email, role, department_name, locale, day_offset in INVITATIONS:
        invitation = Invitation(
            workspace_id=demo.workspace.id,
            inviter_id=demo.members["olena"].id,
            department_id=demo.departments[department_name].id,
            email=email,
            role=role,
            locale=locale,
            sent_at=demo.get_instant(day_offset, 10),
        )
        issue_token(invitation, LINK_LIFETIME)
        invitation.expires_at = invitation.sent_at + LINK_LIFETIME
        session.add(invitation)
