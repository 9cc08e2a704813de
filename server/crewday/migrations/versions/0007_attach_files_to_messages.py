"""Attach files to messages"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("messages", sa.Column("file_key", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_messages_file_key"),
        "messages",
        ["file_key"],
        unique=False,
        postgresql_where=sa.text("file_key IS NOT NULL"),
    )
    op.create_foreign_key(op.f("fk_messages_file_key"), "messages", "files", ["file_key"], ["id"])


def downgrade() -> None:
    op.drop_constraint(op.f("fk_messages_file_key"), "messages", type_="foreignkey")
    op.drop_index(
        op.f("ix_messages_file_key"), table_name="messages", postgresql_where=sa.text("file_key IS NOT NULL")
    )
    op.drop_column("messages", "file_key")
