from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewday.time_entries.minutes import calculate_minutes, calculate_minutes_within
from tests.support.cases import load_cases

CASES = load_cases("minutes")
START = datetime(2027, 5, 3, tzinfo=UTC)
DURATIONS = st.timedeltas(timedelta(0), timedelta(days=2))


@pytest.mark.parametrize("case", CASES["rounding"], ids=str)
def test_minutes_round_half_up(case):
    assert calculate_minutes(START, START + timedelta(seconds=case["seconds"])) == case["expected"]


@pytest.mark.parametrize("case", CASES["withinPeriod"], ids=lambda case: case["name"])
def test_share_of_a_period(case):
    instants = map(datetime.fromisoformat, case["entry"] + case["period"])

    assert calculate_minutes_within(*instants) == case["expected"]


@given(duration=DURATIONS, split_offset=DURATIONS)
def test_shares_of_adjacent_periods_add_up(duration, split_offset):
    stop, split = START + duration, START + split_offset

    first_share = calculate_minutes_within(START, stop, START, split)
    second_share = calculate_minutes_within(START, stop, split, START + timedelta(days=3))

    assert first_share + second_share == calculate_minutes(START, stop)
