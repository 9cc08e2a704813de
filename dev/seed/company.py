import json
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.models import Account
from crewday.auth.passwords import hash_password
from crewday.boards.columns import build_default_columns
from crewday.boards.models import Board
from crewday.core.clock import get_now
from crewday.core.schemas import Locale
from crewday.departments.models import Department
from crewday.members.models import Member, Role
from crewday.workspaces.models import Workspace
from dev.seed.demo import Demo

LOGINS = json.loads((Path(__file__).parents[1] / "logins.json").read_text())
TIME_ZONE = "Europe/Warsaw"

# key, name, position, role, department, locale
PEOPLE = [
    ("olena", "Olena Kovalenko", "Studio lead", Role.ADMIN, "Design", Locale.EN),
    ("piotr", "Piotr Nowak", "Engineering manager", Role.MANAGER, "Development", Locale.EN),
    ("anna", "Anna Shevchuk", "Frontend developer", Role.MEMBER, "Development", Locale.EN),
    ("marta", "Marta Wójcik", "Product designer", Role.MEMBER, "Design", Locale.EN),
    ("tomasz", "Tomasz Baran", "Backend developer", Role.MEMBER, "Development", Locale.PL),
    ("iryna", "Ірина Мельник", "Керівниця продажів", Role.MANAGER, "Sales", Locale.UK),
    ("andrii", "Андрій Бондаренко", "Тестувальник", Role.MEMBER, "Development", Locale.UK),
    ("lucja", "Łucja Zielińska", "Ilustratorka", Role.MEMBER, "Design", Locale.PL),
    ("james", "James Carter", "Account manager", Role.MEMBER, "Sales", Locale.EN),
]


async def seed_accounts(session: AsyncSession) -> dict[str, Account]:
    """Create every account with the demo password, keyed by the local part of its email."""
    password_hash = await hash_password(LOGINS["admin"]["password"])
    emails = {f"{key}@northlight.example" for key, *_ in PEOPLE} | {
        login["email"] for login in LOGINS.values()
    }
    accounts = {
        email.split("@")[0]: Account(email=email, password_hash=password_hash, email_confirmed_at=get_now())
        for email in emails
    }
    session.add_all(accounts.values())
    return accounts


async def seed_workspace(
    session: AsyncSession, name: str, locale: Locale, department_names: list[str]
) -> Demo:
    demo = Demo(Workspace(name=name, default_locale=locale, time_zone=TIME_ZONE))
    session.add(demo.workspace)
    await session.flush()
    demo.departments = {
        name: Department(workspace_id=demo.workspace.id, name=name) for name in department_names
    }
    session.add_all(demo.departments.values())
    await session.flush()
    return demo


def build_member(demo: Demo, account: Account, department_name: str, **columns: object) -> Member:
    return Member(
        workspace_id=demo.workspace.id,
        account_id=account.id,
        email=account.email,
        department_id=demo.departments[department_name].id,
        time_zone=TIME_ZONE,
        **columns,
    )


async def seed_second_workspace(session: AsyncSession, accounts: dict[str, Account]) -> None:
    demo = await seed_workspace(session, "Wisła Architekci", Locale.PL, ["Pracownia"])
    for key, name, role in [
        ("marek", "Marek Lewandowski", Role.ADMIN),
        ("marta", "Marta Wójcik", Role.MEMBER),
    ]:
        session.add(build_member(demo, accounts[key], "Pracownia", name=name, role=role, locale=Locale.EN))
    session.add(
        Board(
            workspace_id=demo.workspace.id,
            department_id=demo.departments["Pracownia"].id,
            name="Projekty wnętrz",
            columns=build_default_columns(Locale.PL),
        )
    )


async def seed_company(session: AsyncSession) -> Demo:
    accounts = await seed_accounts(session)
    demo = await seed_workspace(session, "Northlight Studio", Locale.EN, ["Design", "Development", "Sales"])
    for index, (key, name, position, role, department_name, locale) in enumerate(PEOPLE):
        demo.members[key] = build_member(
            demo,
            accounts[key],
            department_name,
            name=name,
            position=position,
            role=role,
            locale=locale,
            phone=f"+48 600 000 1{index:02}",
        )
    session.add_all(demo.members.values())
    await seed_second_workspace(session, accounts)
    await session.flush()
    return demo
