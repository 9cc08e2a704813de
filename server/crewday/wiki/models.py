from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, Timestamp, build_trigram_index, declare_folded_column
from crewday.trees.models import TreeNode


class WikiPage(TreeNode):
    __tablename__ = "wiki_pages"
    __table_args__ = (build_trigram_index("ix_wiki_pages_search", "folded_title", "folded_text"),)

    title: Mapped[str]
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The text of `content` with one line per paragraph, for search.
    plain_text: Mapped[str]
    folded_text: Mapped[str] = declare_folded_column("plain_text")
    folded_title: Mapped[str] = declare_folded_column("title")
    version_number: Mapped[int] = mapped_column(default=1)
    updated_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))


class WikiVersion(Model):
    """The title and content of a page after one save. The latest one equals the page."""

    __tablename__ = "wiki_versions"

    page_id: Mapped[UUID] = mapped_column(ForeignKey("wiki_pages.id", ondelete="CASCADE"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[Timestamp]
