"""An archived board with finished work, so that computed KPIs have earlier months to draw."""

from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.columns import LAST_COLUMN_KEY, build_default_columns
from crewday.boards.models import Board
from crewday.core.schemas import Locale
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry
from dev.seed.demo import Demo

TITLES_BY_PERFORMER = {
    "anna": "Site updates",
    "tomasz": "Aktualizacje serwerów",
    "marta": "Campaign banners",
}
WEEKS_AGO = range(6, 23)
LATE_PROBABILITY = 0.2


async def seed_past_work(session: AsyncSession, demo: Demo) -> None:
    random = Random(2)
    board = Board(
        workspace_id=demo.workspace.id,
        department_id=demo.departments["Development"].id,
        name="Support retainers",
        columns=build_default_columns(Locale.EN),
        archived_at=demo.get_instant(-35, 17),
    )
    session.add(board)
    await session.flush()

    for weeks_ago in WEEKS_AGO:
        monday_offset = -7 * weeks_ago - demo.get_date(0).weekday()
        for performer, title in TITLES_BY_PERFORMER.items():
            day_offset = monday_offset + random.randrange(5)
            minutes = random.randrange(300, 480, 15)
            started_at = demo.get_instant(day_offset, 9)
            task = Task(
                workspace_id=demo.workspace.id,
                board_id=board.id,
                title=f"{title} {demo.get_date(monday_offset):%d.%m}",
                status=LAST_COLUMN_KEY,
                position=day_offset,
                performer_id=demo.members[performer].id,
                creator_id=demo.members["piotr"].id,
                deadline=demo.get_date(day_offset - (random.random() < LATE_PROBABILITY)),
                estimate_min=360,
                done_at=started_at + timedelta(minutes=minutes),
                created_at=demo.get_instant(monday_offset, 8),
            )
            session.add(task)
            await session.flush()
            session.add(
                TimeEntry(
                    workspace_id=demo.workspace.id,
                    task_id=task.id,
                    member_id=task.performer_id,
                    started_at=started_at,
                    stopped_at=task.done_at,
                    minutes=minutes,
                )
            )
