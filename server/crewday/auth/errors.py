from crewday.core.errors import NotFoundError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class WorkspaceUnavailableError(NotFoundError):
    code = "workspace_unavailable"
