from crewday.core.schemas import Locale

LOCALES = (Locale.EN, Locale.UK, Locale.PL)
TRANSLATIONS_BY_KEY = {
    "activity": ("Working now", "Зараз у роботі", "Teraz pracują"),
    "amount": ("Amount", "Сума", "Wartość"),
    "by_day": ("By day", "За днями", "Według dni"),
    "by_member": ("By person", "За учасниками", "Według osób"),
    "by_member_and_project": (
        "By person and project",
        "За учасниками й проєктами",
        "Według osób i projektów",
    ),
    "by_project": ("By project", "За проєктами", "Według projektów"),
    "by_task": ("By task", "За завданнями", "Według zadań"),
    "client": ("Client", "Клієнт", "Klient"),
    "currency": ("Currency", "Валюта", "Waluta"),
    "date": ("Date", "Дата", "Data"),
    "department": ("Team hours", "Години команди", "Godziny zespołu"),
    "hours": ("Hours", "Години", "Godziny"),
    "logged_minutes": ("Logged, min", "Факт, хв", "Wykonanie, min"),
    "member": ("Person", "Ім’я", "Osoba"),
    "minutes": ("Minutes", "Хвилини", "Minuty"),
    "no_project": ("No project", "Без проєкту", "Bez projektu"),
    "planned_minutes": ("Planned, min", "План, хв", "Plan, min"),
    "project": ("Project", "Проєкт", "Projekt"),
    "started_at": ("Timer started", "Таймер запущено", "Start licznika"),
    "task": ("Task", "Завдання", "Zadanie"),
    "total": ("Total", "Разом", "Razem"),
    "unbilled": ("Unbilled time", "Невиставлений час", "Niezafakturowany czas"),
    "week": ("My week", "Мій тиждень", "Mój tydzień"),
}


def get_labels(locale: Locale) -> dict[str, str]:
    index = LOCALES.index(locale)
    return {key: translations[index] for key, translations in TRANSLATIONS_BY_KEY.items()}
