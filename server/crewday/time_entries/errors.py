from crewday.core.errors import ConflictError


class EntryBilledError(ConflictError):
    code = "entry_billed"
