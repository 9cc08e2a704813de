from datetime import date
from uuid import uuid4

import pytest

from crewday.day_plan.rules import (
    PlanItem,
    build_carried_items,
    calculate_default_planned_minutes,
    is_over_plan,
)
from tests.support.cases import load_cases

CASES = load_cases("dayPlan")
TASK_ID = uuid4()


def parse_item(item):
    carried_from = item["carriedFrom"] and date.fromisoformat(item["carriedFrom"])
    return PlanItem(
        TASK_ID, date.fromisoformat(item["planDate"]), item["plannedMin"], carried_from, item["isRemoved"]
    )


@pytest.mark.parametrize("case", CASES["overPlan"], ids=str)
def test_over_plan(case):
    assert is_over_plan(case["planned"], case["logged"]) is case["expected"]


@pytest.mark.parametrize("case", CASES["defaultPlannedMinutes"], ids=str)
def test_default_planned_minutes(case):
    assert calculate_default_planned_minutes(case["estimate"], case["logged"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["carryOver"], ids=lambda case: case["name"])
def test_carry_over(case):
    items = build_carried_items(map(parse_item, case["items"]), date.fromisoformat(case["planDate"]))

    actual = [
        {"plannedMin": item.planned_min, "carriedFrom": item.carried_from.isoformat()} for item in items
    ]
    assert actual == case["expected"]
