import datetime
from uuid import UUID

from pydantic import Field

from crewday.core.schemas import OMITTED, CalendarDate, CreateSchema, Name, Schema, UpdateSchema
from crewday.goals.schemas import GoalValue, Unit
from crewday.kpis.models import KpiSource


class KpiPoint(Schema):
    date: datetime.date = Field(description="For a computed KPI, the first day of the month.")
    value: float


class KpiSummary(Schema):
    id: UUID
    department_id: UUID | None
    name: str
    unit: str
    target: float
    is_lower_better: bool
    source: KpiSource
    updated_at: datetime.datetime


class KpiRead(KpiSummary):
    current: float | None = Field(description="Null while there is no value.")
    attainment: float | None = Field(description="1 on target, less short of it, more beyond it.")
    history: list[KpiPoint] = Field(description="Oldest first.")
    can_edit: bool


class KpiCreate(CreateSchema):
    department_id: UUID | None = None
    name: Name
    unit: Unit = ""
    target: GoalValue
    is_lower_better: bool = False
    source: KpiSource = KpiSource.MANUAL
    current: GoalValue | None = Field(default=None, description="Today's value of a manual KPI.")


class KpiUpdate(UpdateSchema):
    name: Name = OMITTED
    unit: Unit = OMITTED
    target: GoalValue = OMITTED
    is_lower_better: bool = OMITTED
    current: GoalValue = Field(default=OMITTED, description="Today's value of a manual KPI.")


class KpiValueInput(Schema):
    value: GoalValue
    previous_date: CalendarDate | None = Field(default=None, description="Removes that date's value.")
