"""Fills an empty database with the demo company: `python -m dev.seed` from the project's root."""

import asyncio

from sqlalchemy import select

from crewday.auth.models import Account
from crewday.core.database import begin_transaction, get_engine
from crewday.core.domains import import_domain_modules
from dev.seed.assistant import seed_assistant
from dev.seed.attachments import seed_attachments
from dev.seed.boards import seed_boards
from dev.seed.calendar import seed_calendar
from dev.seed.chats import seed_chats
from dev.seed.clients import seed_clients
from dev.seed.comments import seed_comments
from dev.seed.company import seed_company
from dev.seed.courses import seed_courses
from dev.seed.drives import seed_drives
from dev.seed.goals import seed_kpis, seed_objectives
from dev.seed.growth import seed_growth
from dev.seed.invitations import seed_invitations
from dev.seed.invoices import seed_invoices
from dev.seed.notifications import seed_notifications
from dev.seed.past_work import seed_past_work
from dev.seed.task_templates import seed_task_templates
from dev.seed.time_entries import seed_time_entries
from dev.seed.wiki import seed_wiki

# In order: a step may use the records that earlier steps put into `Demo`.
SEED_STEPS = [
    seed_invitations,
    seed_clients,
    seed_boards,
    seed_chats,
    seed_comments,
    seed_attachments,
    seed_notifications,
    seed_task_templates,
    seed_time_entries,
    seed_past_work,
    seed_invoices,
    seed_objectives,
    seed_kpis,
    seed_growth,
    seed_courses,
    seed_wiki,
    seed_drives,
    seed_calendar,
    seed_assistant,
]


async def seed_database() -> None:
    import_domain_modules("models")
    async with begin_transaction() as session:
        if await session.scalar(select(Account.id).limit(1)) is None:
            demo = await seed_company(session)
            for seed_step in SEED_STEPS:
                await seed_step(session, demo)
                await session.flush()
    await get_engine().dispose()


asyncio.run(seed_database())
