from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the first instant of `day` in `time_zone`, in UTC so that subtraction gives elapsed time."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_bounds(day: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the half-open interval of `day`, which is 23 or 25 hours long on daylight-saving days."""
    return get_day_start(day, time_zone), get_day_start(day + timedelta(days=1), time_zone)
