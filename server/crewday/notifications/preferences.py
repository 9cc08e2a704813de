from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import NotFoundError
from crewday.core.schemas import Locale
from crewday.notifications.kinds import NotificationGroup, NotificationKind, load_notification_kinds
from crewday.notifications.models import DisabledNotificationKind
from crewday.notifications.schemas import NotificationSettingRead


def build_setting(kind: NotificationKind, locale: Locale, *, enabled: bool) -> NotificationSettingRead:
    label = kind.label.get_text(locale)
    return NotificationSettingRead(kind=kind.name, group=kind.group, label=label, enabled=enabled)


async def list_settings(
    session: AsyncSession, caller: Caller, locale: Locale
) -> list[NotificationSettingRead]:
    disabled_names = set(
        await session.scalars(select(DisabledNotificationKind.kind).filter_by(member_id=caller.member_id))
    )
    return [
        build_setting(kind, locale, enabled=kind.name not in disabled_names)
        for group in NotificationGroup
        for kind in load_notification_kinds().values()
        if kind.group is group and caller.role in kind.roles
    ]


async def update_setting(
    session: AsyncSession, caller: Caller, kind_name: str, *, enabled: bool
) -> NotificationSettingRead:
    kind = load_notification_kinds().get(kind_name)
    if kind is None:
        raise NotFoundError(f"Notification kind {kind_name!r} does not exist")
    row = {"member_id": caller.member_id, "kind": kind.name}
    if enabled:
        await session.execute(delete(DisabledNotificationKind).filter_by(**row))
    else:
        await session.execute(insert(DisabledNotificationKind).values(row).on_conflict_do_nothing())
    return build_setting(kind, caller.locale, enabled=enabled)
