from alembic import context
from sqlalchemy import NullPool, create_engine

from crewday.core.database import get_database_url
from crewday.core.domains import import_domain_modules
from crewday.core.models import Model

import_domain_modules("models")

with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
