from sqlalchemy.ext.asyncio import AsyncSession

from crewday.task_templates.models import TaskTemplate
from dev.seed.demo import Demo

# title, description, estimate in minutes, checklist
TEMPLATES = [
    (
        "Website release",
        "Release on a weekday morning, and tell the client before and after.",
        120,
        ["Back up the database", "Deploy to staging", "Test the checkout", "Deploy", "Tell the client"],
    ),
    (
        "Client kick-off",
        "Agree on the goals, the budget and who decides.",
        90,
        ["Send the agenda", "Hold the call", "Write up the decisions"],
    ),
    (
        "Комерційна пропозиція",
        "Обсяг робіт, терміни та кошторис для нового клієнта.",
        180,
        ["Зібрати вимоги", "Оцінити роботи", "Погодити з керівником", "Надіслати клієнту"],
    ),
    (
        "Przygotowanie do druku",
        "Ostatnia kontrola plików przed wysyłką do drukarni.",
        60,
        ["Sprawdzić spady", "Zamienić kolory na CMYK", "Wysłać próbkę klientowi"],
    ),
]


async def seed_task_templates(session: AsyncSession, demo: Demo) -> None:
    session.add_all(
        TaskTemplate(
            workspace_id=demo.workspace.id,
            title=title,
            description=description,
            estimate_min=estimate_min,
            checklist=checklist,
        )
        for title, description, estimate_min, checklist in TEMPLATES
    )
