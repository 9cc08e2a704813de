"""Reads dates. Each lexicon maps its inflected words to English ones, so one grammar serves all three."""

import calendar
import re
from datetime import date, timedelta

from crewday.assistant.builtin.date_evaluation import InvalidDateError, evaluate_date, evaluate_duration
from crewday.assistant.builtin.utterance import Utterance

WEEKDAY = "(?:monday|tuesday|wednesday|thursday|friday|saturday|sunday)"
MONTH_NAMES = "january|february|march|april|may|june|july|august|september|october|november|december"
MONTH = f"(?:{MONTH_NAMES})"
DAY_NUMBER = r"\d\d?(?: th| - th)?"
DAY = (
    "(?:day after tomorrow|day before yesterday|today|tomorrow|yesterday"
    r"|in (?:\d+ |a )?(?:day|week|month)|\d+ (?:day|week) ago"
    rf"|(?:this|next|last) week (?:on )?{WEEKDAY}"
    rf"|(?:this |next |last )?{WEEKDAY}(?: (?:of |on )?(?:this|next|last) week)?"
    rf"|{DAY_NUMBER} (?:of )?{MONTH}(?: \d{{4}})?|{MONTH} {DAY_NUMBER}(?: \d{{4}})?"
    r"|\d{4}-\d\d-\d\d|\d\d?[./]\d\d?(?:[./]\d{4})?|\d\d? (?:- )?th"
    "|end (?:of )?(?:the |this |next )?(?:week|month))"
)
PERIOD = rf"(?:(?:this|next|last|the) (?:week|month)|(?<=in |on ){MONTH}|(?<=in |on )week|(?<=for )week)"
PREPOSITION = "(?:(?:on|for|until|from|in|of|the|due) )"
RANGE_SEPARATOR = "(?:until|and|-)(?: the)?"
MODIFIERS = {"last", "this", "next"}

DateRange = tuple[date, date]


def get_month_range(day: date) -> DateRange:
    return day.replace(day=1), day.replace(day=calendar.monthrange(day.year, day.month)[1])


def parse_period(expression: str, today: date, *, prefers_past: bool = False) -> DateRange:
    """Return the week, from Monday to Sunday, or the month that `expression` names."""
    if re.fullmatch(MONTH, expression):
        base_day = get_month_range(today)[1 if prefers_past else 0]
        return get_month_range(evaluate_date(f"15 {expression}", base_day, prefers_past=prefers_past))
    words = expression.split()
    modifier = next((word for word in words if word in MODIFIERS), "this")
    day = evaluate_date(f"{modifier} {words[-1]}", today)
    if words[-1] == "month":
        return get_month_range(day)
    monday = day - timedelta(days=day.weekday())
    return monday, monday + timedelta(days=6)


def parse_weekday(expression: str, weekday: str, today: date, *, prefers_past: bool) -> date:
    """A bare weekday is the nearest one, today included. "Next Friday" is the Friday of next week."""
    modifier = next((word for word in expression.split() if word in MODIFIERS), None)
    if modifier == "next" or (modifier and "week" in expression.split()):
        monday, _ = parse_period(f"{modifier} week", today)
        return evaluate_date(weekday, monday - timedelta(days=1))
    if modifier == "last":
        return evaluate_date(weekday, today, prefers_past=True)
    return evaluate_date(
        weekday, today + timedelta(days=1 if prefers_past else -1), prefers_past=prefers_past
    )


def parse_day_of_month(day_number: int, today: date, *, prefers_past: bool) -> date:
    if prefers_past:
        modifier = "this" if day_number <= today.day else "last"
    else:
        modifier = "this" if day_number >= today.day else "next"
    first_day, _ = parse_period(f"{modifier} month", today)
    return evaluate_date(f"{day_number}/{first_day.month}/{first_day.year}", today)


