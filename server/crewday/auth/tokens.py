from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from hashlib import sha256
from typing import Any
from uuid import UUID

import jwt

from crewday.core.clock import get_now
from crewday.core.errors import UnauthorizedError
from crewday.core.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 1024


@dataclass(frozen=True, slots=True)
class AccessClaims:
    auth_session_id: UUID
    workspace_id: UUID | None
    expires_at: datetime


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(audience: str, claims: dict[str, Any]) -> str:
    return jwt.encode({"aud": audience, **claims}, get_signing_key(), ALGORITHM)


def decode_token(audience: str, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, get_signing_key(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {audience} token is invalid: {error}") from error


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def create_access_token(auth_session_id: UUID, workspace_id: UUID | None) -> str:
    claims = {
        "sid": str(auth_session_id),
        "wid": str(workspace_id) if workspace_id else None,
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return encode_token("access", claims)


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def verify_access_token(token: str) -> AccessClaims:
    claims = decode_token("access", token)
    return AccessClaims(
        auth_session_id=UUID(claims["sid"]),
        workspace_id=UUID(claims["wid"]) if claims["wid"] else None,
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def parse_access_token(token: str) -> AccessClaims:
    """The signature is verified once per token, and the expiry on every call."""
    claims = verify_access_token(token)
    if claims.expires_at <= get_now():
        raise UnauthorizedError("The access token has expired")
    return claims


def create_refresh_token(auth_session_id: UUID, previous_token_hash: str | None) -> str:
    """Derive the token from its predecessor, so that a repeated refresh returns the same successor."""
    return encode_token("refresh", {"sid": str(auth_session_id), "previous": previous_token_hash})


def parse_refresh_token(token: str) -> UUID:
    """Return the id of the token's auth session."""
    return UUID(decode_token("refresh", token)["sid"])
