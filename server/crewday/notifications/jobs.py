import logging
from datetime import timedelta

import httpx
from pydantic import ValidationError
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import enqueue_job, register_job
from crewday.notifications import gorush, outbox
from crewday.notifications.models import Device, Notification
from crewday.notifications.settings import get_push_settings

logger = logging.getLogger(__name__)

NOTIFICATION_RETENTION = timedelta(days=90)


@register_job(every=timedelta(seconds=15))
async def deliver_pushes(session: AsyncSession) -> None:
    if not get_push_settings().gorush_url:
        return
    # The claim commits first, so that no row stays locked while the relay answers.
    async with begin_transaction() as claim_session:
        await outbox.delete_obsolete_deliveries(claim_session)
        pushes = await outbox.claim_due_pushes(claim_session)
    if not pushes:
        return

    try:
        failures = await gorush.send_pushes(pushes)
    except (httpx.HTTPError, ValidationError) as error:
        logger.warning("The push relay did not accept %d pushes: %r", len(pushes), error)
        return
    for failure in failures:
        logger.warning("The push to device %s failed: %s", failure.notif_id, failure.error)

    failed_ids = {failure.notif_id for failure in failures}
    invalid_ids = {failure.notif_id for failure in failures if failure.is_token_invalid}
    await outbox.delete_deliveries(
        session, [push for push in pushes if str(push.device.id) not in failed_ids]
    )
    invalid_devices = [push.device.id for push in pushes if str(push.device.id) in invalid_ids]
    await session.execute(delete(Device).where(Device.id.in_(invalid_devices)))
    if len(pushes) == gorush.MAX_BATCH_SIZE:
        enqueue_job(session, deliver_pushes)


@register_job(every=timedelta(hours=24))
async def delete_old_notifications(session: AsyncSession) -> None:
    await session.execute(
        delete(Notification).where(Notification.created_at < get_now() - NOTIFICATION_RETENTION)
    )
