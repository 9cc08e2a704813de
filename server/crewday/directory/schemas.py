from datetime import date
from uuid import UUID

from crewday.boards.schemas import BoardRead
from crewday.core.schemas import Schema
from crewday.members.models import Role
from crewday.projects.models import ProjectStatus


class DirectoryMember(Schema):
    id: UUID
    name: str
    position: str | None
    department_id: UUID | None
    role: Role
    active: bool
    away_until: date | None
    photo_key: UUID | None


class DirectoryDepartment(Schema):
    id: UUID
    name: str


class DirectoryClient(Schema):
    id: UUID
    name: str
    is_archived: bool


class DirectoryProject(Schema):
    id: UUID
    name: str
    client_id: UUID | None
    status: ProjectStatus


class DirectoryRead(Schema):
    """The names that offline screens and pickers display, each list in the caller's alphabet."""

    members: list[DirectoryMember]
    departments: list[DirectoryDepartment]
    boards: list[BoardRead]
    clients: list[DirectoryClient]
    projects: list[DirectoryProject]
