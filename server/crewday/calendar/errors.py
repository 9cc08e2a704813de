from crewday.core.errors import ConflictError, InvalidInputError


class AbsenceOverlapError(ConflictError):
    """`serverRecord` holds the approved absence, so that the app can name its dates."""

    code = "absence_overlap"


class AbsenceReviewedError(ConflictError):
    code = "absence_reviewed"


class RangeTooLongError(InvalidInputError):
    code = "range_too_long"


class RepeatTooLongError(InvalidInputError):
    code = "repeat_too_long"
