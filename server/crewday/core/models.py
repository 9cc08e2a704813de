from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import Computed, DateTime, Enum, ForeignKey, Index, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column

from crewday.core.clock import get_now

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-2)]
WorkspaceId = Annotated[
    UUID, mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True, sort_order=-1)
]
# Services assign `updated_at` explicitly: it is the version that PATCH requests are checked against.
Timestamp = Annotated[datetime, mapped_column(default=get_now, server_default=func.now())]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


def build_trigram_index(name: str, *folded_columns: str) -> Index:
    """Index columns that hold the result of `fold_text`, for `LIKE '%word%'`."""
    operator_classes = dict.fromkeys(folded_columns, "gin_trgm_ops")
    return Index(name, *folded_columns, postgresql_using="gin", postgresql_ops=operator_classes)


def declare_folded_column(source_column: str) -> MappedColumn[str]:
    """Store `fold_text` of `source_column`, so that a search does not fold each row that it reads."""
    return mapped_column(Computed(f"fold_text({source_column})", persisted=True), deferred=True)


def assign_attributes(record: Model, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
