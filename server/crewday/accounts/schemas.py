from typing import Annotated

from pydantic import StringConstraints

from crewday.auth.schemas import Password
from crewday.core.schemas import WITHOUT_NUL, Locale, Schema
from crewday.mail.schemas import RecipientAddress

MIN_PASSWORD_LENGTH = 8

NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=200, pattern=WITHOUT_NUL)
]


class PasswordResetRequest(Schema):
    email: RecipientAddress
    # The mail's language if the account is in no workspace, and therefore has none of its own.
    locale: Locale = Locale.EN


class PasswordChoice(Schema):
    password: NewPassword


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(Schema):
    current_password: Password
