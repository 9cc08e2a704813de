from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.kpis.models import Kpi, KpiSource, KpiValue
from crewday.objectives.models import CheckIn, KeyResult, Objective
from dev.seed.demo import Demo

OWNER_KEYS = {None: "olena", "Design": "olena", "Development": "piotr", "Sales": "iryna"}
DAYS_PER_QUARTER = 91

# (department, quarters ago, title): [(title, unit, start, target, check-in values)]
OBJECTIVES = {
    (None, 0, "Become the first choice for food retail"): [
        ("Signed retail clients", "", 0, 10, [1, 3, 4, 6]),
        ("Case studies published", "", 0, 5, [1, 2, 4]),
        ("Referral leads", "", 0, 20, [2, 5, 8]),
    ],
    (None, 0, "Deliver on the date we promise"): [
        ("Releases on time", "%", 70, 90, [74, 73, 81, 85]),
        ("Days from brief to estimate", "", 6, 2, [5, 4, 3]),
    ],
    (None, 1, "Build a steady base of retainers"): [
        ("Retainer contracts", "", 2, 6, [3, 4, 6]),
        ("Revenue from retainers", "%", 15, 40, [19, 28, 35]),
    ],
    ("Development", 0, "Make every shop we ship fast"): [
        ("Product page load time", "s", 3.8, 1.5, [3.4, 2.9, 2.6, 2.1]),
        ("Checkout flows under test", "", 2, 12, [4, 5, 8]),
    ],
    ("Development", 0, "Wydania bez niespodzianek"): [
        ("Poprawki po wydaniu", "", 9, 3, [8, 7]),
        ("Zautomatyzowane kroki wdrożenia", "", 0, 8, [2, 3, 5]),
    ],
    ("Design", 0, "One design system for all clients"): [
        ("Documented components", "", 12, 40, [18, 25, 31]),
        ("Projects built on it", "", 0, 4, [1, 2]),
    ],
    ("Sales", 0, "Вийти на ринок пекарень і кав’ярень"): [
        ("Зустрічі з мережами", "", 0, 15, [3, 7, 9]),
        ("Підписані договори", "", 0, 4, [1]),
    ],
}
LATEST_NOTES = {
    "Signed retail clients": "Two bakeries signed after the trade fair.",
    "Product page load time": "Photos now load at the size of the screen.",
    "Зустрічі з мережами": "Ще дві зустрічі призначено на наступний тиждень.",
}

# department, name, unit, target, lower is better, and the source or the weekly values
KPIS = [
    (None, "New clients", "", 20, False, [4, 6, 6, 9, 11, 12, 14]),
    (None, "Hours logged", "h", 80, False, KpiSource.HOURS_LOGGED),
    (None, "Client satisfaction", "%", 90, False, [84, 87, 85, 89, 88, 91, 92]),
    (None, "Done by the deadline", "%", 85, False, KpiSource.DONE_ON_TIME),
    ("Development", "Tasks done", "", 8, False, KpiSource.TASKS_DONE),
    ("Development", "Open bugs", "", 10, True, [23, 21, 17, 18, 14, 12, 9]),
    ("Development", "Hours billed", "h", 80, False, KpiSource.HOURS_BILLED),
    ("Development", "Czas przeglądu kodu", "h", 4, True, [9, 8.5, 7, 7.5, 6, 5.5]),
    ("Design", "Revision rounds", "", 2, True, [4, 3.5, 3.6, 3, 2.4]),
    ("Design", "Hours logged", "h", 60, False, KpiSource.HOURS_LOGGED),
    ("Sales", "Надіслані кошториси", "", 12, False, [2, 3, 5, 8, 9]),
]


def format_quarter(today: date, quarters_ago: int) -> str:
    year, quarter_index = divmod(today.year * 4 + (today.month - 1) // 3 - quarters_ago, 4)
    return f"{year}-Q{quarter_index + 1}"


def get_department_id(demo: Demo, name: str | None) -> UUID | None:
    return demo.departments[name].id if name else None


async def seed_objectives(session: AsyncSession, demo: Demo) -> None:
    for index, ((department_name, quarters_ago, title), key_results) in enumerate(OBJECTIVES.items()):
        end_offset = -quarters_ago * DAYS_PER_QUARTER
        objective = Objective(
            workspace_id=demo.workspace.id,
            department_id=get_department_id(demo, department_name),
            title=title,
            period=format_quarter(demo.get_date(0), quarters_ago),
            created_at=demo.get_instant(end_offset - 30, 9 + index),
        )
        session.add(objective)
        await session.flush()
        for position, (key_result_title, unit, start, target, values) in enumerate(key_results):
            key_result = KeyResult(
                workspace_id=demo.workspace.id,
                objective_id=objective.id,
                title=key_result_title,
                unit=unit,
                start=start,
                target=target,
                position=position,
                created_at=objective.created_at,
            )
            session.add(key_result)
            await session.flush()
            session.add_all(
                CheckIn(
                    workspace_id=demo.workspace.id,
                    key_result_id=key_result.id,
                    author_id=demo.members[OWNER_KEYS[department_name]].id,
                    value=value,
                    note="" if weeks_ago else LATEST_NOTES.get(key_result_title, ""),
                    created_at=demo.get_instant(end_offset - 3 - weeks_ago * 7, 16),
                )
                for weeks_ago, value in enumerate(reversed(values))
            )


async def seed_kpis(session: AsyncSession, demo: Demo) -> None:
    for index, (department_name, name, unit, target, is_lower_better, data) in enumerate(KPIS):
        source, values = (data, []) if isinstance(data, KpiSource) else (KpiSource.MANUAL, data)
        kpi = Kpi(
            workspace_id=demo.workspace.id,
            department_id=get_department_id(demo, department_name),
            name=name,
            unit=unit,
            target=target,
            is_lower_better=is_lower_better,
            source=source,
            created_at=demo.get_instant(-60, index),
        )
        session.add(kpi)
        await session.flush()
        session.add_all(
            KpiValue(kpi_id=kpi.id, date=demo.get_date(-3 - weeks_ago * 7), value=value)
            for weeks_ago, value in enumerate(reversed(values))
        )
