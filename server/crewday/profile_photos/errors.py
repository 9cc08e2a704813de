from crewday.core.errors import InvalidInputError


class NotAnImageError(InvalidInputError):
    code = "not_an_image"
