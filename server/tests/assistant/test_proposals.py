from tests.assistant.factories import ask_and_confirm, ask_assistant, get_parameters
from tests.calendar.factories import create_meeting, fetch_calendar
from tests.chats.factories import create_team_chat
from tests.day_plan.factories import TUESDAY, create_planned_task
from tests.messages.factories import list_messages
from tests.tasks.factories import create_task


async def fetch_result_task(client, action):
    return await client.fetch_json("GET", f"/tasks/{action['result']['params']['taskId']}")


async def create_own_task(client, title, **fields):
    return await create_task(client, title=title, performerId=client.id, **fields)


def list_planned_minutes(reply):
    return [(item["task"]["name"], item["plannedMin"]) for item in get_parameters(reply)["items"]]


async def test_confirmed_task_is_created(workspace):
    action = await ask_and_confirm(workspace.member, "Add a task for Tomasz: order paper by Friday")

    task = await fetch_result_task(workspace.member, action)
    assert (task["title"], task["performerId"], task["deadline"]) == (
        "Order paper",
        workspace.colleague.id,
        "2027-05-07",
    )


async def test_confirmed_assignment_sets_the_performer(workspace):
    await create_task(workspace.member)

    action = await ask_and_confirm(workspace.member, "Assign checkout page to Tomasz")

    assert (await fetch_result_task(workspace.member, action))["performerId"] == workspace.colleague.id


async def test_confirmed_rescheduling_sets_the_deadline(workspace):
    await create_task(workspace.member)

    action = await ask_and_confirm(workspace.member, "Move checkout page to tomorrow")

    assert (await fetch_result_task(workspace.member, action))["deadline"] == "2027-05-05"


async def test_confirmed_completion_moves_the_task_to_done(workspace):
    await create_task(workspace.member)

    action = await ask_and_confirm(workspace.member, "Mark checkout page as done")

    assert (await fetch_result_task(workspace.member, action))["status"] == "done"


async def test_change_to_a_colleagues_task_is_not_proposed(workspace):
    await create_task(workspace.colleague)

    reply = await ask_assistant(workspace.member, "Mark checkout page as done")

    assert reply["proposedAction"] is None
    assert reply["text"].startswith("Only its creator")


async def test_confirmed_timer_runs(workspace):
    task = await create_task(workspace.member)

    await ask_and_confirm(workspace.member, "Start the timer on checkout page")

    [entry] = (await workspace.member.fetch_json("GET", "/time-entries"))["items"]
    assert (entry["taskId"], entry["stoppedAt"]) == (task["id"], None)


async def test_timer_proposal_names_the_timer_that_it_stops(workspace):
    await create_task(workspace.member)
    await create_task(workspace.member, title="Sales report")
    await ask_and_confirm(workspace.member, "Start the timer on checkout page")

    reply = await ask_assistant(workspace.member, "Start the timer on sales report")

    assert get_parameters(reply)["runningTask"]["name"] == "Checkout page layout"


async def test_confirmed_meeting_is_in_the_members_time_zone(workspace):
    organiser = await workspace.add_member(time_zone="Europe/Kyiv")

    await ask_and_confirm(organiser, "Set up an hour with Piotr tomorrow at 11")

    [meeting] = (await fetch_calendar(workspace.manager, "2027-05-05", "2027-05-05"))["meetings"]
    assert (meeting["start"], meeting["end"]) == ("2027-05-05T08:00:00Z", "2027-05-05T09:00:00Z")


async def test_meeting_proposal_names_who_is_busy(workspace):
    await create_meeting(workspace.manager, start="2027-05-05T11:00:00Z", end="2027-05-05T12:00:00Z")

    reply = await ask_assistant(workspace.member, "Meet Piotr and Olena tomorrow at 11")

    assert reply["text"] == "Busy or away then: Piotr Nowak. Shall I add this anyway?"


async def test_confirmed_absence_is_requested(workspace):
    await ask_and_confirm(workspace.member, "Request vacation from 10 to 14 May")

    [absence] = (await fetch_calendar(workspace.member, "2027-05-01", "2027-05-31"))["absences"]
    assert (absence["startDate"], absence["endDate"], absence["absenceStatus"]) == (
        "2027-05-10",
        "2027-05-14",
        "requested",
    )


async def test_confirmed_message_reaches_a_new_personal_chat(workspace):
    action = await ask_and_confirm(workspace.member, "Tell Piotr that the files are ready")

    [message] = await list_messages(workspace.manager, {"id": action["result"]["params"]["chatId"]})
    assert (message["text"], message["senderId"]) == ("The files are ready", workspace.member.id)


async def test_confirmed_message_reaches_a_team_chat(workspace):
    chat = await create_team_chat(workspace.member, workspace.manager)

    await ask_and_confirm(workspace.member, "Post in the Design chat: lunch?")

    assert (await list_messages(workspace.manager, chat))[-1]["text"] == "Lunch?"


async def test_day_plan_fits_tasks_around_meetings_by_deadline(workspace):
    member = workspace.member
    await create_meeting(member, start="2027-05-04T12:00:00Z", end="2027-05-04T16:00:00Z")
    await create_planned_task(member, TUESDAY, 60)
    await create_own_task(member, "No deadline", estimateMin=30)
    await create_own_task(member, "Too long", estimateMin=240, deadline="2027-05-10")
    await create_own_task(member, "Overdue", estimateMin=120, deadline="2027-05-03")

    reply = await ask_assistant(member, "Plan my day")

    assert list_planned_minutes(reply) == [("Overdue", 120), ("No deadline", 30)]


async def test_urgent_task_that_does_not_fit_gets_the_remaining_time(workspace):
    await create_meeting(workspace.member, start="2027-05-04T09:00:00Z", end="2027-05-04T15:00:00Z")
    await create_own_task(workspace.member, "Urgent", estimateMin=600, deadline=TUESDAY)

    assert list_planned_minutes(await ask_assistant(workspace.member, "Plan my day")) == [("Urgent", 120)]


async def test_earliest_deadline_gets_the_remaining_time_if_no_task_fits(workspace):
    await create_own_task(workspace.member, "Later", estimateMin=900, deadline="2027-06-20")
    await create_own_task(workspace.member, "Sooner", estimateMin=900, deadline="2027-05-20")

    reply = await ask_assistant(workspace.member, "Plan my day")

    assert [title for title, _ in list_planned_minutes(reply)] == ["Sooner"]


async def test_day_plan_omits_tasks_of_archived_boards(workspace):
    await create_own_task(workspace.member, "Sales report")
    await workspace.manager.fetch_json("DELETE", f"/boards/{workspace.board_id}")

    assert (await ask_assistant(workspace.member, "Plan my day"))["proposedAction"] is None


async def test_confirmed_day_plan_is_saved(workspace):
    await create_own_task(workspace.member, "Sales report", estimateMin=45)

    await ask_and_confirm(workspace.member, "Plan my day")

    assert (await workspace.member.fetch_json("GET", f"/day-plan/{TUESDAY}"))["plannedMinutes"] == 45


async def test_delay_counts_from_the_current_deadline(workspace):
    await create_task(workspace.member, deadline="2027-05-10")

    reply = await ask_assistant(workspace.member, "Postpone checkout page by a week")

    assert get_parameters(reply)["deadline"] == "2027-05-17"


async def test_delay_past_the_last_supported_year_is_not_proposed(workspace):
    await create_task(workspace.member, deadline="2200-12-31")

    reply = await ask_assistant(workspace.member, "Postpone checkout page by a week")

    assert reply["proposedAction"] is None
