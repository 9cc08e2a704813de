MAX_ATTAINMENT = 9.99


def is_on_target(*, current: float, target: float, is_lower_better: bool) -> bool:
    return current <= target if is_lower_better else current >= target


def calculate_attainment(*, current: float, target: float, is_lower_better: bool) -> float:
    """Return the share of `target` that is reached: 1 on target, more beyond it."""
    numerator, denominator = (target, current) if is_lower_better else (current, target)
    if numerator < 0 or denominator <= 0:
        # A ratio has no meaning here, so only the verdict remains.
        return float(is_on_target(current=current, target=target, is_lower_better=is_lower_better))
    return min(numerator / denominator, MAX_ATTAINMENT)
