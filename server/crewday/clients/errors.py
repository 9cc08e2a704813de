from crewday.core.errors import ConflictError


class ClientInUseError(ConflictError):
    code = "client_in_use"
