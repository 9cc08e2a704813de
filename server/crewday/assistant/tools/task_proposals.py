from datetime import timedelta
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import or_, select

from crewday.assistant.action_schemas import (
    AssignTaskAction,
    CompleteTaskAction,
    CreateTaskAction,
    NamedRecord,
    RescheduleTaskAction,
    StartTimerAction,
)
from crewday.assistant.dialog import Reply
from crewday.assistant.links import build_task_link
from crewday.assistant.tools.context import Arguments, ToolContext
from crewday.assistant.tools.lookup import (
    build_choice_question,
    list_named_records,
    resolve_member,
    resolve_record,
    resolve_task,
)
from crewday.boards.models import Board
from crewday.core.schemas import CalendarDate, Name
from crewday.tasks.models import Task
from crewday.tasks.schemas import TaskRead
from crewday.time_entries.queries import find_running_entry


class CreateTaskArguments(Arguments):
    title: Name | None = None
    performer: Name | None = None
    deadline: CalendarDate | None = None
    estimate_minutes: Annotated[int, Field(ge=0, le=600_000)] = 0
    board: Name | None = None


class TaskArguments(Arguments):
    task: Name | None = None


class AssignTaskArguments(TaskArguments):
    performer: Name | None = None


class RescheduleTaskArguments(TaskArguments):
    deadline: CalendarDate | None = None
    # Used without `deadline`. It counts from the current deadline, or from today if there is none.
    delay_days: Annotated[int, Field(ge=0, le=366)] = 0


async def resolve_board(context: ToolContext, reference: str | None) -> NamedRecord | None:
    """Default to the board of the caller's newest task. Return None if the workspace has no board."""
    boards = await list_named_records(context, Board, Board.archived_at.is_(None))
    if reference:
        return resolve_record(context, "board", reference, boards)
    member_id = context.caller.member_id
    latest_board_id = await context.session.scalar(
        select(Task.board_id)
        .where(Task.board_id.in_([board.id for board in boards]), Task.deleted_at.is_(None))
        .where(or_(Task.performer_id == member_id, Task.creator_id == member_id))
        .order_by(Task.created_at.desc())
        .limit(1)
    )
    boards = [board for board in boards if board.id == latest_board_id] or boards
    if len(boards) > 1:
        raise build_choice_question(context, "board", "questions.board", boards)
    return boards[0].to_record() if boards else None


def build_task_reply(context: ToolContext, key: str, task: TaskRead) -> Reply:
    return Reply(context.formatter.translate(key), [build_task_link(task.id, task.title)])


def build_change_fields(task: TaskRead) -> dict[str, Any]:
    return {"task": NamedRecord(id=task.id, name=task.title), "task_updated_at": task.updated_at}


async def propose_task(context: ToolContext, arguments: CreateTaskArguments) -> Reply:
    if not arguments.title:
        raise context.build_question("title", "questions.title")
    performer = await resolve_member(context, "performer", arguments.performer)
    board = await resolve_board(context, arguments.board)
    if board is None:
        return context.build_reply("tasks.no_board")
    action = CreateTaskAction(
        title=arguments.title,
        board=board,
        performer=performer,
        deadline=arguments.deadline,
        estimate_min=arguments.estimate_minutes,
    )
    return Reply(context.formatter.translate("proposals.create_task"), action=action)


async def propose_assignment(context: ToolContext, arguments: AssignTaskArguments) -> Reply:
    task = await resolve_task(context, arguments.task)
    if not task.can_edit:
        return build_task_reply(context, "tasks.forbidden", task)
    if not arguments.performer:
        raise context.build_question("performer", "questions.performer")
    performer = await resolve_member(context, "performer", arguments.performer)
    reply = build_task_reply(context, "proposals.assign_task", task)
    reply.action = AssignTaskAction(**build_change_fields(task), performer=performer)
    return reply


async def propose_deadline(context: ToolContext, arguments: RescheduleTaskArguments) -> Reply:
    task = await resolve_task(context, arguments.task)
    if not task.can_edit:
        return build_task_reply(context, "tasks.forbidden", task)
    if not arguments.deadline and not arguments.delay_days:
        raise context.build_question("deadline", "questions.deadline")
    deadline = arguments.deadline or (task.deadline or context.today) + timedelta(days=arguments.delay_days)
    reply = build_task_reply(context, "proposals.reschedule_task", task)
    reply.action = RescheduleTaskAction(
        **build_change_fields(task), previous_deadline=task.deadline, deadline=deadline
    )
    return reply


async def propose_completion(context: ToolContext, arguments: TaskArguments) -> Reply:
    task = await resolve_task(context, arguments.task)
    if not task.can_edit:
        return build_task_reply(context, "tasks.forbidden", task)
    reply = build_task_reply(context, "proposals.complete_task", task)
    reply.action = CompleteTaskAction(**build_change_fields(task))
    return reply


async def propose_timer(context: ToolContext, arguments: TaskArguments) -> Reply:
    task = await resolve_task(context, arguments.task)
    entry = await find_running_entry(context.session, context.caller)
    if entry and entry.task_id == task.id:
        return build_task_reply(context, "time.already_running", task)
    reply = build_task_reply(context, "proposals.start_timer", task)
    reply.action = StartTimerAction(
        task=NamedRecord(id=task.id, name=task.title),
        running_task=NamedRecord(id=entry.task_id, name=entry.task_title) if entry else None,
    )
    return reply
