from datetime import timedelta
from uuid import uuid4

import pytest

from tests.assistant.factories import ask_and_confirm, ask_assistant, backdate_conversation, get_parameters
from tests.tasks.factories import create_task


async def list_history(client):
    return (await client.fetch_json("GET", "/assistant/messages"))["items"]


def list_attendee_names(reply):
    return [attendee["name"] for attendee in get_parameters(reply)["attendees"]]


async def test_it_means_the_task_of_the_last_answer(workspace):
    await create_task(workspace.member, performerId=workspace.member.id, deadline="2027-04-30")
    await ask_assistant(workspace.member, "What is overdue?")

    reply = await ask_assistant(workspace.member, "Set up half an hour with Piotr tomorrow at 11 about it")

    assert get_parameters(reply)["title"] == "Checkout page layout"


async def test_it_means_the_task_that_was_just_created(workspace):
    await ask_and_confirm(workspace.member, "Create a task to order paper")

    reply = await ask_assistant(workspace.member, "Assign it to Piotr")

    assert get_parameters(reply)["task"]["name"] == "Order paper"


async def test_it_after_several_tasks_asks_which(workspace):
    for title in ("Order paper", "Sales report"):
        await create_task(workspace.member, title=title, performerId=workspace.member.id)
    await ask_assistant(workspace.member, "My tasks")

    reply = await ask_assistant(workspace.member, "Mark it as done")

    assert (reply["proposedAction"], sorted(reply["choices"])) == (None, ["Order paper", "Sales report"])


async def test_partly_matching_title_is_offered_and_not_assumed(workspace):
    await create_task(workspace.member, title="Sales report")

    reply = await ask_assistant(workspace.member, "Complete the tax report")

    assert (reply["proposedAction"], reply["choices"]) == (None, ["Sales report"])


async def test_ambiguous_name_is_resolved_by_a_choice(workspace):
    await workspace.add_member(name="Piotr Lis")
    question = await ask_assistant(workspace.member, "Umów spotkanie z Piotrem i Oleną jutro o 11")

    reply = await ask_assistant(workspace.member, "Piotr Lis")

    assert question["choices"] == ["Piotr Lis", "Piotr Nowak"]
    assert list_attendee_names(reply) == ["Olena Kovalenko", "Piotr Lis"]


async def test_unknown_attendee_is_not_left_out_silently(workspace):
    reply = await ask_assistant(workspace.member, "Meet Piotr and Bob tomorrow at 11")

    assert (reply["proposedAction"], reply["text"]) == (
        None,
        "I could not find “Bob”. Who or what do you mean?",
    )


@pytest.mark.parametrize("time_answer", ["at 3", "3", "15:00"])
async def test_missing_details_are_collected_one_by_one(workspace, time_answer):
    await ask_assistant(workspace.member, "Schedule a meeting tomorrow")
    await ask_assistant(workspace.member, "with Piotr")

    reply = await ask_assistant(workspace.member, time_answer)

    assert (list_attendee_names(reply), get_parameters(reply)["start"]) == (
        ["Piotr Nowak"],
        "2027-05-05T15:00:00Z",
    )


async def test_time_that_has_passed_is_asked_again(workspace):
    reply = await ask_assistant(workspace.member, "Meet Piotr at 9")

    assert reply["text"].startswith("That time has passed.")


async def test_new_request_replaces_an_open_question(workspace):
    await ask_assistant(workspace.member, "Schedule a meeting with Piotr")

    assert (await ask_assistant(workspace.member, "What is overdue?"))["text"] == "Nothing is overdue."


async def test_cancellation_drops_an_open_question(workspace):
    await ask_assistant(workspace.member, "Create a task")
    await ask_assistant(workspace.member, "never mind")

    assert (await ask_assistant(workspace.member, "Order paper"))["proposedAction"] is None


@pytest.mark.parametrize("text", ["Hello", "Thanks", "OK"])
async def test_greeting_or_agreement_is_accepted_as_the_text_of_a_message(workspace, text):
    await ask_assistant(workspace.member, "Send a message to Piotr")

    assert get_parameters(await ask_assistant(workspace.member, text))["text"] == text


async def test_question_older_than_an_hour_offers_no_choices(workspace):
    await create_task(workspace.member, performerId=workspace.member.id)
    await ask_assistant(workspace.member, "Start the timer")
    await backdate_conversation(workspace.member, timedelta(minutes=61))

    [question, _] = await list_history(workspace.member)

    assert (question["expectsAnswer"], question["choices"]) == (False, [])


async def test_unknown_request_gets_the_list_of_abilities(workspace):
    reply = await ask_assistant(workspace.member, "Order a pizza")

    assert reply["text"].startswith("I did not understand that. I can show")


@pytest.mark.parametrize(
    "text",
    [
        "?!",
        "Meet Piotr tomorrow at 25:70",
        "Meet Piotr tomorrow at 11 for 99999999999 hours",
        "Meet Piotr tomorrow from 15 to 14",
        "Meet Piotr on 31 December 2200 at 23:45",
        "Request vacation from 1 May 9999 to 2 May 9999",
        "Request vacation from 14 May 2027 to 10 May 2027",
        "Create a task " + "long " * 100,
        "Complete %_{0}",
    ],
)
async def test_bad_input_gets_an_answer_without_a_proposal(workspace, text):
    assert (await ask_assistant(workspace.member, text))["proposedAction"] is None


async def test_repeated_message_id_returns_the_same_reply(workspace):
    message_id = str(uuid4())

    replies = [
        await ask_assistant(workspace.member, "Create a task to order paper", id=message_id) for _ in range(2)
    ]

    assert replies[0] == replies[1]
    assert [message["role"] for message in await list_history(workspace.member)] == ["assistant", "user"]


async def test_history_is_private(workspace):
    await ask_assistant(workspace.member, "What is overdue?")

    assert await list_history(workspace.admin) == []


async def test_clearing_the_history_keeps_other_members_messages(workspace):
    for client in (workspace.member, workspace.colleague):
        await ask_assistant(client, "What is overdue?")

    await workspace.member.fetch_json("DELETE", "/assistant/messages")

    assert [len(await list_history(client)) for client in (workspace.member, workspace.colleague)] == [0, 2]


async def test_it_means_no_task_after_an_hour(workspace):
    await ask_and_confirm(workspace.member, "Create a task to order paper")
    await backdate_conversation(workspace.member, timedelta(minutes=61))

    assert (await ask_assistant(workspace.member, "Mark it as done"))["text"] == "Which task do you mean?"
