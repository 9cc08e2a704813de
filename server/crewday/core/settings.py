from functools import cache
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings

from crewday.core.domains import import_domain_modules


class Settings(BaseSettings):
    """Process configuration. Each field is read from the environment variable of the same name."""

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    # Separates deployments that share one Redis: pub/sub channels ignore the database number.
    redis_prefix: str = "crewday"
    cors_origins: list[str] = []
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    shutdown_timeout_seconds: int = Field(default=25, ge=1)


@cache
def get_settings() -> Settings:
    return Settings()


def list_settings_classes() -> list[type[BaseSettings]]:
    """Return the settings classes that the `settings` module of each domain defines."""
    module_names = {module.__name__ for module in import_domain_modules("settings")}
    return [subclass for subclass in BaseSettings.__subclasses__() if subclass.__module__ in module_names]
