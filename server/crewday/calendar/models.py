from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class EventKind(StrEnum):
    MEETING = "meeting"
    ABSENCE = "absence"


class Repeat(StrEnum):
    NEVER = "never"
    DAILY = "daily"
    WEEKDAYS = "weekdays"
    WEEKLY = "weekly"


class AbsenceType(StrEnum):
    VACATION = "vacation"
    SICK_LEAVE = "sick_leave"
    DAY_OFF = "day_off"
    BUSINESS_TRIP = "business_trip"
    OTHER = "other"


class AbsenceStatus(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    REJECTED = "rejected"


class CalendarEvent(Model):
    """Base of a single-table hierarchy: a column of one subclass is null in the rows of the other."""

    __tablename__ = "calendar_events"
    __table_args__ = (CheckConstraint('"end" > start', name="end_after_start"),)
    __mapper_args__ = {"polymorphic_on": "kind", "with_polymorphic": "*"}  # noqa: RUF012

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    kind: Mapped[EventKind]
    # The organiser of a meeting, or the member who is absent.
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    title: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    start: Mapped[datetime]
    end: Mapped[datetime]
    # Always includes `creator_id`.
    attendee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class Meeting(CalendarEvent):
    """One row for a whole series: `start` and `end` are those of its first date."""

    __mapper_args__ = {"polymorphic_identity": EventKind.MEETING}  # noqa: RUF012

    repeat: Mapped[Repeat] = mapped_column(nullable=True)
    # Occurrences keep their local time in this zone. `repeat_until` and `cancelled_dates` are dates in it.
    time_zone: Mapped[str] = mapped_column(nullable=True)
    repeat_until: Mapped[date | None]
    cancelled_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), nullable=True)
    # Occurrences that start at or after this instant still need a reminder. Null once none is left.
    remind_from: Mapped[datetime | None] = mapped_column(index=True)
    # Set on an occurrence that was edited on its own. The series lists `series_date` as cancelled.
    series_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("calendar_events.id", ondelete="SET NULL"), index=True
    )
    series_date: Mapped[date | None]


class Absence(CalendarEvent):
    __mapper_args__ = {"polymorphic_identity": EventKind.ABSENCE}  # noqa: RUF012

    start_date: Mapped[date] = mapped_column(nullable=True)
    end_date: Mapped[date] = mapped_column(nullable=True)
    absence_type: Mapped[AbsenceType] = mapped_column(nullable=True)
    absence_status: Mapped[AbsenceStatus] = mapped_column(nullable=True)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    review_comment: Mapped[str | None]
