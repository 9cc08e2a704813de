"""Expands a meeting into its occurrences. No occurrence is stored."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import takewhile
from zoneinfo import ZoneInfo

from crewday.calendar.models import Meeting, Repeat
from crewday.core.schemas import MAX_YEAR

DAYS_PER_WEEK = 7
SATURDAY = 5
ONE_DAY = timedelta(days=1)
LAST_SUPPORTED_DATE = date(MAX_YEAR, 12, 31)


@dataclass(frozen=True, slots=True)
class Occurrence:
    # The date in the meeting's time zone, which identifies the occurrence within its series.
    local_date: date
    start: datetime
    end: datetime


def get_first_date(meeting: Meeting) -> date:
    first_date = meeting.start.astimezone(ZoneInfo(meeting.time_zone)).date()
    while meeting.repeat is Repeat.WEEKDAYS and first_date.weekday() >= SATURDAY:
        first_date += ONE_DAY
    return first_date


def iterate_dates(meeting: Meeting, from_date: date) -> Iterator[date]:
    """Yield the dates of the series from `from_date` on, without the cancelled ones."""
    first_date = get_first_date(meeting)
    last_date = first_date if meeting.repeat is Repeat.NEVER else meeting.repeat_until or LAST_SUPPORTED_DATE
    cancelled_dates = set(meeting.cancelled_dates)
    skips_weekends = meeting.repeat is Repeat.WEEKDAYS
    step_days = DAYS_PER_WEEK if meeting.repeat is Repeat.WEEKLY else 1
    skipped_step_count = max(0, math.ceil((from_date - first_date).days / step_days))
    first_ordinal = first_date.toordinal() + skipped_step_count * step_days
    for day in map(date.fromordinal, range(first_ordinal, last_date.toordinal() + 1, step_days)):
        if day not in cancelled_dates and not (skips_weekends and day.weekday() >= SATURDAY):
            yield day


def build_occurrence(meeting: Meeting, local_date: date) -> Occurrence:
    """Place the meeting's local start time on `local_date`. A time that daylight saving skips moves later."""
    local_start = meeting.start.astimezone(ZoneInfo(meeting.time_zone))
    start = datetime.combine(local_date, local_start.timetz()).astimezone(UTC)
    return Occurrence(local_date, start, start + (meeting.end - meeting.start))


def iterate_occurrences(meeting: Meeting, ending_after: datetime) -> Iterator[Occurrence]:
    earliest_start = ending_after - (meeting.end - meeting.start)
    # The margin of one day covers the offset between UTC and the meeting's time zone.
    for local_date in iterate_dates(meeting, earliest_start.astimezone(UTC).date() - ONE_DAY):
        occurrence = build_occurrence(meeting, local_date)
        if occurrence.end > ending_after:
            yield occurrence


def list_occurrences(meeting: Meeting, start: datetime, end: datetime) -> list[Occurrence]:
    """List the occurrences that overlap the half-open interval from `start` to `end`."""
    return list(takewhile(lambda occurrence: occurrence.start < end, iterate_occurrences(meeting, start)))


def find_next_occurrence(meeting: Meeting, instant: datetime) -> Occurrence | None:
    """Return the first occurrence that starts at or after `instant`."""
    return next((item for item in iterate_occurrences(meeting, instant) if item.start >= instant), None)


def find_occurrence(meeting: Meeting, local_date: date) -> Occurrence | None:
    is_scheduled = next(iterate_dates(meeting, local_date), None) == local_date
    return build_occurrence(meeting, local_date) if is_scheduled else None
