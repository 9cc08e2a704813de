from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from crewday.assistant.builtin.dates import DateRange

RawArguments = dict[str, Any]


@dataclass(frozen=True)
class ParserContext:
    """Everything that parsing needs besides the text, so that the parser itself reads no database."""

    # In the member's time zone.
    now: datetime
    member_names: list[str]
    client_names: list[str]
    project_names: list[str]

    @property
    def today(self) -> date:
        return self.now.date()


def build_period_arguments(date_range: DateRange | None) -> RawArguments:
    return {"first_day": date_range[0], "last_day": date_range[1]} if date_range else {}
