from datetime import UTC, date, datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Any
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200
MAX_TEXT_LENGTH = 20_000
MIN_YEAR = 1970
MAX_YEAR = 2200
# PostgreSQL cannot store the NUL character in text or JSON.
WITHOUT_NUL = r"^[^\x00]*$"


class Locale(StrEnum):
    EN = "en"
    UK = "uk"
    PL = "pl"


class Schema(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class CreateSchema(Schema):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns the existing record.")


class UpdateSchema(Schema):
    """Base of PATCH bodies. Declare optional fields with `OMITTED`, so that null needs `| None`."""

    updated_at: AwareDatetime = Field(description="The last known version. A stale one gets 409.")

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request set, keyed by column name."""
        return self.model_dump(include=self.model_fields_set - {"updated_at"}, by_alias=False)


# Default of a field that may be absent from a request but is not nullable.
OMITTED: Any = None


@cache
def load_time_zone_names() -> set[str]:
    return available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in load_time_zone_names():
        raise ValueError(f"{name!r} is not an IANA time zone")
    return name


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {MIN_YEAR}-{MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=WITHOUT_NUL),
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200, pattern=WITHOUT_NUL)]
LongText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH, pattern=WITHOUT_NUL)]
EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[^@\s\x00]+@[^@\s\x00]+\.[^@\s\x00]+$",
    ),
]
TimeZoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
