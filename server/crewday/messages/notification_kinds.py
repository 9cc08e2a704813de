from crewday.notifications.kinds import (
    NotificationGroup,
    NotificationKind,
    NotificationTemplate,
    Translations,
)

MESSAGES = NotificationKind(
    "message",
    NotificationGroup.CHAT,
    Translations(en="New messages", uk="Нові повідомлення", pl="Nowe wiadomości"),
)
PERSONAL_MESSAGE = NotificationTemplate(MESSAGES, title="{actor}", body="{preview}")
GROUP_MESSAGE = NotificationTemplate(MESSAGES, title="{chat}", body="{actor}: {preview}")

MENTION = NotificationTemplate(
    NotificationKind(
        "mention",
        NotificationGroup.CHAT,
        Translations(en="Mentions of me", uk="Згадки про мене", pl="Wzmianki o mnie"),
    ),
    title=Translations(
        en="{actor} mentioned you in {chat}",
        uk="{actor} згадує вас у чаті «{chat}»",
        pl="{actor} wspomina o Tobie na czacie „{chat}”",
    ),
    body="{preview}",
)
