from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model


class ProfilePhoto(Model):
    """Kept apart from `Member`, so that a new photo does not conflict with an open profile form."""

    __tablename__ = "profile_photos"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), primary_key=True)
    file_key: Mapped[UUID] = mapped_column(ForeignKey("files.id"), index=True)
