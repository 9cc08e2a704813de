from crewday.core.errors import ConflictError


class CallEndedError(ConflictError):
    code = "call_ended"


class CallFullError(ConflictError):
    code = "call_full"
