from functools import cache
from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class FileSettings(BaseSettings):
    """Files go to the S3-compatible store if `s3_bucket` is set, and to `files_directory` otherwise."""

    files_directory: Path = Path.home() / ".local" / "share" / "crewday" / "files"
    s3_bucket: str | None = None
    s3_endpoint: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")


@cache
def get_file_settings() -> FileSettings:
    return FileSettings()
