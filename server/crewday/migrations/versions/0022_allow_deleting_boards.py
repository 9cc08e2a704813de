"""Allow deleting boards"""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column("boards", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.alter_column("boards", "department_id", nullable=True)
    op.create_check_constraint(
        op.f("ck_boards_department_unless_deleted"),
        "boards",
        "(department_id IS NULL) = (deleted_at IS NOT NULL)",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("ck_boards_department_unless_deleted"), "boards", type_="check")
    op.alter_column("boards", "department_id", nullable=False)
    op.drop_column("boards", "deleted_at")
