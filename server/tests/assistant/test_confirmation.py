import asyncio
from datetime import timedelta

from sqlalchemy import update

from crewday.assistant.history import ACTION_LIFETIME
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.members.models import Member, Role
from tests.assistant.factories import ask_assistant, backdate_conversation, post_confirmation
from tests.calendar.factories import create_approved_absence
from tests.tasks.factories import create_task, patch_task

NEW_TASK_REQUEST = "Create a task to order paper"


async def count_tasks(client):
    return len((await client.fetch_json("GET", "/tasks"))["items"])


async def test_simultaneous_confirmations_apply_once(workspace):
    reply = await ask_assistant(workspace.member, NEW_TASK_REQUEST)

    responses = await asyncio.gather(*(post_confirmation(workspace.member, reply) for _ in range(3)))

    assert len({response.json()["result"]["params"]["taskId"] for response in responses}) == 1
    assert await count_tasks(workspace.member) == 1


async def test_admin_cannot_confirm_another_members_proposal(workspace):
    reply = await ask_assistant(workspace.member, NEW_TASK_REQUEST)

    assert (await post_confirmation(workspace.admin, reply)).status_code == 404


async def test_expired_proposal_is_refused(workspace):
    reply = await ask_assistant(workspace.member, NEW_TASK_REQUEST)
    await backdate_conversation(workspace.member, ACTION_LIFETIME + timedelta(seconds=1))

    assert (await post_confirmation(workspace.member, reply)).json()["code"] == "action_expired"


async def test_dismissed_proposal_is_refused(workspace):
    reply = await ask_assistant(workspace.member, NEW_TASK_REQUEST)
    await workspace.member.fetch_json("POST", f"/assistant/actions/{reply['id']}/dismiss")

    assert (await post_confirmation(workspace.member, reply)).json()["code"] == "action_closed"


async def test_confirmed_proposal_cannot_be_dismissed(workspace):
    reply = await ask_assistant(workspace.member, NEW_TASK_REQUEST)
    await post_confirmation(workspace.member, reply)

    response = await workspace.member.post(f"/assistant/actions/{reply['id']}/dismiss")

    assert response.json()["code"] == "action_closed"


async def test_proposal_for_a_task_that_changed_is_refused(workspace):
    task = await create_task(workspace.member)
    reply = await ask_assistant(workspace.member, "Move checkout page to Friday")
    await patch_task(workspace.manager, task, deadline="2027-05-20")

    assert (await post_confirmation(workspace.member, reply)).json()["code"] == "action_outdated"


async def test_permission_is_checked_again(workspace):
    await create_task(workspace.member)
    reply = await ask_assistant(workspace.manager, "Complete checkout page")
    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=workspace.manager.id).values(role=Role.MEMBER))

    assert (await post_confirmation(workspace.manager, reply)).status_code == 403


async def test_absence_overlap_is_checked_again(workspace):
    reply = await ask_assistant(workspace.member, "Request vacation from 10 to 14 May")
    await create_approved_absence(workspace.member, "2027-05-14", "2027-05-15")

    assert (await post_confirmation(workspace.member, reply)).json()["code"] == "absence_overlap"


async def test_timer_that_started_after_the_proposal_is_not_stopped(workspace):
    await create_task(workspace.member)
    other_task = await create_task(workspace.member, title="Sales report")
    reply = await ask_assistant(workspace.member, "Start the timer on checkout page")
    entry = {"taskId": other_task["id"], "startedAt": get_now().isoformat()}
    await workspace.member.fetch_json("POST", "/time-entries", entry)

    assert (await post_confirmation(workspace.member, reply)).json()["code"] == "action_outdated"


async def test_day_plan_with_a_task_that_was_completed_since_is_refused(workspace):
    task = await create_task(workspace.member, performerId=workspace.member.id)
    reply = await ask_assistant(workspace.member, "Plan my day")
    await patch_task(workspace.member, task, status="done")

    assert (await post_confirmation(workspace.member, reply)).json().get("code") == "action_outdated"


async def test_meeting_whose_end_has_passed_is_refused(workspace, clock):
    reply = await ask_assistant(workspace.member, "Meet Piotr today from 10:01 to 10:06")
    clock.shift(timedelta(minutes=7))

    assert (await post_confirmation(workspace.member, reply)).json().get("code") == "action_outdated"
