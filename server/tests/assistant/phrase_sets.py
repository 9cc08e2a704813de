"""Scores the built-in engine on a model-labelled phrase set.

A line of a set is `phrase | tool | name=value; name=value`. The tool `none` expects no tool call.
"""

from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

from crewday.assistant.builtin.date_evaluation import InvalidDateError
from crewday.assistant.builtin.parser import parse_request
from crewday.assistant.builtin.parser_context import ParserContext
from crewday.assistant.matching import match_titles
from crewday.core.schemas import Locale

# A Tuesday.
NOW = datetime(2027, 5, 4, 10, tzinfo=UTC)
CONTEXT = ParserContext(
    now=NOW,
    member_names=[
        "Olena Kovalenko",
        "Piotr Nowak",
        "Anna Shevchuk",
        "Marta Wójcik",
        "Tomasz Baran",
        "Ірина Мельник",
        "Андрій Бондаренко",
        "Łucja Zielińska",
        "James Carter",
        "Marek Lis",
    ],
    client_names=["Baltic Foods", "Карпатська кава", "Wisła Logistyka"],
    project_names=["Online shop", "Мобільний застосунок", "Portal kierowcy"],
)
TASK_TITLES = [
    "Checkout page layout",
    "Connect the booking form",
    "Review the supply contract",
    "Weekly sales report",
    "Оновити прайс-лист",
    "Макет головної сторінки",
    "Квартальний звіт",
    "Poprawić formularz logowania",
    "Makieta strony głównej",
    "Raport kwartalny",
]


@dataclass(frozen=True)
class Phrase:
    locale: Locale
    text: str
    tool_name: str
    arguments: dict


def load_phrases(set_name, locale):
    path = Path(__file__).parent / "phrases" / f"{set_name}.{locale}.txt"
    phrases = []
    for line in path.read_text(encoding="utf-8").splitlines():
        text, tool_name, *fields = line.split(" | ")
        arguments = dict(pair.split("=", 1) for field in fields for pair in field.split("; "))
        phrases.append(Phrase(locale, text, tool_name, arguments))
    return phrases


def format_argument(name, value):
    if name == "task":
        # A reference is right if it singles out the expected task, as the tool would.
        return ",".join(match_titles(value, TASK_TITLES)) or value
    if name == "start_time":
        return f"{value:%H:%M}"
    return ",".join(value) if isinstance(value, list) else str(value)


def interpret_phrase(phrase):
    """Return the tool's name and arguments in the notation of a set."""
    try:
        call = parse_request(phrase.text, phrase.locale, CONTEXT)
    except InvalidDateError:
        return "invalid_date", {}
    if call is None:
        return "none", {}
    arguments = {name: format_argument(name, value) for name, value in call.arguments.items()}
    if "first_day" in arguments:
        first_day, last_day = arguments.pop("first_day"), arguments.pop("last_day")
        arguments["days"] = first_day if first_day == last_day else f"{first_day}..{last_day}"
    return call.name, {name: value.replace(f"{NOW.year}-", "") for name, value in arguments.items()}
