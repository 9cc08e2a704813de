from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

from crewday.core.errors import FieldCode, InvalidInputError
from crewday.core.schemas import Schema

MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT", bound=Schema)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = 50


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = PageRequest.limit,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageParameters = Annotated[PageRequest, Depends(parse_page_request)]


def decode_cursor(cursor: str, key_types: list[TypeEngine[Any]]) -> list[SQLColumnExpression[Any]]:
    try:
        return [
            literal(TypeAdapter(key_type.python_type).validate_python(value), key_type)
            for key_type, value in zip(key_types, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError("cursor is malformed", fields={"cursor": FieldCode.INVALID}) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    item_schema: type[ItemT],
    *,
    page: PageRequest,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    descending: bool = False,
) -> Page[ItemT]:
    """Fetch one page of a column select by keyset. `sort_keys` must be non-null and end with a unique key."""
    labels: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    if page.cursor:
        row_keys = tuple_(*sort_keys)
        cursor_keys = tuple_(*decode_cursor(page.cursor, [label.type for label in labels]))
        statement = statement.where(row_keys < cursor_keys if descending else row_keys > cursor_keys)
    ordering = [label.desc() if descending else label.asc() for label in labels]
    result = await session.execute(statement.add_columns(*labels).order_by(*ordering).limit(page.limit + 1))
    keys = list(result.keys())
    rows = [dict(zip(keys, row, strict=True)) for row in result.all()]

    next_cursor = None
    if len(rows) > page.limit:
        last_row = rows[page.limit - 1]
        next_cursor = urlsafe_b64encode(to_json([last_row[label.name] for label in labels])).decode()
    items = [item_schema.model_validate(row) for row in rows[: page.limit]]
    return Page(items=items, next_cursor=next_cursor)
