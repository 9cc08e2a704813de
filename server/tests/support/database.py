import os
import secrets
from contextlib import contextmanager
from tempfile import TemporaryDirectory

import psycopg
from sqlalchemy import make_url

from crewday.migrations import upgrade_database


@contextmanager
def create_temporary_database(locale="C"):
    """Create a database for this process, by default with the C locale, so that no test needs another."""
    server_url = make_url(os.environ["DATABASE_URL"])
    name = f"crewday_test_{secrets.token_hex(4)}"
    files_directory = TemporaryDirectory()
    os.environ.update(
        DATABASE_URL=server_url.set(database=name).render_as_string(hide_password=False),
        SECRET_KEY=secrets.token_hex(32),
        REDIS_PREFIX=name,
        FILES_DIRECTORY=files_directory.name,
        PASSWORD_HASH_ROUNDS="4",
        PUBLIC_URL="http://crewday.example",
        MAIL_SERVER="127.0.0.1",
        MAIL_FROM="mail@crewday.example",
        MAIL_STARTTLS="false",
    )
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with files_directory, psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE '{locale}'")
        try:
            upgrade_database()
            yield
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
