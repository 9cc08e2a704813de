import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class KpiSource(StrEnum):
    MANUAL = "manual"
    HOURS_LOGGED = "hours_logged"
    HOURS_BILLED = "hours_billed"
    TASKS_DONE = "tasks_done"
    DONE_ON_TIME = "done_on_time"


class Kpi(Model):
    __tablename__ = "kpis"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    # Null for a company KPI.
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), index=True)
    name: Mapped[str]
    unit: Mapped[str] = mapped_column(default="")
    target: Mapped[float]
    is_lower_better: Mapped[bool] = mapped_column(default=False)
    source: Mapped[KpiSource] = mapped_column(default=KpiSource.MANUAL)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class KpiValue(Model):
    """A manual KPI's value on one date. The one with the latest date is the current value."""

    __tablename__ = "kpi_values"

    kpi_id: Mapped[UUID] = mapped_column(ForeignKey("kpis.id", ondelete="CASCADE"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    value: Mapped[float]
