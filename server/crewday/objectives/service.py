from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError, build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import get_workspace_record, insert_once
from crewday.goals.access import validate_goal_department
from crewday.goals.schemas import GoalScope
from crewday.objectives.access import lock_check_in, lock_key_result, lock_objective
from crewday.objectives.key_results import replace_key_results
from crewday.objectives.models import CheckIn, Objective
from crewday.objectives.queries import read_objective
from crewday.objectives.schemas import (
    CheckInCreate,
    CheckInRead,
    CheckInUpdate,
    ObjectiveCreate,
    ObjectiveRead,
    ObjectiveUpdate,
)


def validate_scope(body: ObjectiveCreate) -> None:
    if body.scope is GoalScope.TEAM and body.department_id is None:
        raise InvalidInputError("scope team needs departmentId", fields={"departmentId": FieldCode.REQUIRED})
    if body.scope is GoalScope.COMPANY and body.department_id is not None:
        raise InvalidInputError(
            "scope company takes no departmentId", fields={"departmentId": FieldCode.INVALID}
        )


async def create_objective(session: AsyncSession, caller: Caller, body: ObjectiveCreate) -> ObjectiveRead:
    validate_scope(body)
    await validate_goal_department(session, caller, body.department_id)
    values = body.model_dump(exclude={"scope", "key_results"}, by_alias=False)
    if objective := await insert_once(session, Objective, values | {"workspace_id": caller.workspace_id}):
        await replace_key_results(session, caller, objective, body.key_results)
    return await read_objective(session, caller, body.id)


async def update_objective(
    session: AsyncSession, caller: Caller, objective_id: UUID, body: ObjectiveUpdate
) -> ObjectiveRead:
    objective = await lock_objective(session, caller, objective_id)
    if body.updated_at != objective.updated_at:
        raise build_conflict_error(await read_objective(session, caller, objective_id))
    changes = body.get_changes()
    if changes.pop("key_results", None) is not None:
        await replace_key_results(session, caller, objective, body.key_results)
    assign_attributes(objective, changes | {"updated_at": get_now()})
    return await read_objective(session, caller, objective_id)


async def delete_objective(session: AsyncSession, caller: Caller, objective_id: UUID) -> None:
    await session.delete(await lock_objective(session, caller, objective_id))


async def create_check_in(
    session: AsyncSession, caller: Caller, key_result_id: UUID, body: CheckInCreate
) -> CheckInRead:
    """Leaves the objective's `updatedAt` alone, so that a check-in never conflicts with an open form."""
    await lock_key_result(session, caller, key_result_id)
    values = body.model_dump(by_alias=False) | {
        "workspace_id": caller.workspace_id,
        "key_result_id": key_result_id,
        "author_id": caller.member_id,
    }
    await insert_once(session, CheckIn, values)
    check_in = await get_workspace_record(
        session, CheckIn, caller.workspace_id, body.id, CheckIn.key_result_id == key_result_id
    )
    return CheckInRead.model_validate(check_in)


async def update_check_in(
    session: AsyncSession, caller: Caller, check_in_id: UUID, body: CheckInUpdate
) -> CheckInRead:
    """Keeps the author and `createdAt`, so a corrected older check-in does not become the current value."""
    check_in = await lock_check_in(session, caller, check_in_id)
    if body.updated_at != check_in.updated_at:
        raise build_conflict_error(CheckInRead.model_validate(check_in))
    assign_attributes(check_in, body.get_changes() | {"updated_at": get_now()})
    return CheckInRead.model_validate(check_in)


async def delete_check_in(session: AsyncSession, caller: Caller, check_in_id: UUID) -> None:
    await session.delete(await lock_check_in(session, caller, check_in_id))
