from uuid import uuid4

from tests.notifications import factories
from tests.support.route_example import RouteExample


async def list_notifications(workspace):
    await factories.send_notification(workspace.admin)
    return RouteExample("/notifications")


async def count_unread_notifications(workspace):
    return RouteExample("/notifications/unread-count")


async def mark_all_notifications_read(workspace):
    return RouteExample("/notifications/read")


async def mark_notification_read(workspace):
    await factories.send_notification(workspace.admin)
    [notification] = await factories.list_notifications(workspace.admin)
    return RouteExample(f"/notifications/{notification['id']}/read")


async def list_notification_settings(workspace):
    return RouteExample("/notification-settings")


async def update_notification_setting(workspace):
    return RouteExample("/notification-settings/task_assigned", {"enabled": False})


async def register_device(workspace):
    return RouteExample("/devices", {"token": uuid4().hex, "platform": "ios"})
