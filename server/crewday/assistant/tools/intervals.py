from collections.abc import Iterable
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from crewday.core.clock import get_now

WORKDAY_START = time(9)
WORKDAY_END = time(18)

Interval = tuple[datetime, datetime]


def convert_to_instant(day: date, local_time: time, time_zone: str) -> datetime:
    return datetime.combine(day, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def list_free_intervals(day: date, time_zone: str, busy_intervals: Iterable[Interval]) -> list[Interval]:
    """Return the parts of the working hours of `day` that are neither past nor busy."""
    free_start = max(convert_to_instant(day, WORKDAY_START, time_zone), get_now())
    day_end = convert_to_instant(day, WORKDAY_END, time_zone)
    intervals = []
    for busy_start, busy_end in sorted(busy_intervals):
        intervals.append((free_start, min(busy_start, day_end)))
        free_start = max(free_start, busy_end)
    intervals.append((free_start, day_end))
    return [(start, end) for start, end in intervals if start < end]
