"""The client of the Gorush relay, which passes pushes on to APNs and FCM."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import Any

import httpx
from pydantic import BaseModel

from crewday.core.clock import get_now
from crewday.notifications.models import Device, DevicePlatform
from crewday.notifications.schemas import NotificationRead
from crewday.notifications.settings import get_push_settings

MAX_BATCH_SIZE = 100
REQUEST_TIMEOUT_SECONDS = 20
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# How APNs and FCM report a token that will never work again.
INVALID_TOKEN_PATTERN = re.compile(
    r"BadDeviceToken|ExpiredToken|Unregistered|not.?registered|entity was not found|not a valid FCM",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Push:
    device: Device
    notification: NotificationRead
    expires_at: datetime


class RelayFailure(BaseModel):
    notif_id: str = ""
    error: str = ""

    @property
    def is_token_invalid(self) -> bool:
        return INVALID_TOKEN_PATTERN.search(self.error) is not None


class RelayResponse(BaseModel):
    # Filled only when the relay runs with `core.sync: true`.
    logs: list[RelayFailure] | None = None


def build_ios_fields(push: Push) -> dict[str, Any]:
    notification = push.notification
    return {
        "title": notification.title,
        "message": notification.body,
        "topic": get_push_settings().apns_topic,
        "push_type": "alert",
        "sound": "default",
        "category": notification.category,
        # Becomes the system's identifier, so this replaces a copy that arrived over the socket.
        "collapse_id": str(notification.id),
        "expiration": int(push.expires_at.timestamp()),
        # expo-notifications hands `body` to the app as the notification's data.
        "data": {"body": notification.model_dump(mode="json")},
    }


def build_android_fields(push: Push) -> dict[str, Any]:
    notification = push.notification
    # The tag is the system's identifier, so this replaces a copy that arrived over the socket.
    tag = str(notification.id)
    data = {"body": notification.model_dump_json(), "tag": tag, "channelId": notification.group}
    options = {"priority": "high", "ttl": f"{max(int((push.expires_at - get_now()).total_seconds()), 0)}s"}
    if notification.category:
        # Android draws no buttons on a display message; expo-notifications draws a data message itself.
        texts = {"title": notification.title, "message": notification.body}
        return {"android": options, "data": data | texts | {"categoryId": notification.category}}
    return {
        "title": notification.title,
        "message": notification.body,
        "android": options | {"notification": {"tag": tag, "channel_id": notification.group}},
        "data": data,
    }


def build_relay_notification(push: Push) -> dict[str, Any]:
    # The relay masks tokens in its answer, so each item has one token and is identified by its device.
    build_fields = build_ios_fields if push.device.platform is DevicePlatform.IOS else build_android_fields
    fields = {name: value for name, value in build_fields(push).items() if value is not None}
    return fields | {
        "notif_id": str(push.device.id),
        "tokens": [push.device.token],
        "platform": PLATFORM_CODES[push.device.platform],
        "priority": "high",
    }


async def send_pushes(pushes: list[Push]) -> list[RelayFailure]:
    """Send up to `MAX_BATCH_SIZE` pushes and return the failures. Raise if the relay took none."""
    body = {"notifications": [build_relay_notification(push) for push in pushes]}
    base_url = get_push_settings().gorush_url or ""
    async with httpx.AsyncClient(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS) as client:
        response = await client.post("/api/push", json=body)
    response.raise_for_status()
    return [log for log in RelayResponse.model_validate_json(response.content).logs or [] if log.error]
