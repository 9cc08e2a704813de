from crewday.core.errors import InvalidInputError, PayloadTooLargeError


class ImportFileTooLargeError(PayloadTooLargeError):
    code = "import_file_too_large"


class NotSpreadsheetError(InvalidInputError):
    code = "import_not_spreadsheet"


class NotUtf8Error(InvalidInputError):
    code = "import_not_utf8"


class MalformedCsvError(InvalidInputError):
    """`serverRecord` holds the `rowNumber`."""

    code = "import_malformed_csv"


class NoRowsError(InvalidInputError):
    code = "import_no_rows"


class TooManyRowsError(InvalidInputError):
    code = "import_too_many_rows"


class ClientColumnMissingError(InvalidInputError):
    """`serverRecord` holds the file's `columns`, so that the caller can assign them."""

    code = "import_client_column_missing"


class NotTrelloExportError(InvalidInputError):
    code = "import_not_trello_export"


class TooManyCardsError(InvalidInputError):
    code = "import_too_many_cards"
