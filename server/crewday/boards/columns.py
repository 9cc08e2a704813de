from typing import Any

from crewday.core.schemas import Locale

FIRST_COLUMN_KEY = "new"
LAST_COLUMN_KEY = "done"

DEFAULT_COLUMN_KEYS = (FIRST_COLUMN_KEY, "in_progress", "review", LAST_COLUMN_KEY)
DEFAULT_COLUMN_TITLES = {
    Locale.EN: ("New", "In progress", "Review", "Done"),
    Locale.UK: ("Нові", "У роботі", "На перевірці", "Готово"),
    Locale.PL: ("Nowe", "W toku", "Do sprawdzenia", "Gotowe"),
}


def build_default_columns(locale: Locale) -> list[dict[str, Any]]:
    keys_with_titles = zip(DEFAULT_COLUMN_KEYS, DEFAULT_COLUMN_TITLES[locale], strict=True)
    return [
        {"key": key, "title": title, "order": order} for order, (key, title) in enumerate(keys_with_titles)
    ]
