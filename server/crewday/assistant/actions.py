"""Applies a confirmed action through the ordinary services, which check permissions and input again."""

from typing import Any, assert_never

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assistant import action_schemas as schemas
from crewday.assistant.errors import ActionOutdatedError
from crewday.assistant.links import (
    RecordLink,
    build_absence_link,
    build_chat_link,
    build_task_link,
)
from crewday.auth.caller import Caller
from crewday.boards.columns import LAST_COLUMN_KEY
from crewday.calendar.absences import request_absence
from crewday.calendar.meetings import create_meeting
from crewday.calendar.schemas import AbsenceCreate, MeetingCreate
from crewday.chats.creation import create_chat
from crewday.chats.models import ChatKind
from crewday.chats.schemas import ChatCreate
from crewday.core.clock import get_now, get_today
from crewday.day_plan.service import plan_task
from crewday.messages.schemas import MessageCreate
from crewday.messages.service import send_message
from crewday.tasks.access import get_task
from crewday.tasks.schemas import TaskCreate, TaskUpdate
from crewday.tasks.service import create_task, update_task
from crewday.time_entries.queries import find_running_entry
from crewday.time_entries.schemas import TimeEntryCreate
from crewday.time_entries.service import create_entry


async def apply_new_task(
    session: AsyncSession, caller: Caller, action: schemas.CreateTaskAction
) -> RecordLink:
    body = TaskCreate(
        board_id=action.board.id,
        title=action.title,
        performer_id=action.performer.id,
        deadline=action.deadline,
        estimate_min=action.estimate_min,
    )
    task = await create_task(session, caller, body)
    return build_task_link(task.id, task.title)


async def apply_task_change(
    session: AsyncSession, caller: Caller, action: schemas.TaskChange, **changes: Any
) -> RecordLink:
    task = await get_task(session, caller, action.task.id)
    if task.updated_at != action.task_updated_at:
        raise ActionOutdatedError(f"Task {task.id} changed after the proposal")
    await update_task(session, caller, task.id, TaskUpdate(updated_at=action.task_updated_at, **changes))
    return build_task_link(task.id, task.title)


async def apply_day_plan(session: AsyncSession, caller: Caller, action: schemas.PlanDayAction) -> RecordLink:
    if action.plan_date != get_today(caller.time_zone):
        raise ActionOutdatedError(f"planDate {action.plan_date} is no longer today")
    for item in action.items:
        if (await get_task(session, caller, item.task.id)).done_at:
            raise ActionOutdatedError(f"Task {item.task.id} was completed after the proposal")
        await plan_task(session, caller, action.plan_date, item.task.id, item.planned_min)
    return RecordLink(label=action.plan_date.isoformat(), screen="MyDay")


async def apply_timer(session: AsyncSession, caller: Caller, action: schemas.StartTimerAction) -> RecordLink:
    task = await get_task(session, caller, action.task.id)
    entry = await find_running_entry(session, caller)
    if entry and (action.running_task is None or entry.task_id != action.running_task.id):
        raise ActionOutdatedError(f"Time entry {entry.id} started after the proposal")
    # The running entry's start came from a phone, whose clock may be ahead of the server's.
    started_at = max(get_now(), entry.started_at) if entry else get_now()
    await create_entry(session, caller, TimeEntryCreate(task_id=task.id, started_at=started_at))
    return build_task_link(task.id, task.title)


async def apply_meeting(
    session: AsyncSession, caller: Caller, action: schemas.ScheduleMeetingAction
) -> RecordLink:
    if action.end <= get_now():
        raise ActionOutdatedError(f"end {action.end.isoformat()} has passed")
    attendee_ids = [attendee.id for attendee in action.attendees]
    body = MeetingCreate(title=action.title, start=action.start, end=action.end, attendee_ids=attendee_ids)
    meeting = await create_meeting(session, caller, body)
    return RecordLink(label=meeting.title, screen="Meeting", params={"eventId": str(meeting.id)})


async def apply_absence(
    session: AsyncSession, caller: Caller, action: schemas.RequestAbsenceAction
) -> RecordLink:
    body = AbsenceCreate(
        start_date=action.start_date, end_date=action.end_date, absence_type=action.absence_type
    )
    absence = await request_absence(session, caller, body)
    return build_absence_link(absence.id, caller.name)


async def apply_message(
    session: AsyncSession, caller: Caller, action: schemas.SendMessageAction
) -> RecordLink:
    chat_id = action.recipient.id
    if not action.is_group_chat:
        body = ChatCreate(kind=ChatKind.PERSONAL, member_ids=[action.recipient.id])
        chat_id = (await create_chat(session, caller, body)).id
    await send_message(session, caller, chat_id, MessageCreate(text=action.text))
    return build_chat_link(chat_id, action.recipient.name)


async def apply_action(session: AsyncSession, caller: Caller, action: schemas.ActionParameters) -> RecordLink:
    """Return a link to the record that `action` created or changed."""
    match action:
        case schemas.CreateTaskAction():
            return await apply_new_task(session, caller, action)
        case schemas.AssignTaskAction():
            return await apply_task_change(session, caller, action, performer_id=action.performer.id)
        case schemas.RescheduleTaskAction():
            return await apply_task_change(session, caller, action, deadline=action.deadline)
        case schemas.CompleteTaskAction():
            return await apply_task_change(session, caller, action, status=LAST_COLUMN_KEY)
        case schemas.PlanDayAction():
            return await apply_day_plan(session, caller, action)
        case schemas.StartTimerAction():
            return await apply_timer(session, caller, action)
        case schemas.ScheduleMeetingAction():
            return await apply_meeting(session, caller, action)
        case schemas.RequestAbsenceAction():
            return await apply_absence(session, caller, action)
        case schemas.SendMessageAction():
            return await apply_message(session, caller, action)
        case _:
            assert_never(action)
