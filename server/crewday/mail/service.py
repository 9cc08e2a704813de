from uuid import uuid4

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.catalogs import load_catalog
from crewday.core.jobs import enqueue_job
from crewday.mail.errors import MailNotConfiguredError
from crewday.mail.jobs import deliver_mail
from crewday.mail.models import MailedLink, OutgoingMail
from crewday.mail.settings import get_mail_settings

templates = Environment(
    loader=PackageLoader("crewday.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def validate_mail_settings() -> None:
    if not get_mail_settings().is_configured:
        raise MailNotConfiguredError("Sending mail needs PUBLIC_URL, MAIL_SERVER and MAIL_FROM")


def queue_link_mail(session: AsyncSession, link: MailedLink, *, kind: str, path: str, **values: str) -> None:
    """Add a mail to the outbox. `kind` names its section of the catalog, and `values` fill that section."""
    validate_mail_settings()
    catalog = load_catalog("crewday.mail", link.locale)
    text = {key: template.format(**values) for key, template in (catalog["common"] | catalog[kind]).items()}
    origin = get_mail_settings().public_origin
    context = {"text": text, "locale": link.locale, "origin": origin, "url": origin + path}
    mail = OutgoingMail(
        id=uuid4(),
        recipient=link.email,
        # A line break in a name would otherwise start a new header.
        subject=" ".join(text["subject"].split()),
        text_body=templates.get_template("link.txt").render(context),
        html_body=templates.get_template("link.html").render(context),
    )
    session.add(mail)
    enqueue_job(session, deliver_mail, str(mail.id))
