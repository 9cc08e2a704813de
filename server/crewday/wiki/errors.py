from crewday.core.errors import InvalidInputError


class InvalidContentError(InvalidInputError):
    code = "page_content_invalid"

    def __init__(self, message: str) -> None:
        super().__init__(message, fields={"content": self.code})


class ContentTooLongError(InvalidContentError):
    code = "page_too_long"


class ContentTooDeepError(InvalidContentError):
    code = "page_too_deep"


class LinkNotAllowedError(InvalidContentError):
    code = "page_link_not_allowed"
