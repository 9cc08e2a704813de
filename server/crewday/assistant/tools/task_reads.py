from collections import Counter
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from crewday.assistant.dialog import Reply
from crewday.assistant.links import build_task_link
from crewday.assistant.tools.context import MAX_LINK_COUNT, Arguments, PeriodArguments, ToolContext
from crewday.assistant.tools.lookup import (
    list_named_records,
    match_current_tasks,
    resolve_member,
    resolve_record,
)
from crewday.clients.models import Client
from crewday.core.clock import get_day_bounds, get_day_start, get_now
from crewday.core.schemas import CalendarDate, Name
from crewday.day_plan.queries import read_day_plan
from crewday.members.access import match_managed_members
from crewday.members.models import Member
from crewday.projects.models import Project
from crewday.tasks.models import Task
from crewday.tasks.queries import select_tasks
from crewday.time_entries.minutes import calculate_minutes_within
from crewday.time_entries.models import TimeEntry
from crewday.time_entries.queries import select_entries


class DayPlanArguments(Arguments):
    day: CalendarDate | None = None


class TaskListArguments(PeriodArguments):
    person: Name | None = None
    client: Name | None = None
    project: Name | None = None
    is_overdue: bool = False


class LoggedTimeArguments(PeriodArguments):
    person: Name | None = None


async def get_day_plan(context: ToolContext, arguments: DayPlanArguments) -> Reply:
    formatter = context.formatter
    day = arguments.day or context.today
    plan = await read_day_plan(context.session, context.caller, day)
    if not plan.items:
        return context.build_reply("plan.empty", day=formatter.format_day(day))
    done_label = formatter.translate("tasks.done")
    links = [
        build_task_link(
            item.task_id,
            item.task.title,
            done_label if item.task.done_at else formatter.format_duration(item.planned_min),
        )
        for item in plan.items
    ]
    text = formatter.translate_plural(
        "plan.summary",
        len(links),
        day=formatter.format_day(day),
        duration=formatter.format_duration(plan.planned_minutes),
    )
    return context.build_list_reply(text, links)


async def build_task_filters(
    context: ToolContext, arguments: TaskListArguments
) -> list[tuple[str, ColumnElement[bool]]]:
    """Return each filter's description and condition. Without a client or project, tasks are the caller's."""
    filters = []
    if arguments.client:
        client = resolve_record(
            context, "client", arguments.client, await list_named_records(context, Client)
        )
        filters.append((client.name, Task.client_id == client.id))
    if arguments.project:
        projects = await list_named_records(context, Project)
        project = resolve_record(context, "project", arguments.project, projects)
        filters.append((project.name, Task.project_id == project.id))
    if arguments.person or not filters:
        member = await resolve_member(context, "person", arguments.person)
        is_implied = member.id == context.caller.member_id and not filters
        filters.append(("" if is_implied else member.name, Task.performer_id == member.id))
    if arguments.first_day or arguments.last_day:
        first_day, last_day = arguments.get_period(context)
        period = context.formatter.format_period(first_day, last_day)
        description = context.formatter.translate("tasks.due", day=period)
        filters.append((description, Task.deadline.between(first_day, last_day)))
    return filters


def describe_task(context: ToolContext, task: Any) -> str:
    parts = [task.performer_name] if task.performer_id != context.caller.member_id else []
    deadline: date | None = task.deadline
    if deadline:
        parts.append(context.formatter.translate("tasks.due", day=context.formatter.format_day(deadline)))
    return " · ".join(filter(None, parts))


async def list_tasks(context: ToolContext, arguments: TaskListArguments) -> Reply:
    filters = await build_task_filters(context, arguments)
    statement = (
        select_tasks(context.caller)
        .add_columns(Member.name.label("performer_name"), func.count().over().label("total_count"))
        .outerjoin_from(Task, Member, Member.id == Task.performer_id)
        .where(match_current_tasks(), *(condition for _, condition in filters))
        .order_by(Task.deadline, Task.created_at, Task.id)
        .limit(MAX_LINK_COUNT)
    )
    if arguments.is_overdue:
        statement = statement.where(Task.deadline < context.today)
    tasks = (await context.session.execute(statement)).all()

    descriptions = ", ".join(description for description, _ in filters if description)
    scope = f" ({descriptions})" if descriptions else ""
    key = "tasks.overdue" if arguments.is_overdue else "tasks.open"
    if not tasks:
        return context.build_reply(f"{key}_none", scope=scope)
    text = context.formatter.translate_plural(key, tasks[0].total_count, scope=scope)
    links = [build_task_link(task.id, task.title, describe_task(context, task)) for task in tasks]
    return context.build_list_reply(text, links, tasks[0].total_count)


async def get_logged_time(context: ToolContext, arguments: LoggedTimeArguments) -> Reply:
    session, caller, formatter = context.session, context.caller, context.formatter
    member = await resolve_member(context, "person", arguments.person)
    is_own = member.id == caller.member_id
    select_managed_member = select(Member.id).where(Member.id == member.id, match_managed_members(caller))
    if not is_own and not await session.scalar(select_managed_member):
        return context.build_reply("time.forbidden")

    first_day, last_day = arguments.get_period(context)
    start = get_day_start(first_day, caller.time_zone)
    _, end = get_day_bounds(last_day, caller.time_zone)
    now = get_now()
    entries = await session.execute(
        select_entries(caller).where(
            TimeEntry.member_id == member.id,
            TimeEntry.started_at < end,
            func.coalesce(TimeEntry.stopped_at, now) > start,
        )
    )
    minutes_by_task: Counter[tuple[UUID, str]] = Counter()
    for entry in entries:
        minutes = calculate_minutes_within(entry.started_at, entry.stopped_at or now, start, end)
        minutes_by_task[entry.task_id, entry.task_title] += minutes

    text = formatter.translate(
        "time.own" if is_own else "time.colleague",
        name=member.name,
        period=formatter.format_period(first_day, last_day),
        duration=formatter.format_duration(minutes_by_task.total()),
    )
    links = [
        build_task_link(task_id, title, formatter.format_duration(minutes))
        for (task_id, title), minutes in minutes_by_task.most_common()
    ]
    return context.build_list_reply(text, links)
