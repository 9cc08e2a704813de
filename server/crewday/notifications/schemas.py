from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from crewday.core.schemas import Schema
from crewday.notifications.kinds import NotificationCategory, NotificationGroup
from crewday.notifications.models import DevicePlatform


class NotificationTarget(Schema):
    """The app's route name and route parameters that a notification opens."""

    screen: str
    params: dict[str, str | int | bool | UUID] = Field(default_factory=dict)


class NotificationRead(Schema):
    """An item of the list, the payload of `notification:new`, and the data of a push."""

    id: UUID
    workspace_id: UUID
    actor_id: UUID | None
    kind: str
    group: NotificationGroup
    category: NotificationCategory | None
    title: str
    body: str
    target: NotificationTarget
    read_at: datetime | None
    created_at: datetime


class NotificationsClearedEvent(Schema):
    """Notifications that were read or withdrawn, and that phones remove from the system tray."""

    notification_ids: list[UUID]


class UnreadNotificationCount(Schema):
    unread_count: int


class NotificationSettingRead(Schema):
    kind: str
    group: NotificationGroup
    label: str
    enabled: bool


class NotificationSettingList(Schema):
    items: list[NotificationSettingRead]


class NotificationSettingUpdate(Schema):
    enabled: bool


class DeviceCreate(Schema):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", min_length=1, max_length=1024)]
    platform: DevicePlatform


class DeviceRead(Schema):
    id: UUID
    platform: DevicePlatform
