from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.clients.models import Client, ClientContact
from crewday.projects.models import Project
from dev.seed.demo import Demo

NOTES_BY_CLIENT_NAME = {
    "Baltic Foods": "Prefers calls before noon. Invoices go out on the first working day of the month.",
    "Karpaty Travel": "The season opens in April, so nothing goes live after 15 March.",
    "Żuraw Logistyka": "Faktury wysyłamy do księgowości, z numerem zamówienia.",
    "Кав’ярня «Світанок»": "Погоджуємо макети щоп’ятниці.",
}

# legal name, tax id, address
BILLING_DETAILS_BY_CLIENT_NAME = {
    "Baltic Foods": ("Baltic Foods OÜ", "EE000000002", "Sadama 12\n10111 Tallinn, Estonia"),
    "Karpaty Travel": ("Karpaty Travel s.r.o.", "SK0000000003", "Hlavná 27\n040 01 Košice, Slovakia"),
    "Żuraw Logistyka": ("Żuraw Logistyka S.A.", "PL0000000004", "ul. Żeglarska 5\n80-560 Gdańsk"),
    "Кав’ярня «Світанок»": ("ТОВ «Світанок Кава»", "00000005", "вул. Ґонти, 7\nЛьвів, 79008"),
}

# client, name, position, phone, email
CONTACTS = [
    ("Baltic Foods", "Alicja Sikora", "Head of e-commerce", "+48 600 000 001", "alicja@balticfoods.example"),
    ("Baltic Foods", "Tadeusz Bielak", "Accounting", "+48 600 000 002", "tadeusz@balticfoods.example"),
    ("Karpaty Travel", "Milan Horváth", "Managing director", "+421 900 000 003", "milan@karpaty.example"),
    ("Żuraw Logistyka", "Żaneta Król", "Kierowniczka floty", "+48 600 000 004", "zaneta@zuraw.example"),
    ("Żuraw Logistyka", "Paweł Dąbrowski", "Księgowość", None, "faktury@zuraw.example"),
    ("Кав’ярня «Світанок»", "Євген Ткаченко", "Власник", "+380 50 000 00 05", None),
]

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
        legal_name, tax_id, address = BILLING_DETAILS_BY_CLIENT_NAME[name]
        demo.clients[name] = Client(
            workspace_id=demo.workspace.id,
            name=name,
            notes=notes,
            legal_name=legal_name,
            tax_id=tax_id,
            address=address,
        )
    session.add_all(demo.clients.values())
    await session.flush()
    session.add_all(
        ClientContact(
            workspace_id=demo.workspace.id,
            client_id=demo.clients[client_name].id,
            name=name,
            position=position,
            phone=phone,
            email=email,
        )
        for client_name, name, position, phone, email in CONTACTS
    )
    for name, client_name, hourly_rate, currency in PROJECTS:
        demo.projects[name] = Project(
            workspace_id=demo.workspace.id,
            client_id=demo.clients[client_name].id,
            name=name,
            hourly_rate=Decimal(hourly_rate),
            currency=currency,
        )
    session.add_all(demo.projects.values())
