from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from crewday.assistant.action_schemas import ActionParameters
from crewday.assistant.links import RecordLink
from crewday.assistant.models import ActionStatus, AssistantRole
from crewday.core.schemas import WITHOUT_NUL, CreateSchema, Schema

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000, pattern=WITHOUT_NUL)
]


class AssistantMessageCreate(CreateSchema):
    text: MessageText


class ProposedActionRead(Schema):
    id: UUID
    kind: str
    parameters: ActionParameters
    status: ActionStatus
    expires_at: datetime
    result: RecordLink | None = Field(description="The record that the confirmed action created or changed.")


class AssistantMessageRead(Schema):
    id: UUID
    role: AssistantRole
    text: str
    links: list[RecordLink]
    expects_answer: bool = Field(
        description="True if `text` asks for a detail that the next message supplies."
    )
    choices: list[str] = Field(description="Answers to the question in `text`, to send as the next message.")
    proposed_action: ProposedActionRead | None
    created_at: datetime
