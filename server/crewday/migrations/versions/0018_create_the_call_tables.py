"""Create the call tables"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("audio", "video", name="callkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("room_name", sa.Text(), nullable=False),
        sa.Column("started_by", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "completed", "missed", "declined", "busy", name="calloutcome", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_calls_chat_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["started_by"], ["members.id"], name=op.f("fk_calls_started_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_calls_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(op.f("ix_calls_chat_id"), "calls", ["chat_id"], unique=False)
    op.create_index(
        "ix_calls_ongoing_chat_id",
        "calls",
        ["chat_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_calls_workspace_id"), "calls", ["workspace_id"], unique=False)
    op.create_table(
        "call_participants",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "joined",
                "declined",
                "busy",
                "missed",
                "left",
                name="participantstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("peer_id", sa.Uuid(), nullable=True),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column(
            "last_seen_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_call_participants_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("call_id", "member_id", name=op.f("pk_call_participants")),
    )
    op.create_index(op.f("ix_call_participants_member_id"), "call_participants", ["member_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_call_participants_member_id"), table_name="call_participants")
    op.drop_table("call_participants")
    op.drop_index(op.f("ix_calls_workspace_id"), table_name="calls")
    op.drop_index(
        "ix_calls_ongoing_chat_id", table_name="calls", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_index(op.f("ix_calls_chat_id"), table_name="calls")
    op.drop_table("calls")
