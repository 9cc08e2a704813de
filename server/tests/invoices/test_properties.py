"""Runs random sequences of previews, issues and voids against the API."""

from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.invoices.factories import post_draft
from tests.projects.factories import create_project, log_minutes
from tests.support.workspace import create_workspace
from tests.tasks.factories import create_task

TASK_COUNT = 3
DAYS = st.integers(1, 4)
ENTRIES = st.lists(
    st.tuples(st.integers(0, TASK_COUNT - 1), DAYS, st.integers(1, 600)), min_size=3, max_size=6
)
# action, first and last day of a new draft, index of the invoice to act on
STEPS = st.lists(
    st.tuples(st.sampled_from(["issue", "issue", "void", "pay", "reopen"]), DAYS, DAYS, st.integers(0, 2)),
    min_size=4,
    max_size=8,
)
RATES = st.decimals(min_value=0, max_value=2000, places=2)


async def create_logged_project(admin, hourly_rate, entries):
    project = await create_project(admin, hourlyRate=str(hourly_rate))
    tasks = [await create_task(admin, projectId=project["id"]) for _ in range(TASK_COUNT)]
    for task_index, day, minutes in entries:
        await log_minutes(admin, tasks[task_index], minutes, f"2027-05-{day:02}T09:00:00Z")
    return project


async def run_steps(admin, project, steps):
    """Each step previews a period and then acts on a recent invoice. Return the invoices' final state."""
    paths = []
    for action, *days, index in steps:
        period = {"periodFrom": f"2027-05-{min(days):02}", "periodTo": f"2027-05-{max(days):02}"}
        response = await post_draft(admin, {"projectId": project["id"]}, **period)
        assert response.status_code in (201, 422)
        if response.is_success:
            paths.insert(0, f"/invoices/{response.json()['id']}")
        if paths:
            response = await admin.post(f"{paths[index % len(paths)]}/{action}")
            assert response.status_code in (200, 409)
    return [await admin.fetch_json("GET", path) for path in paths]


@settings(max_examples=10)
@given(hourly_rate=RATES, entries=ENTRIES, steps=STEPS)
async def test_total_equals_the_sum_of_lines(app, hourly_rate, entries, steps):
    admin = (await create_workspace(app)).admin
    project = await create_logged_project(admin, hourly_rate, entries)

    invoices = await run_steps(admin, project, steps)

    totals = [Decimal(invoice["total"]) for invoice in invoices]
    assert totals == [sum(Decimal(line["amount"]) for line in invoice["lines"]) for invoice in invoices]


@settings(max_examples=20)
@given(entries=ENTRIES, steps=STEPS)
async def test_billed_plus_unbilled_minutes_equal_logged_minutes(app, entries, steps):
    admin = (await create_workspace(app)).admin
    project = await create_logged_project(admin, 40, entries)

    invoices = await run_steps(admin, project, steps)

    project = await admin.fetch_json("GET", f"/projects/{project['id']}")
    billed_minutes = sum(
        invoice["minutes"] for invoice in invoices if invoice["status"] in ("issued", "paid")
    )
    logged_minutes = sum(minutes for *_, minutes in entries)
    assert billed_minutes + project["unbilledMinutes"] == project["loggedMinutes"] == logged_minutes
