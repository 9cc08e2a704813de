"""Create the drive tables"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "drives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("is_read_only", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["department_id"], ["departments.id"], name=op.f("fk_drives_department_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_drives_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drives")),
        sa.UniqueConstraint("department_id", name=op.f("uq_drives_department_id")),
    )
    op.create_index(op.f("ix_drives_workspace_id"), "drives", ["workspace_id"], unique=False)
    op.create_index(
        "uq_drives_company",
        "drives",
        ["workspace_id"],
        unique=True,
        postgresql_where=sa.text("department_id IS NULL"),
    )
    op.create_table(
        "drive_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_folder", sa.Boolean(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=True),
        sa.Column("size", sa.BigInteger(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("is_image", sa.Boolean(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleter_id", sa.Uuid(), nullable=True),
        sa.Column("trash_root_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("is_folder = (file_key IS NULL)", name=op.f("ck_drive_items_file_key")),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_drive_items_creator_id")),
        sa.ForeignKeyConstraint(["deleter_id"], ["members.id"], name=op.f("fk_drive_items_deleter_id")),
        sa.ForeignKeyConstraint(
            ["drive_id"], ["drives.id"], name=op.f("fk_drive_items_drive_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["file_key"], ["files.id"], name=op.f("fk_drive_items_file_key")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["drive_items.id"], name=op.f("fk_drive_items_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_drive_items_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drive_items")),
    )
    op.create_index(
        op.f("ix_drive_items_drive_id_parent_id"), "drive_items", ["drive_id", "parent_id"], unique=False
    )
    op.create_index(op.f("ix_drive_items_file_key"), "drive_items", ["file_key"], unique=False)
    op.create_index(op.f("ix_drive_items_parent_id"), "drive_items", ["parent_id"], unique=False)
    op.create_index(op.f("ix_drive_items_trash_root_id"), "drive_items", ["trash_root_id"], unique=False)
    op.create_index(op.f("ix_drive_items_workspace_id"), "drive_items", ["workspace_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_drive_items_workspace_id"), table_name="drive_items")
    op.drop_index(op.f("ix_drive_items_trash_root_id"), table_name="drive_items")
    op.drop_index(op.f("ix_drive_items_parent_id"), table_name="drive_items")
    op.drop_index(op.f("ix_drive_items_file_key"), table_name="drive_items")
    op.drop_index(op.f("ix_drive_items_drive_id_parent_id"), table_name="drive_items")
    op.drop_table("drive_items")
    op.drop_index("uq_drives_company", table_name="drives", postgresql_where=sa.text("department_id IS NULL"))
    op.drop_index(op.f("ix_drives_workspace_id"), table_name="drives")
    op.drop_table("drives")
