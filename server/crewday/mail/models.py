from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.clock import get_now
from crewday.core.models import Model, PrimaryKey, Timestamp
from crewday.core.schemas import Locale


class OutgoingMail(Model):
    """The outbox. A row is deleted on delivery, because its body holds a link's token."""

    __tablename__ = "outgoing_mail"

    id: Mapped[PrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[Timestamp]


class MailedLink(Model):
    """Base of the records that a link in a mail opens. Using the link deletes the record."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    locale: Mapped[Locale]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_now()
