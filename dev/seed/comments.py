from sqlalchemy.ext.asyncio import AsyncSession

from crewday.comments.models import Comment
from dev.seed.demo import Demo

# author, days from today, hour, text
COMMENTS_BY_TASK = {
    "Checkout page layout": [
        ("piotr", -3, 10.2, "Baltic Foods asked for parcel lockers as a delivery option. Does it still fit?"),
        ("anna", -3, 11.5, "It does. I've added a map picker under the courier option."),
        ("marta", -1, 15.7, "The error states are ready in the design file, including a declined card."),
    ],
    "Connect the booking form to payments": [
        ("andrii", -5, 14.1, "The sandbox declines every deposit in hryvnias."),
        ("piotr", -4, 9.4, "The bank is enabling the currency on our account. I'll chase them."),
    ],
    "Product page photo gallery": [
        ("marta", -1, 12.3, "Pinch to zoom feels right now. Approved from my side.")
    ],
    "Spring campaign key visual": [
        ("lucja", -2, 13.6, "I've sketched two versions: one with tulips, one with the market stall."),
        ("olena", -2, 16.1, "Let's go with the market stall. It works better as a square."),
    ],
    "Логотип і кольори": [("iryna", -1, 10.8, "Клієнт обрав другий варіант, але просить тепліший жовтий.")],
    "Mapa tras kierowcy": [("tomasz", -2, 17.2, "Trasy ładują się już bez zasięgu. Zostały mi objazdy.")],
}


async def seed_comments(session: AsyncSession, demo: Demo) -> None:
    session.add_all(
        Comment(
            workspace_id=demo.workspace.id,
            task_id=demo.tasks[title].id,
            author_id=demo.members[author].id,
            text=text,
            created_at=demo.get_instant(day_offset, hour),
        )
        for title, comments in COMMENTS_BY_TASK.items()
        for author, day_offset, hour, text in comments
    )
