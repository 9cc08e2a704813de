from uuid import UUID, uuid4

from crewday.core.database import begin_transaction
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members
from crewday.tasks.notification_kinds import TASK_ASSIGNED


async def list_notifications(client, **parameters):
    return (await client.fetch_json("GET", "/notifications", params=parameters))["items"]


async def send_notification(*clients, template=TASK_ASSIGNED, task="Brief", **options):
    options.setdefault("values", {"actor": "Piotr Nowak", "task": task})
    member_ids = [UUID(client.id) for client in clients]
    async with begin_transaction() as session:
        await notify_members(
            session, template, member_ids, target=NotificationTarget(screen="MyDay"), **options
        )


async def register_device(client, *, token=None, platform="ios"):
    token = token or uuid4().hex
    await client.fetch_json("POST", "/devices", {"token": token, "platform": platform})
    return token
