from datetime import timedelta

import pytest
from sqlalchemy import func, select

from crewday.assistant.jobs import delete_old_assistant_messages
from crewday.assistant.models import AssistantMessage
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from tests.assistant.factories import ask_assistant, backdate_conversation
from tests.support.workspace import PASSWORD


async def count_messages(client):
    async with begin_transaction() as session:
        return await session.scalar(select(func.count()).where(AssistantMessage.member_id == client.id))


async def delete_account(client):
    await client.fetch_json("POST", "/account/delete", {"currentPassword": PASSWORD})


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 2), (31, 0)])
async def test_job_deletes_messages_after_30_days(workspace, day_count, expected_count):
    await ask_assistant(workspace.member, "What is overdue?")
    await backdate_conversation(workspace.member, timedelta(days=day_count))

    await run_job(delete_old_assistant_messages)

    assert await count_messages(workspace.member) == expected_count


async def test_account_deletion_erases_its_conversation_in_every_workspace(workspace, other_workspace):
    clients = [workspace.member, await other_workspace.add_member(account=workspace.member.account)]
    for client in clients:
        await ask_assistant(client, "What is overdue?")

    await delete_account(workspace.member)

    assert [await count_messages(client) for client in clients] == [0, 0]


async def test_account_deletion_keeps_a_colleagues_conversation(workspace):
    await ask_assistant(workspace.colleague, "What is overdue?")

    await delete_account(workspace.member)

    assert await count_messages(workspace.colleague) == 2
