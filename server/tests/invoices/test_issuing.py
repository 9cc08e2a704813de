from datetime import UTC, datetime

import pytest
import time_machine

from crewday.members.models import Role
from tests.clients.factories import create_client, patch_client
from tests.invoices.factories import (
    create_draft,
    create_draft_of_new_project,
    create_issued_invoice,
    patch_entries,
    patch_settings,
    post_draft,
    run_action,
    set_time_zone,
)
from tests.projects.factories import create_project, log_minutes, patch_project
from tests.tasks.factories import patch_task
from tests.time_entries.factories import format_instant


async def patch_record(admin, path, **fields):
    record = await admin.fetch_json("GET", path)
    await admin.fetch_json("PATCH", path, {"updatedAt": record["updatedAt"], **fields})


async def assert_issue_is_refused(admin, draft):
    response = await admin.post(f"/invoices/{draft['id']}/issue")
    assert (response.status_code, response.json()["code"]) == (409, "invoice_stale")


async def issue_at(workspace, instant):
    """Issue an invoice with the clock at `instant`, as an Admin whose token is valid then."""
    with time_machine.travel(instant):
        return await create_issued_invoice(await workspace.add_member(Role.ADMIN))


def get_sequence_text(invoice):
    return invoice["number"].rsplit("-", 1)[1]


async def test_issuing_marks_the_entries_billed(workspace, entry, draft):
    await run_action(workspace.admin, draft, "issue")

    billed_entry = await workspace.member.fetch_json("GET", f"/time-entries/{entry['id']}")

    assert (billed_entry["billed"], billed_entry["invoiceId"]) == (True, draft["id"])


async def test_second_generation_has_nothing_to_bill(workspace, task, draft):
    await run_action(workspace.admin, draft, "issue")

    assert (await post_draft(workspace.admin, task)).json()["code"] == "nothing_to_bill"


async def test_voiding_releases_the_entries(workspace, task, draft):
    await run_action(workspace.admin, draft, "issue")

    await run_action(workspace.admin, draft, "void")

    assert (await create_draft(workspace.admin, task))["lines"] == draft["lines"]


async def test_reopening_a_paid_invoice_restores_the_issued_one(workspace, draft):
    issued = await run_action(workspace.admin, draft, "issue")
    await run_action(workspace.admin, draft, "pay")

    reopened = await run_action(workspace.admin, draft, "reopen")

    assert reopened == issued | {"updatedAt": reopened["updatedAt"]}


async def test_reopened_invoice_keeps_its_entries_billed(workspace, task, draft):
    for action in ["issue", "pay", "reopen"]:
        await run_action(workspace.admin, draft, action)

    assert (await post_draft(workspace.admin, task)).json()["code"] == "nothing_to_bill"


async def test_voided_number_is_not_reused(workspace):
    invoices = [await create_issued_invoice(workspace.admin) for _ in range(3)]
    await run_action(workspace.admin, invoices[1], "void")

    invoices.append(await create_issued_invoice(workspace.admin))

    assert [get_sequence_text(invoice) for invoice in invoices] == ["0001", "0002", "0003", "0004"]


async def test_each_workspace_has_its_own_numbers(workspace, other_workspace):
    await create_issued_invoice(other_workspace.admin)

    assert get_sequence_text(await create_issued_invoice(workspace.admin)) == "0001"


async def test_numbers_restart_at_new_year_in_the_workspaces_zone(workspace):
    await set_time_zone(workspace, "Europe/Kyiv")
    await patch_settings(workspace.admin, startingNumber=120)

    last_invoice = await issue_at(workspace, datetime(2030, 12, 31, 21, 30, tzinfo=UTC))
    first_invoice = await issue_at(workspace, datetime(2030, 12, 31, 22, 30, tzinfo=UTC))

    assert (last_invoice["number"], first_invoice["number"]) == ("INV-2030-0120", "INV-2031-0001")


async def test_starting_number_is_fixed_by_the_first_invoice(workspace):
    await create_issued_invoice(workspace.admin)

    response = await patch_settings(workspace.admin, startingNumber=50)

    assert (response.status_code, response.json()["fields"]) == (409, {"startingNumber": "numbering_started"})


async def test_due_date_follows_the_payment_term(workspace):
    await patch_settings(workspace.admin, paymentTermDays=30)

    invoice = await issue_at(workspace, datetime(2020, 3, 2, 12, tzinfo=UTC))

    assert (invoice["issueDate"], invoice["dueDate"]) == ("2020-03-02", "2020-04-01")


async def test_only_an_unpaid_invoice_past_its_due_date_is_overdue(workspace):
    await patch_settings(workspace.admin, paymentTermDays=0)
    overdue_invoice = await issue_at(workspace, datetime(2020, 3, 2, tzinfo=UTC))
    await run_action(workspace.admin, await issue_at(workspace, datetime(2020, 3, 2, tzinfo=UTC)), "pay")
    await create_issued_invoice(workspace.admin)

    page = await workspace.admin.fetch_json("GET", "/invoices", params={"isOverdue": True})

    assert page["items"] == [page["items"][0] | {"id": overdue_invoice["id"], "isOverdue": True}]


