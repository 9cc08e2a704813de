from fastapi import Request, Response
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.errors import ApiError, ConflictError, InvalidInputError
from crewday.idempotency.models import StoredResponse

MAX_KEY_LENGTH = 200

INSERT_RESPONSE = (
    insert(StoredResponse.metadata.tables[StoredResponse.__tablename__])
    .on_conflict_do_nothing()
    .returning(StoredResponse.key)
)


def get_idempotency_key(request: Request) -> str | None:
    key = request.headers.get("idempotency-key") if request.method != "GET" else None
    if key and len(key) > MAX_KEY_LENGTH:
        raise InvalidInputError(f"Idempotency-Key is longer than {MAX_KEY_LENGTH} characters")
    return key


def get_request_line(request: Request) -> str:
    return f"{request.method} {request.url.path}?{request.url.query}"


async def store_response(session: AsyncSession, request: Request, key: str, response: Response) -> None:
    """Store `response` in the write's transaction.

    Raises ConflictError if `key` is taken. That rolls the repeated write back, and the route then
    replays the original response.
    """
    values = {
        "member_id": request.state.caller.member_id,
        "key": key,
        "request_line": get_request_line(request),
        "status_code": response.status_code,
        "body": response.body,
    }
    if await session.scalar(INSERT_RESPONSE, values) is None:
        raise ConflictError(f"Idempotency-Key {key!r} was already used")


async def replay_response(session: AsyncSession, request: Request, key: str, error: ApiError) -> Response:
    """Return the response stored under `key`, or raise `error` if this is the first use of `key`."""
    stored = await session.get(StoredResponse, (request.state.caller.member_id, key))
    if stored is None:
        raise error
    if stored.request_line != get_request_line(request):
        raise InvalidInputError(f"Idempotency-Key {key!r} was used for {stored.request_line}")
    return Response(stored.body, stored.status_code, media_type="application/json" if stored.body else None)
