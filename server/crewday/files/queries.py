from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ScalarSelect, SQLColumnExpression, func, select

from crewday.files.models import StoredFile


def select_file_json(key_column: SQLColumnExpression[UUID | None]) -> ScalarSelect[Any]:
    """Select the `FileRead` of `key_column` as one JSON column, which is null if the key is."""
    fields = {
        "fileKey": StoredFile.id,
        "name": StoredFile.name,
        "size": StoredFile.size,
        "mime": StoredFile.mime,
        "isImage": StoredFile.width.is_not(None),
        "width": StoredFile.width,
        "height": StoredFile.height,
    }
    file_json = func.json_build_object(*(part for field in fields.items() for part in field), type_=JSON)
    return select(file_json).where(StoredFile.id == key_column).correlate_except(StoredFile).scalar_subquery()
