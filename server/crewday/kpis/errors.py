from crewday.core.errors import ConflictError, InvalidInputError


class KpiComputedError(ConflictError):
    code = "kpi_computed"


class KpiDateInFutureError(InvalidInputError):
    code = "kpi_date_in_future"
