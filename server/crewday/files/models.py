from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import (
    Model,
    PrimaryKey,
    Timestamp,
    WorkspaceId,
    build_trigram_index,
    declare_folded_column,
)


class StoredFile(Model):
    """An immutable file in storage. Its `id` is the API's `fileKey`."""

    __tablename__ = "files"
    __table_args__ = (build_trigram_index("ix_files_search", "folded_name"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    name: Mapped[str]
    folded_name: Mapped[str] = declare_folded_column("name")
    size: Mapped[int] = mapped_column(BigInteger, default=0)
    mime: Mapped[str]
    # Set only if the content decoded as a picture, which then also has a thumbnail.
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[Timestamp]

    @property
    def file_key(self) -> UUID:
        return self.id

    @property
    def is_image(self) -> bool:
        return self.width is not None
