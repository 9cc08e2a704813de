import pytest

from tests.invoices.factories import (
    create_draft,
    patch_entries,
    patch_settings,
    post_draft,
    run_action,
    set_time_zone,
)
from tests.projects.factories import create_project_task, log_minutes
from tests.tasks.factories import create_task
from tests.time_entries.factories import create_entry, format_instant


@pytest.mark.parametrize(
    ("entry_minutes", "hourly_rate", "expected"),
    [
        ([30, 30, 30], "40", "60.00"),
        ([30], "32.25", "16.13"),
        ([15, 15], "27.50", "13.75"),
        ([50], "100", "83.33"),
    ],
)
async def test_entries_of_one_task_make_one_line(workspace, entry_minutes, hourly_rate, expected):
    task = await create_project_task(workspace.admin, hourlyRate=hourly_rate)
    for minutes in entry_minutes:
        await log_minutes(workspace.member, task, minutes)

    draft = await create_draft(workspace.admin, task)

    assert [(line["minutes"], line["amount"]) for line in draft["lines"]] == [(sum(entry_minutes), expected)]


async def test_total_is_the_sum_of_the_rounded_lines(workspace):
    task = await create_project_task(workspace.admin, hourlyRate="27.50")
    task_with_same_title = await create_task(workspace.admin, projectId=task["projectId"])
    await log_minutes(workspace.member, task, 15)
    await log_minutes(workspace.member, task_with_same_title, 15)

    draft = await create_draft(workspace.admin, task)

    assert ([line["amount"] for line in draft["lines"]], draft["total"]) == (["6.88", "6.88"], "13.76")


async def test_there_is_no_tax_by_default(draft):
    assert (draft["taxRate"], draft["taxAmount"], draft["grossTotal"]) == (None, "0.00", "20.00")


async def test_tax_rate_adds_tax_and_a_gross_amount(workspace, task, entry):
    await patch_settings(workspace.admin, taxRate="23")

    draft = await create_draft(workspace.admin, task)

    assert (draft["total"], draft["taxAmount"], draft["grossTotal"]) == ("20.00", "4.60", "24.60")


async def test_running_and_non_billable_entries_are_nothing_to_bill(workspace, task):
    await log_minutes(workspace.member, task, 30, billable=False)
    await create_entry(workspace.member, format_instant("12:00"), task=task)

    response = await post_draft(workspace.admin, task)

    assert (response.status_code, response.json()["code"]) == (422, "nothing_to_bill")


async def test_nothing_to_bill_leaves_no_draft(workspace, task):
    await post_draft(workspace.admin, task)

    assert (await workspace.admin.fetch_json("GET", "/invoices"))["items"] == []


async def test_time_on_a_deleted_task_is_billed(workspace, task, entry):
    await workspace.admin.fetch_json("DELETE", f"/tasks/{task['id']}")

    assert (await create_draft(workspace.admin, task))["minutes"] == 30


async def test_period_takes_entries_by_their_start_in_the_workspaces_zone(workspace, task):
    await set_time_zone(workspace, "Europe/Kyiv")
    await log_minutes(workspace.member, task, 1, "2027-04-30T23:59:00+03:00")
    await log_minutes(workspace.member, task, 10, "2027-05-01T00:00:00+03:00")
    await log_minutes(workspace.member, task, 90, "2027-05-31T23:30:00+03:00")
    await log_minutes(workspace.member, task, 1000, "2027-06-01T00:00:00+03:00")

    assert (await create_draft(workspace.admin, task))["minutes"] == 100


async def test_reversed_period_is_a_field_error(workspace, task):
    response = await post_draft(workspace.admin, task, periodTo="2027-04-30")

    assert (response.status_code, response.json()["fields"]) == (422, {"periodTo": "before_start"})


async def test_draft_has_no_number(draft):
    assert (draft["status"], draft["number"], draft["isStale"]) == ("draft", None, False)


async def test_cancelling_deletes_the_draft(workspace, draft):
    await workspace.admin.fetch_json("DELETE", f"/invoices/{draft['id']}")

    assert (await workspace.admin.get(f"/invoices/{draft['id']}")).status_code == 404


async def test_changing_the_period_replaces_the_entries(workspace, task, draft):
    await log_minutes(workspace.member, task, 45, "2027-06-02T09:00:00Z")
    body = {"periodFrom": "2027-06-01", "periodTo": "2027-06-30", "updatedAt": draft["updatedAt"]}

    changed = await workspace.admin.fetch_json("PATCH", f"/invoices/{draft['id']}", body)

    assert (changed["minutes"], changed["total"]) == (45, "30.00")


async def test_excluded_entry_is_left_for_the_next_invoice(workspace, task, entry):
    await log_minutes(workspace.member, task, 60)
    draft = await create_draft(workspace.admin, task)

    await patch_entries(workspace.admin, draft, timeEntryIds=[entry["id"]])
    invoice = await run_action(workspace.admin, draft, "issue")

    assert (invoice["total"], (await create_draft(workspace.admin, task))["total"]) == ("40.00", "20.00")


async def test_exclusion_survives_a_refresh(workspace, task, entry):
    await log_minutes(workspace.member, task, 60)
    draft = await create_draft(workspace.admin, task)
    await patch_entries(workspace.admin, draft, timeEntryIds=[entry["id"]])

    refreshed = await run_action(workspace.admin, draft, "refresh")

    assert (refreshed["minutes"], refreshed["excludedEntryCount"]) == (60, 1)


async def test_excluding_every_entry_is_refused(workspace, task, draft):
    response = await patch_entries(workspace.admin, draft, taskIds=[task["id"]])

    assert response.json()["code"] == "nothing_to_bill"
