from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model


class AttemptCounter(Model):
    """Attempts in a fixed window. Kept in PostgreSQL so that sign-in works while Redis is down."""

    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
