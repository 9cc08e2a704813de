from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from crewday.auth.dependencies import AccountSession, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.records import get_workspace_record
from crewday.core.routing import Session, create_router
from crewday.core.schemas import Locale
from crewday.notifications import devices, preferences, queries, service
from crewday.notifications.models import Notification
from crewday.notifications.schemas import (
    DeviceCreate,
    DeviceRead,
    NotificationRead,
    NotificationSettingList,
    NotificationSettingRead,
    NotificationSettingUpdate,
    UnreadNotificationCount,
)

router = create_router("notifications")


async def resolve_locale(caller: MemberCaller, locale: Locale | None = None) -> Locale:
    """The app names its language, which can be newer than the member's stored one."""
    return locale or caller.locale


ReaderLocale = Annotated[Locale, Depends(resolve_locale)]


@router.get("/notifications")
async def list_notifications(
    session: Session,
    caller: MemberCaller,
    page: PageParameters,
    locale: ReaderLocale,
    is_unread_only: Annotated[bool, Query(alias="isUnreadOnly")] = False,
) -> Page[NotificationRead]:
    return await queries.list_notifications(
        session, caller, page, locale=locale, is_unread_only=is_unread_only
    )


@router.get("/notifications/unread-count")
async def count_unread_notifications(session: Session, caller: MemberCaller) -> UnreadNotificationCount:
    return UnreadNotificationCount(unread_count=await queries.count_unread_notifications(session, caller))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: Session, caller: MemberCaller) -> None:
    await service.mark_notifications_read(session, caller.member_id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(session: Session, caller: MemberCaller, notification_id: UUID) -> None:
    notification = await get_workspace_record(
        session,
        Notification,
        caller.workspace_id,
        notification_id,
        Notification.member_id == caller.member_id,
    )
    await service.mark_notifications_read(session, caller.member_id, Notification.id == notification.id)


@router.get("/notification-settings")
async def list_notification_settings(
    session: Session, caller: MemberCaller, locale: ReaderLocale
) -> NotificationSettingList:
    return NotificationSettingList(items=await preferences.list_settings(session, caller, locale))


@router.put("/notification-settings/{kind}")
async def update_notification_setting(
    session: Session, caller: MemberCaller, kind: str, body: NotificationSettingUpdate
) -> NotificationSettingRead:
    return await preferences.update_setting(session, caller, kind, enabled=body.enabled)


@router.post("/devices", status_code=201)
async def register_device(session: Session, auth_session: AccountSession, body: DeviceCreate) -> DeviceRead:
    return await devices.register_device(session, auth_session, body)
