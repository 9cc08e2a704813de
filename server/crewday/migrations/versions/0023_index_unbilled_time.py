"""Index unbilled time"""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.create_index(
        "ix_time_entries_unbilled",
        "time_entries",
        ["task_id"],
        postgresql_include=["minutes", "billable", "started_at"],
        postgresql_where=sa.text("NOT billed"),
    )


def downgrade() -> None:
    op.drop_index("ix_time_entries_unbilled", table_name="time_entries")
