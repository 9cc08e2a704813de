from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.periods import Period, convert_to_local_date
from crewday.members.models import Member
from crewday.projects.access import get_project
from crewday.projects.entries import PROJECT_ENTRIES
from crewday.reports.schemas import DayMinutes, MemberMinutes, ProjectReport, TaskMinutes
from crewday.tasks.models import Task
from crewday.workspaces.time_zone import get_workspace_time_zone


async def read_project_report(
    session: AsyncSession, caller: Caller, project_id: UUID, period: Period
) -> ProjectReport:
    """Each stopped entry counts once, on its start date in the workspace's time zone."""
    await get_project(session, caller, project_id)
    time_zone = await get_workspace_time_zone(session, caller.workspace_id)
    entries = PROJECT_ENTRIES.c
    minutes = func.sum(entries.minutes).label("minutes")
    select_minutes = (
        select(minutes)
        .select_from(PROJECT_ENTRIES)
        .where(entries.project_id == project_id, period.match_instants(entries.started_at, time_zone))
    )

    member_rows = await session.execute(
        select_minutes.add_columns(Member.id.label("member_id"), Member.name)
        .join(Member, Member.id == entries.member_id)
        .group_by(Member.id)
        .order_by(minutes.desc(), Member.id)
    )
    task_rows = await session.execute(
        select_minutes.add_columns(
            Task.id.label("task_id"), Task.title, Task.deleted_at.is_not(None).label("is_deleted")
        )
        .join(Task, Task.id == entries.task_id)
        .group_by(Task.id)
        .order_by(minutes.desc(), Task.id)
    )
    work_date = convert_to_local_date(entries.started_at, time_zone).label("date")
    billable_minutes = func.coalesce(func.sum(entries.minutes).filter(entries.billable), 0)
    day_result = await session.execute(
        select_minutes.add_columns(work_date, billable_minutes.label("billable_minutes"))
        .group_by(work_date)
        .order_by(work_date)
    )
    day_rows = day_result.all()
    return ProjectReport(
        total_minutes=sum(row.minutes for row in day_rows),
        billable_minutes=sum(row.billable_minutes for row in day_rows),
        by_member=[MemberMinutes.model_validate(row) for row in member_rows],
        by_task=[TaskMinutes.model_validate(row) for row in task_rows],
        by_day=[DayMinutes.model_validate(row) for row in day_rows],
    )
