from functools import cache

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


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


@cache
def get_settings() -> Settings:
    return Settings()
