"""Link edited occurrences to their series, and version check-ins"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("calendar_events", sa.Column("series_id", sa.Uuid(), nullable=True))
    op.add_column("calendar_events", sa.Column("series_date", sa.Date(), nullable=True))
    op.create_index(op.f("ix_calendar_events_series_id"), "calendar_events", ["series_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_calendar_events_series_id"),
        "calendar_events",
        "calendar_events",
        ["series_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column(
        "check_ins",
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("check_ins", "updated_at")
    op.drop_column("calendar_events", "series_date")
    op.drop_column("calendar_events", "series_id")
