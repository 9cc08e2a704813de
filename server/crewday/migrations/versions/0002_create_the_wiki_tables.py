"""Create the wiki tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "wiki_pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("plain_text", sa.Text(), nullable=False),
        sa.Column("version_number", sa.Integer(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleter_id", sa.Uuid(), nullable=True),
        sa.Column("trash_root_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_wiki_pages_creator_id")),
        sa.ForeignKeyConstraint(["deleter_id"], ["members.id"], name=op.f("fk_wiki_pages_deleter_id")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["wiki_pages.id"], name=op.f("fk_wiki_pages_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["members.id"], name=op.f("fk_wiki_pages_updated_by")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_wiki_pages_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wiki_pages")),
    )
    op.create_index(op.f("ix_wiki_pages_parent_id"), "wiki_pages", ["parent_id"], unique=False)
    op.create_index(op.f("ix_wiki_pages_trash_root_id"), "wiki_pages", ["trash_root_id"], unique=False)
    op.create_index(op.f("ix_wiki_pages_workspace_id"), "wiki_pages", ["workspace_id"], unique=False)
    op.create_table(
        "wiki_versions",
        sa.Column("page_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_wiki_versions_author_id")),
        sa.ForeignKeyConstraint(
            ["page_id"], ["wiki_pages.id"], name=op.f("fk_wiki_versions_page_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("page_id", "number", name=op.f("pk_wiki_versions")),
    )


def downgrade() -> None:
    op.drop_table("wiki_versions")
    op.drop_index(op.f("ix_wiki_pages_workspace_id"), table_name="wiki_pages")
    op.drop_index(op.f("ix_wiki_pages_trash_root_id"), table_name="wiki_pages")
    op.drop_index(op.f("ix_wiki_pages_parent_id"), table_name="wiki_pages")
    op.drop_table("wiki_pages")
