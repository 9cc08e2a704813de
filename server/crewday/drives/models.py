from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import (
    Model,
    PrimaryKey,
    Timestamp,
    WorkspaceId,
    build_trigram_index,
    declare_folded_column,
)
from crewday.trees.models import TreeNode


class Drive(Model):
    __tablename__ = "drives"
    __table_args__ = (
        Index(
            "uq_drives_company", "workspace_id", unique=True, postgresql_where=text("department_id IS NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    # Null for the company drive.
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), unique=True)
    # Applies to the Member role only.
    is_read_only: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[Timestamp]


class DriveItem(TreeNode):
    """A file or a directory."""

    __tablename__ = "drive_items"
    __table_args__ = (
        Index(None, "drive_id", "parent_id"),
        CheckConstraint("is_folder = (file_key IS NULL)", name="file_key"),
        build_trigram_index("ix_drive_items_search", "folded_name"),
    )

    drive_id: Mapped[UUID] = mapped_column(ForeignKey("drives.id", ondelete="CASCADE"))
    name: Mapped[str]
    folded_name: Mapped[str] = declare_folded_column("name")
    is_folder: Mapped[bool]
    file_key: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)
    # Copied from the immutable file, so that a listing sorts without a join.
    size: Mapped[int] = mapped_column(BigInteger, default=0)
    mime: Mapped[str] = mapped_column(default="")
    is_image: Mapped[bool] = mapped_column(default=False)
