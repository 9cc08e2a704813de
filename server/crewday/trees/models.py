from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class TreeNode(Model):
    """Base of records that nest and have a trash: drive items and wiki pages."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
    deleted_at: Mapped[datetime | None]
    deleter_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # The node whose deletion put this one into the trash. Restoring that node restores this one.
    trash_root_id: Mapped[UUID | None] = mapped_column(index=True)

    @declared_attr
    @classmethod
    def parent_id(cls) -> Mapped[UUID | None]:
        return mapped_column(ForeignKey(f"{cls.__tablename__}.id", ondelete="CASCADE"), index=True)
