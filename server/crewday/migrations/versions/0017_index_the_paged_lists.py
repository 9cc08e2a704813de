"""Index the paged lists"""

from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_index(
        op.f("ix_tasks_workspace_id_created_at_id"),
        "tasks",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_time_entries_member_id_started_at_id"),
        "time_entries",
        ["member_id", "started_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_time_entries_member_id_started_at_id"), table_name="time_entries")
    op.drop_index(op.f("ix_tasks_workspace_id_created_at_id"), table_name="tasks")
