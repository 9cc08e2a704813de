"""Mirrored by src/domain/minutes.js; both are tested against test/cases/minutes.json."""

from datetime import datetime, timedelta

MINUTE = timedelta(minutes=1)


def calculate_minutes(started_at: datetime, stopped_at: datetime) -> int:
    """Round half up, unlike the built-in `round`."""
    return max(0, (stopped_at - started_at + MINUTE / 2) // MINUTE)


def calculate_minutes_within(
    started_at: datetime, stopped_at: datetime, period_start: datetime, period_end: datetime
) -> int:
    """Return the entry's share of a period. Shares of adjacent periods add up to the entry's minutes."""
    minutes_until_end = calculate_minutes(started_at, min(stopped_at, period_end))
    minutes_until_start = calculate_minutes(started_at, min(stopped_at, period_start))
    return minutes_until_end - minutes_until_start
