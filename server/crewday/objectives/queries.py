from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.goals.access import can_edit_goals, match_goal_filter
from crewday.goals.schemas import GoalFilter, GoalScope
from crewday.objectives.access import get_key_result, get_objective
from crewday.objectives.models import CheckIn, KeyResult, Objective
from crewday.objectives.progress import calculate_key_result_progress, calculate_objective_progress
from crewday.objectives.schemas import CheckInRead, KeyResultRead, ObjectiveRead, ObjectiveSummary

LATEST_CHECK_IN_VALUE = (
    select(CheckIn.value)
    .where(CheckIn.key_result_id == KeyResult.id)
    .order_by(CheckIn.created_at.desc(), CheckIn.id.desc())
    .limit(1)
    .scalar_subquery()
)


async def load_key_results(
    session: AsyncSession, objective_ids: list[UUID]
) -> dict[UUID, list[KeyResultRead]]:
    rows = await session.execute(
        select(KeyResult.__table__, func.coalesce(LATEST_CHECK_IN_VALUE, KeyResult.start).label("current"))
        .where(KeyResult.objective_id.in_(objective_ids))
        .order_by(KeyResult.position)
    )
    key_results_by_objective = defaultdict(list)
    for row in rows:
        progress = calculate_key_result_progress(start=row.start, target=row.target, current=row.current)
        key_result = KeyResultRead.model_validate({**row._mapping, "progress": progress})
        key_results_by_objective[row.objective_id].append(key_result)
    return key_results_by_objective


def build_objective(
    caller: Caller, summary: ObjectiveSummary, key_results: list[KeyResultRead]
) -> ObjectiveRead:
    return ObjectiveRead(
        **dict(summary),
        scope=GoalScope.TEAM if summary.department_id else GoalScope.COMPANY,
        progress=calculate_objective_progress([key_result.progress for key_result in key_results]),
        key_results=key_results,
        can_edit=can_edit_goals(caller, summary.department_id),
    )


async def read_objective(session: AsyncSession, caller: Caller, objective_id: UUID) -> ObjectiveRead:
    summary = ObjectiveSummary.model_validate(await get_objective(session, caller, objective_id))
    key_results = await load_key_results(session, [objective_id])
    return build_objective(caller, summary, key_results[objective_id])


async def list_objectives(
    session: AsyncSession, caller: Caller, goal_filter: GoalFilter, *, period: str | None, page: PageRequest
) -> Page[ObjectiveRead]:
    statement = select(Objective.__table__).where(
        Objective.workspace_id == caller.workspace_id, match_goal_filter(Objective.department_id, goal_filter)
    )
    if period:
        statement = statement.where(Objective.period == period)
    summaries = await fetch_page(
        session, statement, ObjectiveSummary, page=page, sort_keys=[Objective.created_at, Objective.id]
    )
    key_results = await load_key_results(session, [summary.id for summary in summaries.items])
    items = [build_objective(caller, summary, key_results[summary.id]) for summary in summaries.items]
    return Page(items=items, next_cursor=summaries.next_cursor)


async def list_periods(session: AsyncSession, caller: Caller) -> list[str]:
    statement = select(Objective.period).where(Objective.workspace_id == caller.workspace_id).distinct()
    return sorted(await session.scalars(statement), reverse=True)


async def list_check_ins(
    session: AsyncSession, caller: Caller, key_result_id: UUID, page: PageRequest
) -> Page[CheckInRead]:
    await get_key_result(session, caller, key_result_id)
    return await fetch_page(
        session,
        select(CheckIn.__table__).where(CheckIn.key_result_id == key_result_id),
        CheckInRead,
        page=page,
        sort_keys=[CheckIn.created_at, CheckIn.id],
        descending=True,
    )
