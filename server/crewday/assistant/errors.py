from crewday.core.errors import ConflictError


class ActionExpiredError(ConflictError):
    code = "action_expired"


class ActionClosedError(ConflictError):
    """The action was dismissed before this confirmation, or confirmed before this dismissal."""

    code = "action_closed"


class ActionOutdatedError(ConflictError):
    """Applying the action would no longer do what its card shows."""

    code = "action_outdated"
