"""Reports on the members that the caller manages: a Manager's department, or any for an Admin."""

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.core.periods import Period
from crewday.core.text_search import collate_for_locale
from crewday.departments.access import get_department
from crewday.members.access import match_managed_members
from crewday.members.models import Member
from crewday.projects.entries import PROJECT_ENTRIES
from crewday.projects.models import Project
from crewday.reports.schemas import (
    ActivityReport,
    DepartmentReport,
    MemberActivity,
    MemberProjectMinutes,
    ProjectMinutes,
)
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry
from crewday.workspaces.time_zone import get_workspace_time_zone


async def match_reported_members(
    session: AsyncSession, caller: Caller, department_id: UUID | None
) -> ColumnElement[bool]:
    is_managed = and_(Member.workspace_id == caller.workspace_id, match_managed_members(caller))
    if department_id is None:
        return is_managed
    await get_department(session, caller, department_id, field="departmentId")
    if not caller.is_admin and department_id != caller.department_id:
        raise ForbiddenError(f"Member {caller.member_id} does not manage department {department_id}")
    return and_(is_managed, Member.department_id == department_id)


def sum_by_project(members: list[MemberProjectMinutes]) -> list[ProjectMinutes]:
    minutes_by_project: Counter[tuple[UUID | None, str | None]] = Counter()
    for member in members:
        for project in member.by_project:
            minutes_by_project[project.project_id, project.name] += project.minutes
    return [
        ProjectMinutes(project_id=project_id, name=name, minutes=minutes)
        for (project_id, name), minutes in minutes_by_project.most_common()
    ]


async def read_department_report(
    session: AsyncSession, caller: Caller, department_id: UUID | None, period: Period
) -> DepartmentReport:
    """Lists every active member, and the deactivated ones who logged time in `period`."""
    is_reported = await match_reported_members(session, caller, department_id)
    time_zone = await get_workspace_time_zone(session, caller.workspace_id)
    member_result = await session.execute(
        select(Member.id, Member.name, Member.active)
        .where(is_reported)
        .order_by(collate_for_locale(Member.name, caller.locale), Member.id)
    )
    member_rows = member_result.all()
    entries = PROJECT_ENTRIES.c
    minutes = func.sum(entries.minutes).label("minutes")
    project_rows = await session.execute(
        select(entries.member_id, Project.id.label("project_id"), Project.name, minutes)
        .outerjoin_from(PROJECT_ENTRIES, Project, Project.id == entries.project_id)
        # PostgreSQL pushes a list of ids into the union's index scans, but not a join.
        .where(entries.member_id.in_([row.id for row in member_rows]))
        .where(period.match_instants(entries.started_at, time_zone))
        .group_by(entries.member_id, Project.id)
        .order_by(minutes.desc(), Project.id)
    )
    projects_by_member_id = defaultdict(list)
    for row in project_rows:
        projects_by_member_id[row.member_id].append(ProjectMinutes.model_validate(row))

    members = [
        MemberProjectMinutes(
            member_id=member_id,
            name=name,
            minutes=sum(project.minutes for project in projects_by_member_id[member_id]),
            by_project=projects_by_member_id[member_id],
        )
        for member_id, name, is_active in member_rows
        if is_active or member_id in projects_by_member_id
    ]
    return DepartmentReport(
        total_minutes=sum(member.minutes for member in members),
        by_member=sorted(members, key=lambda member: member.minutes, reverse=True),
        by_project=sum_by_project(members),
    )


async def read_activity_report(
    session: AsyncSession, caller: Caller, department_id: UUID | None
) -> ActivityReport:
    """Lists active members, those with a running timer first."""
    rows = await session.execute(
        select(
            Member.id.label("member_id"),
            Member.name,
            TimeEntry.task_id,
            Task.title.label("task_title"),
            Project.name.label("project_name"),
            TimeEntry.started_at,
        )
        .outerjoin_from(
            Member, TimeEntry, and_(TimeEntry.member_id == Member.id, TimeEntry.stopped_at.is_(None))
        )
        .outerjoin(Task, Task.id == TimeEntry.task_id)
        .outerjoin(Project, Project.id == Task.project_id)
        .where(await match_reported_members(session, caller, department_id), Member.active)
        .order_by(TimeEntry.id.is_(None), collate_for_locale(Member.name, caller.locale), Member.id)
    )
    return ActivityReport(members=[MemberActivity.model_validate(row) for row in rows])
