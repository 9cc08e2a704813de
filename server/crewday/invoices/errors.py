from crewday.core.errors import ConflictError, InvalidInputError


class NothingToBillError(InvalidInputError):
    code = "nothing_to_bill"


class InvoiceStaleError(ConflictError):
    code = "invoice_stale"


class InvoiceStatusError(ConflictError):
    code = "invoice_status"


class NumberingStartedError(ConflictError):
    code = "numbering_started"
