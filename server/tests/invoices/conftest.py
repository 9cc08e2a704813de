import pytest

from tests.invoices.factories import create_draft
from tests.projects.factories import create_project_task, log_minutes


@pytest.fixture
async def task(workspace):
    """A task of a project whose rate is 40 EUR."""
    return await create_project_task(workspace.admin)


@pytest.fixture
async def entry(workspace, task):
    return await log_minutes(workspace.member, task, 30)


@pytest.fixture
async def draft(workspace, task, entry):
    return await create_draft(workspace.admin, task)
