from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.schemas import Schema
from crewday.day_plan.models import DayPlanItem
from crewday.members.models import Member
from crewday.realtime.events import emit_to_members
from crewday.tasks.models import Task


def emit_day_changed(session: AsyncSession, *member_ids: UUID) -> None:
    """Tell the members' devices to refetch the day plan and timer."""
    emit_to_members(session, member_ids, "day:changed", Schema())


async def emit_plans_changed(session: AsyncSession, task: Task) -> None:
    """Emit `day:changed` to each member who has planned `task`."""
    has_planned_task = select(DayPlanItem).filter_by(member_id=Member.id, task_id=task.id).exists()
    member_ids = await session.scalars(
        select(Member.id).where(Member.workspace_id == task.workspace_id, has_planned_task)
    )
    emit_day_changed(session, *member_ids)
