"""Index text for workspace search"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.add_column(
        "drive_items",
        sa.Column("folded_name", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False),
    )
    op.create_index(
        "ix_drive_items_search",
        "drive_items",
        ["folded_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    )
    op.add_column(
        "files",
        sa.Column("folded_name", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False),
    )
    op.create_index(
        "ix_files_search",
        "files",
        ["folded_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    )
    op.add_column(
        "messages",
        sa.Column("folded_text", sa.Text(), sa.Computed("fold_text(text)", persisted=True), nullable=False),
    )
    op.create_index(op.f("ix_messages_created_at"), "messages", ["created_at"], unique=False)
    op.create_index(
        "ix_messages_search",
        "messages",
        ["folded_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops"},
    )
    op.add_column(
        "tasks",
        sa.Column("folded_title", sa.Text(), sa.Computed("fold_text(title)", persisted=True), nullable=False),
    )
    op.add_column(
        "tasks",
        sa.Column(
            "folded_description",
            sa.Text(),
            sa.Computed("fold_text(description)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_tasks_search",
        "tasks",
        ["folded_title", "folded_description"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_title": "gin_trgm_ops", "folded_description": "gin_trgm_ops"},
    )
    op.add_column(
        "wiki_pages",
        sa.Column("folded_title", sa.Text(), sa.Computed("fold_text(title)", persisted=True), nullable=False),
    )
    op.create_index(
        "ix_wiki_pages_search",
        "wiki_pages",
        ["folded_title", "folded_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_title": "gin_trgm_ops", "folded_text": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index(
        "ix_wiki_pages_search",
        table_name="wiki_pages",
        postgresql_using="gin",
        postgresql_ops={"folded_title": "gin_trgm_ops", "folded_text": "gin_trgm_ops"},
    )
    op.drop_column("wiki_pages", "folded_title")
    op.drop_index(
        "ix_tasks_search",
        table_name="tasks",
        postgresql_using="gin",
        postgresql_ops={"folded_title": "gin_trgm_ops", "folded_description": "gin_trgm_ops"},
    )
    op.drop_column("tasks", "folded_description")
    op.drop_column("tasks", "folded_title")
    op.drop_index(
        "ix_messages_search",
        table_name="messages",
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_messages_created_at"), table_name="messages")
    op.drop_column("messages", "folded_text")
    op.drop_index(
        "ix_files_search",
        table_name="files",
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    )
    op.drop_column("files", "folded_name")
    op.drop_index(
        "ix_drive_items_search",
        table_name="drive_items",
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    )
    op.drop_column("drive_items", "folded_name")
