"""Past work for every started task, and plans for today that include carried-over items."""

from collections import Counter
from collections.abc import Iterator
from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.columns import FIRST_COLUMN_KEY
from crewday.core.clock import get_now
from crewday.day_plan.models import DayPlanItem
from crewday.time_entries.models import TimeEntry
from dev.seed.demo import Demo

WORKDAY_START_HOUR = 9
SATURDAY = 5

# member, task, plan date in days from today, planned minutes
PLAN_ITEMS = [
    ("anna", "Checkout page layout", 0, 150),
    ("anna", "Delivery rules for the basket", 0, 90),
    ("anna", "Product page photo gallery", -1, 60),
    ("olena", "Spring campaign key visual", 0, 150),
    ("olena", "Send the spring estimate", 0, 60),
    ("olena", "Review the supply contract", -1, 60),
    ("piotr", "Review the release plan", 0, 60),
    ("piotr", "Connect the booking form to payments", -2, 180),
    ("marta", "Refresh the case studies", 0, 90),
]

# member, task, minutes
WORK_TODAY = [("anna", "Checkout page layout", 75), ("olena", "Spring campaign key visual", 95)]


def build_entries_for_today(demo: Demo) -> Iterator[TimeEntry]:
    stopped_at = get_now() - timedelta(minutes=10)
    for key, title, minutes in WORK_TODAY:
        yield TimeEntry(
            workspace_id=demo.workspace.id,
            task_id=demo.tasks[title].id,
            member_id=demo.members[key].id,
            started_at=stopped_at - timedelta(minutes=minutes),
            stopped_at=stopped_at,
            minutes=minutes,
        )


async def seed_time_entries(session: AsyncSession, demo: Demo) -> None:
    random = Random(1)
    minutes_by_member_day: Counter[tuple[object, int]] = Counter()
    plan_items = {
        (demo.members[key].id, demo.tasks[title].id, demo.get_date(day_offset)): planned_min
        for key, title, day_offset, planned_min in PLAN_ITEMS
    }

    for task in demo.tasks.values():
        if task.status == FIRST_COLUMN_KEY:
            continue
        day_offset = (task.deadline - demo.get_date(0)).days if task.done_at else -3
        remaining_minutes = task.estimate_min * random.uniform(*((0.9, 1.15) if task.done_at else (0.4, 0.7)))
        while remaining_minutes > 0:
            if demo.get_date(day_offset).weekday() < SATURDAY:
                minutes = min(random.randrange(50, 200, 5), round(remaining_minutes / 5 + 1) * 5)
                worked_minutes = minutes_by_member_day[task.performer_id, day_offset]
                started_at = demo.get_instant(day_offset, WORKDAY_START_HOUR + worked_minutes / 60)
                session.add(
                    TimeEntry(
                        workspace_id=task.workspace_id,
                        task_id=task.id,
                        member_id=task.performer_id,
                        started_at=started_at,
                        stopped_at=started_at + timedelta(minutes=minutes),
                        minutes=minutes,
                    )
                )
                minutes_by_member_day[task.performer_id, day_offset] += minutes
                remaining_minutes -= minutes
                if task.done_at:
                    plan_items[task.performer_id, task.id, demo.get_date(day_offset)] = (
                        round(minutes / 30) * 30
                    )
            day_offset -= 1

    session.add_all(build_entries_for_today(demo))
    session.add_all(
        DayPlanItem(member_id=member_id, task_id=task_id, plan_date=plan_date, planned_min=planned_min)
        for (member_id, task_id, plan_date), planned_min in plan_items.items()
    )
