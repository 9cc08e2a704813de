from urllib.parse import quote

import pytest

from crewday.core.schemas import Locale
from tests.invoices.factories import create_draft, run_action, set_time_zone
from tests.projects.factories import create_project, create_project_task, log_minutes
from tests.reports.factories import download_sheets
from tests.support.queries import capture_queries
from tests.tasks.factories import create_task, patch_task


@pytest.fixture
async def task(workspace):
    return await create_project_task(workspace.admin, name="Фірмовий стиль")


async def read_report(member, project_id, **params):
    return await member.fetch_json("GET", f"/projects/{project_id}/report", params=params)


async def test_report_sums_by_person_and_by_task(workspace, task):
    other_task = await create_task(workspace.admin, projectId=task["projectId"], title="Basket")
    await log_minutes(workspace.member, task, 30)
    await log_minutes(workspace.member, other_task, 60)
    await log_minutes(workspace.colleague, task, 15, billable=False)

    report = await read_report(workspace.member, task["projectId"])

    assert (report["totalMinutes"], report["billableMinutes"]) == (105, 90)
    assert [(row["name"], row["minutes"]) for row in report["byMember"]] == [
        ("Anna Shevchuk", 90),
        ("Tomasz Baran", 15),
    ]
    assert [(row["title"], row["minutes"]) for row in report["byTask"]] == [
        ("Basket", 60),
        (task["title"], 45),
    ]


async def test_entry_across_midnight_counts_once_on_its_start_date(workspace, task):
    await set_time_zone(workspace, "Europe/Warsaw")
    await log_minutes(workspace.member, task, 90, "2027-05-03T23:30:00+02:00")

    report = await read_report(workspace.member, task["projectId"])

    assert report["byDay"] == [{"date": "2027-05-03", "minutes": 90}]


@pytest.mark.parametrize("time_zone", ["Europe/Kiev", "CET"])
async def test_dates_follow_summer_time_under_an_old_zone_name(workspace, task, time_zone):
    await set_time_zone(workspace, time_zone)
    await log_minutes(workspace.member, task, 10, "2027-05-03T22:30:00Z")

    assert (await read_report(workspace.member, task["projectId"]))["byDay"][0]["date"] == "2027-05-04"


async def test_period_includes_both_of_its_ends(workspace, task):
    for day in range(1, 5):
        await log_minutes(workspace.member, task, 10, f"2027-05-0{day}T12:00:00Z")

    report = await read_report(
        workspace.member, task["projectId"], periodFrom="2027-05-02", periodTo="2027-05-03"
    )

    assert [row["date"] for row in report["byDay"]] == ["2027-05-02", "2027-05-03"]


async def test_reversed_period_is_a_field_error(workspace, task):
    params = {"periodFrom": "2027-05-02", "periodTo": "2027-05-01"}

    response = await workspace.member.get(f"/projects/{task['projectId']}/report", params=params)

    assert response.json()["fields"] == {"periodTo": "before_start"}


async def test_moving_a_task_moves_only_its_unbilled_time(workspace, task):
    await log_minutes(workspace.member, task, 60)
    await run_action(workspace.admin, await create_draft(workspace.admin, task), "issue")
    await log_minutes(workspace.member, task, 15)
    new_project = await create_project(workspace.admin)

    await patch_task(workspace.admin, task, projectId=new_project["id"])

    assert (await read_report(workspace.member, task["projectId"]))["totalMinutes"] == 60
    assert (await read_report(workspace.member, new_project["id"]))["totalMinutes"] == 15


async def test_project_total_equals_its_report_after_a_billed_task_moved(workspace, task):
    await log_minutes(workspace.member, task, 60)
    await run_action(workspace.admin, await create_draft(workspace.admin, task), "issue")
    await patch_task(workspace.admin, task, projectId=(await create_project(workspace.admin))["id"])

    project = await workspace.member.fetch_json("GET", f"/projects/{task['projectId']}")

    assert (
        project["loggedMinutes"] == (await read_report(workspace.member, project["id"]))["totalMinutes"] == 60
    )


async def test_deleted_task_stays_in_the_report(workspace, task):
    await log_minutes(workspace.member, task, 30)
    await workspace.admin.fetch_json("DELETE", f"/tasks/{task['id']}")

    [row] = (await read_report(workspace.member, task["projectId"]))["byTask"]

    assert (row["isDeleted"], row["minutes"]) == (True, 30)


async def test_report_needs_no_query_per_entry(workspace, task):
    for member in [workspace.member, workspace.colleague, workspace.manager]:
        await log_minutes(member, task, 30)

    with capture_queries() as statements:
        await read_report(workspace.member, task["projectId"])

    assert len(statements) == 6


async def test_export_is_in_the_callers_language(workspace, task):
    await log_minutes(workspace.member, task, 90)
    reader = await workspace.add_member(locale=Locale.PL)

    sheets = await download_sheets(reader, f"/projects/{task['projectId']}/report")

    assert sheets["Według osób"] == [
        ("Osoba", "Minuty", "Godziny"),
        ("Anna Shevchuk", 90, 1.5),
        ("Razem", 90, 1.5),
    ]


async def test_export_keeps_a_non_ascii_file_name(workspace, task):
    response = await workspace.member.get(f"/projects/{task['projectId']}/report/xlsx")

    assert response.headers["content-disposition"].endswith(quote("Фірмовий стиль.xlsx"))
