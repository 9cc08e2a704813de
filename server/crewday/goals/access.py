"""A goal belongs to a department, or to the company when its `department_id` is null."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.departments.access import get_department
from crewday.goals.schemas import GoalFilter, GoalScope


def can_edit_goals(caller: Caller, department_id: UUID | None) -> bool:
    is_own_team = department_id is not None and department_id == caller.department_id
    return caller.is_admin or (caller.is_manager and is_own_team)


def require_goal_editor(caller: Caller, department_id: UUID | None) -> None:
    if not can_edit_goals(caller, department_id):
        owner = f"department {department_id}" if department_id else "the company"
        raise ForbiddenError(f"Member {caller.member_id} may not change the goals of {owner}")


async def validate_goal_department(session: AsyncSession, caller: Caller, department_id: UUID | None) -> None:
    """Check the `departmentId` of a new goal: 404 if it is unknown, 403 if `caller` may not use it."""
    if department_id:
        await get_department(session, caller, department_id, field="departmentId")
    require_goal_editor(caller, department_id)


def match_goal_filter(
    department_id: SQLColumnExpression[UUID | None], goal_filter: GoalFilter
) -> ColumnElement[bool]:
    conditions = []
    if goal_filter.scope is GoalScope.COMPANY:
        conditions.append(department_id.is_(None))
    if goal_filter.scope is GoalScope.TEAM:
        conditions.append(department_id.is_not(None))
    if goal_filter.department_id:
        conditions.append(department_id.in_([goal_filter.department_id]))
    return and_(true(), *conditions)
