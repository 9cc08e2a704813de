import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewday.core.pagination import Page
from crewday.core.schemas import OMITTED, CalendarDate, CreateSchema, LongText, Schema, UpdateSchema

Score = Annotated[int, Field(ge=1, le=5, strict=True)]


class AssessmentRead(Schema):
    id: UUID
    member_id: UUID
    reviewer_id: UUID
    date: datetime.date
    score: int
    comment: str
    updated_at: datetime.datetime
    can_edit: bool


class AssessmentPage(Page[AssessmentRead]):
    can_create: bool


class AssessmentCreate(CreateSchema):
    score: Score
    comment: LongText = ""
    date: CalendarDate | None = Field(default=None, description="Defaults to the reviewer's today.")


class AssessmentUpdate(UpdateSchema):
    score: Score = OMITTED
    comment: LongText = OMITTED
    date: CalendarDate = OMITTED
