"""Create the data jobs table"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "data_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "client_import",
                "trello_import",
                "workspace_export",
                name="datajobkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "running", "done", "failed", name="datajobstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_data_jobs_creator_id")),
        sa.ForeignKeyConstraint(["file_key"], ["files.id"], name=op.f("fk_data_jobs_file_key")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_data_jobs_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_jobs")),
    )
    op.create_index(op.f("ix_data_jobs_creator_id"), "data_jobs", ["creator_id"], unique=False)
    op.create_index(op.f("ix_data_jobs_file_key"), "data_jobs", ["file_key"], unique=False)
    op.create_index(op.f("ix_data_jobs_workspace_id"), "data_jobs", ["workspace_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_data_jobs_workspace_id"), table_name="data_jobs")
    op.drop_index(op.f("ix_data_jobs_file_key"), table_name="data_jobs")
    op.drop_index(op.f("ix_data_jobs_creator_id"), table_name="data_jobs")
    op.drop_table("data_jobs")
