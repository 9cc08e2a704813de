def upgrade_database() -> None:
    # Imported here: an API process imports this package, and never needs Alembic's 7 MB.
    from alembic import command
    from alembic.config import Config

    config = Config()
    config.set_main_option("script_location", "crewday:migrations")
    command.upgrade(config, "head")
