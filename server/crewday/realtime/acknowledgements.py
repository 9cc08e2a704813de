"""Events that a client emits. Each runs like an HTTP request, and is answered with an acknowledgement."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar
from weakref import WeakValueDictionary

import socketio
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller, load_caller
from crewday.core.database import begin_transaction
from crewday.core.error_handlers import MAX_REPORTED_FIELD_COUNT, get_field_code
from crewday.core.errors import ApiError, InvalidInputError, UnavailableError
from crewday.core.schemas import Schema

logger = logging.getLogger(__name__)

PayloadT = TypeVar("PayloadT", bound=Schema)

# Socket.IO starts a task per event. A lock wakes its waiters first in, first out, which restores the order.
locks_by_sid: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()


def parse_payload(schema: type[PayloadT], arguments: tuple[object, ...]) -> PayloadT:
    if len(arguments) != 1:
        raise InvalidInputError(f"Expected 1 event argument, received {len(arguments)}")
    try:
        return schema.model_validate(arguments[0])
    except ValidationError as error:
        details = {
            ".".join(map(str, detail["loc"])) or "payload": detail
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        raise InvalidInputError(
            "; ".join(f"{path}: {detail['msg']}" for path, detail in details.items()),
            fields={path: get_field_code(detail) for path, detail in details.items()},
        ) from error


def build_error_acknowledgement(error: ApiError) -> dict[str, Any]:
    return {"ok": False, "error": error.body.model_dump(mode="json", exclude_none=True)}


def register_event_handler(
    server: socketio.AsyncServer,
    event: str,
    schema: type[PayloadT],
    handler: Callable[[AsyncSession, Caller, PayloadT], Awaitable[Schema | None]],
) -> None:
    """Run `handler` in one transaction for each `event`, in the order in which a socket sent them.

    The acknowledgement is `{ok: true, data}` or `{ok: false, error}`, with the API's error body.
    """

    async def handle_event(sid: str, *arguments: object) -> dict[str, Any]:
        try:
            payload = parse_payload(schema, arguments)
            # Read before the wait for the lock, during which the socket can close and lose its session.
            claims = (await server.get_session(sid))["claims"]
            async with locks_by_sid.setdefault(sid, asyncio.Lock()), begin_transaction() as session:
                result = await handler(session, await load_caller(session, claims), payload)
        except ApiError as error:
            return build_error_acknowledgement(error)
        except (OperationalError, PoolTimeoutError):
            return build_error_acknowledgement(UnavailableError("The database did not complete the event"))
        except Exception:
            logger.exception("Handler of %s failed", event)
            return build_error_acknowledgement(ApiError("Unexpected server error"))
        return {"ok": True, "data": result.model_dump(mode="json") if result else None}

    server.on(event, handle_event)
