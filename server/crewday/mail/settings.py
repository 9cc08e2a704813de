from functools import cache

from pydantic import EmailStr, HttpUrl, SecretStr
from pydantic_settings import BaseSettings


class MailSettings(BaseSettings):
    # Links in mail are built from this origin, never from a request's Host header.
    public_url: HttpUrl | None = None
    mail_server: str | None = None
    mail_port: int = 587
    mail_from: EmailStr | None = None
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_starttls: bool = True
    mail_ssl_tls: bool = False

    @property
    def is_configured(self) -> bool:
        return all([self.public_url, self.mail_server, self.mail_from])

    @property
    def public_origin(self) -> str:
        return str(self.public_url or "").rstrip("/")


@cache
def get_mail_settings() -> MailSettings:
    return MailSettings()
