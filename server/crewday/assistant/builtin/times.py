"""Reads times of day and durations, in the English words that each lexicon maps its own to."""

import re
from datetime import time, timedelta

from crewday.assistant.builtin.date_evaluation import InvalidDateError, evaluate_duration
from crewday.assistant.builtin.dates import MONTH_NAMES
from crewday.assistant.builtin.utterance import Utterance

AMOUNT = r"\d+(?:\.\d+)?"
DURATION = (
    rf"(?:(?:{AMOUNT}|a|0\.5 a|a 0\.5) (?:- )?)?hour(?: and a 0\.5|(?: and)? \d+ minute)?"
    rf"|{AMOUNT} (?:- )?minute"
)
CLOCK = r"\d\d?(?:[:.]\d\d)?"
NOT_A_QUANTITY = rf"(?! (?:- )?(?:minute|hour|day|week|month|th|of|{MONTH_NAMES})\b)"
TIME_RANGE = (
    rf"(?:from |at |(?=\d\d?:|\d\d? (?:am|pm|-) ))(?P<start>{CLOCK})(?: (?P<start_half>am|pm))? "
    rf"(?:until|-|and) (?P<end>{CLOCK})(?: (?P<half>am|pm))?{NOT_A_QUANTITY}"
)
TIME_SUFFIX = "(?: - th| th)?(?: oclock)?(?: (?:in the )?(?P<half>am|pm))?"
TIME_PATTERNS = [
    rf"at (?:oclock |hour )?(?P<start>{CLOCK})(?: hour)?{TIME_SUFFIX}",
    rf"(?:for |from )?(?:oclock )?(?P<start>\d\d?:\d\d|{CLOCK}(?= (?:am|pm|oclock)\b)){TIME_SUFFIX}",
    rf"for (?:oclock )?(?P<start>\d\d?){NOT_A_QUANTITY}{TIME_SUFFIX}",
]
# Without "am" or "pm", an earlier hour than this is read as afternoon.
EARLIEST_MORNING_HOUR = 8


def parse_duration(expression: str) -> int:
    replacements = {
        " - ": " ",
        r"0\.5 a|a 0\.5(?= )": "0.5",
        r"and a 0\.5": "30 minute",
        "^(?:a )?hour": "1 hour",
        " and": "",
    }
    for pattern, replacement in replacements.items():
        expression = re.sub(pattern, replacement, expression)
    return round(evaluate_duration(expression).total_seconds() / 60)


def take_duration(utterance: Utterance, *, is_in_title: bool = False) -> int | None:
    position = (
        f"(?:(?:for |estimate )+(?:of |: |at )?|(?=(?:{DURATION})$))" if is_in_title else "(?:for )?(?:a )??"
    )
    match = utterance.take_match(rf"{position}(?P<duration>{DURATION})", is_temporal=True)
    return parse_duration(match["duration"]) if match else None


def parse_clock(clock: str, half_of_day: str | None) -> time:
    hour, minute = (int(part) for part in [*re.split("[:.]", clock), "0"][:2])
    if hour > 23 or minute > 59:
        raise InvalidDateError(f"{clock!r} is not a time")
    is_implied_afternoon = half_of_day is None and hour < EARLIEST_MORNING_HOUR and not clock.startswith("0")
    if hour < 12 and (half_of_day == "pm" or is_implied_afternoon):
        hour += 12
    return time(hour, minute)


def take_time(utterance: Utterance) -> tuple[time | None, int | None]:
    """Return the start time, and the duration in minutes if an end time is given too."""
    if match := utterance.take_match(TIME_RANGE, is_temporal=True):
        start, end = (
            parse_clock(match["start"], match["start_half"]),
            parse_clock(match["end"], match["half"]),
        )
        return start, (end.hour - start.hour) * 60 + end.minute - start.minute
    for pattern in TIME_PATTERNS:
        if match := utterance.take_match(pattern, is_temporal=True):
            return parse_clock(match["start"], match["half"]), None
    return None, None


def take_delay(utterance: Utterance) -> timedelta | None:
    """Read a start such as "in half an hour"."""
    match = utterance.take_match(rf"in (?P<duration>{DURATION})", is_temporal=True)
    return timedelta(minutes=parse_duration(match["duration"])) if match else None
