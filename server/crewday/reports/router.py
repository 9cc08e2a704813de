from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Response

from crewday.auth.dependencies import AdminCaller, ManagerCaller, MemberCaller
from crewday.core.clock import get_today
from crewday.core.downloads import describe_download
from crewday.core.periods import PeriodParameters
from crewday.core.routing import Session, create_router
from crewday.core.schemas import CalendarDate
from crewday.core.spreadsheets import XLSX_MEDIA_TYPE, build_workbook_response
from crewday.projects.access import get_project
from crewday.reports import sheets
from crewday.reports.department import read_activity_report, read_department_report
from crewday.reports.labels import get_labels
from crewday.reports.project import read_project_report
from crewday.reports.schemas import (
    ActivityReport,
    DepartmentReport,
    ProjectReport,
    UnbilledReport,
    WeekReport,
)
from crewday.reports.unbilled import read_unbilled_report
from crewday.reports.week import read_week_report

router = create_router("reports")

XLSX_DOWNLOAD = describe_download(XLSX_MEDIA_TYPE)


async def parse_day_in_week(
    caller: MemberCaller,
    day: Annotated[CalendarDate | None, Query(alias="date", description="Defaults to today.")] = None,
) -> date:
    return day or get_today(caller.time_zone)


DayInWeek = Annotated[date, Depends(parse_day_in_week)]
DepartmentId = Annotated[
    UUID | None, Query(alias="departmentId", description="Defaults to all members that the caller manages.")
]


@router.get("/projects/{project_id}/report")
async def get_project_report(
    session: Session, caller: MemberCaller, project_id: UUID, period: PeriodParameters
) -> ProjectReport:
    return await read_project_report(session, caller, project_id, period)


@router.get("/projects/{project_id}/report/xlsx", **XLSX_DOWNLOAD)
async def download_project_report(
    session: Session, caller: MemberCaller, project_id: UUID, period: PeriodParameters
) -> Response:
    project = await get_project(session, caller, project_id)
    report = await read_project_report(session, caller, project_id, period)
    return await build_workbook_response(
        project.name, sheets.build_project_sheets(report, get_labels(caller.locale))
    )


@router.get("/reports/week")
async def get_week_report(session: Session, caller: MemberCaller, day: DayInWeek) -> WeekReport:
    return await read_week_report(session, caller, day)


@router.get("/reports/week/xlsx", **XLSX_DOWNLOAD)
async def download_week_report(session: Session, caller: MemberCaller, day: DayInWeek) -> Response:
    labels = get_labels(caller.locale)
    report = await read_week_report(session, caller, day)
    return await build_workbook_response(labels["week"], sheets.build_week_sheets(report, labels))


@router.get("/reports/department")
async def get_department_report(
    session: Session, caller: ManagerCaller, period: PeriodParameters, department_id: DepartmentId = None
) -> DepartmentReport:
    return await read_department_report(session, caller, department_id, period)


@router.get("/reports/department/xlsx", **XLSX_DOWNLOAD)
async def download_department_report(
    session: Session, caller: ManagerCaller, period: PeriodParameters, department_id: DepartmentId = None
) -> Response:
    labels = get_labels(caller.locale)
    report = await read_department_report(session, caller, department_id, period)
    return await build_workbook_response(labels["department"], sheets.build_department_sheets(report, labels))


@router.get("/reports/activity")
async def get_activity_report(
    session: Session, caller: ManagerCaller, department_id: DepartmentId = None
) -> ActivityReport:
    return await read_activity_report(session, caller, department_id)


@router.get("/reports/activity/xlsx", **XLSX_DOWNLOAD)
async def download_activity_report(
    session: Session, caller: ManagerCaller, department_id: DepartmentId = None
) -> Response:
    labels = get_labels(caller.locale)
    report = await read_activity_report(session, caller, department_id)
    return await build_workbook_response(
        labels["activity"], sheets.build_activity_sheets(report, labels, caller.time_zone)
    )


@router.get("/reports/unbilled")
async def get_unbilled_report(
    session: Session,
    caller: AdminCaller,
    project_id: Annotated[
        UUID | None, Query(alias="projectId", description="Defaults to all projects.")
    ] = None,
) -> UnbilledReport:
    return await read_unbilled_report(session, caller, project_id)


@router.get("/reports/unbilled/xlsx", **XLSX_DOWNLOAD)
async def download_unbilled_report(session: Session, caller: AdminCaller) -> Response:
    labels = get_labels(caller.locale)
    report = await read_unbilled_report(session, caller)
    return await build_workbook_response(labels["unbilled"], sheets.build_unbilled_sheets(report, labels))
