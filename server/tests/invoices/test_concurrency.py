import asyncio

from tests.invoices.factories import create_draft, create_draft_of_new_project
from tests.projects.factories import create_project_task, log_minutes
from tests.time_entries.factories import format_instant

REQUEST_COUNT = 8


async def issue_simultaneously(admin, drafts):
    return await asyncio.gather(*(admin.post(f"/invoices/{draft['id']}/issue") for draft in drafts))


def list_sequence_numbers(responses):
    return sorted(int(response.json()["number"][-4:]) for response in responses if response.is_success)


async def test_simultaneous_issues_get_unique_gapless_numbers(workspace):
    drafts = [await create_draft_of_new_project(workspace.admin) for _ in range(REQUEST_COUNT)]

    responses = await issue_simultaneously(workspace.admin, drafts)

    assert list_sequence_numbers(responses) == list(range(1, REQUEST_COUNT + 1))


async def test_one_of_several_drafts_of_the_same_time_is_issued(workspace, task, entry):
    drafts = [await create_draft(workspace.admin, task) for _ in range(REQUEST_COUNT)]

    responses = await issue_simultaneously(workspace.admin, drafts)

    assert sorted(response.status_code for response in responses) == [200] + [409] * (REQUEST_COUNT - 1)


async def test_refused_issues_leave_no_gap(workspace):
    drafts = [await create_draft_of_new_project(workspace.admin) for _ in range(4)]

    responses = await issue_simultaneously(workspace.admin, drafts * 2)

    assert list_sequence_numbers(responses) == [1, 2, 3, 4]


async def test_either_an_edit_or_a_simultaneous_issue_succeeds(workspace):
    for _ in range(REQUEST_COUNT):
        task = await create_project_task(workspace.admin)
        entry = await log_minutes(workspace.member, task, 30)
        draft = await create_draft(workspace.admin, task)
        edit = {"stoppedAt": format_instant("11:00"), "updatedAt": entry["updatedAt"]}

        responses = await asyncio.gather(
            workspace.admin.post(f"/invoices/{draft['id']}/issue"),
            workspace.member.patch(f"/time-entries/{entry['id']}", json=edit),
        )

        assert sorted(response.status_code for response in responses) == [200, 409]
