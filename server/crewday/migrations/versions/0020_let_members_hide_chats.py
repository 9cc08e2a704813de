"""Let members hide chats"""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("chat_members", sa.Column("hidden_sequence", sa.Integer(), nullable=True))


def downgrade() -> None:
    op.drop_column("chat_members", "hidden_sequence")
