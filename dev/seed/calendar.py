"""Meetings and absences around today, with open requests for the Manager and the Admin to review."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.calendar.models import Absence, AbsenceStatus, AbsenceType, Meeting, Repeat
from crewday.core.clock import get_now
from dev.seed.demo import Demo

EVERYONE = "olena piotr anna marta tomasz iryna andrii lucja james"

# title, attendees with the organiser first, days from today, start hour, minutes, repeat
MEETINGS = [
    ("Development stand-up", "piotr anna tomasz andrii", -21, 9.5, 30, Repeat.WEEKDAYS),
    ("Design stand-up", "olena marta lucja", -21, 9, 50, Repeat.WEEKDAYS),
    ("Baltic Foods: checkout review", "olena anna piotr james", 0, 11, 90, Repeat.NEVER),
    ("Release triage", "piotr tomasz andrii", 0, 12, 60, Repeat.NEVER),
    ("One-to-one: Anna and Piotr", "piotr anna", -14, 14, 60, Repeat.WEEKLY),
    ("Spring campaign concepts", "olena lucja iryna", 0, 14.5, 60, Repeat.NEVER),
    ("Планування продажів", "iryna james olena", -13, 11, 60, Repeat.WEEKLY),
    ("Sprint planning", "piotr anna tomasz andrii marta", -13, 13, 90, Repeat.WEEKLY),
    ("Przegląd architektury API", "tomasz piotr anna", 2, 10.5, 90, Repeat.NEVER),
    ("Interview: junior designer", "olena lucja", 2, 15, 45, Repeat.NEVER),
    ("Accessibility workshop", "anna marta andrii olena", 3, 14, 120, Repeat.NEVER),
    ("Studio demo", EVERYONE, -17, 16, 60, Repeat.WEEKLY),
    ("Quarterly goals review", "olena piotr iryna", 9, 10, 120, Repeat.NEVER),
]
NOTES_BY_TITLE = {
    "Baltic Foods: checkout review": "Walk through the new checkout, then agree the delivery rules.",
    "One-to-one: Anna and Piotr": "Workload, blockers and the development plan.",
    "Przegląd architektury API": "Wersjonowanie i limity zapytań przed integracją płatności.",
    "Studio demo": "Five minutes a team: show what shipped this week.",
}

# member, first and last day in days from today, type, status, reviewer, notes
ABSENCES = [
    ("marta", -1, 2, AbsenceType.VACATION, AbsenceStatus.APPROVED, "olena", "Skiing in Zakopane"),
    ("andrii", 0, 1, AbsenceType.SICK_LEAVE, AbsenceStatus.APPROVED, "piotr", ""),
    ("james", 3, 4, AbsenceType.BUSINESS_TRIP, AbsenceStatus.APPROVED, "iryna", "Client visit in Gdańsk"),
    ("anna", 14, 18, AbsenceType.VACATION, AbsenceStatus.APPROVED, "piotr", "Family trip to Lviv"),
    ("anna", -24, -24, AbsenceType.DAY_OFF, AbsenceStatus.APPROVED, "piotr", ""),
    ("piotr", 21, 22, AbsenceType.BUSINESS_TRIP, AbsenceStatus.APPROVED, "olena", "Conference in Kraków"),
    ("olena", 10, 11, AbsenceType.DAY_OFF, AbsenceStatus.APPROVED, "olena", ""),
    ("anna", 32, 32, AbsenceType.DAY_OFF, AbsenceStatus.REQUESTED, None, "Moving flat"),
    ("tomasz", 7, 11, AbsenceType.VACATION, AbsenceStatus.REQUESTED, None, "Ferie zimowe z dziećmi"),
    ("iryna", 16, 17, AbsenceType.BUSINESS_TRIP, AbsenceStatus.REQUESTED, None, "Виставка у Києві"),
]


async def seed_calendar(session: AsyncSession, demo: Demo) -> None:
    for title, keys, day_offset, hour, minutes, repeat in MEETINGS:
        attendee_ids = [demo.members[key].id for key in keys.split()]
        start = demo.get_instant(day_offset, hour)
        session.add(
            Meeting(
                workspace_id=demo.workspace.id,
                creator_id=attendee_ids[0],
                attendee_ids=attendee_ids,
                title=title,
                notes=NOTES_BY_TITLE.get(title, ""),
                start=start,
                end=start + timedelta(minutes=minutes),
                repeat=repeat,
                time_zone=demo.workspace.time_zone,
                cancelled_dates=[],
                remind_from=get_now(),
            )
        )

    for key, first_offset, last_offset, absence_type, status, reviewer_key, notes in ABSENCES:
        session.add(
            Absence(
                workspace_id=demo.workspace.id,
                creator_id=demo.members[key].id,
                attendee_ids=[demo.members[key].id],
                notes=notes,
                start=demo.get_instant(first_offset, 0),
                end=demo.get_instant(last_offset + 1, 0),
                start_date=demo.get_date(first_offset),
                end_date=demo.get_date(last_offset),
                absence_type=absence_type,
                absence_status=status,
                reviewer_id=demo.members[reviewer_key].id if reviewer_key else None,
            )
        )
