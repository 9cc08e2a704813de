from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.clients.models import Client
from crewday.projects.models import Project
from dev.seed.demo import Demo

NOTES_BY_CLIENT_NAME = {
    "Baltic Foods": "Prefers calls before noon. Invoices go out on the first working day of the month.",
    "Karpaty Travel": "The season opens in April, so nothing goes live after 15 March.",
    "Żuraw Logistyka": "Faktury wysyłamy do księgowości, z numerem zamówienia.",
    "Кав’ярня «Світанок»": "Погоджуємо макети щоп’ятниці.",
}

# name, client, hourly rate, currency
PROJECTS = [
    ("Online shop", "Baltic Foods", "40.00", "EUR"),
    ("Spring campaign", "Baltic Foods", "45.00", "EUR"),
    ("Booking site", "Karpaty Travel", "38.50", "EUR"),
    ("Panel kierowcy", "Żuraw Logistyka", "180.00", "PLN"),
    ("Фірмовий стиль", "Кав’ярня «Світанок»", "1400.00", "UAH"),
]


async def seed_clients(session: AsyncSession, demo: Demo) -> None:
    for name, notes in NOTES_BY_CLIENT_NAME.items():
        demo.clients[name] = Client(workspace_id=demo.workspace.id, name=name, notes=notes)
    session.add_all(demo.clients.values())
    await session.flush()
    for name, client_name, hourly_rate, currency in PROJECTS:
        demo.projects[name] = Project(
            workspace_id=demo.workspace.id,
            client_id=demo.clients[client_name].id,
            name=name,
            hourly_rate=Decimal(hourly_rate),
            currency=currency,
        )
    session.add_all(demo.projects.values())
