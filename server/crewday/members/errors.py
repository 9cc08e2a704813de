from crewday.core.errors import ConflictError


class LastAdminError(ConflictError):
    code = "last_admin"


class AccountDeletedError(ConflictError):
    code = "account_deleted"
