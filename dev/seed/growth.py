from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assessments.models import Assessment
from crewday.development_plans.models import DevelopmentItem
from dev.seed.demo import Demo

# member, title, due date in days from today, done
DEVELOPMENT_ITEMS = [
    ("anna", "Finish the web accessibility course", -20, True),
    ("anna", "Present the checkout work at a demo", -2, False),
    ("anna", "Review five backend pull requests", 18, False),
    ("anna", "Lead the estimate of a new project", 55, False),
    ("piotr", "Hold monthly one-to-ones with the team", -10, True),
    ("piotr", "Hand the release process to a deputy", 40, False),
    ("olena", "Speak at a retail design conference", 70, False),
    ("tomasz", "Zdać egzamin z PostgreSQL", 30, False),
    ("andrii", "Опанувати автотести на Playwright", 25, False),
    ("marta", "Run a usability study end to end", 35, False),
]

# member, reviewer, date in days from today, score, comment
ASSESSMENTS = [
    ("anna", "piotr", -6, 5, "Took the catalogue from brief to release alone, and flagged risks early."),
    ("anna", "olena", -95, 4, "Clients trust her demos. Next step: estimates that include testing time."),
    ("anna", "piotr", -185, 3, "A solid start. Ask for a review sooner, while the changes are still small."),
    ("piotr", "olena", -30, 4, "Releases are calm and predictable. Delegate more of the client calls."),
    ("tomasz", "piotr", -12, 4, "Koszyk oddany przed terminem. Warto częściej opisywać decyzje w wiki."),
    ("andrii", "piotr", -15, 4, "Знаходить помилки, яких не бачить ніхто. Час автоматизувати регресію."),
    ("marta", "olena", -21, 5, "The icon set became the base of our design system."),
]


async def seed_growth(session: AsyncSession, demo: Demo) -> None:
    session.add_all(
        DevelopmentItem(
            workspace_id=demo.workspace.id,
            member_id=demo.members[key].id,
            title=title,
            due_date=demo.get_date(day_offset),
            done=done,
        )
        for key, title, day_offset, done in DEVELOPMENT_ITEMS
    )
    session.add_all(
        Assessment(
            workspace_id=demo.workspace.id,
            member_id=demo.members[key].id,
            reviewer_id=demo.members[reviewer_key].id,
            date=demo.get_date(day_offset),
            score=score,
            comment=comment,
        )
        for key, reviewer_key, day_offset, score, comment in ASSESSMENTS
    )
