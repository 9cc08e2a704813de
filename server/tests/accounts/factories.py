from uuid import uuid4

from sqlalchemy import update

from crewday.auth.models import Account
from crewday.core.database import begin_transaction
from tests.support.workspace import PASSWORD

NEW_PASSWORD = "a password chosen later"


def generate_email():
    return f"{uuid4().hex}@example.com"


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def mark_unconfirmed(email):
    async with begin_transaction() as session:
        await session.execute(update(Account).filter_by(email=email).values(email_confirmed_at=None))
