"""Let members hide chats"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("chat_members", sa.Column("hidden_sequence", sa.Integer(), nullable=True))


def downgrade() -> None:
    op.drop_column("chat_members", "hidden_sequence")
