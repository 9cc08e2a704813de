from datetime import datetime

from sqlalchemy.orm import Mapped

from crewday.core.models import Model, PrimaryKey, Timestamp
from crewday.core.schemas import Locale


class Workspace(Model):
    __tablename__ = "workspaces"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    default_locale: Mapped[Locale]
    time_zone: Mapped[str]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
    # Set when an Admin deletes it. A scheduled job then removes its rows and files.
    deleted_at: Mapped[datetime | None]
