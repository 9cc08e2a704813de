import asyncio
from functools import cache

from passlib.context import CryptContext

from crewday.core.settings import get_settings


@cache
def get_password_context() -> CryptContext:
    # Plain bcrypt ignores input past 72 bytes, which is only 36 Cyrillic letters.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=get_settings().password_hash_rounds)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(get_password_context().hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, spend the same time as a real check and return False."""
    return await asyncio.to_thread(get_password_context().verify, password, password_hash)
