from crewday.notifications.kinds import (
    NotificationGroup,
    NotificationKind,
    NotificationTemplate,
    Translations,
)

TASK_ASSIGNED = NotificationTemplate(
    NotificationKind(
        "task_assigned",
        NotificationGroup.TASK,
        Translations(en="Tasks assigned to me", uk="Призначені мені завдання", pl="Przypisane mi zadania"),
    ),
    title=Translations(
        en="{actor} assigned you a task",
        uk="{actor} призначає вам завдання",
        pl="{actor} przypisuje Ci zadanie",
    ),
    body="{task}",
)

TASK_COMMENTED = NotificationTemplate(
    NotificationKind(
        "comment",
        NotificationGroup.TASK,
        Translations(
            en="Comments on my tasks", uk="Коментарі до моїх завдань", pl="Komentarze do moich zadań"
        ),
    ),
    title=Translations(en="Comment on “{task}”", uk="Коментар до «{task}»", pl="Komentarz do „{task}”"),
    body="{actor}: {comment}",
)

DEADLINE_TODAY = NotificationTemplate(
    NotificationKind(
        "deadline_today",
        NotificationGroup.TASK,
        Translations(en="Deadlines today", uk="Терміни на сьогодні", pl="Terminy na dziś"),
    ),
    title=Translations(en="Deadline today", uk="Термін спливає сьогодні", pl="Termin mija dzisiaj"),
    body="{task}",
)
