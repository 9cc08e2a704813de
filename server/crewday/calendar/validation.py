"""Checks between two fields. Each error names the camelCase field that holds the end of the range."""

from datetime import date, datetime, timedelta

from crewday.calendar.errors import RangeTooLongError, RepeatTooLongError
from crewday.calendar.models import Meeting, Repeat
from crewday.calendar.recurrence import get_first_date
from crewday.core.errors import FieldCode, InvalidInputError

MAX_RANGE = timedelta(days=366)
MAX_REPEATING_DURATION = timedelta(days=1)


def validate_duration(duration: timedelta, field: str) -> None:
    if duration <= timedelta(0):
        raise InvalidInputError(f"{field} precedes the start", fields={field: FieldCode.BEFORE_START})
    if duration > MAX_RANGE:
        raise RangeTooLongError(
            f"{field} is more than {MAX_RANGE.days} days after the start",
            fields={field: RangeTooLongError.code},
        )


def validate_date_range(start_date: date, end_date: date, field: str) -> None:
    """Both dates are inclusive, so equal dates are a range of one day."""
    validate_duration(end_date - start_date + timedelta(days=1), field)


def validate_interval(start: datetime, end: datetime) -> None:
    validate_duration(end - start, "end")


def validate_schedule(meeting: Meeting) -> None:
    validate_interval(meeting.start, meeting.end)
    if meeting.repeat is not Repeat.NEVER and meeting.end - meeting.start > MAX_REPEATING_DURATION:
        raise RepeatTooLongError(
            "end of a repeating meeting is more than 24 hours after start",
            fields={"end": RepeatTooLongError.code},
        )
    if meeting.repeat_until and meeting.repeat_until < get_first_date(meeting):
        raise InvalidInputError(
            "repeatUntil precedes the first occurrence", fields={"repeatUntil": FieldCode.BEFORE_START}
        )
