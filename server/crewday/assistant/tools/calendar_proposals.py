from datetime import datetime, time, timedelta

from pydantic import Field

from crewday.assistant.action_schemas import NamedRecord, RequestAbsenceAction, ScheduleMeetingAction
from crewday.assistant.dialog import CURRENT_TASK, Reply
from crewday.assistant.links import build_absence_link
from crewday.assistant.tools.calendar_reads import DEFAULT_MEETING_MINUTES
from crewday.assistant.tools.context import Arguments, MeetingMinutes, People, PeriodArguments, ToolContext
from crewday.assistant.tools.intervals import convert_to_instant
from crewday.assistant.tools.lookup import find_referenced_tasks, resolve_colleagues
from crewday.calendar import agenda
from crewday.calendar.models import AbsenceStatus, AbsenceType
from crewday.calendar.schemas import CalendarScope
from crewday.core.clock import get_now
from crewday.core.schemas import CalendarDate, Name

MAX_TITLE_LENGTH = 200


class MeetingArguments(Arguments):
    people: People = Field(default_factory=list)
    day: CalendarDate | None = None
    start_time: time | None = None
    duration_minutes: MeetingMinutes = DEFAULT_MEETING_MINUTES
    title: Name | None = None


class AbsenceArguments(PeriodArguments):
    absence_type: AbsenceType = AbsenceType.OTHER


async def resolve_meeting_title(
    context: ToolContext, title: str | None, colleagues: list[NamedRecord]
) -> str:
    if title == CURRENT_TASK:
        tasks = await find_referenced_tasks(context, CURRENT_TASK)
        if len(tasks) != 1:
            raise context.build_question("title", "questions.topic")
        return tasks[0].name
    names = [context.caller.name, *(colleague.name for colleague in colleagues)]
    first_names = context.formatter.format_names([name.split()[0] for name in names])
    return (
        title or context.formatter.translate("meetings.default_title", names=first_names)[:MAX_TITLE_LENGTH]
    )


def resolve_meeting_start(context: ToolContext, arguments: MeetingArguments) -> datetime:
    """A time without a date means today, unless that time has passed."""
    if arguments.start_time is None:
        raise context.build_question(
            "start_time", "questions.time" if arguments.day else "questions.day_and_time"
        )
    start = convert_to_instant(arguments.day or context.today, arguments.start_time, context.caller.time_zone)
    if start < get_now():
        raise context.build_question("start_time", "questions.past_time")
    return start


async def describe_availability(context: ToolContext, action: ScheduleMeetingAction) -> str:
    availability = await agenda.read_availability(context.session, context.caller, action.start, action.end)
    unavailable_ids = {busy.member_id for busy in availability.busy} | {
        away.member_id for away in availability.away
    }
    sentence_keys = {0: "meetings.you_free", 1: "meetings.both_free"}
    names = [attendee.name for attendee in action.attendees if attendee.id in unavailable_ids]
    if context.caller.member_id in unavailable_ids:
        names.insert(0, context.formatter.translate("slots.you"))
    if names:
        return context.formatter.translate("meetings.conflict", names=context.formatter.format_names(names))
    return context.formatter.translate(sentence_keys.get(len(action.attendees), "meetings.all_free"))


async def propose_meeting(context: ToolContext, arguments: MeetingArguments) -> Reply:
    colleagues = await resolve_colleagues(context, arguments.people)
    if not arguments.people and not arguments.title:
        question = context.build_question("people", "questions.people")
        question.remaining_items = []
        raise question
    start = resolve_meeting_start(context, arguments)
    action = ScheduleMeetingAction(
        title=await resolve_meeting_title(context, arguments.title, colleagues),
        start=start,
        end=start + timedelta(minutes=arguments.duration_minutes),
        attendees=colleagues,
    )
    return Reply(await describe_availability(context, action), action=action)


async def propose_absence(context: ToolContext, arguments: AbsenceArguments) -> Reply:
    if not arguments.first_day and not arguments.last_day:
        raise context.build_question("first_day", "questions.dates")
    first_day, last_day = arguments.get_period(context)
    absences = await agenda.list_absences(
        context.session, context.caller, first_day, last_day, CalendarScope.MINE
    )
    for absence in absences:
        if absence.absence_status is AbsenceStatus.APPROVED:
            period = context.formatter.format_period(absence.start_date, absence.end_date)
            link = build_absence_link(absence.id, context.caller.name, period)
            return Reply(context.formatter.translate("absences.overlap"), [link])
    action = RequestAbsenceAction(
        absence_type=arguments.absence_type, start_date=first_day, end_date=last_day
    )
    return Reply(context.formatter.translate("proposals.request_absence"), action=action)
