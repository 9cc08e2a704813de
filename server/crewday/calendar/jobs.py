from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.calendar.meeting_notifications import notify_meeting_starting
from crewday.calendar.models import Meeting
from crewday.calendar.recurrence import find_next_occurrence
from crewday.core.clock import get_now
from crewday.core.jobs import register_job

REMINDER_LEAD_TIME = timedelta(minutes=10)


async def remind_attendees(session: AsyncSession, meeting: Meeting, now: datetime) -> None:
    """Send the reminder that is due, if any, and move `remind_from` to the next occurrence."""
    occurrence = find_next_occurrence(meeting, max(meeting.remind_from or now, now))
    if occurrence and occurrence.start <= now + REMINDER_LEAD_TIME:
        await notify_meeting_starting(session, meeting, occurrence)
        occurrence = find_next_occurrence(meeting, occurrence.start + timedelta(seconds=1))
    meeting.remind_from = occurrence.start if occurrence else None


@register_job(every=timedelta(seconds=30))
async def send_meeting_reminders(session: AsyncSession) -> None:
    now = get_now()
    meetings = await session.scalars(
        select(Meeting)
        .where(Meeting.remind_from <= now + REMINDER_LEAD_TIME)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for meeting in meetings.all():
        await remind_attendees(session, meeting, now)
