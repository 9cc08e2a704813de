from datetime import date, datetime, timedelta
from uuid import UUID

from pydantic import Field

from crewday.assistant.dialog import Reply
from crewday.assistant.links import RecordLink, build_absence_link, build_meeting_link
from crewday.assistant.tools.context import MeetingMinutes, People, PeriodArguments, ToolContext
from crewday.assistant.tools.intervals import Interval, list_free_intervals
from crewday.assistant.tools.lookup import list_members, resolve_colleagues, resolve_member
from crewday.calendar import agenda
from crewday.calendar.models import AbsenceStatus
from crewday.calendar.schemas import AvailabilityRead, CalendarScope
from crewday.core.clock import get_day_bounds, get_day_start, get_now
from crewday.core.schemas import Name

DEFAULT_MEETING_MINUTES = 30
DEFAULT_SEARCH_PERIOD = timedelta(days=6)
SLOT_STEP = timedelta(minutes=15)
MAX_SLOT_COUNT = 3
SATURDAY = 5


class PersonPeriodArguments(PeriodArguments):
    person: Name | None = None


class MeetingListArguments(PersonPeriodArguments):
    is_next_only: bool = False


class FreeSlotArguments(PeriodArguments):
    people: People = Field(default_factory=list)
    duration_minutes: MeetingMinutes = DEFAULT_MEETING_MINUTES


def get_search_period(context: ToolContext, arguments: PeriodArguments) -> tuple[date, date]:
    """Return the period of `arguments`, which defaults to the next seven days."""
    if arguments.first_day or arguments.last_day:
        return arguments.get_period(context)
    return context.today, context.today + DEFAULT_SEARCH_PERIOD


def get_period_bounds(context: ToolContext, first_day: date, last_day: date) -> Interval:
    time_zone = context.caller.time_zone
    return get_day_start(first_day, time_zone), get_day_bounds(last_day, time_zone)[1]


async def list_meetings(context: ToolContext, arguments: MeetingListArguments) -> Reply:
    formatter = context.formatter
    member = await resolve_member(context, "person", arguments.person)
    is_own = member.id == context.caller.member_id
    period = (
        get_search_period(context, arguments) if arguments.is_next_only else arguments.get_period(context)
    )
    occurrences = await agenda.list_meeting_occurrences(
        context.session,
        context.caller,
        *get_period_bounds(context, *period),
        CalendarScope.MINE if is_own else CalendarScope.WORKSPACE,
    )
    links = [
        build_meeting_link(
            meeting.event_id,
            meeting.title,
            meeting.occurrence_date,
            formatter.format_interval(meeting.start, meeting.end),
        )
        for meeting in occurrences
        if member.id in meeting.attendee_ids and not (arguments.is_next_only and meeting.start < get_now())
    ]
    scope = (
        formatter.format_period(*period) if is_own else f"{member.name}, {formatter.format_period(*period)}"
    )
    if not links:
        return context.build_reply("meetings.none", scope=scope)
    if arguments.is_next_only:
        return Reply(formatter.translate("meetings.next", time=links[0].detail), links[:1])
    return context.build_list_reply(
        formatter.translate_plural("meetings.count", len(links), scope=scope), links
    )


async def list_absences(context: ToolContext, arguments: PersonPeriodArguments) -> Reply:
    formatter = context.formatter
    member = await resolve_member(context, "person", arguments.person) if arguments.person else None
    period = arguments.get_period(context)
    absences = await agenda.list_absences(context.session, context.caller, *period, CalendarScope.WORKSPACE)
    names = {member.id: member.name for member in ([member] if member else await list_members(context))}
    links = [
        build_absence_link(
            absence.id,
            names[absence.creator_id],
            formatter.format_period(absence.start_date, absence.end_date),
        )
        for absence in absences
        if absence.absence_status is AbsenceStatus.APPROVED and absence.creator_id in names
    ]
    scope = formatter.format_period(*period)
    if links:
        away_names = formatter.format_names(list(dict.fromkeys(link.label for link in links)))
        return context.build_list_reply(
            formatter.translate("absences.list", scope=scope, names=away_names), links
        )
    if member:
        return context.build_reply("absences.present", scope=scope, name=member.name)
    return context.build_reply("absences.none", scope=scope)


def round_up_to_step(instant: datetime) -> datetime:
    hour_start = instant.replace(minute=0, second=0, microsecond=0)
    return instant + (hour_start - instant) % SLOT_STEP


def list_common_intervals(
    availability: AvailabilityRead, member_ids: set[UUID], day: date, time_zone: str
) -> list[Interval]:
    if any(
        away.member_id in member_ids and away.start_date <= day <= away.end_date for away in availability.away
    ):
        return []
    busy_intervals = [(busy.start, busy.end) for busy in availability.busy if busy.member_id in member_ids]
    return [
        (round_up_to_step(start), end) for start, end in list_free_intervals(day, time_zone, busy_intervals)
    ]


async def find_free_slot(context: ToolContext, arguments: FreeSlotArguments) -> Reply:
    caller, formatter = context.caller, context.formatter
    colleagues = await resolve_colleagues(context, arguments.people)
    member_ids = {caller.member_id, *(colleague.id for colleague in colleagues)}
    first_day, last_day = get_search_period(context, arguments)
    bounds = get_period_bounds(context, first_day, last_day)
    availability = await agenda.read_availability(context.session, caller, *bounds)
    days = [first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1)]
    links = [
        RecordLink(label=formatter.format_interval(start, end), screen="Calendar", params={"date": str(day)})
        for day in days
        if day.weekday() < SATURDAY or len(days) == 1
        for start, end in list_common_intervals(availability, member_ids, day, caller.time_zone)
        if end - start >= timedelta(minutes=arguments.duration_minutes)
    ]
    duration = formatter.format_duration(arguments.duration_minutes)
    if not links:
        return context.build_reply(
            "slots.none", duration=duration, scope=formatter.format_period(first_day, last_day)
        )
    names = formatter.format_names(
        [formatter.translate("slots.you"), *(member.name for member in colleagues)]
    )
    text = formatter.translate("slots.common" if colleagues else "slots.own", names=names, duration=duration)
    return Reply(text, links[:MAX_SLOT_COUNT])
