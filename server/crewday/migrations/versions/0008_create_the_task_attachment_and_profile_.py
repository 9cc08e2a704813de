"""Create the task attachment and profile photo tables"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "profile_photos",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["file_key"], ["files.id"], name=op.f("fk_profile_photos_file_key")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_profile_photos_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_profile_photos")),
    )
    op.create_index(op.f("ix_profile_photos_file_key"), "profile_photos", ["file_key"], unique=False)
    op.create_table(
        "task_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_task_attachments_creator_id")),
        sa.ForeignKeyConstraint(["file_key"], ["files.id"], name=op.f("fk_task_attachments_file_key")),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_attachments_task_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_task_attachments_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_attachments")),
        sa.UniqueConstraint("task_id", "file_key", name=op.f("uq_task_attachments_task_id_file_key")),
    )
    op.create_index(op.f("ix_task_attachments_file_key"), "task_attachments", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_task_attachments_workspace_id"), "task_attachments", ["workspace_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_task_attachments_workspace_id"), table_name="task_attachments")
    op.drop_index(op.f("ix_task_attachments_file_key"), table_name="task_attachments")
    op.drop_table("task_attachments")
    op.drop_index(op.f("ix_profile_photos_file_key"), table_name="profile_photos")
    op.drop_table("profile_photos")
