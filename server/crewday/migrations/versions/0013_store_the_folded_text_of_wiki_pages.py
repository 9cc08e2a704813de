"""Store the folded text of wiki pages"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column(
        "wiki_pages",
        sa.Column(
            "folded_text", sa.Text(), sa.Computed("fold_text(plain_text)", persisted=True), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("wiki_pages", "folded_text")
