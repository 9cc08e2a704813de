from dataclasses import dataclass, field
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assistant.dialog import Reply, UnresolvedArgumentError
from crewday.assistant.formatting import ReplyFormatter
from crewday.assistant.links import RecordLink
from crewday.auth.caller import Caller
from crewday.calendar.validation import MAX_RANGE
from crewday.core.clock import get_today
from crewday.core.schemas import CalendarDate, Name

MAX_LINK_COUNT = 8

People = Annotated[list[Name], Field(max_length=20)]
MeetingMinutes = Annotated[int, Field(ge=5, le=12 * 60)]


@dataclass(frozen=True)
class ToolContext:
    session: AsyncSession
    caller: Caller
    discussed_task_ids: list[UUID] = field(default_factory=list)

    @property
    def formatter(self) -> ReplyFormatter:
        return ReplyFormatter(self.caller.locale, self.caller.time_zone)

    @property
    def today(self) -> date:
        return get_today(self.caller.time_zone)

    def build_reply(self, key: str, **values: object) -> Reply:
        return Reply(self.formatter.translate(key, **values))

    def build_list_reply(self, text: str, links: list[RecordLink], total_count: int = 0) -> Reply:
        """`total_count` is needed if the query that produced `links` had a limit."""
        if max(len(links), total_count) > MAX_LINK_COUNT:
            text += " " + self.formatter.translate("general.truncated", count=MAX_LINK_COUNT)
        return Reply(text, links[:MAX_LINK_COUNT])

    def build_question(self, argument_name: str, key: str, **values: object) -> UnresolvedArgumentError:
        return UnresolvedArgumentError(argument_name, self.formatter.translate(key, **values))


class Arguments(BaseModel):
    """Base of a tool's arguments. One that the tool needs but may ask for is optional."""

    model_config = ConfigDict(extra="forbid")


class PeriodArguments(Arguments):
    first_day: CalendarDate | None = None
    last_day: CalendarDate | None = None

    def get_period(self, context: ToolContext) -> tuple[date, date]:
        """Return the inclusive period, which defaults to today."""
        first_day = self.first_day or context.today
        last_day = self.last_day or first_day
        if last_day < first_day or last_day - first_day >= MAX_RANGE:
            raise context.build_question("first_day", "questions.invalid_period")
        return first_day, last_day
