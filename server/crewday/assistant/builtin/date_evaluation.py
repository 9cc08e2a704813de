"""Evaluates the English expressions that `dates.py` and `times.py` find, with `dateparser`."""

from datetime import date, datetime, time, timedelta

# The origin from which durations are measured.
EPOCH = datetime.combine(date(2000, 1, 1), time.min)


class InvalidDateError(ValueError):
    """The text has the form of a date or time, but there is no such date or time."""


def evaluate_expression(expression: str, base: datetime, *, prefers_past: bool = False) -> datetime:
    # Imported on first use: it adds about 10 MB to the process.
    from dateparser.date import DateDataParser

    parser = DateDataParser(
        languages=["en"],
        settings={
            "RELATIVE_BASE": base,
            "PREFER_DATES_FROM": "past" if prefers_past else "future",
            "DATE_ORDER": "DMY",
            "PARSERS": ["relative-time", "absolute-time"],
        },
    )
    result: datetime | None = parser.get_date_data(expression).date_obj
    if result is None:
        raise InvalidDateError(f"{expression!r} is not a date")
    return result


def evaluate_date(expression: str, base_day: date, *, prefers_past: bool = False) -> date:
    return evaluate_expression(
        expression, datetime.combine(base_day, time.min), prefers_past=prefers_past
    ).date()


def evaluate_duration(expression: str) -> timedelta:
    return evaluate_expression(f"in {expression}", EPOCH) - EPOCH
