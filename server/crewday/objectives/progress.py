from statistics import fmean


def calculate_key_result_progress(*, start: float, target: float, current: float) -> float:
    """Return a fraction from 0 to 1. `target` may be below `start`, but not equal to it."""
    return min(1.0, max(0.0, (current - start) / (target - start)))


def calculate_objective_progress(key_result_fractions: list[float]) -> float:
    return fmean(key_result_fractions) if key_result_fractions else 0.0
