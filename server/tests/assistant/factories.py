from sqlalchemy import update

from crewday.assistant.models import AssistantMessage
from crewday.core.database import begin_transaction


async def ask_assistant(client, text, **fields):
    return await client.fetch_json("POST", "/assistant/messages", {"text": text, **fields})


async def post_confirmation(client, reply):
    """Confirm the proposal in `reply`, and return the response whatever its status."""
    return await client.post(f"/assistant/actions/{reply['proposedAction']['id']}/confirm")


async def ask_and_confirm(client, text):
    response = await post_confirmation(client, await ask_assistant(client, text))
    assert response.status_code == 200, response.text
    return response.json()


async def backdate_conversation(client, age):
    async with begin_transaction() as session:
        await session.execute(
            update(AssistantMessage)
            .filter_by(member_id=client.id)
            .values(created_at=AssistantMessage.created_at - age)
        )


def list_link_labels(reply):
    return [link["label"] for link in reply["links"]]


def get_parameters(reply):
    return reply["proposedAction"]["parameters"]
