import re
from email import message_from_bytes, policy

from sqlalchemy import select

from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.mail.jobs import deliver_mail
from crewday.mail.models import OutgoingMail


class Mailbox:
    """An aiosmtpd handler that keeps what it accepts."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        if self.reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    async def receive_messages(self, email):
        """Run the worker's delivery job for the mail to `email`, and return all that it has received."""
        statement = select(OutgoingMail.id).filter_by(recipient=email).order_by(OutgoingMail.next_attempt_at)
        async with begin_transaction() as session:
            mail_ids = list(await session.scalars(statement))
        for mail_id in mail_ids:
            await run_job(deliver_mail, str(mail_id))
        return [message for message in self.messages if message["To"] == email]

    async def receive_link(self, email):
        """Return the link in the newest mail to `email`."""
        *_, message = await self.receive_messages(email)
        return re.search(r"http://\S+", message.get_body("plain").get_content())[0]
