from crewday.core.errors import InvalidInputError


class WrongPasswordError(InvalidInputError):
    """Not a 401: the caller's session is valid, and the app must not sign out."""

    code = "wrong_password"
