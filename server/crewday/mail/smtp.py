from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, MultipartSubtypeEnum
from pydantic import NameEmail

from crewday.mail.models import OutgoingMail
from crewday.mail.settings import get_mail_settings

SMTP_TIMEOUT_SECONDS = 20


def build_connection_config() -> ConnectionConfig:
    settings = get_mail_settings()
    return ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Crewday",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_STARTTLS=settings.mail_starttls and not settings.mail_ssl_tls,
        MAIL_SSL_TLS=settings.mail_ssl_tls,
        USE_CREDENTIALS=bool(settings.mail_username),
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


async def send_mail(mail: OutgoingMail) -> None:
    message = MessageSchema(
        recipients=[NameEmail("", mail.recipient)],
        subject=mail.subject,
        subtype=MessageType.plain,
        body=mail.text_body,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        alternative_body=mail.html_body,
    )
    await FastMail(build_connection_config()).send_message(message)
