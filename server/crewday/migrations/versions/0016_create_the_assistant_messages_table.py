"""Create the assistant messages table"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "assistant_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="assistantrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("links", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dialog_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "proposed_action", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("action_result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column(
            "action_status",
            sa.Enum("pending", "confirmed", "dismissed", name="actionstatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_assistant_messages_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_assistant_messages_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_messages")),
    )
    op.create_index(
        op.f("ix_assistant_messages_created_at"), "assistant_messages", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_assistant_messages_member_id_sequence"),
        "assistant_messages",
        ["member_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assistant_messages_workspace_id"), "assistant_messages", ["workspace_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_assistant_messages_workspace_id"), table_name="assistant_messages")
    op.drop_index(op.f("ix_assistant_messages_member_id_sequence"), table_name="assistant_messages")
    op.drop_index(op.f("ix_assistant_messages_created_at"), table_name="assistant_messages")
    op.drop_table("assistant_messages")
