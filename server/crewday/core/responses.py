"""Responses for large reads, which select columns and serialise once instead of validating each row."""

from hashlib import sha256
from typing import Any

from fastapi import Request, Response
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Result, Select, Text, Uuid, cast


def cast_ids_to_text(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Select UUID columns as text, so that no UUID object is built only to be serialised."""
    columns = [
        cast(column, Text).label(name) if isinstance(column.type, Uuid) else column
        for name, column in statement.selected_columns.items()
    ]
    return statement.with_only_columns(*columns)


def dump_rows(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows of `result` as dictionaries with camelCase keys."""
    keys = [to_camel(key) for key in result.keys()]  # noqa: SIM118 - iterating a Result yields rows
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def build_cacheable_response(request: Request, content: object) -> Response:
    """Serialise `content` with an ETag, and answer 304 if the request's If-None-Match has it."""
    body = to_json(content)
    etag = f'"{sha256(body).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
