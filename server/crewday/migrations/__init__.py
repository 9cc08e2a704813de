from alembic import command
from alembic.config import Config


def upgrade_database() -> None:
    config = Config()
    config.set_main_option("script_location", "crewday:migrations")
    command.upgrade(config, "head")
