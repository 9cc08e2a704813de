"""Each domain whose records hold files lists them as `FILE_HOLDERS` in its own file_holders.py."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, exists, false, or_
from sqlalchemy.orm import InstrumentedAttribute

from crewday.auth.caller import Caller
from crewday.core.domains import import_domain_modules
from crewday.files.models import StoredFile


@dataclass(frozen=True)
class FileHolder:
    # An indexed foreign key to `files.id`. A file stays in storage while any row has its key here.
    key_column: InstrumentedAttribute[Any]
    # Matches the rows of that table which the caller may see. The workspace is already checked.
    match_visible_records: Callable[[Caller], ColumnElement[bool]]


@cache
def load_file_holders() -> list[FileHolder]:
    return [holder for module in import_domain_modules("file_holders") for holder in module.FILE_HOLDERS]


def match_held_files() -> ColumnElement[bool]:
    return or_(
        false(), *(exists().where(holder.key_column == StoredFile.id) for holder in load_file_holders())
    )


def match_files_of_visible_records(caller: Caller) -> ColumnElement[bool]:
    conditions = [
        exists().where(holder.key_column == StoredFile.id, holder.match_visible_records(caller))
        for holder in load_file_holders()
    ]
    return or_(false(), *conditions)
