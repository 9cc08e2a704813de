from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, Date, SQLColumnExpression, and_, cast, func

from crewday.core.clock import get_day_start
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.core.schemas import MAX_YEAR, MIN_YEAR, CalendarDate

# PostgreSQL reads these IANA names as abbreviations with a fixed offset, which ignores summer time.
ZONES_BY_AMBIGUOUS_NAME = {
    "CET": "Europe/Brussels",
    "EET": "Europe/Athens",
    "MET": "Europe/Brussels",
    "WET": "Europe/Lisbon",
}


@dataclass(frozen=True)
class Period:
    """A range of calendar dates, inclusive at both ends. The default covers every accepted date."""

    first_day: date = date(MIN_YEAR, 1, 1)
    last_day: date = date(MAX_YEAR, 12, 31)

    def __post_init__(self) -> None:
        if self.last_day < self.first_day:
            raise InvalidInputError(
                f"periodTo {self.last_day} is before periodFrom {self.first_day}",
                fields={"periodTo": FieldCode.BEFORE_START},
            )

    def match_instants(self, instant: SQLColumnExpression[datetime], time_zone: str) -> ColumnElement[bool]:
        return and_(
            instant >= get_day_start(self.first_day, time_zone),
            instant < get_day_start(self.last_day + timedelta(days=1), time_zone),
        )


async def parse_period(
    period_from: Annotated[CalendarDate | None, Query(alias="periodFrom")] = None,
    period_to: Annotated[CalendarDate | None, Query(alias="periodTo")] = None,
) -> Period:
    return Period(period_from or Period.first_day, period_to or Period.last_day)


PeriodParameters = Annotated[Period, Depends(parse_period)]


def convert_to_local_date(instant: SQLColumnExpression[datetime], time_zone: str) -> ColumnElement[date]:
    return cast(func.timezone(ZONES_BY_AMBIGUOUS_NAME.get(time_zone, time_zone), instant), Date)
