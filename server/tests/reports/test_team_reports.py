import pytest
from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.members.models import Member
from tests.invoices.factories import create_draft, run_action
from tests.projects.factories import create_project_task, log_minutes
from tests.reports.factories import download_sheets
from tests.tasks.factories import create_task
from tests.time_entries.factories import create_entry, format_instant

TEAM_PATHS = ["/reports/department", "/reports/activity"]


@pytest.fixture
async def task(workspace):
    return await create_project_task(workspace.admin, hourlyRate="27.50")


@pytest.mark.parametrize("path", [*TEAM_PATHS, *(f"{path}/xlsx" for path in TEAM_PATHS)])
async def test_member_cannot_read_a_team_report(workspace, path):
    assert (await workspace.member.get(path)).status_code == 403


@pytest.mark.parametrize("path", TEAM_PATHS)
async def test_manager_cannot_read_another_department(workspace, path):
    response = await workspace.manager.get(path, params={"departmentId": await workspace.add_department()})

    assert response.status_code == 403


async def test_manager_sees_only_their_departments_hours(workspace, task):
    outsider = await workspace.add_member(department_id=await workspace.add_department())
    await log_minutes(outsider, task, 600)
    await log_minutes(workspace.colleague, task, 30)

    report = await workspace.manager.fetch_json("GET", "/reports/department")

    rows = [(row["name"], row["minutes"]) for row in report["byMember"]]
    assert rows == [("Tomasz Baran", 30), ("Anna Shevchuk", 0), ("Piotr Nowak", 0)]


async def test_hours_by_project_include_time_with_no_project(workspace, task):
    await log_minutes(workspace.member, task, 30)
    await log_minutes(workspace.colleague, task, 30)
    await log_minutes(workspace.member, await create_task(workspace.member), 15)

    sheets = await download_sheets(workspace.manager, "/reports/department")

    assert sheets["By project"][1:] == [("Online shop", 60, 1), ("No project", 15, 0.25), ("Total", 75, 1.25)]


async def test_activity_lists_running_timers_first(workspace, task):
    await log_minutes(workspace.member, task, 30)
    await create_entry(workspace.colleague, format_instant("09:00"), task=task)

    report = await workspace.manager.fetch_json("GET", "/reports/activity")

    rows = [(row["name"], row["projectName"]) for row in report["members"]]
    assert rows == [("Tomasz Baran", "Online shop"), ("Anna Shevchuk", None), ("Piotr Nowak", None)]


async def test_activity_export_has_the_running_timers(workspace, task):
    await create_entry(workspace.colleague, format_instant("09:00"), task=task)

    [row] = (await download_sheets(workspace.manager, "/reports/activity"))["Working now"][1:]

    assert (*row[:2], row[3].isoformat()) == ("Tomasz Baran", task["title"], "2027-05-03T09:00:00")


async def test_unbilled_amount_equals_the_invoice_total(workspace, task):
    await log_minutes(workspace.member, task, 15)
    await log_minutes(workspace.member, await create_task(workspace.admin, projectId=task["projectId"]), 15)

    [project] = (await workspace.admin.fetch_json("GET", "/reports/unbilled"))["projects"]

    assert project["amount"] == (await create_draft(workspace.admin, task))["total"] == "13.76"


@pytest.mark.parametrize(
    ("minutes", "hourly_rate", "expected"),
    [(30, "32.25", "16.13"), (2, "0.15", "0.01"), (50, "100", "83.33")],
)
async def test_unbilled_amount_rounds_half_up(workspace, minutes, hourly_rate, expected):
    await log_minutes(
        workspace.member, await create_project_task(workspace.admin, hourlyRate=hourly_rate), minutes
    )

    [project] = (await workspace.admin.fetch_json("GET", "/reports/unbilled"))["projects"]

    assert project["amount"] == expected


async def test_billed_and_non_billable_time_is_not_unbilled(workspace, task):
    await log_minutes(workspace.member, task, 30)
    await log_minutes(workspace.member, task, 30, billable=False)
    await run_action(workspace.admin, await create_draft(workspace.admin, task), "issue")

    assert (await workspace.admin.fetch_json("GET", "/reports/unbilled"))["projects"] == []


async def test_unbilled_report_lists_time_on_tasks_with_no_project(workspace):
    await log_minutes(workspace.member, await create_task(workspace.member, title="Brief"), 45)

    sheets = await download_sheets(workspace.admin, "/reports/unbilled")

    assert sheets["No project"][1] == ("Brief", 45, 0.75)


async def test_unbilled_report_of_a_project_has_only_its_time(workspace, task):
    await log_minutes(workspace.member, task, 30, "2027-05-03T09:00:00Z")
    await log_minutes(workspace.member, task, 30, "2027-06-07T09:00:00Z")
    await log_minutes(workspace.member, await create_project_task(workspace.admin), 15)
    await log_minutes(workspace.member, await create_task(workspace.member), 15)

    report = await workspace.admin.fetch_json(
        "GET", "/reports/unbilled", params={"projectId": task["projectId"]}
    )

    rows = [(row["minutes"], row["firstDate"], row["lastDate"]) for row in report["projects"]]
    assert (rows, report["tasksWithoutProject"]) == ([(60, "2027-05-03", "2027-06-07")], [])


async def test_deactivated_member_is_listed_only_with_time_in_the_period(workspace, task):
    await log_minutes(workspace.colleague, task, 30)
    async with begin_transaction() as session:
        member_ids = [workspace.colleague.id, workspace.member.id]
        await session.execute(update(Member).where(Member.id.in_(member_ids)).values(active=False))

    report = await workspace.manager.fetch_json("GET", "/reports/department")

    assert [row["name"] for row in report["byMember"]] == ["Tomasz Baran", "Piotr Nowak"]
