"""All money is decimal with two fraction digits, rounded half up."""

from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Annotated

from babel.core import get_global
from babel.numbers import get_territory_currencies
from pydantic import AfterValidator, Field, StringConstraints

CENT = Decimal("0.01")
MINUTES_PER_HOUR = 60
MAX_HOURLY_RATE = 10_000_000


def round_money(value: Decimal) -> Decimal:
    return value.quantize(CENT, ROUND_HALF_UP)


def calculate_amount(minutes: int, hourly_rate: Decimal) -> Decimal:
    """Multiply before dividing: `minutes / 60` is inexact, and would round some half cents down."""
    return round_money(minutes * hourly_rate / MINUTES_PER_HOUR)


def calculate_tax(total: Decimal, tax_rate: Decimal) -> Decimal:
    """`tax_rate` is a percentage."""
    return round_money(total * tax_rate / 100)


@cache
def load_currency_codes() -> set[str]:
    """Return the ISO 4217 codes that are legal tender in some territory."""
    territories = get_global("territory_currencies")
    return {code for territory in territories for code in get_territory_currencies(territory)}


def validate_currency(code: str) -> str:
    if code not in load_currency_codes():
        raise ValueError(f"{code!r} is not the ISO 4217 code of a currency in use")
    return code


def normalize_rate(value: Decimal) -> Decimal:
    """Give a non-negative rate exactly two fraction digits, and drop the sign of -0."""
    return round_money(abs(value))


CurrencyCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, max_length=3),
    AfterValidator(validate_currency),
]
HourlyRate = Annotated[
    Decimal, Field(ge=0, le=MAX_HOURLY_RATE, decimal_places=2), AfterValidator(normalize_rate)
]
TaxRate = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2), AfterValidator(normalize_rate)]
