from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assistant.schemas import AssistantMessageCreate
from crewday.assistant.service import answer_message
from crewday.auth.caller import find_caller
from dev.seed.demo import Demo

REQUESTS_BY_MEMBER = {
    "anna": ["What is due this week?"],
    "piotr": ["Who is away this week?", "What is Tomasz working on?"],
    "iryna": ["Які в мене зустрічі цього тижня?"],
    "tomasz": ["Ile godzin przepracowałem w zeszłym tygodniu?"],
}


async def seed_assistant(session: AsyncSession, demo: Demo) -> None:
    """Ask the real engine, so that its answers agree with the other demo data."""
    for key, texts in REQUESTS_BY_MEMBER.items():
        caller = await find_caller(session, demo.members[key].id)
        for text in texts:
            await answer_message(session, caller, AssistantMessageCreate(text=text))
