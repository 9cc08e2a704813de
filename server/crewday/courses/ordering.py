from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.records import build_not_found_error
from crewday.courses.models import Course, Lesson

OrderedModel = type[Course] | type[Lesson]


async def get_next_order(session: AsyncSession, model: OrderedModel, siblings: ColumnElement[bool]) -> int:
    last_order = await session.scalar(select(func.max(model.order)).where(siblings))
    return 0 if last_order is None else last_order + 1


async def reorder_records(
    session: AsyncSession, model: OrderedModel, siblings: ColumnElement[bool], ids: list[UUID]
) -> None:
    """Put `ids` first. A sibling that someone added meanwhile is not among them, and stays at the end."""
    statement = select(model.id).where(siblings).order_by(model.order, model.id)
    # The lock keeps each row until the update, which fails if one of them is missing.
    stored_ids = list(await session.scalars(statement.with_for_update(key_share=True)))
    if unknown_ids := set(ids) - set(stored_ids):
        raise build_not_found_error(model, unknown_ids.pop(), "ids")
    rows = [
        {"id": record_id, "order": order} for order, record_id in enumerate(dict.fromkeys(ids + stored_ids))
    ]
    if rows:
        await session.execute(update(model), rows)
