"""Create the calendar events table"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "calendar_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("meeting", "absence", name="eventkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attendee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column(
            "repeat",
            sa.Enum("never", "daily", "weekdays", "weekly", name="repeat", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("repeat_until", sa.Date(), nullable=True),
        sa.Column("cancelled_dates", postgresql.ARRAY(sa.Date()), nullable=True),
        sa.Column("remind_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "absence_type",
            sa.Enum(
                "vacation",
                "sick_leave",
                "day_off",
                "business_trip",
                "other",
                name="absencetype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "absence_status",
            sa.Enum("requested", "approved", "rejected", name="absencestatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_comment", sa.Text(), nullable=True),
        sa.CheckConstraint('"end" > start', name=op.f("ck_calendar_events_end_after_start")),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_calendar_events_creator_id")),
        sa.ForeignKeyConstraint(["reviewer_id"], ["members.id"], name=op.f("fk_calendar_events_reviewer_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_calendar_events_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_events")),
    )
    op.create_index(op.f("ix_calendar_events_creator_id"), "calendar_events", ["creator_id"], unique=False)
    op.create_index(op.f("ix_calendar_events_remind_from"), "calendar_events", ["remind_from"], unique=False)
    op.create_index(
        op.f("ix_calendar_events_workspace_id"), "calendar_events", ["workspace_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_calendar_events_workspace_id"), table_name="calendar_events")
    op.drop_index(op.f("ix_calendar_events_remind_from"), table_name="calendar_events")
    op.drop_index(op.f("ix_calendar_events_creator_id"), table_name="calendar_events")
    op.drop_table("calendar_events")
