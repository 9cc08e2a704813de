from crewday.notifications.kinds import NotificationTemplate, Translations
from crewday.tasks.notification_kinds import TASK_ASSIGNED

TASKS_REASSIGNED = NotificationTemplate(
    TASK_ASSIGNED.kind,
    title=Translations(
        en="{actor} handed a colleague’s tasks to you",
        uk="{actor} передає вам завдання колеги",
        pl="{actor} przekazuje Ci zadania innej osoby",
    ),
    body=Translations(
        en="{member} · open tasks: {count}",
        uk="{member} · відкриті завдання: {count}",
        pl="{member} · otwarte zadania: {count}",
    ),
)
