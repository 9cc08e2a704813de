from datetime import timedelta

import time_machine
from sqlalchemy import func, select

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.mail import jobs
from crewday.mail.models import OutgoingMail
from crewday.mail.settings import get_mail_settings
from tests.accounts.factories import generate_email
from tests.invitations.factories import create_invitation
from tests.pages.factories import expire_links

TEMPORARY_FAILURE = "451 Try again later"


async def count_queued_mail(email):
    async with begin_transaction() as session:
        return await session.scalar(select(func.count()).where(OutgoingMail.recipient == email))


async def test_delivered_mail_leaves_the_outbox(workspace, mailbox):
    email = (await create_invitation(workspace.admin))["email"]

    assert len(await mailbox.receive_messages(email)) == 1
    assert await count_queued_mail(email) == 0


async def test_html_is_the_preferred_alternative(workspace, mailbox):
    [message] = await mailbox.receive_messages((await create_invitation(workspace.admin))["email"])

    content_types = [part.get_content_type() for part in message.walk() if not part.is_multipart()]

    assert content_types == ["text/plain", "text/html"]


async def test_refused_mail_is_retried_after_a_delay(workspace, mailbox):
    email = (await create_invitation(workspace.admin))["email"]
    mailbox.reply = TEMPORARY_FAILURE
    await mailbox.receive_messages(email)
    mailbox.reply = "250 OK"

    messages_before_delay = await mailbox.receive_messages(email)
    with time_machine.travel(get_now() + jobs.FIRST_RETRY_DELAY):
        messages_after_delay = await mailbox.receive_messages(email)

    assert (len(messages_before_delay), len(messages_after_delay)) == (0, 1)


async def test_mail_is_dropped_after_the_last_attempt(workspace, mailbox):
    email = (await create_invitation(workspace.admin))["email"]
    mailbox.reply = TEMPORARY_FAILURE

    for day_offset in range(jobs.MAX_ATTEMPT_COUNT):
        with time_machine.travel(get_now() + timedelta(days=day_offset)):
            await mailbox.receive_messages(email)

    assert await count_queued_mail(email) == 0


async def test_link_uses_the_public_address_and_not_the_host_header(workspace, mailbox):
    email = generate_email()

    await workspace.admin.post("/invitations", json={"email": email}, headers={"Host": "other.example"})

    assert (await mailbox.receive_link(email)).startswith("http://crewday.example/accept-invitation/")


async def test_line_break_in_a_name_stays_in_the_subject(workspace, mailbox):
    await workspace.admin.fetch_json("PATCH", "/me", {"name": "Olena\r\nBcc: copy@example.com"})

    [message] = await mailbox.receive_messages((await create_invitation(workspace.admin))["email"])

    assert message["Subject"] == "Olena Bcc: copy@example.com invited you to Test Studio"


async def test_markup_in_a_name_stays_text(workspace, mailbox):
    await workspace.admin.fetch_json("PATCH", "/me", {"name": "<b>{Olena}</b>"})

    [message] = await mailbox.receive_messages((await create_invitation(workspace.admin))["email"])

    assert "&lt;b&gt;{Olena}&lt;/b&gt; invited you" in message.get_body("html").get_content()


async def test_server_without_mail_settings_says_so(workspace, monkeypatch):
    monkeypatch.setattr(get_mail_settings(), "mail_server", None)

    response = await workspace.admin.post("/invitations", json={"email": generate_email()})

    assert (response.status_code, response.json()["code"]) == (409, "mail_not_configured")


async def test_link_is_deleted_once_its_retention_ends(workspace):
    expired = await create_invitation(workspace.admin)
    current = await create_invitation(workspace.admin)
    await expire_links(expired["email"])

    with time_machine.travel(get_now() + jobs.EXPIRED_LINK_RETENTION + timedelta(hours=1)):
        await run_job(jobs.delete_expired_links)

    assert (await workspace.admin.fetch_json("GET", "/invitations"))["items"] == [current]


async def test_schedule_enqueues_mail_that_no_worker_received(workspace, mailbox, monkeypatch):
    email = (await create_invitation(workspace.admin))["email"]
    enqueued_jobs = []
    monkeypatch.setattr(jobs, "enqueue_job", lambda _session, *job: enqueued_jobs.append(job))

    await run_job(jobs.enqueue_due_mail)
    for job in enqueued_jobs:
        await run_job(*job)

    assert email in [message["To"] for message in mailbox.messages]
