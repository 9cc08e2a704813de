from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.schemas import Locale
from crewday.notifications.models import Notification
from crewday.notifications.schemas import NotificationRead

STORED_COLUMNS = [
    column for column in Notification.__table__.columns if column.name in NotificationRead.model_fields
]


def build_notification_read(notification: Notification, locale: Locale) -> NotificationRead:
    stored_values = {column.name: getattr(notification, column.name) for column in STORED_COLUMNS}
    return NotificationRead.model_validate(stored_values | notification.texts[locale])


def match_listed_notifications(caller: Caller) -> ColumnElement[bool]:
    return and_(Notification.member_id == caller.member_id, Notification.is_listed)


async def list_notifications(
    session: AsyncSession, caller: Caller, page: PageRequest, *, locale: Locale, is_unread_only: bool
) -> Page[NotificationRead]:
    """List the caller's notifications in `locale`, newest first."""
    texts = Notification.texts[locale.value]
    statement = select(
        *STORED_COLUMNS, texts["title"].astext.label("title"), texts["body"].astext.label("body")
    ).where(match_listed_notifications(caller))
    if is_unread_only:
        statement = statement.where(Notification.read_at.is_(None))
    sort_keys = (Notification.created_at, Notification.id)
    return await fetch_page(
        session, statement, NotificationRead, page=page, sort_keys=sort_keys, descending=True
    )


async def count_unread_notifications(session: AsyncSession, caller: Caller) -> int:
    statement = select(func.count()).where(match_listed_notifications(caller), Notification.read_at.is_(None))
    return (await session.execute(statement)).scalar_one()
