import pytest

from tests.calls.factories import Phone
from tests.chats.factories import create_personal_chat, create_team_chat


@pytest.fixture
def connect_phone(connect_socket):
    async def connect(client):
        return Phone(client, await connect_socket(client.access_token))

    return connect


@pytest.fixture
async def initiator(workspace, connect_phone):
    return await connect_phone(workspace.member)


@pytest.fixture
async def invitee(workspace, connect_phone):
    return await connect_phone(workspace.colleague)


@pytest.fixture
async def personal_chat(workspace):
    return await create_personal_chat(workspace.member, workspace.colleague)


@pytest.fixture
async def team_chat(workspace):
    return await create_team_chat(workspace.member, workspace.colleague, workspace.manager)
