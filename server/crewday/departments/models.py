from sqlalchemy.orm import Mapped

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Department(Model):
    __tablename__ = "departments"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    name: Mapped[str]
    updated_at: Mapped[Timestamp]
