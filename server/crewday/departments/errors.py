from crewday.core.errors import ConflictError


class DepartmentInUseError(ConflictError):
    code = "department_in_use"
