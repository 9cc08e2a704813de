"""Mirrored by src/domain/dayPlan.js; both are tested against test/cases/dayPlan.json."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

FALLBACK_PLANNED_MINUTES = 30
MAX_PLANNED_MINUTES = 24 * 60
OVER_PLAN_PERCENT = 110


@dataclass(frozen=True)
class PlanItem:
    task_id: UUID
    plan_date: date
    planned_min: int
    carried_from: date | None
    is_removed: bool


def build_carried_items(open_task_items: Iterable[PlanItem], plan_date: date) -> list[PlanItem]:
    """Return the items to add to `plan_date`. Each task's latest item up to that date decides."""
    items_by_date = sorted(open_task_items, key=lambda item: item.plan_date)
    latest_items = {item.task_id: item for item in items_by_date if item.plan_date <= plan_date}
    return [
        replace(item, plan_date=plan_date, carried_from=item.carried_from or item.plan_date)
        for item in latest_items.values()
        if item.plan_date < plan_date and not item.is_removed
    ]


def calculate_default_planned_minutes(estimate_min: int, logged_minutes: int) -> int:
    remaining_minutes = estimate_min - logged_minutes
    return min(remaining_minutes, MAX_PLANNED_MINUTES) if remaining_minutes > 0 else FALLBACK_PLANNED_MINUTES


def is_over_plan(planned_minutes: int, logged_minutes: int) -> bool:
    return planned_minutes > 0 and logged_minutes * 100 > planned_minutes * OVER_PLAN_PERCENT
