import re

from sqlalchemy import update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.mail.models import MailedLink


async def fetch_csrf_token(client, url):
    return re.search(r'name="csrfToken" value="(\w+)"', (await client.get(url)).text)[1]


async def submit_form(client, url, **fields):
    """Open a page and post its form, as a browser does."""
    return await client.post(url, data={"csrfToken": await fetch_csrf_token(client, url), **fields})


async def expire_links(email):
    async with begin_transaction() as session:
        for model in MailedLink.__subclasses__():
            await session.execute(update(model).filter_by(email=email).values(expires_at=get_now()))
