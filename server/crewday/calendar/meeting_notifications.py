from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar import notification_kinds as templates
from crewday.calendar.agenda import list_away_periods
from crewday.calendar.models import Meeting, Repeat
from crewday.calendar.recurrence import Occurrence, iterate_occurrences
from crewday.core.clock import get_now
from crewday.notifications.kinds import NotificationTemplate
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members

CALENDAR_TARGET = NotificationTarget(screen="Calendar")


def build_meeting_target(meeting: Meeting, occurrence: Occurrence) -> NotificationTarget:
    return NotificationTarget(
        screen="Meeting", params={"eventId": meeting.id, "occurrenceDate": occurrence.local_date.isoformat()}
    )


async def notify_attendees(
    session: AsyncSession,
    caller: Caller,
    template: NotificationTemplate,
    meeting: Meeting,
    member_ids: Iterable[UUID],
    target: NotificationTarget | None = None,
) -> None:
    """Notify about the next occurrence. A meeting that is over notifies nobody."""
    if occurrence := next(iterate_occurrences(meeting, get_now()), None):
        await notify_members(
            session,
            template,
            member_ids,
            target=target or build_meeting_target(meeting, occurrence),
            values={"title": meeting.title, "start": occurrence.start, "actor": caller.name},
            actor_id=caller.member_id,
            topic=f"meeting:{meeting.id}",
        )


async def notify_meeting_invited(
    session: AsyncSession, caller: Caller, meeting: Meeting, member_ids: Iterable[UUID]
) -> None:
    await notify_attendees(session, caller, templates.MEETING_INVITED, meeting, member_ids)


async def notify_meeting_changed(
    session: AsyncSession, caller: Caller, meeting: Meeting, member_ids: Iterable[UUID]
) -> None:
    await notify_attendees(session, caller, templates.MEETING_CHANGED, meeting, member_ids)


async def notify_meeting_cancelled(
    session: AsyncSession, caller: Caller, meeting: Meeting, member_ids: Iterable[UUID]
) -> None:
    template = templates.MEETING_CANCELLED if meeting.repeat is Repeat.NEVER else templates.SERIES_CANCELLED
    await notify_attendees(session, caller, template, meeting, member_ids, CALENDAR_TARGET)


async def notify_occurrence_cancelled(
    session: AsyncSession, caller: Caller, meeting: Meeting, occurrence: Occurrence
) -> None:
    if occurrence.end > get_now():
        await notify_members(
            session,
            templates.MEETING_CANCELLED,
            meeting.attendee_ids,
            target=CALENDAR_TARGET,
            values={"title": meeting.title, "start": occurrence.start, "actor": caller.name},
            actor_id=caller.member_id,
        )


async def notify_series_ended(
    session: AsyncSession, caller: Caller, meeting: Meeting, first_cancelled: Occurrence
) -> None:
    """Call this while `meeting` still has the cancelled dates. If they are all over, it notifies nobody."""
    if next(iterate_occurrences(meeting, get_now()), None):
        await notify_members(
            session,
            templates.SERIES_ENDED,
            meeting.attendee_ids,
            target=CALENDAR_TARGET,
            values={"title": meeting.title, "start": first_cancelled.start, "actor": caller.name},
            actor_id=caller.member_id,
        )


async def notify_meeting_starting(session: AsyncSession, meeting: Meeting, occurrence: Occurrence) -> None:
    away_periods = await list_away_periods(session, meeting.workspace_id, occurrence.start, occurrence.end)
    await notify_members(
        session,
        templates.MEETING_STARTING,
        set(meeting.attendee_ids) - {period.member_id for period in away_periods},
        target=build_meeting_target(meeting, occurrence),
        values={"title": meeting.title, "start": occurrence.start},
        key=f"meeting-reminder:{meeting.id}:{occurrence.start.isoformat()}",
        topic=f"meeting-reminder:{meeting.id}",
    )
