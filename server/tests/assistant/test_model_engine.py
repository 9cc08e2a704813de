import asyncio
import json

import pytest
from aiohttp import web
from pydantic import SecretStr

from crewday.assistant.model_engine import MAX_CONCURRENT_ANSWER_COUNT, MAX_STEP_COUNT
from crewday.assistant.settings import get_assistant_settings
from crewday.assistant.tools.registry import TOOLS
from tests.assistant.factories import ask_assistant, get_parameters, list_link_labels
from tests.assistant.model_server import build_call
from tests.tasks.factories import create_task

BUILT_IN_ANSWER = "Nothing is overdue."
# About 3,000 tokens at three characters each, which leaves room for results in a 4k context.
MAX_REQUEST_LENGTH = 9000


def get_last_result(model_server):
    return model_server.requests[-1]["messages"][-1]


async def test_answer_links_the_records_that_the_tools_read(workspace, model_server):
    await create_task(workspace.member, performerId=workspace.member.id)
    model_server.script_call("list_tasks")
    model_server.script_message(content="Only the checkout page.")

    reply = await ask_assistant(workspace.member, "Anything left for me?")

    assert (reply["text"], list_link_labels(reply)) == ("Only the checkout page.", ["Checkout page layout"])
    assert "Checkout page layout" in get_last_result(model_server)["content"]


async def test_proposal_ends_the_steps_with_the_servers_own_text(workspace, model_server):
    model_server.script_message(
        content="I created it.", tool_calls=[build_call("create_task", title="Order paper")]
    )

    reply = await ask_assistant(workspace.member, "We are out of paper")

    assert (reply["text"], get_parameters(reply)["title"]) == ("Shall I create this task?", "Order paper")


async def test_request_offers_every_tool_without_tool_choice(workspace, model_server):
    await ask_assistant(workspace.member, "Hello")

    [request] = model_server.requests
    assert {tool["function"]["name"] for tool in request["tools"]} == set(TOOLS)
    assert "tool_choice" not in request


async def test_request_with_a_long_history_fits_a_small_context(workspace, model_server):
    for _ in range(6):
        model_server.script_message(content="word " * 700)
        await ask_assistant(workspace.member, "word " * 200)

    assert len(json.dumps(model_server.requests[-1], separators=(",", ":"))) < MAX_REQUEST_LENGTH


async def test_api_key_is_sent_as_a_bearer_token(workspace, model_server, monkeypatch):
    monkeypatch.setattr(get_assistant_settings(), "assistant_model_api_key", SecretStr("test key"))

    await ask_assistant(workspace.member, "Hello")

    assert model_server.authorization == "Bearer test key"


async def test_tool_calls_are_read_whatever_the_finish_reason(workspace, model_server):
    model_server.script_message("stop", tool_calls=[build_call("create_task", title="Order paper")])

    assert get_parameters(await ask_assistant(workspace.member, "Paper"))["title"] == "Order paper"


async def test_arguments_may_be_an_object(workspace, model_server):
    function = {"name": "create_task", "arguments": {"title": "Order paper", "deadline": ""}}
    model_server.script_message(tool_calls=[{"function": function}])

    assert get_parameters(await ask_assistant(workspace.member, "Paper"))["title"] == "Order paper"


async def test_call_without_id_or_content_gets_a_generated_id(workspace, model_server):
    model_server.script_message(tool_calls=[{"function": {"name": "list_unread_chats"}}])
    model_server.script_message(content="None.")

    await ask_assistant(workspace.member, "Any news?")

    call_message, result_message = model_server.requests[-1]["messages"][-2:]
    assert result_message["tool_call_id"] == call_message["tool_calls"][0]["id"] == "call_0_0"


@pytest.mark.parametrize(
    "function",
    [
        {"name": "create_task", "arguments": '{"title": "Order'},
        {"name": "create_task", "arguments": ["Order paper"]},
        {"name": "create_task", "arguments": {"title": "Order paper", "deadline": "soon"}},
        {"name": "create_task", "arguments": {"title": "Order paper", "confirmed": True}},
        {"name": "delete_task", "arguments": "{}"},
    ],
    ids=["malformed", "not an object", "invalid value", "unknown argument", "unknown tool"],
)
async def test_invalid_call_is_reported_to_the_model(workspace, model_server, function):
    model_server.script_message(tool_calls=[{"function": function}])
    model_server.script_message(content="Sorry.")

    reply = await ask_assistant(workspace.member, "Paper")

    assert reply["proposedAction"] is None
    assert get_last_result(model_server)["content"].startswith("Error:")


async def test_reasoning_is_removed_from_the_answer(workspace, model_server):
    model_server.script_message(content="<think>The user greets me.</think>\nHello, Anna.")

    assert (await ask_assistant(workspace.member, "Hello"))["text"] == "Hello, Anna."


async def test_built_in_engine_answers_after_the_step_limit(workspace, model_server):
    for _ in range(MAX_STEP_COUNT + 1):
        model_server.script_call("list_tasks")

    reply = await ask_assistant(workspace.member, "What is overdue?")

    assert (reply["text"], len(model_server.requests)) == (BUILT_IN_ANSWER, MAX_STEP_COUNT)


@pytest.mark.parametrize(
    ("status", "body"),
    [(503, ""), (200, "<html>"), (200, '{"choices": []}'), (200, '{"choices": [{"message": {}}]}')],
    ids=["error status", "not JSON", "no choice", "empty message"],
)
async def test_built_in_engine_answers_after_an_unusable_response(workspace, model_server, status, body):
    model_server.responses.append(web.Response(status=status, text=body))

    assert (await ask_assistant(workspace.member, "What is overdue?"))["text"] == BUILT_IN_ANSWER


async def test_built_in_engine_answers_after_the_timeout(workspace, model_server, monkeypatch):
    monkeypatch.setattr(get_assistant_settings(), "assistant_model_timeout_seconds", 0.05)
    model_server.delay_seconds = 0.5
    model_server.script_message(content="Too late.")

    assert (await ask_assistant(workspace.member, "What is overdue?"))["text"] == BUILT_IN_ANSWER


async def test_built_in_engine_answers_while_the_model_is_at_capacity(workspace, model_server):
    model_server.delay_seconds = 2
    request_count = MAX_CONCURRENT_ANSWER_COUNT + 1
    for _ in range(request_count):
        model_server.script_message(content="From the model.")

    replies = await asyncio.gather(
        *(ask_assistant(workspace.member, "What is overdue?") for _ in range(request_count))
    )

    assert [reply["text"] for reply in replies].count(BUILT_IN_ANSWER) == 1
