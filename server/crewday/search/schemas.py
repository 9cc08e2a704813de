from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from crewday.core.schemas import Schema
from crewday.files.schemas import FileRead
from crewday.notifications.schemas import NotificationTarget


class SearchKind(StrEnum):
    """In the order of the groups in a response."""

    PEOPLE = "people"
    TASKS = "tasks"
    CLIENTS = "clients"
    CONTACTS = "contacts"
    PROJECTS = "projects"
    MESSAGES = "messages"
    WIKI_PAGES = "wikiPages"
    FILES = "files"


class SearchHit(Schema):
    id: UUID
    title: str = Field(description="The record's name or title. For a message, its sender's name.")
    context: str | None = Field(None, description="Its board, client, chat, task, directory or position.")
    excerpt: str = Field("", description="Its text around the first word of the query.")
    target: NotificationTarget = Field(description="The screen that shows the record.")
    is_closed: bool = Field(False, description="True for a done task, archived client or closed project.")
    sender_id: UUID | None = None
    created_at: datetime | None = Field(None, description="Set for messages and files.")
    file: FileRead | None = Field(None, description="Set for files, except directories.")


class SearchGroup(Schema):
    kind: SearchKind
    items: list[SearchHit]
    has_more: bool


class SearchResults(Schema):
    groups: list[SearchGroup] = Field(description="Only the kinds that have a hit.")
