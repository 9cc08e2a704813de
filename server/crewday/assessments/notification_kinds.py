from crewday.notifications.kinds import (
    NotificationGroup,
    NotificationKind,
    NotificationTemplate,
    Translations,
)

# Holds neither the score nor the comment, because a push can show on a locked screen.
ASSESSMENT_ADDED = NotificationTemplate(
    NotificationKind(
        "assessment",
        NotificationGroup.GROWTH,
        Translations(en="New assessments", uk="Нові оцінювання", pl="Nowe oceny"),
    ),
    title=Translations(en="You have a new assessment", uk="У вас нове оцінювання", pl="Masz nową ocenę"),
    body=Translations(en="Written by {actor}", uk="Оцінює {actor}", pl="Ocenia {actor}"),
)
