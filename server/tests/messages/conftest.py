import pytest

from tests.chats.factories import create_personal_chat


@pytest.fixture
async def chat(workspace):
    """The personal chat of `workspace.member` and `workspace.colleague`."""
    return await create_personal_chat(workspace.member, workspace.colleague)
