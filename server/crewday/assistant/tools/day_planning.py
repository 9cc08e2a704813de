from collections import Counter
from datetime import timedelta
from uuid import UUID

from crewday.assistant.action_schemas import NamedRecord, PlanDayAction, PlannedTask
from crewday.assistant.dialog import Reply
from crewday.assistant.tools.context import Arguments, ToolContext
from crewday.assistant.tools.intervals import list_free_intervals
from crewday.assistant.tools.lookup import match_current_tasks
from crewday.calendar.agenda import read_calendar
from crewday.core.clock import get_day_bounds, get_now
from crewday.day_plan.queries import read_day_plan
from crewday.day_plan.rules import calculate_default_planned_minutes
from crewday.day_plan.schemas import DayPlanRead
from crewday.tasks.models import Task
from crewday.tasks.queries import select_tasks
from crewday.tasks.schemas import TaskRead
from crewday.time_entries.minutes import calculate_minutes, calculate_minutes_within

# One of the nine working hours is left for breaks.
MAX_WORK_MINUTES = 8 * 60
MIN_PARTIAL_MINUTES = 30
PARTIAL_STEP_MINUTES = 15
MAX_CANDIDATE_COUNT = 100
URGENCY_PERIOD = timedelta(days=1)


def calculate_outstanding_minutes(plan: DayPlanRead, time_zone: str) -> int:
    """Return the planned minutes of the open tasks in `plan` that are not logged yet."""
    day_start, day_end = get_day_bounds(plan.plan_date, time_zone)
    logged_minutes: Counter[UUID] = Counter()
    for entry in plan.time_entries:
        stopped_at = entry.stopped_at or get_now()
        logged_minutes[entry.task_id] += calculate_minutes_within(
            entry.started_at, stopped_at, day_start, day_end
        )
    open_items = [item for item in plan.items if not item.task.done_at]
    return sum(max(0, item.planned_min - logged_minutes[item.task_id]) for item in open_items)


async def calculate_free_minutes(context: ToolContext, plan: DayPlanRead) -> int:
    time_zone = context.caller.time_zone
    calendar = await read_calendar(context.session, context.caller, plan.plan_date, plan.plan_date)
    meetings = [(meeting.start, meeting.end) for meeting in calendar.meetings]
    intervals = list_free_intervals(plan.plan_date, time_zone, meetings)
    minutes_until_evening = sum(calculate_minutes(*interval) for interval in intervals)
    meeting_minutes = sum(calculate_minutes(*meeting) for meeting in meetings)
    minutes_within_limit = MAX_WORK_MINUTES - meeting_minutes - plan.logged_minutes
    return min(minutes_until_evening, minutes_within_limit) - calculate_outstanding_minutes(plan, time_zone)


def build_planned_task(task: TaskRead, minutes: int) -> PlannedTask:
    return PlannedTask(task=NamedRecord(id=task.id, name=task.title), planned_min=minutes)


def round_down_to_step(minutes: int) -> int:
    return minutes - minutes % PARTIAL_STEP_MINUTES


def pick_tasks(context: ToolContext, tasks: list[TaskRead], free_minutes: int) -> list[PlannedTask]:
    """Fill `free_minutes` in the order of `tasks`.

    A task that does not fit is skipped, unless it is urgent: then it gets the remaining time.
    If no task fits, the first gets all the time.
    """
    items: list[PlannedTask] = []
    for task in tasks:
        minutes = calculate_default_planned_minutes(task.estimate_min, task.logged_minutes)
        is_urgent = task.deadline is not None and task.deadline <= context.today + URGENCY_PERIOD
        if minutes > free_minutes >= MIN_PARTIAL_MINUTES and is_urgent:
            minutes = round_down_to_step(free_minutes)
        if minutes <= free_minutes:
            items.append(build_planned_task(task, minutes))
            free_minutes -= minutes
    if not items and free_minutes >= MIN_PARTIAL_MINUTES:
        return [build_planned_task(tasks[0], round_down_to_step(free_minutes))]
    return items


async def propose_day_plan(context: ToolContext, _arguments: Arguments) -> Reply:
    plan = await read_day_plan(context.session, context.caller, context.today)
    rows = await context.session.execute(
        select_tasks(context.caller)
        .where(Task.performer_id == context.caller.member_id, match_current_tasks())
        .where(Task.id.not_in([item.task_id for item in plan.items]))
        .order_by(Task.deadline, Task.estimate_min, Task.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    tasks = [TaskRead.model_validate(row) for row in rows]
    if not tasks:
        return context.build_reply("plan.no_tasks")
    free_minutes = await calculate_free_minutes(context, plan)
    items = pick_tasks(context, tasks, free_minutes)
    if not items:
        return context.build_reply("plan.no_time")
    duration = context.formatter.format_duration(free_minutes)
    text = context.formatter.translate("proposals.plan_day", duration=duration)
    return Reply(text, action=PlanDayAction(plan_date=plan.plan_date, items=items))
