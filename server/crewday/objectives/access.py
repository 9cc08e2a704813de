from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.goals.access import require_goal_editor
from crewday.objectives.models import CheckIn, KeyResult, Objective


async def get_objective(session: AsyncSession, caller: Caller, objective_id: UUID) -> Objective:
    return await get_workspace_record(session, Objective, caller.workspace_id, objective_id)


async def lock_objective(session: AsyncSession, caller: Caller, objective_id: UUID) -> Objective:
    """Load an objective for a write to it, its key results or their check-ins."""
    objective = await get_workspace_record(
        session, Objective, caller.workspace_id, objective_id, for_update=True
    )
    require_goal_editor(caller, objective.department_id)
    return objective


async def get_key_result(session: AsyncSession, caller: Caller, key_result_id: UUID) -> KeyResult:
    return await get_workspace_record(session, KeyResult, caller.workspace_id, key_result_id)


async def lock_key_result(session: AsyncSession, caller: Caller, key_result_id: UUID) -> KeyResult:
    key_result = await get_key_result(session, caller, key_result_id)
    await lock_objective(session, caller, key_result.objective_id)
    # Read again, because the transaction that held the lock may have deleted the key result.
    return await get_key_result(session, caller, key_result_id)


async def lock_check_in(session: AsyncSession, caller: Caller, check_in_id: UUID) -> CheckIn:
    check_in = await get_workspace_record(session, CheckIn, caller.workspace_id, check_in_id)
    await lock_key_result(session, caller, check_in.key_result_id)
    return await get_workspace_record(session, CheckIn, caller.workspace_id, check_in_id, for_update=True)
