from tests.assistant.factories import ask_assistant
from tests.support.route_example import RouteExample
from tests.tasks.factories import create_task


async def list_assistant_messages(workspace):
    await ask_assistant(workspace.admin, "What is overdue?")
    return RouteExample("/assistant/messages")


delete_assistant_messages = list_assistant_messages


async def send_assistant_message(workspace):
    await create_task(workspace.admin)
    return RouteExample("/assistant/messages", {"text": "Find checkout"})


async def confirm_assistant_action(workspace):
    reply = await ask_assistant(workspace.admin, "Create a task to order paper")
    return RouteExample(f"/assistant/actions/{reply['id']}/confirm")


async def dismiss_assistant_action(workspace):
    reply = await ask_assistant(workspace.admin, "Create a task to order paper")
    return RouteExample(f"/assistant/actions/{reply['id']}/dismiss")
