from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Timestamp, WorkspaceId
from crewday.mail.models import MailedLink
from crewday.members.models import Role


class Invitation(MailedLink):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("workspace_id", "email"),)

    workspace_id: Mapped[WorkspaceId]
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    role: Mapped[Role]
    sent_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
