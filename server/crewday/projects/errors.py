from crewday.core.errors import ConflictError


class ProjectInUseError(ConflictError):
    code = "project_in_use"
