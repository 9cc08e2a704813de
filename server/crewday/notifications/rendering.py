from collections.abc import Callable, Mapping
from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.dates import format_skeleton

from crewday.core.schemas import Locale
from crewday.notifications.kinds import NotificationTemplate, Translations

# A function receives the recipient's locale and time zone.
TemplateValue = str | int | date | datetime | Translations | Callable[[Locale, str], str]

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 240


def format_value(value: TemplateValue, locale: Locale, time_zone: str) -> str:
    if isinstance(value, Translations):
        return value.get_text(locale)
    if isinstance(value, datetime):
        local_time = value.astimezone(ZoneInfo(time_zone))
        return f"{format_value(local_time.date(), locale, time_zone)}, {local_time:%H:%M}"
    if isinstance(value, date):
        return format_skeleton("MMMd", datetime.combine(value, datetime.min.time()), locale=locale.value)
    return value(locale, time_zone) if callable(value) else str(value)


def truncate_text(text: str, max_length: int) -> str:
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[: max_length - 1]}…"


def render_texts(
    template: NotificationTemplate, values: Mapping[str, TemplateValue], time_zone: str
) -> dict[str, dict[str, str]]:
    """Render every language, so that the list follows a later change of the member's language."""
    texts = {}
    for locale in Locale:
        strings = {name: format_value(value, locale, time_zone) for name, value in values.items()}
        title = format_value(template.title, locale, time_zone).format_map(strings)
        body = format_value(template.body, locale, time_zone).format_map(strings)
        texts[locale.value] = {
            "title": truncate_text(title, MAX_TITLE_LENGTH),
            "body": truncate_text(body, MAX_BODY_LENGTH),
        }
    return texts
