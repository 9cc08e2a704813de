from crewday.core.errors import InvalidInputError


class BoardArchivedError(InvalidInputError):
    code = "board_archived"


class ColumnNotEmptyError(InvalidInputError):
    code = "column_not_empty"
