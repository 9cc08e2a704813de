from datetime import timedelta

from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.core.schemas import Locale
from crewday.tasks.models import Task
from tests.assistant.factories import ask_assistant, list_link_labels
from tests.assistant.phrase_sets import NOW
from tests.calendar.factories import create_absence, create_approved_absence, create_meeting
from tests.chats.factories import create_personal_chat
from tests.clients.factories import create_client
from tests.day_plan.factories import TUESDAY, create_planned_task
from tests.messages.factories import send_message
from tests.projects.factories import create_project_task, log_minutes
from tests.tasks.factories import create_task


async def test_plan_lists_todays_tasks(workspace):
    await create_planned_task(workspace.member, TUESDAY, 90)

    reply = await ask_assistant(workspace.member, "What is my plan?")

    assert reply["text"] == "Your plan for today has one task and takes 1 h 30 min."


async def test_overdue_tasks_are_the_members_own_past_deadlines(workspace):
    member = workspace.member
    task = await create_task(member, title="Late", performerId=member.id, deadline="2027-04-30")
    await create_task(member, performerId=member.id, deadline=TUESDAY)
    await create_task(member, performerId=workspace.colleague.id, deadline="2027-04-30")

    [link] = (await ask_assistant(member, "What is overdue?"))["links"]

    assert (link["screen"], link["params"]) == ("Task", {"taskId": task["id"]})


async def test_tasks_of_archived_boards_are_not_listed(workspace):
    await create_task(workspace.member, performerId=workspace.member.id, deadline="2027-04-30")
    await workspace.manager.fetch_json("DELETE", f"/boards/{workspace.board_id}")

    assert (await ask_assistant(workspace.member, "What is overdue?"))["links"] == []


async def test_tasks_are_filtered_by_client(workspace):
    client = await create_client(workspace.admin, name="Baltic Foods")
    await create_task(workspace.admin, title="Menu", clientId=client["id"])
    await create_task(workspace.admin)

    assert list_link_labels(await ask_assistant(workspace.member, "Tasks for Baltic")) == ["Menu"]


async def test_tasks_are_filtered_by_project(workspace):
    task = await create_project_task(workspace.admin)
    await create_task(workspace.admin, title="Other")

    assert list_link_labels(await ask_assistant(workspace.member, "Online shop tasks")) == [task["title"]]


async def test_answer_is_in_the_members_language_with_its_plural(workspace):
    member = await workspace.add_member(locale=Locale.UK)
    for _ in range(5):
        await create_task(member, performerId=member.id)

    assert (await ask_assistant(member, "my tasks"))["text"] == "Є 5 відкритих завдань."


async def test_logged_time_is_summed_for_the_period(workspace):
    task = await create_task(workspace.member)
    await log_minutes(workspace.member, task, 75, "2027-05-03T09:00:00Z")
    await log_minutes(workspace.member, task, 30, "2027-05-04T08:00:00Z")

    reply = await ask_assistant(workspace.member, "How much did I log yesterday?")

    assert reply["text"] == "You logged 1 h 15 min (yesterday)."


async def test_member_gets_no_total_of_a_colleagues_time(workspace):
    reply = await ask_assistant(workspace.member, "How much did Tomasz log?")

    assert reply["text"].startswith("I can total a colleague’s time only")


async def test_manager_gets_the_total_of_a_member_of_their_department(workspace):
    await log_minutes(workspace.colleague, await create_task(workspace.colleague), 30, "2027-05-04T08:00:00Z")

    reply = await ask_assistant(workspace.manager, "How much did Tomasz log?")

    assert reply["text"] == "Tomasz Baran logged 30 min (today)."


async def test_next_meeting_skips_those_that_started(workspace):
    await create_meeting(workspace.member, start="2027-05-04T09:00:00Z", end="2027-05-04T11:00:00Z")
    await create_meeting(
        workspace.member, title="Review", start="2027-05-05T09:00:00Z", end="2027-05-05T10:00:00Z"
    )

    assert list_link_labels(await ask_assistant(workspace.member, "When is my next meeting?")) == ["Review"]


async def test_only_approved_absences_count_as_away(workspace):
    await create_approved_absence(workspace.colleague, TUESDAY, TUESDAY, absenceType="sick_leave")
    await create_absence(workspace.member, TUESDAY, TUESDAY)

    assert (await ask_assistant(workspace.member, "Who is away?"))["text"] == "Away (today): Tomasz Baran."


async def test_free_slot_avoids_everyones_meetings(workspace):
    await create_meeting(workspace.member, start="2027-05-05T09:00:00Z", end="2027-05-05T11:00:00Z")
    await create_meeting(workspace.manager, start="2027-05-05T11:30:00Z", end="2027-05-05T16:00:00Z")

    reply = await ask_assistant(workspace.member, "Find an hour with Piotr tomorrow")

    assert list_link_labels(reply) == ["tomorrow, 16:00–18:00"]


async def test_free_slot_skips_days_of_absence(workspace):
    await create_approved_absence(workspace.manager, "2027-05-05", "2027-05-05")

    assert (await ask_assistant(workspace.member, "Find an hour with Piotr tomorrow"))["links"] == []


async def test_digest_has_unread_chats_and_task_changes(workspace):
    await send_message(workspace.manager, await create_personal_chat(workspace.manager, workspace.member))
    await create_task(workspace.manager, performerId=workspace.member.id)
    await create_task(workspace.member, title="Written by the member")

    reply = await ask_assistant(workspace.member, "What did I miss?")

    assert [(link["label"], link["detail"]) for link in reply["links"]] == [
        ("Piotr Nowak", "1 unread · Good morning"),
        ("Checkout page layout", "new"),
    ]


async def test_search_ignores_case_endings(workspace):
    await create_task(workspace.member, title="Umowa dostawy")

    assert list_link_labels(await ask_assistant(workspace.member, "Znajdź umowę")) == ["Umowa dostawy"]


async def test_digest_omits_tasks_that_were_done_earlier(workspace):
    task = await create_task(workspace.manager, performerId=workspace.member.id, status="done")
    async with begin_transaction() as session:
        await session.execute(update(Task).filter_by(id=task["id"]).values(done_at=NOW - timedelta(days=30)))

    assert (await ask_assistant(workspace.member, "What did I miss?"))["links"] == []
