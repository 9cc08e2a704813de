from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.models import assign_attributes
from crewday.core.records import build_not_found_error
from crewday.objectives.errors import TargetEqualsStartError
from crewday.objectives.models import CheckIn, KeyResult, Objective
from crewday.objectives.schemas import KeyResultInput

EDITABLE_FIELDS = {"title", "unit", "start", "target"}


def validate_targets(inputs: list[KeyResultInput]) -> None:
    fields = {
        f"keyResults.{index}.target": TargetEqualsStartError.code
        for index, key_result in enumerate(inputs)
        if key_result.target == key_result.start
    }
    if fields:
        raise TargetEqualsStartError("target must differ from start", fields=fields)


async def add_key_result(
    session: AsyncSession, caller: Caller, objective: Objective, body: KeyResultInput, position: int
) -> None:
    key_result = KeyResult(
        workspace_id=objective.workspace_id,
        objective_id=objective.id,
        position=position,
        **body.model_dump(include=EDITABLE_FIELDS),
    )
    session.add(key_result)
    if body.current is not None and body.current != body.start:
        await session.flush()
        session.add(
            CheckIn(
                workspace_id=objective.workspace_id,
                key_result_id=key_result.id,
                author_id=caller.member_id,
                value=body.current,
            )
        )


async def replace_key_results(
    session: AsyncSession, caller: Caller, objective: Objective, inputs: list[KeyResultInput]
) -> None:
    """Make `inputs` the objective's key results. Those with an `id` keep their check-ins."""
    validate_targets(inputs)
    stored = await session.scalars(select(KeyResult).where(KeyResult.objective_id == objective.id))
    unmatched = {key_result.id: key_result for key_result in stored}
    for position, body in enumerate(inputs):
        if body.id is None:
            await add_key_result(session, caller, objective, body, position)
        elif body.id in unmatched:
            changes = body.model_dump(include=EDITABLE_FIELDS)
            assign_attributes(unmatched.pop(body.id), changes | {"position": position})
        else:
            raise build_not_found_error(KeyResult, body.id, f"keyResults.{position}.id")
    for key_result in unmatched.values():
        await session.delete(key_result)
    await session.flush()
