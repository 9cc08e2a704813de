from datetime import date
from uuid import UUID

from pydantic import Field

from crewday.core.schemas import Schema


class RecordLink(Schema):
    """A record that an answer is based on, with the app's route to it."""

    label: str
    detail: str = ""
    screen: str = Field(description="The app's route name.")
    params: dict[str, str] = Field(default_factory=dict)


def build_task_link(task_id: UUID, title: str, detail: str = "") -> RecordLink:
    return RecordLink(label=title, detail=detail, screen="Task", params={"taskId": str(task_id)})


def build_meeting_link(event_id: UUID, title: str, occurrence_date: date, detail: str = "") -> RecordLink:
    params = {"eventId": str(event_id), "occurrenceDate": occurrence_date.isoformat()}
    return RecordLink(label=title, detail=detail, screen="Meeting", params=params)


def build_absence_link(event_id: UUID, member_name: str, detail: str = "") -> RecordLink:
    return RecordLink(label=member_name, detail=detail, screen="Absence", params={"eventId": str(event_id)})


def build_chat_link(chat_id: UUID, title: str, detail: str = "") -> RecordLink:
    return RecordLink(label=title, detail=detail, screen="Conversation", params={"chatId": str(chat_id)})


def list_linked_task_ids(links: list[RecordLink]) -> list[UUID]:
    return list(dict.fromkeys(UUID(link.params["taskId"]) for link in links if "taskId" in link.params))
