from crewday.members.models import Role
from crewday.notifications.kinds import (
    NotificationGroup,
    NotificationKind,
    NotificationTemplate,
    Translations,
)

DATA_JOBS = NotificationKind(
    "data_job",
    NotificationGroup.WORKSPACE,
    Translations(en="Import and export", uk="Імпорт і експорт", pl="Import i eksport"),
    roles=(Role.MANAGER, Role.ADMIN),
)

EXPORT_READY = NotificationTemplate(
    DATA_JOBS,
    title=Translations(
        en="Your workspace export is ready",
        uk="Експорт простору готовий",
        pl="Eksport przestrzeni jest gotowy",
    ),
    body=Translations(
        en="Download it by {date}.", uk="До {date} його можна завантажити.", pl="Można go pobrać do {date}."
    ),
)

EXPORT_FAILED = NotificationTemplate(
    DATA_JOBS,
    title=Translations(en="The export failed", uk="Не вдалося експортувати", pl="Eksport się nie powiódł"),
    body=Translations(en="Try it again.", uk="Спробуйте ще раз.", pl="Spróbuj ponownie."),
)

IMPORT_FAILED = NotificationTemplate(
    DATA_JOBS,
    title=Translations(en="The import failed", uk="Не вдалося імпортувати", pl="Import się nie powiódł"),
    body=Translations(en="Nothing was added.", uk="Нічого не додано.", pl="Niczego nie dodano."),
)