def parse_day(expression: str, today: date, *, prefers_past: bool = False) -> date:
    if weekday := re.search(WEEKDAY, expression):
        return parse_weekday(expression, weekday.group(), today, prefers_past=prefers_past)
    if expression.startswith("end"):
        first_day, last_day = parse_period(expression, today)
        friday = first_day + timedelta(days=4)
        return max(today, friday) if expression.endswith("week") else last_day
    expression = re.sub(" (?:- )?th| of", "", expression)
    if expression.isdigit():
        return parse_day_of_month(int(expression), today, prefers_past=prefers_past)
    if numbers := re.fullmatch(r"(\d{4})-(\d+)-(\d+)", expression):
        expression = "/".join(reversed(numbers.groups()))
    if numbers := re.fullmatch(r"(\d+)[./](\d+)[./]?(\d*)", expression):
        if not 1 <= int(numbers[2]) <= 12:
            raise InvalidDateError(f"{expression!r} has no month")
        expression = f"{numbers[1]} {MONTH_NAMES.split('|')[int(numbers[2]) - 1]} {numbers[3]}"
    if not re.search(MONTH, expression):
        return evaluate_date(re.sub(r"^in (?:a )?(?=\D)", "in 1 ", expression), today)
    if re.search(r"\d{4}", expression):
        return evaluate_date(expression, today)
    # Without a year, a date is the nearest one in the preferred direction, today included.
    day = evaluate_date(f"{expression} {today.year}", today)
    year = today.year - (day > today) if prefers_past else today.year + (day < today)
    return evaluate_date(f"{expression} {year}", today)


def take_explicit_range(utterance: Utterance, today: date, *, prefers_past: bool) -> DateRange | None:
    patterns = [
        rf"(?P<first>{DAY}) {RANGE_SEPARATOR} (?P<last>{DAY})",
        rf"(?P<first>{DAY_NUMBER}) {RANGE_SEPARATOR} (?P<last>{DAY_NUMBER} (?:of )?{MONTH})",
        rf"(?P<first>{MONTH} {DAY_NUMBER}) {RANGE_SEPARATOR} (?P<last>{DAY_NUMBER})",
    ]
    for pattern in patterns:
        if match := utterance.take_match(f"{PREPOSITION}*{pattern}", is_temporal=True):
            first, last = match["first"], match["last"]
            if re.fullmatch(DAY_NUMBER, first) and (month := re.search(MONTH, last)):
                first = f"{first} {month.group()}"
            first_day = parse_day(first, today, prefers_past=prefers_past)
            is_relative_to_today = re.search("day$|tomorrow|next|this|in ", last) and not re.fullmatch(
                WEEKDAY, last
            )
            return first_day, parse_day(last, today if is_relative_to_today else first_day)
    return None


def take_date_range(utterance: Utterance, today: date, *, prefers_past: bool = False) -> DateRange | None:
    """Read a day, a week, a month or a range. "Until Friday" starts today."""
    if date_range := take_explicit_range(utterance, today, prefers_past=prefers_past):
        return date_range
    if match := utterance.take_match(rf"(?P<prefix>{PREPOSITION}*)(?P<day>{DAY})", is_temporal=True):
        day = parse_day(match["day"], today, prefers_past=prefers_past)
        if prefers_past and "from" in match["prefix"]:
            return day, max(day, today)
        return (min(today, day) if "until" in match["prefix"] else day), day
    if match := utterance.take_match(rf"{PREPOSITION}*(?P<period>{PERIOD})", is_temporal=True):
        return parse_period(match["period"], today, prefers_past=prefers_past)
    return None


def take_day(utterance: Utterance, today: date, *, is_in_title: bool = False) -> date | None:
    """Read one day. Inside a title it needs a preposition, so "Prepare Monday stand-up" stays whole."""
    position = rf"(?:{PREPOSITION}+|^|(?={DAY}$))" if is_in_title else f"{PREPOSITION}*"
    match = utterance.take_match(rf"{position}(?P<day>{DAY})", is_temporal=True)
    return parse_day(match["day"], today) if match else None


def count_days(amount: str | None, unit: str) -> int:
    return evaluate_duration(f"{amount or 1} {unit}").days


def take_day_count(utterance: Utterance) -> int | None:
    match = utterance.take_match(
        r"(?<!in )(?:for )?(?:(\d+) (day|week)|(?:for a|for|a) (week))", is_temporal=True
    )
    return count_days(match[1], match[2] or match[3]) if match else None


def take_day_shift(utterance: Utterance) -> int | None:
    """Read "by two days" or "by a week"."""
    match = utterance.take_match(r"(?:until|for|at) (?:(\d+) |a )?(day|week)", is_temporal=True)
    return count_days(match[1], match[2]) if match else None
