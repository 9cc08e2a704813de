from collections.abc import AsyncGenerator
from typing import Any

from fastapi import Request
from pydantic_core import from_json

from crewday.core.errors import InvalidInputError, PayloadTooLargeError

MAX_BODY_BYTES = 1024 * 1024
MAX_JSON_DEPTH = 50


def validate_json_depth(value: Any, depth: int = 1) -> None:
    if not isinstance(value, dict | list):
        return
    if depth > MAX_JSON_DEPTH:
        raise InvalidInputError(f"JSON body is nested deeper than {MAX_JSON_DEPTH} levels")
    for child in value.values() if isinstance(value, dict) else value:
        validate_json_depth(child, depth + 1)


class LimitedRequest(Request):
    """A request that enforces the size and nesting limits while its body is read."""

    # An upload route raises this on its own request before it reads the stream.
    max_body_bytes = MAX_BODY_BYTES

    async def stream(self) -> AsyncGenerator[bytes, None]:
        self.validate_size(int(self.headers.get("content-length", 0)))
        received_bytes = 0
        async for chunk in super().stream():
            received_bytes += len(chunk)
            self.validate_size(received_bytes)
            yield chunk

    async def json(self) -> Any:
        try:
            value = from_json(await self.body(), allow_inf_nan=False)
        except ValueError as error:
            raise InvalidInputError(f"Body is not valid JSON: {error}") from error
        validate_json_depth(value)
        return value

    def validate_size(self, byte_count: int) -> None:
        if byte_count > self.max_body_bytes:
            raise PayloadTooLargeError(f"Request body exceeds {self.max_body_bytes} bytes")
