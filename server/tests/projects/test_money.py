from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewday.projects.money import calculate_amount, calculate_tax


@pytest.mark.parametrize(
    ("minutes", "hourly_rate", "expected"),
    [
        (30, "32.25", "16.13"),
        (30, "27.50", "13.75"),
        (50, "100", "83.33"),
        (20, "0.01", "0.00"),
        (2, "0.15", "0.01"),
    ],
)
def test_amount_rounds_half_up(minutes, hourly_rate, expected):
    assert str(calculate_amount(minutes, Decimal(hourly_rate))) == expected


@given(minutes=st.integers(0, 10**10), rate_cents=st.integers(0, 10**9))
def test_amount_equals_integer_arithmetic(minutes, rate_cents):
    amount = calculate_amount(minutes, Decimal(rate_cents) / 100)

    assert amount * 100 == (minutes * rate_cents + 30) // 60


def test_tax_rounds_half_up():
    assert calculate_tax(Decimal("1.50"), Decimal("23")) == Decimal("0.35")
