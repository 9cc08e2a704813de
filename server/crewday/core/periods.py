from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache
from importlib.resources import files
from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, Date, SQLColumnExpression, and_, cast, func

from crewday.core.clock import get_day_start
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.core.schemas import MAX_YEAR, MIN_YEAR, CalendarDate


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


@cache
def load_zone_names_by_alias() -> dict[str, str]:
    """Read the IANA database's links, whose lines are `L <zone name> <alias>`."""
    lines = (files("tzdata") / "zoneinfo" / "tzdata.zi").read_text(encoding="utf-8").splitlines()
    links = [line.split() for line in lines if line.startswith("L ")]
    return {alias: zone_name for _, zone_name, alias in links}


def convert_to_local_date(
    instant: SQLColumnExpression[datetime | None], time_zone: str
) -> ColumnElement[date]:
    # PostgreSQL may lack an alias such as Europe/Kiev, and reads CET as an offset without summer time.
    zone_name = load_zone_names_by_alias().get(time_zone, time_zone)
    return cast(func.timezone(zone_name, instant), Date)
