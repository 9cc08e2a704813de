"""Migration 0020, on comments as release 0.1.0 stored them."""

from datetime import timedelta
from importlib import import_module
from uuid import uuid4, uuid5

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations

from crewday.comments.models import Comment
from crewday.core.clock import get_now
from crewday.core.database import get_engine
from tests.support.workspace import insert_record
from tests.tasks.factories import create_task

migration = import_module("crewday.migrations.versions.0020_assign_imported_comments_to_their_importer")

IMPORTED_AGE = timedelta(days=30)


def run_upgrade(connection):
    with Operations.context(MigrationContext.configure(connection)):
        migration.upgrade()


async def migrate_comment(workspace, *, is_task_imported=True, age=IMPORTED_AGE, **columns):
    """Store a comment by `workspace.member` on the Manager's task, and return it after the migration."""
    task_id = uuid5(uuid4(), "trello:card") if is_task_imported else uuid4()
    await create_task(workspace.manager, id=str(task_id))
    await insert_record(
        Comment(
            workspace_id=workspace.id,
            task_id=task_id,
            author_id=workspace.member.id,
            text="Approved.",
            created_at=get_now() - age,
            **columns,
        )
    )
    async with get_engine().begin() as connection:
        await connection.run_sync(run_upgrade)
    [comment] = (await workspace.admin.fetch_json("GET", f"/tasks/{task_id}/comments"))["items"]
    return comment["authorId"], comment["text"]


@pytest.mark.parametrize("age", [IMPORTED_AGE, -IMPORTED_AGE])
async def test_imported_comment_moves_to_the_importer(workspace, age):
    comment = await migrate_comment(workspace, age=age)

    assert comment == (workspace.manager.id, "Anna Shevchuk (Trello): Approved.")


@pytest.mark.parametrize(
    "options", [{"age": timedelta(0)}, {"edited_at": get_now()}, {"is_task_imported": False}]
)
async def test_comment_that_its_member_wrote_is_unchanged(workspace, options):
    assert await migrate_comment(workspace, **options) == (workspace.member.id, "Approved.")
