"""Assign imported comments to their importer"""

from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    # An imported task has a version 5 UUID, and its creator is the importer. A comment written in Crewday
    # is dated between the task's creation and now; one that its member has edited is their own text.
    op.execute(
        """
        UPDATE comments
        SET author_id = tasks.creator_id, text = members.name || ' (Trello): ' || comments.text
        FROM tasks, members
        WHERE tasks.id = comments.task_id
          AND members.id = comments.author_id
          AND substr(tasks.id::text, 15, 1) = '5'
          AND comments.author_id <> tasks.creator_id
          AND comments.created_at NOT BETWEEN tasks.created_at AND now()
          AND comments.edited_at IS NULL
        """
    )


def downgrade() -> None:
    """The schema is unchanged, and the comments stay with their importer."""
