from crewday.notifications.kinds import (
    NotificationGroup,
    NotificationKind,
    NotificationTemplate,
    Translations,
)

DEVELOPMENT_ITEM_ADDED = NotificationTemplate(
    NotificationKind(
        "development_item",
        NotificationGroup.GROWTH,
        Translations(
            en="New steps in my development plan",
            uk="Нові кроки в моєму плані розвитку",
            pl="Nowe kroki w moim planie rozwoju",
        ),
    ),
    title=Translations(
        en="{actor} added a step to your development plan",
        uk="{actor} додає крок до вашого плану розвитку",
        pl="{actor} dodaje krok do Twojego planu rozwoju",
    ),
    body=Translations(en="{title}, due {due_date}", uk="{title}, до {due_date}", pl="{title}, do {due_date}"),
)
