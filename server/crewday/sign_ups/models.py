from sqlalchemy.orm import Mapped

from crewday.mail.models import MailedLink


class SignUp(MailedLink):
    """A requested workspace. Neither it nor an account exists until the email is confirmed."""

    __tablename__ = "sign_ups"

    workspace_name: Mapped[str]
    time_zone: Mapped[str]
    admin_name: Mapped[str]