async def test_pages_list_drafts_first_then_the_highest_number(workspace, draft):
    invoices = [await create_issued_invoice(workspace.admin) for _ in range(2)]

    first_page = await workspace.admin.fetch_json("GET", "/invoices", params={"limit": 1})
    second_page = await workspace.admin.fetch_json(
        "GET", "/invoices", params={"cursor": first_page["nextCursor"]}
    )

    ids = [invoice["id"] for invoice in first_page["items"] + second_page["items"]]
    assert ids == [draft["id"], invoices[1]["id"], invoices[0]["id"]]


@pytest.mark.parametrize("fields", [{"stoppedAt": format_instant("09:45")}, {"billable": False}])
async def test_edited_entry_refuses_the_issue(workspace, entry, draft, fields):
    await patch_record(workspace.member, f"/time-entries/{entry['id']}", **fields)

    await assert_issue_is_refused(workspace.admin, draft)


async def test_deleted_entry_refuses_the_issue(workspace, entry, draft):
    await workspace.member.fetch_json("DELETE", f"/time-entries/{entry['id']}")

    await assert_issue_is_refused(workspace.admin, draft)


async def test_added_entry_refuses_the_issue(workspace, task, draft):
    await log_minutes(workspace.colleague, task, 15)

    await assert_issue_is_refused(workspace.admin, draft)


async def test_entry_billed_by_another_draft_refuses_the_issue(workspace, task, draft):
    await run_action(workspace.admin, await create_draft(workspace.admin, task), "issue")

    await assert_issue_is_refused(workspace.admin, draft)


async def test_task_moved_to_another_project_refuses_the_issue(workspace, task, draft):
    await patch_task(workspace.admin, task, projectId=(await create_project(workspace.admin))["id"])

    await assert_issue_is_refused(workspace.admin, draft)


async def test_changed_rate_refuses_the_issue(workspace, task, draft):
    await patch_record(workspace.admin, f"/projects/{task['projectId']}", hourlyRate="50")

    await assert_issue_is_refused(workspace.admin, draft)


async def test_draft_edited_after_the_previewed_version_refuses_the_issue(workspace, draft):
    await run_action(workspace.admin, draft, "refresh")

    response = await workspace.admin.post(
        f"/invoices/{draft['id']}/issue", json={"updatedAt": draft["updatedAt"]}
    )

    assert response.json()["code"] == "invoice_stale"


async def test_change_to_an_excluded_entry_does_not_refuse_the_issue(workspace, task, entry):
    await log_minutes(workspace.member, task, 60)
    draft = await create_draft(workspace.admin, task)
    await patch_entries(workspace.admin, draft, timeEntryIds=[entry["id"]])
    await workspace.member.fetch_json("DELETE", f"/time-entries/{entry['id']}")

    assert (await run_action(workspace.admin, draft, "issue"))["total"] == "40.00"


async def test_refreshed_draft_is_issued_with_the_changes(workspace, task, draft):
    await log_minutes(workspace.colleague, task, 15)

    await run_action(workspace.admin, draft, "refresh")

    assert (await run_action(workspace.admin, draft, "issue"))["total"] == "30.00"


async def test_issued_invoice_ignores_later_edits(workspace):
    admin = workspace.admin
    client = await create_client(admin, address="Długa 1, Gdańsk")
    invoice = await run_action(
        admin, await create_draft_of_new_project(admin, clientId=client["id"]), "issue"
    )
    project = await admin.fetch_json("GET", f"/projects/{invoice['projectId']}")

    await patch_project(admin, project, name="Renamed", hourlyRate="99", currency="PLN", clientId=None)
    await patch_client(admin, client, name="Renamed", address="Elsewhere")
    await patch_record(admin, f"/tasks/{invoice['lines'][0]['taskId']}", title="Renamed")
    await patch_settings(admin, legalName="Renamed", taxRate="23", paymentTermDays=1)

    assert await admin.fetch_json("GET", f"/invoices/{invoice['id']}") == invoice


@pytest.mark.parametrize(
    ("actions", "method", "suffix"),
    [
        ([], "POST", "/pay"),
        ([], "POST", "/void"),
        (["issue"], "POST", "/issue"),
        (["issue"], "POST", "/refresh"),
        (["issue"], "DELETE", ""),
        (["issue", "pay"], "POST", "/void"),
        (["issue", "void"], "POST", "/pay"),
        ([], "POST", "/reopen"),
        (["issue"], "POST", "/reopen"),
        (["issue", "void"], "POST", "/reopen"),
    ],
)
async def test_action_in_the_wrong_status_is_refused(workspace, draft, actions, method, suffix):
    for action in actions:
        await run_action(workspace.admin, draft, action)

    response = await workspace.admin.request(method, f"/invoices/{draft['id']}{suffix}")

    assert (response.status_code, response.json()["code"]) == (409, "invoice_status")
