from crewday.core.errors import ConflictError, ForbiddenError


class MoveCycleError(ConflictError):
    code = "move_cycle"


class ForeignDescendantsError(ForbiddenError):
    code = "foreign_descendants"
