from datetime import datetime
from uuid import UUID

from crewday.core.schemas import Schema


class Ancestor(Schema):
    id: UUID
    name: str


class TrashEntry(Schema):
    id: UUID
    name: str
    deleted_at: datetime
    deleter_name: str
    expires_at: datetime
