from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator

from crewday.core.schemas import EmailAddress


def validate_recipient(address: str) -> str:
    validate_email(address, check_deliverability=False)
    return address


# An address that mail is sent to, and that must therefore be valid in an SMTP envelope.
RecipientAddress = Annotated[EmailAddress, AfterValidator(validate_recipient)]
