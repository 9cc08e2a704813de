from crewday.core.errors import ConflictError, ForbiddenError


class NameTakenError(ConflictError):
    code = "name_taken"


class DriveReadOnlyError(ForbiddenError):
    code = "drive_read_only"
