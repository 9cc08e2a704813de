import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.jobs import enqueue_job, register_job
from crewday.mail.models import MailedLink, OutgoingMail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles, so the last attempt comes about 17 hours after the first.
MAX_ATTEMPT_COUNT = 11
# An expired link offers a new one for this long.
EXPIRED_LINK_RETENTION = timedelta(days=30)


@register_job()
async def deliver_mail(session: AsyncSession, mail_id: str) -> None:
    mail = await session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.id == UUID(mail_id), OutgoingMail.next_attempt_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return
    # Imported here: an API process imports this module only to enqueue, and never needs the SMTP client.
    from crewday.mail.smtp import send_mail

    try:
        await send_mail(mail)
    except Exception:
        # Any failure counts as an attempt, so that no row is retried without end.
        mail.attempt_count += 1
        logger.exception(
            "Attempt %d of %d failed for mail %s", mail.attempt_count, MAX_ATTEMPT_COUNT, mail.id
        )
        if mail.attempt_count < MAX_ATTEMPT_COUNT:
            mail.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2 ** (mail.attempt_count - 1)
            return
    await session.delete(mail)


@register_job(every=timedelta(seconds=15))
async def enqueue_due_mail(session: AsyncSession) -> None:
    """Retry failed mail, and pick up mail that was written while Redis was down."""
    due_ids = await session.scalars(select(OutgoingMail.id).where(OutgoingMail.next_attempt_at <= get_now()))
    for mail_id in due_ids:
        enqueue_job(session, deliver_mail, str(mail_id))


@register_job(every=timedelta(hours=1))
async def delete_expired_links(session: AsyncSession) -> None:
    for model in MailedLink.__subclasses__():
        await session.execute(delete(model).where(model.expires_at < get_now() - EXPIRED_LINK_RETENTION))
