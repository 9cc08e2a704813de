from datetime import timedelta

from crewday.members.models import Role
from crewday.notifications.kinds import (
    NotificationGroup,
    NotificationKind,
    NotificationTemplate,
    Translations,
)

MEETING_CHANGES = NotificationKind(
    "meeting_changes",
    NotificationGroup.CALENDAR,
    Translations(
        "Meeting invitations and changes",
        "Запрошення на зустрічі та зміни в них",
        "Zaproszenia na spotkania i ich zmiany",
    ),
)
MEETING_REMINDERS = NotificationKind(
    "meeting_reminders",
    NotificationGroup.CALENDAR,
    Translations("Meeting reminders", "Нагадування про зустрічі", "Przypomnienia o spotkaniach"),
)
ABSENCE_REQUESTS = NotificationKind(
    "absence_requests",
    NotificationGroup.CALENDAR,
    Translations("Absence requests", "Запити на відсутність", "Wnioski o nieobecność"),
    roles=(Role.MANAGER, Role.ADMIN),
)
ABSENCE_DECISIONS = NotificationKind(
    "absence_decisions",
    NotificationGroup.CALENDAR,
    Translations(
        "Decisions on my absences", "Рішення щодо моїх відсутностей", "Decyzje w sprawie moich nieobecności"
    ),
)

MEETING_INVITED = NotificationTemplate(
    MEETING_CHANGES,
    Translations("Invitation: {title}", "Запрошення: {title}", "Zaproszenie: {title}"),
    "{start} · {actor}",
)
MEETING_CHANGED = NotificationTemplate(
    MEETING_CHANGES,
    Translations("Changed: {title}", "Змінено: {title}", "Zmieniono: {title}"),
    "{start} · {actor}",
)
MEETING_CANCELLED = NotificationTemplate(
    MEETING_CHANGES,
    Translations("Cancelled: {title}", "Скасовано: {title}", "Odwołano: {title}"),
    "{start} · {actor}",
)
SERIES_CANCELLED = NotificationTemplate(
    MEETING_CHANGES,
    MEETING_CANCELLED.title,
    Translations("All dates · {actor}", "Усі дати · {actor}", "Wszystkie terminy · {actor}"),
)
SERIES_ENDED = NotificationTemplate(
    MEETING_CHANGES,
    MEETING_CANCELLED.title,
    Translations(
        "{start} and all later dates · {actor}",
        "{start} і всі наступні дати · {actor}",
        "{start} i wszystkie kolejne terminy · {actor}",
    ),
)
MEETING_STARTING = NotificationTemplate(
    MEETING_REMINDERS,
    Translations("Starting soon: {title}", "Скоро початок: {title}", "Za chwilę: {title}"),
    "{start}",
    lifetime=timedelta(minutes=15),
)

ABSENCE_REQUESTED = NotificationTemplate(
    ABSENCE_REQUESTS,
    Translations("Absence request", "Запит на відсутність", "Wniosek o nieobecność"),
    "{dates} · {member}",
)
ABSENCE_WITHDRAWN = NotificationTemplate(
    ABSENCE_REQUESTS,
    Translations("Absence withdrawn", "Відсутність відкликано", "Wycofano nieobecność"),
    "{dates} · {member}",
)
ABSENCE_APPROVED = NotificationTemplate(
    ABSENCE_DECISIONS,
    Translations(
        "Your absence is approved", "Вашу відсутність погоджено", "Twoja nieobecność została zatwierdzona"
    ),
    "{dates} · {member}",
)
ABSENCE_REJECTED = NotificationTemplate(
    ABSENCE_DECISIONS,
    Translations(
        "Your absence is rejected",
        "Ваш запит на відсутність відхилено",
        "Twój wniosek o nieobecność został odrzucony",
    ),
    "{dates} · {member}",
)
ABSENCE_REMOVED = NotificationTemplate(
    ABSENCE_DECISIONS,
    Translations(
        "Your absence is cancelled", "Вашу відсутність скасовано", "Twoja nieobecność została anulowana"
    ),
    "{dates} · {member}",
)
