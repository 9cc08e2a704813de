from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.columns import LAST_COLUMN_KEY, build_default_columns
from crewday.boards.models import Board
from crewday.core.schemas import Locale
from crewday.tasks.models import Task
from crewday.tasks.ordering import POSITION_STEP
from dev.seed.demo import Demo

DEPARTMENT_NAMES_BY_BOARD = {
    "Website projects": "Development",
    "Mobile apps": "Development",
    "Brand and design": "Design",
    "Sales pipeline": "Sales",
}

# title, status, performer, project, deadline in days from today, estimate in minutes
TASKS_BY_BOARD = {
    "Website projects": [
        ("Checkout page layout", "in_progress", "anna", "Online shop", 3, 480),
        ("Connect the booking form to payments", "in_progress", "piotr", "Booking site", -4, 600),
        ("Refresh the case studies", "in_progress", "marta", None, 8, 150),
        ("Product page photo gallery", "review", "anna", "Online shop", 1, 360),
        ("Перевірити оплату карткою", "review", "andrii", "Booking site", 2, 180),
        ("Delivery rules for the basket", "new", "anna", "Online shop", 0, 90),
        ("Order confirmation email", "new", "anna", "Online shop", 5, 120),
        ("Import stanów magazynowych", "new", "tomasz", "Online shop", 6, 420),
        ("Review the release plan", "new", "piotr", None, 0, 60),
        ("Speed up the tour search", "new", None, "Booking site", None, 240),
        ("Catalogue and filters", "done", "anna", "Online shop", -14, 900),
        ("Basket", "done", "tomasz", "Online shop", -7, 420),
        ("Kick-off call", "done", "piotr", "Online shop", -28, 60),
        ("Tour calendar", "done", "tomasz", "Booking site", -10, 540),
    ],
    "Mobile apps": [
        ("Mapa tras kierowcy", "in_progress", "tomasz", "Panel kierowcy", 9, 720),
        ("Skanowanie listów przewozowych", "new", "piotr", "Panel kierowcy", 14, 480),
        ("Тести на слабкому сигналі", "new", "andrii", "Panel kierowcy", 12, 300),
        ("Logowanie kodem SMS", "done", "piotr", "Panel kierowcy", -5, 360),
    ],
    "Brand and design": [
        ("Spring campaign key visual", "in_progress", "olena", "Spring campaign", 2, 480),
        ("Логотип і кольори", "review", "lucja", "Фірмовий стиль", 1, 480),
        ("Ilustracje na opakowania", "in_progress", "lucja", "Spring campaign", 10, 600),
        ("Review the supply contract", "new", "olena", None, 4, 60),
        ("Send the spring estimate", "new", "olena", "Spring campaign", 0, 60),
        ("Меню для друку", "new", "marta", "Фірмовий стиль", 7, 240),
        ("Icon set for the shop", "done", "marta", "Online shop", -9, 420),
        ("Moodboard", "done", "olena", "Spring campaign", -12, 240),
    ],
    "Sales pipeline": [
        ("Кошторис для мережі пекарень", "in_progress", "iryna", None, 1, 120),
        ("Follow up after the trade fair", "new", "james", None, -2, 90),
        ("Renew the Karpaty Travel contract", "review", "james", None, 11, 60),
        ("Weekly sales report", "done", "iryna", None, -3, 90),
    ],
}

DETAILS_BY_TITLE = {
    "Checkout page layout": {
        "description": "One page for address, delivery and payment. Keep the basket visible on phones.",
        "checklist": [
            {"title": "Address form", "done": True},
            {"title": "Delivery options", "done": True},
            {"title": "Payment step", "done": False},
            {"title": "Error states", "done": False},
        ],
    },
    "Connect the booking form to payments": {
        "description": "Take a 20% deposit at booking, and the rest two weeks before the tour."
    },
    "Логотип і кольори": {"description": "Три варіанти знака, тепла палітра, версія для вивіски."},
}


async def seed_boards(session: AsyncSession, demo: Demo) -> None:
    for name, department_name in DEPARTMENT_NAMES_BY_BOARD.items():
        demo.boards[name] = Board(
            workspace_id=demo.workspace.id,
            department_id=demo.departments[department_name].id,
            name=name,
            columns=build_default_columns(Locale.EN),
        )
    session.add_all(demo.boards.values())
    await session.flush()

    for board_name, rows in TASKS_BY_BOARD.items():
        for index, (title, status, performer, project_name, deadline_offset, estimate_min) in enumerate(
            rows, 1
        ):
            project = demo.projects.get(project_name)
            demo.tasks[title] = Task(
                workspace_id=demo.workspace.id,
                board_id=demo.boards[board_name].id,
                title=title,
                status=status,
                position=index * POSITION_STEP,
                performer_id=demo.members[performer].id if performer else None,
                creator_id=demo.members["piotr" if board_name == "Website projects" else "olena"].id,
                client_id=project.client_id if project else None,
                project_id=project.id if project else None,
                deadline=None if deadline_offset is None else demo.get_date(deadline_offset),
                estimate_min=estimate_min,
                done_at=demo.get_instant(deadline_offset, 17) if status == LAST_COLUMN_KEY else None,
                created_at=demo.get_instant(-35, 9),
                **DETAILS_BY_TITLE.get(title, {}),
            )
    session.add_all(demo.tasks.values())
