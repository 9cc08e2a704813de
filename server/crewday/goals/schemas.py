"""What objectives and KPIs have in common."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, StringConstraints

from crewday.core.schemas import WITHOUT_NUL, Schema

MAX_GOAL_VALUE = 10**12

GoalValue = Annotated[float, Field(ge=-MAX_GOAL_VALUE, le=MAX_GOAL_VALUE)]
Unit = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20, pattern=WITHOUT_NUL)]


class GoalScope(StrEnum):
    COMPANY = "company"
    TEAM = "team"


class GoalFilter(Schema):
    scope: GoalScope | None = None
    department_id: UUID | None = None


async def parse_goal_filter(
    scope: GoalScope | None = None,
    department_id: Annotated[UUID | None, Query(alias="departmentId")] = None,
) -> GoalFilter:
    return GoalFilter(scope=scope, department_id=department_id)


GoalFilterParameters = Annotated[GoalFilter, Depends(parse_goal_filter)]
