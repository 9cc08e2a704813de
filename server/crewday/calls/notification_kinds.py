from datetime import timedelta

from crewday.notifications.kinds import (
    NotificationCategory,
    NotificationGroup,
    NotificationKind,
    NotificationTemplate,
    Translations,
)

RING_TIMEOUT = timedelta(seconds=45)

INCOMING_CALL = NotificationTemplate(
    NotificationKind(
        "call",
        NotificationGroup.CALL,
        Translations(en="Incoming calls", uk="Вхідні дзвінки", pl="Połączenia przychodzące"),
    ),
    title="{source}",
    body=Translations(en="Incoming {kind}", uk="Вхідний {kind}", pl="Przychodzące {kind}"),
    category=NotificationCategory.INCOMING_CALL,
    lifetime=RING_TIMEOUT,
    is_listed=False,
)

MISSED_CALL = NotificationTemplate(
    NotificationKind(
        "missed_call",
        NotificationGroup.CALL,
        Translations(en="Missed calls", uk="Пропущені дзвінки", pl="Nieodebrane połączenia"),
    ),
    title="{source}",
    body=Translations(en="Missed {kind}", uk="Пропущений {kind}", pl="Nieodebrane {kind}"),
)
