import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from crewday.goals.schemas import MAX_GOAL_VALUE
from crewday.objectives.progress import calculate_key_result_progress
from tests.objectives.factories import build_key_result, create_objective

goal_values = st.floats(-MAX_GOAL_VALUE, MAX_GOAL_VALUE)


@pytest.mark.parametrize(
    ("start", "target", "current", "expected_progress"),
    [
        pytest.param(0, 10, 6, 0.6, id="counting up"),
        pytest.param(6, 2, 3, 0.75, id="counting down"),
        pytest.param(-10, 10, 0, 0.5, id="negative start"),
        pytest.param(0, 10, 15, 1, id="above the target"),
        pytest.param(5, 10, 2, 0, id="below the start"),
        pytest.param(6, 2, 1, 1, id="counting down past the target"),
        pytest.param(6, 2, 8, 0, id="counting down, above the start"),
    ],
)
async def test_key_result_progress(workspace, start, target, current, expected_progress):
    key_result = build_key_result(start=start, target=target, current=current)

    objective = await create_objective(workspace.admin, keyResults=[key_result])

    assert objective["keyResults"][0]["progress"] == expected_progress


@given(start=goal_values, target=goal_values, current=goal_values)
def test_progress_is_always_a_fraction(start, target, current):
    assume(start != target)

    assert 0 <= calculate_key_result_progress(start=start, target=target, current=current) <= 1


async def test_objective_progress_is_the_mean_of_clamped_key_results(workspace):
    key_results = [build_key_result(current=30), build_key_result(current=5)]

    objective = await create_objective(workspace.admin, keyResults=key_results)

    assert objective["progress"] == 0.75


async def test_objective_without_key_results_has_no_progress(workspace):
    objective = await create_objective(workspace.admin, keyResults=[])

    assert objective["progress"] == 0
