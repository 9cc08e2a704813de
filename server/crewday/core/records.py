"""Building blocks of the access and create functions of every workspace-scoped resource."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.errors import FieldCode, NotFoundError
from crewday.core.models import Model

ModelT = TypeVar("ModelT", bound=Model)


def build_not_found_error(model: type[Model], record_id: UUID, field: str | None = None) -> NotFoundError:
    return NotFoundError(
        f"{model.__name__} {record_id} does not exist in this workspace",
        fields={field: FieldCode.NOT_FOUND} if field else None,
    )


@cache
def select_workspace_record(model: type[ModelT]) -> Select[ModelT]:
    return select(model).filter_by(id=bindparam("record_id"), workspace_id=bindparam("record_workspace_id"))


async def get_workspace_record(
    session: AsyncSession,
    model: type[ModelT],
    workspace_id: UUID,
    record_id: UUID,
    *conditions: ColumnElement[bool],
    field: str | None = None,
    for_update: bool = False,
) -> ModelT:
    """Load a record or raise 404. `field` names the request field that held `record_id`, if any."""
    statement = select_workspace_record(model)
    if conditions:
        statement = statement.where(*conditions)
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    record: ModelT | None = await session.scalar(
        statement, {"record_id": record_id, "record_workspace_id": workspace_id}
    )
    if record is None:
        raise build_not_found_error(model, record_id, field)
    return record


@cache
def build_insert_once(model: type[Model]) -> Executable:
    table = Model.metadata.tables[model.__tablename__]
    return select(model).from_statement(
        insert(table).on_conflict_do_nothing(index_elements=["id"]).returning(table)
    )


async def insert_once(session: AsyncSession, model: type[ModelT], values: dict[str, Any]) -> ModelT | None:
    """Insert a record with a client-made id. Return None if that id exists, in any workspace."""
    record: ModelT | None = await session.scalar(build_insert_once(model), values)
    return record
