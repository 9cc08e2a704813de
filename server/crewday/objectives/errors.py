from crewday.core.errors import InvalidInputError


class TargetEqualsStartError(InvalidInputError):
    code = "target_equals_start"
